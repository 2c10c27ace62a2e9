#include "editor/RecitationView.h"

#include <algorithm>

#include "FlooredDivision.h"
#include "editor/Labels.h"

namespace samam::plugin {
namespace {

constexpr float kPositionHeight = 18;
constexpr float kSyllableHeight = 88;
constexpr int kMaxPhraseRowLength = 9;
constexpr int kMaxDensePhraseRowLength = 5;
constexpr float kLineHeightPerEm = 1.3F;
constexpr float kSyllableGapPerEm = 0.5F;

int divideRoundingUp(int dividend, int divisor) { return (dividend + divisor - 1) / divisor; }

}  // namespace

void RecitationView::paint(juce::Graphics& graphics) {
  juce::Rectangle<float> bounds = getLocalBounds().toFloat();
  drawText(graphics, formatPosition().toUpperCase(), bounds.removeFromTop(kPositionHeight),
           typography::kLabel, colors::kCaptionText);
  if (position_.isDense) {
    drawPhrase(graphics, bounds, typography::kTitle, kMaxDensePhraseRowLength);
    return;
  }
  drawText(graphics, formatSyllable(position_.pulse.syllableCode),
           bounds.removeFromTop(kSyllableHeight), typography::kSyllable,
           position_.isRunning ? colors::kTitleText : colors::kCaptionText);
  drawPhrase(graphics, bounds, typography::kValue, kMaxPhraseRowLength);
}

juce::String RecitationView::formatPosition() const {
  const Pulse& pulse = position_.pulse;
  const int64_t cycleIndex =
      divideFloored(pulse.beatNumber, position_.sequence.getBeatsPerCycle()).quotient;
  return joinLabels(cycleIndex < 0 ? "Pre-roll" : "Cycle " + juce::String(cycleIndex + 1),
                    "Beat " + juce::String(pulse.beatIndex + 1));
}

juce::Colour RecitationView::getSyllableColor(int stepIndex) const {
  if (stepIndex >= position_.rhythm.countAudibleSyllables()) {
    return colors::kCaptionText;
  }
  if (position_.isRunning && !position_.isDense && stepIndex == position_.pulse.stepIndex) {
    return colors::kActionFill;
  }
  return stepIndex == 0 ? colors::kPhraseHighlight : colors::kTitleText;
}

void RecitationView::drawPhrase(juce::Graphics& graphics, juce::Rectangle<float> bounds,
                                const TextStyle& style, int maxRowLength) const {
  const int phraseLength = position_.rhythm.phraseLength;
  const int rowCount = divideRoundingUp(phraseLength, maxRowLength);
  const int rowLength = divideRoundingUp(phraseLength, rowCount);
  const float rowHeight = style.size * kLineHeightPerEm;
  const auto getText = [&](int stepIndex) {
    return formatSyllable(position_.rhythm.getPhrase().syllableCodes[stepIndex]);
  };
  const auto measureStep = [&](int stepIndex) {
    return measureText(getText(stepIndex), style) + style.size * kSyllableGapPerEm;
  };

  bounds.removeFromTop((bounds.getHeight() - static_cast<float>(rowCount) * rowHeight) / 2);
  for (int startIndex = 0; startIndex < phraseLength; startIndex += rowLength) {
    const int endIndex = std::min(startIndex + rowLength, phraseLength);
    float rowWidth = 0;
    for (int stepIndex = startIndex; stepIndex < endIndex; ++stepIndex) {
      rowWidth += measureStep(stepIndex);
    }
    auto row = bounds.removeFromTop(rowHeight).withSizeKeepingCentre(rowWidth, rowHeight);
    for (int stepIndex = startIndex; stepIndex < endIndex; ++stepIndex) {
      drawText(graphics, getText(stepIndex), row.removeFromLeft(measureStep(stepIndex)), style,
               getSyllableColor(stepIndex));
    }
  }
}

}  // namespace samam::plugin
