#pragma once

#include <juce_gui_basics/juce_gui_basics.h>

#include "editor/Theme.h"

namespace samam::plugin {

/// Draws JUCE's menus, sliders and switches as the app's cards. A card's label is the title of
/// its component.
class PanelLookAndFeel : public juce::LookAndFeel_V4 {
 public:
  PanelLookAndFeel();

  juce::Font getLabelFont(juce::Label& label) override;
  juce::BorderSize<int> getLabelBorderSize(juce::Label& label) override;

  void drawComboBox(juce::Graphics& graphics, int width, int height, bool isDown, int buttonX,
                    int buttonY, int buttonWidth, int buttonHeight, juce::ComboBox& menu) override;
  void positionComboBoxText(juce::ComboBox& menu, juce::Label& label) override;
  juce::PopupMenu::Options getOptionsForComboBoxPopupMenu(juce::ComboBox& menu,
                                                          juce::Label& label) override;

  juce::Font getPopupMenuFont() override;
  int getPopupMenuBorderSize() override;
  void drawPopupMenuBackground(juce::Graphics& graphics, int width, int height) override;
  void drawPopupMenuItemWithOptions(juce::Graphics& graphics, const juce::Rectangle<int>& area,
                                    bool isHighlighted, const juce::PopupMenu::Item& item,
                                    const juce::PopupMenu::Options& options) override;
  /// JUCE draws this square frame around a menu that is inside the editor.
  void drawResizableFrame(juce::Graphics& /*graphics*/, int /*width*/, int /*height*/,
                          const juce::BorderSize<int>& /*border*/) override {}

  juce::Slider::SliderLayout getSliderLayout(juce::Slider& slider) override;
  juce::Label* createSliderTextBox(juce::Slider& slider) override;
  void drawLinearSlider(juce::Graphics& graphics, int x, int y, int width, int height, float thumbX,
                        float minThumbX, float maxThumbX, juce::Slider::SliderStyle style,
                        juce::Slider& slider) override;

  void drawToggleButton(juce::Graphics& graphics, juce::ToggleButton& button, bool isHighlighted,
                        bool isDown) override;
  void drawCornerResizer(juce::Graphics& graphics, int width, int height, bool isMouseOver,
                         bool isDragging) override;

 private:
  juce::SharedResourcePointer<Typefaces> typefaces_;
};

}  // namespace samam::plugin
