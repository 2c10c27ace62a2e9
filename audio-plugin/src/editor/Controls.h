#pragma once

#include <juce_audio_processors/juce_audio_processors.h>

#include <functional>

#include "editor/Theme.h"

namespace samam::plugin {

using ValueFormatter = std::function<juce::String(int plainValue)>;

/// A menu of every value of a parameter.
class ParameterMenu : public juce::ComboBox {
 public:
  ParameterMenu(juce::RangedAudioParameter& parameter, const ValueFormatter& formatValue);

 private:
  juce::ComboBoxParameterAttachment attachment_;
};

/// A slider whose value can also be typed. Text that names no value leaves it unchanged.
class ParameterSlider : public juce::Slider {
 public:
  ParameterSlider(juce::RangedAudioParameter& parameter, const juce::String& title,
                  const ValueFormatter& formatValue);

  /// Greys the slider while its value has no effect. It stays editable.
  void setInUse(bool isInUse);

 private:
  juce::SliderParameterAttachment attachment_;
};

class ParameterSwitch : public juce::ToggleButton {
 public:
  explicit ParameterSwitch(juce::RangedAudioParameter& parameter);

 private:
  juce::ButtonParameterAttachment attachment_;
};

/// The choices of a parameter, side by side.
class SegmentedControl : public juce::Component {
 public:
  explicit SegmentedControl(juce::RangedAudioParameter& parameter);

  void paint(juce::Graphics& graphics) override;
  void resized() override;

 private:
  juce::OwnedArray<juce::Button> segments_;
  juce::ParameterAttachment attachment_;
};

class ActionButton : public juce::Button {
 public:
  ActionButton(juce::Colour fillColor, juce::Colour textColor);

  void setContent(Icon icon, const juce::String& label);
  void paintButton(juce::Graphics& graphics, bool isHighlighted, bool isDown) override;

 private:
  juce::Colour fillColor_;
  juce::Colour textColor_;
  Icon icon_ = Icon::kPlay;
};

}  // namespace samam::plugin
