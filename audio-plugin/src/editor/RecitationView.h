#pragma once

#include <juce_gui_basics/juce_gui_basics.h>

#include "editor/CyclePosition.h"
#include "editor/Theme.h"

namespace samam::plugin {

/// The cycle and beat, and the audible syllable above its phrase. A dense recitation shows the
/// whole phrase, still, in place of flashing syllables.
class RecitationView : public juce::Component {
 public:
  explicit RecitationView(const CyclePosition& position) : position_(position) {}

  void paint(juce::Graphics& graphics) override;

 private:
  [[nodiscard]] juce::String formatPosition() const;
  [[nodiscard]] juce::Colour getSyllableColor(int stepIndex) const;
  void drawPhrase(juce::Graphics& graphics, juce::Rectangle<float> bounds, const TextStyle& style,
                  int maxRowLength) const;

  const CyclePosition& position_;
};

}  // namespace samam::plugin
