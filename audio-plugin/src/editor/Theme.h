#pragma once

#include <juce_graphics/juce_graphics.h>

#include "Sequence.h"

namespace samam::plugin {

/// The colours of the app's src/constants/theme.js.
namespace colors {
inline const juce::Colour kScreenBackground{0xFF171A21};
inline const juce::Colour kCardBackground{0xFF212630};
inline const juce::Colour kControlBackground{0xFF2A303C};
inline const juce::Colour kOutlineColor{0xFF333B4A};
inline const juce::Colour kInactiveFill{0xFF566178};
inline const juce::Colour kTitleText{0xFFF4F6FA};
inline const juce::Colour kBodyText{0xFFA8B2C4};
inline const juce::Colour kCaptionText{0xFF8A94A8};
inline const juce::Colour kActionFill{0xFFF2A93B};
inline const juce::Colour kActionText{0xFF1B1405};
inline const juce::Colour kPhraseHighlight{0xFF3CC2CF};
inline const juce::Colour kErrorText{0xFFF58B8B};
inline const juce::Colour kHandFill{0xFFC9D1E0};
inline const juce::Colour kHandNail{0xFFEEF2F8};
inline const juce::Colour kHandActiveNail{0xFFFFDFA8};
inline const juce::Colour kHandCrease{0xFF17808B};
}  // namespace colors

inline constexpr float kMarkRadius = 6;
inline constexpr float kControlRadius = 12;
inline constexpr float kCardRadius = 18;
/// The opacity of a colour used as a background for text of that colour.
inline constexpr float kTintOpacity = 0.15F;

enum class FontWeight { kMedium, kBold, kHeavy };

struct TextStyle {
  float size = 0;
  FontWeight weight = FontWeight::kMedium;
  float letterSpacing = 0;
};

namespace typography {
inline constexpr TextStyle kSyllable{72, FontWeight::kHeavy};
inline constexpr TextStyle kTitle{26, FontWeight::kHeavy};
inline constexpr TextStyle kValue{15, FontWeight::kBold};
inline constexpr TextStyle kControl{13, FontWeight::kBold};
inline constexpr TextStyle kSecondary{13, FontWeight::kMedium};
inline constexpr TextStyle kLabel{11, FontWeight::kBold, 0.06F};
inline constexpr TextStyle kDiagram{12, FontWeight::kMedium};
inline constexpr TextStyle kBoldDiagram{12, FontWeight::kBold};
}  // namespace typography

/// Inter, by FontWeight. It stays loaded while a juce::SharedResourcePointer to it exists.
struct Typefaces {
  Typefaces();

  std::array<juce::Typeface::Ptr, 3> byWeight;
};

juce::Font createFont(const TextStyle& style);
float measureText(const juce::String& text, const TextStyle& style);
void drawText(juce::Graphics& graphics, const juce::String& text, juce::Rectangle<float> bounds,
              const TextStyle& style, juce::Colour color,
              juce::Justification justification = juce::Justification::centred);
void drawCard(juce::Graphics& graphics, juce::Rectangle<float> bounds, float radius,
              juce::Colour outlineColor = colors::kOutlineColor);
/// Strokes `path` with round caps and joins.
void drawLine(juce::Graphics& graphics, const juce::Path& path, float width, juce::Colour color);

enum class Icon { kCheck, kChevronDown, kDice, kNote, kPlay, kRepeat, kStop, kWarning };

inline constexpr float kIconSize = 16;

void drawIcon(juce::Graphics& graphics, Icon icon, juce::Point<float> center, juce::Colour color);
float measureIconAndText(const juce::String& text, const TextStyle& style);
/// Centres the pair in `bounds`.
void drawIconAndText(juce::Graphics& graphics, Icon icon, const juce::String& text,
                     juce::Rectangle<float> bounds, const TextStyle& style, juce::Colour color);

juce::String getGestureName(Gesture gesture);
juce::Colour getGestureColor(Gesture gesture);

}  // namespace samam::plugin
