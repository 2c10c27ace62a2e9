#include "editor/BeatGrid.h"

#include <algorithm>

#include "editor/Labels.h"
#include "editor/Theme.h"

namespace samam::plugin {
namespace {

constexpr int kMaxRowBeatCount = 4;
constexpr float kCellGap = 6;
constexpr float kCellHeight = 62;
constexpr float kCellPadding = 5;
constexpr float kPulseHeight = 26;
constexpr float kAngaBarHeight = 3;
constexpr float kGridRowHeight = 80;
constexpr float kMinSyllableWidth = 15;
constexpr float kSyllableWidthPerEm = 1.42F;
constexpr float kMaxTickWidth = 6;
constexpr float kTickHeight = 10;
constexpr float kTallTickHeight = 18;

struct AngaPlacement {
  int firstBeatIndex = 0;
  int beatCount = 0;
  int rowIndex = 0;
  int columnIndex = 0;
};

/// Fills each row with as many whole angas as fit.
std::vector<AngaPlacement> layOutAngas(const Tala& tala) {
  std::vector<AngaPlacement> placements;
  AngaPlacement next;
  for (const int beatCount : tala.angaBeatCounts) {
    if (next.columnIndex + beatCount > kMaxRowBeatCount) {
      next.columnIndex = 0;
      ++next.rowIndex;
    }
    next.beatCount = beatCount;
    placements.push_back(next);
    next.firstBeatIndex += beatCount;
    next.columnIndex += beatCount;
  }
  return placements;
}

}  // namespace

void BeatGrid::paint(juce::Graphics& graphics) {
  const std::vector<AngaPlacement> angas = layOutAngas(position_.rhythm.getTala());
  int columnCount = 1;
  for (const AngaPlacement& anga : angas) {
    columnCount = std::max(columnCount, anga.columnIndex + anga.beatCount);
  }
  const juce::Rectangle<float> bounds = getLocalBounds().toFloat();
  const float columnWidth = (bounds.getWidth() + kCellGap) / static_cast<float>(columnCount);
  const auto rowCount = static_cast<float>(angas.back().rowIndex + 1);
  const float top = (bounds.getHeight() - rowCount * kGridRowHeight) / 2;
  const int64_t samamBeatNumber = position_.pulse.beatNumber - position_.pulse.beatIndex;

  for (const AngaPlacement& anga : angas) {
    juce::Rectangle<float> cells(static_cast<float>(anga.columnIndex) * columnWidth,
                                 top + static_cast<float>(anga.rowIndex) * kGridRowHeight,
                                 static_cast<float>(anga.beatCount) * columnWidth, kCellHeight);
    const auto bar = cells.withY(cells.getBottom() + kCellPadding).withHeight(kAngaBarHeight);
    graphics.setColour(colors::kInactiveFill);
    graphics.fillRoundedRectangle(bar.withTrimmedRight(kCellGap).reduced(kCellPadding, 0),
                                  kAngaBarHeight / 2);
    for (int beatInAnga = 0; beatInAnga < anga.beatCount; ++beatInAnga) {
      drawBeat(graphics, samamBeatNumber + anga.firstBeatIndex + beatInAnga,
               cells.removeFromLeft(columnWidth).withTrimmedRight(kCellGap));
    }
  }
}

bool BeatGrid::isAudible(const Pulse& pulse) const {
  return position_.isRunning && pulse.beatNumber == position_.pulse.beatNumber &&
         pulse.pulseInBeat == position_.pulse.pulseInBeat;
}

void BeatGrid::drawBeat(juce::Graphics& graphics, int64_t beatNumber,
                        juce::Rectangle<float> cell) const {
  graphics.setColour(colors::kControlBackground);
  graphics.fillRoundedRectangle(cell, kControlRadius);
  if (position_.isRunning && beatNumber == position_.pulse.beatNumber) {
    graphics.setColour(colors::kActionFill);
    graphics.drawRoundedRectangle(cell.reduced(1), kControlRadius - 1, 2);
  }

  const Pulse firstPulse = position_.sequence.getPulse(beatNumber, 0);
  juce::Rectangle<float> content = cell.reduced(kCellPadding);
  juce::Rectangle<float> pulseRow = content.removeFromBottom(kPulseHeight);
  const juce::Rectangle<float> heading = content.reduced(kCellPadding, 0);
  drawText(graphics, juce::String(firstPulse.beatIndex + 1), heading, typography::kValue,
           firstPulse.beatIndex == 0 ? colors::kActionFill : colors::kTitleText,
           juce::Justification::centredLeft);
  drawText(graphics, getGestureName(firstPulse.gesture), heading, typography::kBoldDiagram,
           getGestureColor(firstPulse.gesture), juce::Justification::centredRight);

  const float pulseWidth = pulseRow.getWidth() / static_cast<float>(firstPulse.pulsesPerBeat);
  for (int pulseInBeat = 0; pulseInBeat < firstPulse.pulsesPerBeat; ++pulseInBeat) {
    const Pulse pulse = position_.sequence.getPulse(beatNumber, pulseInBeat);
    if (pulseWidth >= kMinSyllableWidth) {
      drawSyllable(graphics, pulse, pulseRow.removeFromLeft(pulseWidth));
    } else {
      drawTick(graphics, pulse, pulseRow.removeFromLeft(pulseWidth));
    }
  }
}

void BeatGrid::drawSyllable(juce::Graphics& graphics, const Pulse& pulse,
                            juce::Rectangle<float> bounds) const {
  juce::Colour textColor = colors::kBodyText;
  juce::Colour fillColor = juce::Colours::transparentBlack;
  if (isAudible(pulse)) {
    textColor = colors::kActionText;
    fillColor = colors::kActionFill;
  } else if (pulse.isAccented) {
    textColor = colors::kPhraseHighlight;
    fillColor = textColor.withAlpha(kTintOpacity);
  }
  graphics.setColour(fillColor);
  graphics.fillRoundedRectangle(bounds, kMarkRadius);
  const bool isBold = isAudible(pulse) || pulse.isAccented;
  TextStyle style = isBold ? typography::kBoldDiagram : typography::kDiagram;
  style.size = std::min(style.size, bounds.getWidth() / kSyllableWidthPerEm);
  drawText(graphics, formatSyllable(pulse.syllableCode), bounds, style, textColor);
}

void BeatGrid::drawTick(juce::Graphics& graphics, const Pulse& pulse,
                        juce::Rectangle<float> bounds) const {
  const juce::Colour idleColor = pulse.isAccented ? colors::kPhraseHighlight : colors::kCaptionText;
  const float width = std::min(kMaxTickWidth, std::ceil(bounds.getWidth() / 2));
  const float height = isAudible(pulse) || pulse.isAccented ? kTallTickHeight : kTickHeight;
  graphics.setColour(isAudible(pulse) ? colors::kActionFill : idleColor);
  graphics.fillRoundedRectangle(bounds.withSizeKeepingCentre(width, height), width / 2);
}

}  // namespace samam::plugin
