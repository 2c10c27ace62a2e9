#pragma once

#include <juce_audio_basics/juce_audio_basics.h>

#include <optional>

#include "Mixer.h"
#include "parameters/PluginConfig.h"
#include "playback/HitCursor.h"
#include "playback/NoteSender.h"
#include "playback/Timeline.h"

namespace samam::plugin {

enum class PlayerStatus { kStopped, kPlaying, kPreviewing };

/// What the panel shows of the latest block.
struct PlayerSnapshot {
  PlayerStatus status = PlayerStatus::kStopped;
  /// Beats since host position 0, or since the preview's first beat. 0 while stopped.
  double beat = 0;
  std::optional<double> hostTempoBpm;
  /// False until the first block, before which the host could not have given a tempo.
  bool isHostTempoMissing = false;
};

/// Produces the sound and the MIDI of each block. Only `prepare` allocates.
class Player {
 public:
  /// `bank` must outlive the player.
  explicit Player(const SampleBank& bank);

  void prepare(double sampleRate);

  /// Overwrites the two channels of `audio`, which has at least one frame, and adds to `midi`. The
  /// host's transport takes precedence over `isPreviewOn`.
  PlayerSnapshot renderBlock(const PluginConfig& config, const HostPosition& host, bool isPreviewOn,
                             juce::AudioBuffer<float>& audio, juce::MidiBuffer& midi);

 private:
  void applyConfig(const PluginConfig& config, PlayerStatus status, juce::MidiBuffer& midi);
  BlockTiming advanceTimeline(const HostPosition& host, int frameCount);
  void scheduleHits(const BlockTiming& block, bool isPreview, juce::MidiBuffer& midi);
  void cancelHits(juce::MidiBuffer& midi);

  PluginConfig config_;
  Sequence sequence_ = config_.rhythm.buildSequence();
  Timeline timeline_;
  /// At the host's position.
  HitCursor midiCursor_;
  /// Ahead of the host's position by the mixer's latency, so the plugin itself has none.
  HitCursor audioCursor_;
  NoteSender noteSender_;
  Mixer mixer_;
};

}  // namespace samam::plugin
