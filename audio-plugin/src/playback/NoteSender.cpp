#include "playback/NoteSender.h"

#include <algorithm>

namespace samam::plugin {
namespace {

constexpr uint8_t kAccentedVelocity = 110;
constexpr uint8_t kUnaccentedVelocity = 80;
constexpr double kGatePulses = 0.5;

int getNoteNumber(const Hit& hit, const PluginConfig& config) {
  return hit.kind == HitKind::kClick
             ? config.midi.getClickNote()
             : config.midi.baseNote + config.rhythm.getPhrase().noteOffsets[hit.pulse.stepIndex];
}

uint8_t getVelocity(const Hit& hit) {
  const bool isAccented =
      hit.kind == HitKind::kClick ? hit.pulse.beatIndex == 0 : hit.pulse.isAccented;
  return isAccented ? kAccentedVelocity : kUnaccentedVelocity;
}

}  // namespace

void NoteSender::startNote(const Hit& hit, double beat, const PluginConfig& config,
                           const BlockTiming& block, juce::MidiBuffer& output) {
  const int frameOffset = std::clamp(block.getFrameOffset(beat), 0, block.frameCount - 1);
  if (beat != pulseBeat_) {
    releaseNotes(std::min(getGateEndOffset(block), frameOffset), output);
  }
  pulseBeat_ = beat;
  gateBeats_ = kGatePulses / hit.pulse.pulsesPerBeat;
  heldChannel_ = config.midi.channel;

  const int noteNumber = getNoteNumber(hit, config);
  if (noteNumber >= 0 && noteNumber <= kMaxNoteNumber) {
    heldNotes_[noteNumber] = true;
    output.addEvent(juce::MidiMessage::noteOn(heldChannel_, noteNumber, getVelocity(hit)),
                    frameOffset);
  }
}

void NoteSender::endBlock(const BlockTiming& block, juce::MidiBuffer& output) {
  if (heldNotes_.any() && getGateEndOffset(block) < block.frameCount) {
    releaseNotes(getGateEndOffset(block), output);
  }
}

void NoteSender::releaseNotes(int frameOffset, juce::MidiBuffer& output) {
  for (int noteNumber = 0; noteNumber <= kMaxNoteNumber; ++noteNumber) {
    if (heldNotes_[noteNumber]) {
      output.addEvent(juce::MidiMessage::noteOff(heldChannel_, noteNumber), frameOffset);
    }
  }
  heldNotes_.reset();
}

int NoteSender::getGateEndOffset(const BlockTiming& block) const {
  return std::max(0, block.getFrameOffset(pulseBeat_ + gateBeats_));
}

}  // namespace samam::plugin
