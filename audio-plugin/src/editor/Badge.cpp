#include "editor/Badge.h"

namespace samam::plugin {

void Badge::setContent(const BadgeContent& content) {
  content_ = content;
  setText(content.text, juce::dontSendNotification);
  setVisible(content.text.isNotEmpty());
}

void Badge::paint(juce::Graphics& graphics) {
  constexpr float kPadding = 12;
  const juce::Rectangle<float> bounds = getLocalBounds().toFloat();
  const float width = measureIconAndText(content_.text, typography::kControl) + 2 * kPadding;
  const auto pill = getJustificationType().appliedToRectangle(bounds.withWidth(width), bounds);
  graphics.setColour(content_.color.withAlpha(kTintOpacity));
  graphics.fillRoundedRectangle(pill, pill.getHeight() / 2);
  drawIconAndText(graphics, content_.icon, content_.text, pill, typography::kControl,
                  content_.color);
}

}  // namespace samam::plugin
