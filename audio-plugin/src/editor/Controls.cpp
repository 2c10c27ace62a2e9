#include "editor/Controls.h"

namespace samam::plugin {
namespace {

constexpr int kMaxMenuRowCount = 8;
constexpr int kSliderValueWidth = 76;
constexpr int kSliderValueHeight = 18;
constexpr int kSegmentInset = 4;

class Segment : public juce::Button {
 public:
  explicit Segment(const juce::String& label) : Button(label) {
    setTitle(label);
    setRadioGroupId(1);
    setToggleable(true);
  }

  void paintButton(juce::Graphics& graphics, bool isHighlighted, bool isDown) override {
    constexpr float kRadius = kControlRadius - kSegmentInset;
    const juce::Rectangle<float> bounds = getLocalBounds().toFloat();
    const bool isSelected = getToggleState();
    const juce::Colour color = isSelected ? colors::kActionFill : colors::kBodyText;
    if (isSelected || isHighlighted) {
      graphics.setColour(color.withAlpha(isSelected || isDown ? kTintOpacity : kTintOpacity / 2));
      graphics.fillRoundedRectangle(bounds, kRadius);
    }
    if (isSelected || hasKeyboardFocus(false)) {
      graphics.setColour(hasKeyboardFocus(false) ? color : color.withAlpha(2 * kTintOpacity));
      graphics.drawRoundedRectangle(bounds.reduced(0.5F), kRadius, 1);
    }
    drawText(graphics, getButtonText(), bounds, typography::kControl, color);
  }
};

}  // namespace

ParameterMenu::ParameterMenu(juce::RangedAudioParameter& parameter,
                             const ValueFormatter& formatValue)
    : attachment_(parameter, *this) {
  setTitle(parameter.name);
  const int firstValue = juce::roundToInt(parameter.getNormalisableRange().start);
  const int itemCount = parameter.getNumSteps();
  for (int itemIndex = 0; itemIndex < itemCount; ++itemIndex) {
    if (itemCount > kMaxMenuRowCount && itemIndex == itemCount / 2) {
      getRootMenu()->addColumnBreak();
    }
    addItem(formatValue(firstValue + itemIndex), itemIndex + 1);
  }
  attachment_.sendInitialUpdate();
}

ParameterSlider::ParameterSlider(juce::RangedAudioParameter& parameter, const juce::String& title,
                                 const ValueFormatter& formatValue)
    : attachment_(parameter, *this) {
  setTitle(title);
  setTextBoxStyle(TextBoxAbove, false, kSliderValueWidth, kSliderValueHeight);
  setWantsKeyboardFocus(true);
  textFromValueFunction = [formatValue](double value) {
    return formatValue(juce::roundToInt(value));
  };
  updateText();
}

void ParameterSlider::setInUse(bool isInUse) {
  setColour(trackColourId, isInUse ? colors::kActionFill : colors::kInactiveFill);
  setColour(textBoxTextColourId, isInUse ? colors::kTitleText : colors::kCaptionText);
}

ParameterSwitch::ParameterSwitch(juce::RangedAudioParameter& parameter)
    : attachment_(parameter, *this) {
  setTitle(parameter.name);
}

SegmentedControl::SegmentedControl(juce::RangedAudioParameter& parameter)
    : attachment_(parameter, [this](float choiceIndex) {
        segments_[juce::roundToInt(choiceIndex)]->setToggleState(true, juce::dontSendNotification);
      }) {
  setTitle(parameter.name);
  for (const juce::String& choice : parameter.getAllValueStrings()) {
    const auto choiceIndex = static_cast<float>(segments_.size());
    juce::Button* segment = segments_.add(std::make_unique<Segment>(choice));
    segment->onClick = [this, choiceIndex] { attachment_.setValueAsCompleteGesture(choiceIndex); };
    addAndMakeVisible(segment);
  }
  attachment_.sendInitialUpdate();
}

void SegmentedControl::paint(juce::Graphics& graphics) {
  drawCard(graphics, getLocalBounds().toFloat(), kControlRadius);
}

void SegmentedControl::resized() {
  juce::Rectangle<int> bounds = getLocalBounds().reduced(kSegmentInset);
  const int segmentWidth = bounds.getWidth() / segments_.size();
  for (juce::Button* segment : segments_) {
    segment->setBounds(bounds.removeFromLeft(segmentWidth));
  }
}

ActionButton::ActionButton(juce::Colour fillColor, juce::Colour textColor)
    : Button({}), fillColor_(fillColor), textColor_(textColor) {}

void ActionButton::setContent(Icon icon, const juce::String& label) {
  icon_ = icon;
  setButtonText(label);
  setTitle(label);
}

void ActionButton::paintButton(juce::Graphics& graphics, bool isHighlighted, bool isDown) {
  constexpr float kPressedShade = 0.2F;
  constexpr float kHighlightedShade = 0.06F;
  const juce::Rectangle<float> bounds = getLocalBounds().toFloat();
  juce::Colour fillColor = isEnabled() ? fillColor_ : colors::kCardBackground;
  if (isDown) {
    fillColor = fillColor.darker(kPressedShade);
  } else if (isHighlighted) {
    fillColor = fillColor.brighter(kHighlightedShade);
  }
  graphics.setColour(fillColor);
  graphics.fillRoundedRectangle(bounds, kControlRadius);
  if (hasKeyboardFocus(false)) {
    graphics.setColour(colors::kTitleText);
    graphics.drawRoundedRectangle(bounds.reduced(0.5F), kControlRadius, 1);
  }
  drawIconAndText(graphics, icon_, getButtonText(), bounds, typography::kValue,
                  isEnabled() ? textColor_ : colors::kCaptionText);
}

}  // namespace samam::plugin
