#pragma once

#include <juce_gui_basics/juce_gui_basics.h>

#include "editor/CyclePosition.h"
#include "editor/HandShapes.h"

namespace samam::plugin {

/// The hand that keeps the tala, above the name of its gesture.
class HandView : public juce::Component {
 public:
  explicit HandView(const CyclePosition& position) : position_(position) {}

  void paint(juce::Graphics& graphics) override;

 private:
  void drawImpactMarks(juce::Graphics& graphics, const HandPose& pose) const;
  void drawHand(juce::Graphics& graphics, const HandPose& pose) const;
  void drawBack(juce::Graphics& graphics, const HandPose& pose) const;
  void drawOpenPalm(juce::Graphics& graphics) const;
  void fillPalm(juce::Graphics& graphics, juce::Colour color) const;

  const CyclePosition& position_;
  HandShapes shapes_ = loadHandShapes();
};

}  // namespace samam::plugin
