#include "editor/PanelLookAndFeel.h"

namespace samam::plugin {
namespace {

constexpr int kCardPadding = 12;
constexpr int kCardLabelTop = 7;
constexpr int kCardLabelHeight = 18;
constexpr int kCardValueHeight = 20;
constexpr int kMenuItemHeight = 30;
constexpr int kMenuPadding = 5;
constexpr float kTrackHeight = 5;
constexpr int kThumbDiameter = 14;

juce::Rectangle<int> getCardLabelBounds(const juce::Component& card) {
  return {kCardPadding, kCardLabelTop, card.getWidth() - 2 * kCardPadding, kCardLabelHeight};
}

juce::Rectangle<int> getCardValueBounds(const juce::Component& card) {
  return getCardLabelBounds(card).translated(0, kCardLabelHeight).withHeight(kCardValueHeight);
}

void drawLabelledCard(juce::Graphics& graphics, const juce::Component& card) {
  juce::Colour outlineColor = colors::kOutlineColor;
  if (card.hasKeyboardFocus(true)) {
    outlineColor = colors::kBodyText;
  } else if (card.isMouseOverOrDragging()) {
    outlineColor = colors::kInactiveFill;
  }
  drawCard(graphics, card.getLocalBounds().toFloat(), kControlRadius, outlineColor);
  drawText(graphics, card.getTitle().toUpperCase(), getCardLabelBounds(card).toFloat(),
           typography::kLabel, colors::kCaptionText, juce::Justification::centredLeft);
}

}  // namespace

PanelLookAndFeel::PanelLookAndFeel() {
  setColour(juce::ComboBox::textColourId, colors::kTitleText);
  setColour(juce::PopupMenu::backgroundColourId, colors::kScreenBackground);
  setColour(juce::Slider::trackColourId, colors::kActionFill);
  setColour(juce::Slider::textBoxTextColourId, colors::kTitleText);
  setColour(juce::Slider::textBoxBackgroundColourId, colors::kCardBackground);
  setColour(juce::Slider::textBoxOutlineColourId, juce::Colours::transparentBlack);
  setColour(juce::Slider::textBoxHighlightColourId, colors::kInactiveFill);
  setColour(juce::TextEditor::focusedOutlineColourId, juce::Colours::transparentBlack);
  setColour(juce::CaretComponent::caretColourId, colors::kActionFill);
}

juce::Font PanelLookAndFeel::getLabelFont(juce::Label& /*label*/) {
  return createFont(typography::kValue);
}

juce::BorderSize<int> PanelLookAndFeel::getLabelBorderSize(juce::Label& /*label*/) { return {}; }

void PanelLookAndFeel::drawComboBox(juce::Graphics& graphics, int width, int height,
                                    bool /*isDown*/, int /*buttonX*/, int /*buttonY*/,
                                    int /*buttonWidth*/, int /*buttonHeight*/,
                                    juce::ComboBox& menu) {
  drawLabelledCard(graphics, menu);
  const juce::Point<int> iconRight(width - kCardPadding, height / 2);
  drawIcon(graphics, Icon::kChevronDown, iconRight.toFloat().translated(-kIconSize / 2, 0),
           colors::kCaptionText);
}

void PanelLookAndFeel::positionComboBoxText(juce::ComboBox& menu, juce::Label& label) {
  label.setBounds(getCardValueBounds(menu));
  label.setInterceptsMouseClicks(false, false);
}

juce::PopupMenu::Options PanelLookAndFeel::getOptionsForComboBoxPopupMenu(juce::ComboBox& menu,
                                                                          juce::Label& /*label*/) {
  // Inside the panel, a menu scales with it and cannot open behind the host's window.
  return juce::PopupMenu::Options()
      .withTargetComponent(menu)
      .withParentComponent(menu.findKeyboardFocusContainer())
      .withInitiallySelectedItem(menu.getSelectedId())
      .withMinimumWidth(menu.getWidth())
      .withStandardItemHeight(kMenuItemHeight);
}

juce::Font PanelLookAndFeel::getPopupMenuFont() { return createFont(typography::kControl); }

int PanelLookAndFeel::getPopupMenuBorderSize() { return kMenuPadding; }

void PanelLookAndFeel::drawPopupMenuBackground(juce::Graphics& graphics, int width, int height) {
  graphics.fillAll(findColour(juce::PopupMenu::backgroundColourId));
  drawCard(graphics, juce::Rectangle(width, height).toFloat(), kControlRadius,
           colors::kInactiveFill);
}

void PanelLookAndFeel::drawPopupMenuItemWithOptions(juce::Graphics& graphics,
                                                    const juce::Rectangle<int>& area,
                                                    bool isHighlighted,
                                                    const juce::PopupMenu::Item& item,
                                                    const juce::PopupMenu::Options& /*options*/) {
  if (isHighlighted) {
    graphics.setColour(colors::kOutlineColor);
    graphics.fillRoundedRectangle(area.reduced(kMenuPadding, 0).toFloat(), kMarkRadius);
  }
  juce::Rectangle<float> bounds = area.reduced(kCardPadding, 0).toFloat();
  const juce::Colour color = item.isTicked ? colors::kActionFill : colors::kTitleText;
  if (item.isTicked) {
    drawIcon(graphics, Icon::kCheck, bounds.removeFromRight(kIconSize).getCentre(), color);
  }
  drawText(graphics, item.text, bounds, typography::kControl, color,
           juce::Justification::centredLeft);
}

juce::Slider::SliderLayout PanelLookAndFeel::getSliderLayout(juce::Slider& slider) {
  return {.sliderBounds = getCardValueBounds(slider).reduced(kThumbDiameter / 2, 0),
          .textBoxBounds = getCardLabelBounds(slider).removeFromRight(slider.getTextBoxWidth())};
}

juce::Label* PanelLookAndFeel::createSliderTextBox(juce::Slider& slider) {
  juce::Label* label = LookAndFeel_V4::createSliderTextBox(slider);
  label->setJustificationType(juce::Justification::centredRight);
  label->onEditorShow = [label] {
    juce::TextEditor& editor = *label->getCurrentTextEditor();
    editor.setColour(juce::TextEditor::backgroundColourId, colors::kOutlineColor);
    editor.setBorder({});
    editor.setIndents(0, 0);
    editor.setJustification(juce::Justification::centredRight);
  };
  return label;
}

void PanelLookAndFeel::drawLinearSlider(juce::Graphics& graphics, int /*x*/, int /*y*/,
                                        int /*width*/, int /*height*/, float thumbX,
                                        float /*minThumbX*/, float /*maxThumbX*/,
                                        juce::Slider::SliderStyle /*style*/, juce::Slider& slider) {
  drawLabelledCard(graphics, slider);
  const juce::Rectangle<float> row = getCardValueBounds(slider).toFloat();
  const juce::Rectangle<float> track = row.withSizeKeepingCentre(row.getWidth(), kTrackHeight);
  graphics.setColour(colors::kOutlineColor);
  graphics.fillRoundedRectangle(track, kTrackHeight / 2);
  graphics.setColour(slider.findColour(juce::Slider::trackColourId));
  graphics.fillRoundedRectangle(track.withRight(thumbX), kTrackHeight / 2);
  graphics.setColour(slider.findColour(juce::Slider::textBoxTextColourId));
  graphics.fillEllipse(juce::Rectangle<float>(kThumbDiameter, kThumbDiameter)
                           .withCentre({thumbX, track.getCentreY()}));
}

void PanelLookAndFeel::drawToggleButton(juce::Graphics& graphics, juce::ToggleButton& button,
                                        bool /*isHighlighted*/, bool /*isDown*/) {
  constexpr float kSwitchWidth = 30;
  constexpr float kKnobInset = 2;
  drawLabelledCard(graphics, button);
  const bool isOn = button.getToggleState();
  juce::Rectangle<float> row = getCardValueBounds(button).toFloat();
  drawText(graphics, isOn ? "On" : "Off", row, typography::kValue, colors::kTitleText,
           juce::Justification::centredLeft);

  juce::Rectangle<float> track = row.removeFromRight(kSwitchWidth).reduced(0, 1);
  const float height = track.getHeight();
  graphics.setColour(isOn ? colors::kActionFill : colors::kInactiveFill);
  graphics.fillRoundedRectangle(track, height / 2);
  graphics.setColour(colors::kTitleText);
  graphics.fillEllipse(
      (isOn ? track.removeFromRight(height) : track.removeFromLeft(height)).reduced(kKnobInset));
}

void PanelLookAndFeel::drawCornerResizer(juce::Graphics& graphics, int /*width*/, int /*height*/,
                                         bool isMouseOver, bool isDragging) {
  drawLine(graphics, juce::Drawable::parseSVGPath("M5 13 L13 5 M10 13 L13 10"), 1.5F,
           isMouseOver || isDragging ? colors::kBodyText : colors::kInactiveFill);
}

}  // namespace samam::plugin
