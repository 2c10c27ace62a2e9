#pragma once

#include "PluginProcessor.h"
#include "editor/Badge.h"
#include "editor/ControlColumn.h"
#include "editor/CycleCard.h"
#include "editor/PanelLookAndFeel.h"

namespace samam::plugin {

/// The panel. It is laid out at one size and scaled to the window, and is all vector graphics.
class PluginEditor : public juce::AudioProcessorEditor, private juce::Timer {
 public:
  explicit PluginEditor(PluginProcessor& pluginProcessor);
  ~PluginEditor() override;

  /// Shows the processor's current parameters and position. A timer calls it for each frame.
  void refreshState();

  void paint(juce::Graphics& graphics) override;
  void resized() override;

 private:
  void timerCallback() override { refreshState(); }

  PluginProcessor& processor_;
  PanelLookAndFeel lookAndFeel_;
  juce::Component content_;
  juce::Rectangle<int> titleBounds_;
  Badge tempoFallback_{juce::Justification::centredLeft};
  Badge status_{juce::Justification::centredRight};
  CycleCard cycleCard_;
  ControlColumn controls_{processor_};

  JUCE_DECLARE_NON_COPYABLE(PluginEditor)
};

}  // namespace samam::plugin
