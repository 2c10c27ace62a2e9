#include "editor/Theme.h"

#include <BinaryData.h>
#include <juce_gui_basics/juce_gui_basics.h>

namespace samam::plugin {
namespace {

constexpr float kIconLineWidth = 1.6F;
constexpr float kIconGap = 7;

/// SVG path data in a square of kIconSize.
struct IconPaths {
  const char* strokedPath = "";
  const char* filledPath = "";
};

IconPaths getIconPaths(Icon icon) {
  switch (icon) {
    case Icon::kCheck:
      return {"M3.5 8.5 L6.5 11.5 L12.5 4.5"};
    case Icon::kChevronDown:
      return {"M3.5 6 L8 10.5 L12.5 6"};
    case Icon::kDice:
      return {"M4 1 H12 Q15 1 15 4 V12 Q15 15 12 15 H4 Q1 15 1 12 V4 Q1 1 4 1 Z",
              "M3.6 5 a1.4 1.4 0 0 0 2.8 0 a1.4 1.4 0 0 0 -2.8 0 Z "
              "M6.6 8 a1.4 1.4 0 0 0 2.8 0 a1.4 1.4 0 0 0 -2.8 0 Z "
              "M9.6 11 a1.4 1.4 0 0 0 2.8 0 a1.4 1.4 0 0 0 -2.8 0 Z"};
    case Icon::kNote:
      return {
          "M6 12 V4 L13 2.5 V10.5 M6 12 C6 14 2.6 14 2.6 12.2 C2.6 10.6 6 10.4 6 12 "
          "M13 10.5 C13 12.5 9.6 12.5 9.6 10.7 C9.6 9.1 13 8.9 13 10.5"};
    case Icon::kPlay:
      return {"M4 3 L13 8 L4 13 Z", "M4 3 L13 8 L4 13 Z"};
    case Icon::kRepeat:
      return {
          "M2.5 7.5 Q2.5 4.5 5.5 4.5 H13 M11 2.5 L13 4.5 L11 6.5 "
          "M13.5 8.5 Q13.5 11.5 10.5 11.5 H3 M5 9.5 L3 11.5 L5 13.5"};
    case Icon::kStop:
      return {"M4 4 H12 V12 H4 Z", "M4 4 H12 V12 H4 Z"};
    case Icon::kWarning:
      return {"M8 2 L14.8 13.8 H1.2 Z M8 6.6 V9 M8 11.4 V11.5"};
  }
  return {};
}

juce::Typeface::Ptr loadTypeface(const char* resourceName) {
  int byteCount = 0;
  const char* bytes = BinaryData::getNamedResource(resourceName, byteCount);
  return juce::Typeface::createSystemTypefaceFor(bytes, static_cast<size_t>(byteCount));
}

}  // namespace

Typefaces::Typefaces()
    : byWeight{loadTypeface("Inter_500Medium_ttf"), loadTypeface("Inter_700Bold_ttf"),
               loadTypeface("Inter_800ExtraBold_ttf")} {}

juce::Font createFont(const TextStyle& style) {
  // JUCE sizes a font by its ascent plus its descent.
  constexpr float kHeightPerEm = 1.21F;
  const juce::SharedResourcePointer<Typefaces> typefaces;
  return juce::Font(typefaces->byWeight[static_cast<size_t>(style.weight)])
      .withHeight(style.size * kHeightPerEm)
      .withExtraKerningFactor(style.letterSpacing);
}

float measureText(const juce::String& text, const TextStyle& style) {
  juce::GlyphArrangement glyphs;
  glyphs.addLineOfText(createFont(style), text, 0, 0);
  return glyphs.getBoundingBox(0, -1, true).getWidth();
}

void drawText(juce::Graphics& graphics, const juce::String& text, juce::Rectangle<float> bounds,
              const TextStyle& style, juce::Colour color, juce::Justification justification) {
  graphics.setFont(createFont(style));
  graphics.setColour(color);
  graphics.drawText(text, bounds, justification);
}

void drawCard(juce::Graphics& graphics, juce::Rectangle<float> bounds, float radius,
              juce::Colour outlineColor) {
  graphics.setColour(outlineColor);
  graphics.fillRoundedRectangle(bounds, radius);
  graphics.setColour(colors::kCardBackground);
  graphics.fillRoundedRectangle(bounds.reduced(1), radius - 1);
}

void drawLine(juce::Graphics& graphics, const juce::Path& path, float width, juce::Colour color) {
  graphics.setColour(color);
  graphics.strokePath(path, {width, juce::PathStrokeType::curved, juce::PathStrokeType::rounded});
}

void drawIcon(juce::Graphics& graphics, Icon icon, juce::Point<float> center, juce::Colour color) {
  const juce::Graphics::ScopedSaveState savedState(graphics);
  graphics.addTransform(
      juce::AffineTransform::translation(center.x - kIconSize / 2, center.y - kIconSize / 2));
  const IconPaths paths = getIconPaths(icon);
  drawLine(graphics, juce::Drawable::parseSVGPath(paths.strokedPath), kIconLineWidth, color);
  graphics.fillPath(juce::Drawable::parseSVGPath(paths.filledPath));
}

float measureIconAndText(const juce::String& text, const TextStyle& style) {
  return kIconSize + kIconGap + measureText(text, style);
}

void drawIconAndText(juce::Graphics& graphics, Icon icon, const juce::String& text,
                     juce::Rectangle<float> bounds, const TextStyle& style, juce::Colour color) {
  bounds.removeFromLeft(std::round((bounds.getWidth() - measureIconAndText(text, style)) / 2));
  drawIcon(graphics, icon, bounds.removeFromLeft(kIconSize).getCentre(), color);
  drawText(graphics, text, bounds.withTrimmedLeft(kIconGap), style, color,
           juce::Justification::centredLeft);
}

juce::String getGestureName(Gesture gesture) {
  constexpr std::array kNamesByGesture = {"clap", "wave",   "wait",  "little",
                                          "ring", "middle", "index", "thumb"};
  return kNamesByGesture[static_cast<size_t>(gesture)];
}

juce::Colour getGestureColor(Gesture gesture) {
  if (gesture == Gesture::kClap) {
    return colors::kActionFill;
  }
  return gesture == Gesture::kWave ? colors::kPhraseHighlight : colors::kBodyText;
}

}  // namespace samam::plugin
