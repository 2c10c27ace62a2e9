#pragma once

#include <juce_gui_basics/juce_gui_basics.h>

#include "editor/Theme.h"

namespace samam::plugin {

inline constexpr int kBadgeHeight = 28;

struct BadgeContent {
  Icon icon = Icon::kCheck;
  juce::String text;
  juce::Colour color;
};

/// A pill as wide as its text, placed in its bounds by `placement`. It is hidden without text.
class Badge : public juce::Label {
 public:
  explicit Badge(juce::Justification placement) { setJustificationType(placement); }

  void setContent(const BadgeContent& content);
  void paint(juce::Graphics& graphics) override;

 private:
  BadgeContent content_;
};

}  // namespace samam::plugin
