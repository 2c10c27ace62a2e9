#pragma once

#include <juce_gui_basics/juce_gui_basics.h>

#include "editor/CyclePosition.h"

namespace samam::plugin {

/// The current cycle, a cell for each beat, with a bar under each anga. Pulses are syllables where
/// they fit and ticks where they do not. It has room for two rows of four beats.
class BeatGrid : public juce::Component {
 public:
  explicit BeatGrid(const CyclePosition& position) : position_(position) {}

  void paint(juce::Graphics& graphics) override;

 private:
  [[nodiscard]] bool isAudible(const Pulse& pulse) const;
  void drawBeat(juce::Graphics& graphics, int64_t beatNumber, juce::Rectangle<float> cell) const;
  void drawSyllable(juce::Graphics& graphics, const Pulse& pulse,
                    juce::Rectangle<float> bounds) const;
  void drawTick(juce::Graphics& graphics, const Pulse& pulse, juce::Rectangle<float> bounds) const;

  const CyclePosition& position_;
};

}  // namespace samam::plugin
