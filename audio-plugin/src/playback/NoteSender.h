#pragma once

#include <juce_audio_basics/juce_audio_basics.h>

#include <bitset>

#include "Hits.h"
#include "parameters/PluginConfig.h"
#include "playback/Timeline.h"

namespace samam::plugin {

/// Turns hits into MIDI notes, and ends each on the note number and channel that it started with.
/// It holds the notes of one pulse at a time. Audio thread only.
class NoteSender {
 public:
  /// Call before a block's hits.
  void beginBlock(const BlockTiming& block) { pulseBeat_ -= block.wrappedBeats; }
  /// Starts the note of `hit` at `beat`, unless its number is outside 0 to 127.
  void startNote(const Hit& hit, double beat, const PluginConfig& config, const BlockTiming& block,
                 juce::MidiBuffer& output);
  /// Call after a block's hits: ends the held notes if their gate closes within `block`.
  void endBlock(const BlockTiming& block, juce::MidiBuffer& output);
  void releaseNotes(int frameOffset, juce::MidiBuffer& output);

 private:
  [[nodiscard]] int getGateEndOffset(const BlockTiming& block) const;

  std::bitset<kMaxNoteNumber + 1> heldNotes_;
  int heldChannel_ = 1;
  double pulseBeat_ = 0;
  double gateBeats_ = 0;
};

}  // namespace samam::plugin
