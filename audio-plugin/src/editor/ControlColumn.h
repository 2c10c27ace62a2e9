#pragma once

#include <random>

#include "PluginProcessor.h"
#include "editor/Controls.h"

namespace samam::plugin {

/// A control for every parameter, with Randomize and Preview.
class ControlColumn : public juce::Component {
 public:
  explicit ControlColumn(PluginProcessor& processor);

  void showState(const PluginConfig& config, const PlayerSnapshot& snapshot);
  void resized() override;

 private:
  PluginProcessor& processor_;
  const Parameters& parameters_;
  std::mt19937 randomGenerator_{std::random_device()()};

  ParameterMenu tala_;
  ParameterMenu nadai_;
  ParameterMenu phraseLength_;
  SegmentedControl speed_{parameters_.speed};
  SegmentedControl phraseMode_{parameters_.phraseMode};
  SegmentedControl sound_{parameters_.sound};
  ParameterSlider clickLevel_;
  ParameterSwitch reverb_{parameters_.reverb};
  ParameterSwitch drone_{parameters_.drone};
  ParameterMenu dronePitch_;
  SegmentedControl tempoSource_{parameters_.tempoSource};
  ParameterSlider internalTempo_;
  ParameterMenu midiChannel_;
  ParameterSlider baseNote_;
  ActionButton randomize_{colors::kControlBackground, colors::kTitleText};
  ActionButton preview_{colors::kActionFill, colors::kActionText};
};

}  // namespace samam::plugin
