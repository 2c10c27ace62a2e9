#include "editor/CycleCard.h"

#include <cmath>

#include "FlooredDivision.h"
#include "editor/Labels.h"

namespace samam::plugin {
namespace {

constexpr double kMaxReadablePulsesPerSecond = 10;

/// Returns true if the assignment changed `target`.
template <typename Value>
bool assignValue(Value& target, const Value& value) {
  return std::exchange(target, value) != value;
}

}  // namespace

CycleCard::CycleCard() {
  addAndMakeVisible(hand_);
  addAndMakeVisible(recitation_);
  addChildComponent(realignment_);
  addAndMakeVisible(grid_);
  addChildComponent(notes_);
}

void CycleCard::showState(const PluginConfig& config, const PlayerSnapshot& snapshot) {
  const int pulsesPerBeat = config.rhythm.countPulsesPerBeat();
  const double pulsesPerSecond =
      config.getTempoBpm(snapshot.hostTempoBpm) * pulsesPerBeat / kSecondsPerMinute;
  const auto pulseNumber = static_cast<int64_t>(std::floor(snapshot.beat * pulsesPerBeat));
  const auto [beatNumber, pulseInBeat] = divideFloored(pulseNumber, pulsesPerBeat);

  if (assignValue(position_.rhythm, config.rhythm)) {
    position_.sequence = config.rhythm.buildSequence();
    repaint();
  }
  if (assignValue(position_.isRunning, snapshot.status != PlayerStatus::kStopped)) {
    repaint();
  }
  if (assignValue(position_.isDense, pulsesPerSecond > kMaxReadablePulsesPerSecond)) {
    recitation_.repaint();
  }
  if (assignValue(position_.beatPhase,
                  static_cast<float>(snapshot.beat - static_cast<double>(beatNumber)))) {
    hand_.repaint();
  }
  const Pulse pulse = position_.sequence.getPulse(beatNumber, static_cast<int>(pulseInBeat));
  if (getBeatPosition(pulse) != getBeatPosition(position_.pulse)) {
    repaint();
  }
  position_.pulse = pulse;

  realignment_.setContent(describeRealignment());
  notes_.setContent(describeNotes(config));
}

void CycleCard::paint(juce::Graphics& graphics) {
  drawCard(graphics, getLocalBounds().toFloat(), kCardRadius);
}

void CycleCard::resized() {
  constexpr int kPadding = 15;
  constexpr int kGridHeight = 160;
  constexpr int kHandWidth = 230;
  constexpr int kRecitationTop = 34;
  constexpr int kRecitationHeight = 158;

  juce::Rectangle<int> bounds = getLocalBounds().reduced(kPadding);
  notes_.setBounds(bounds.removeFromBottom(kBadgeHeight));
  grid_.setBounds(bounds.removeFromBottom(kGridHeight));
  bounds.removeFromBottom(kPadding);
  hand_.setBounds(bounds.removeFromLeft(kHandWidth));
  bounds.removeFromTop(kRecitationTop);
  recitation_.setBounds(bounds.removeFromTop(kRecitationHeight));
  bounds.removeFromTop(kPadding / 2);
  realignment_.setBounds(bounds.removeFromTop(kBadgeHeight));
}

BadgeContent CycleCard::describeRealignment() const {
  if (position_.rhythm.phraseMode != PhraseMode::kContinuous) {
    return {};
  }
  const int cycleCount = position_.sequence.countRealignmentCycles();
  return {Icon::kRepeat, "Realigns in " + formatCount(cycleCount, "cycle"),
          colors::kPhraseHighlight};
}

}  // namespace samam::plugin
