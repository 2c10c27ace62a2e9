#include "playback/Player.h"

#include <algorithm>

namespace samam::plugin {
namespace {

// Fixed, so that a project renders the same each time it is opened.
constexpr uint32_t kVariationSeed = 1;

PlayerStatus getStatus(const HostPosition& host, bool isPreviewOn) {
  if (host.isPlaying) {
    return PlayerStatus::kPlaying;
  }
  return isPreviewOn ? PlayerStatus::kPreviewing : PlayerStatus::kStopped;
}

}  // namespace

Player::Player(const SampleBank& bank) : mixer_(bank, kVariationSeed) {}

void Player::prepare(double sampleRate) {
  timeline_.prepare(sampleRate);
  mixer_.prepare(sampleRate);
}

PlayerSnapshot Player::renderBlock(const PluginConfig& config, const HostPosition& host,
                                   bool isPreviewOn, juce::AudioBuffer<float>& audio,
                                   juce::MidiBuffer& midi) {
  PlayerSnapshot snapshot = {.status = getStatus(host, isPreviewOn),
                             .hostTempoBpm = host.tempoBpm,
                             .isHostTempoMissing = !host.tempoBpm};
  applyConfig(config, snapshot.status, midi);

  if (snapshot.status == PlayerStatus::kStopped) {
    timeline_.stop();
    cancelHits(midi);
  } else {
    const BlockTiming block = advanceTimeline(host, audio.getNumSamples());
    const bool isPreview = snapshot.status == PlayerStatus::kPreviewing;
    scheduleHits(block, isPreview, midi);
    snapshot.beat = isPreview ? std::max(0.0, block.startBeat) : block.startBeat;
  }

  const auto frameCount = static_cast<size_t>(audio.getNumSamples());
  mixer_.render({audio.getWritePointer(0), frameCount}, {audio.getWritePointer(1), frameCount});
  return snapshot;
}

void Player::applyConfig(const PluginConfig& config, PlayerStatus status, juce::MidiBuffer& midi) {
  if (config.rhythm != config_.rhythm) {
    sequence_ = config.rhythm.buildSequence();
    // The hits already scheduled belong to the old rhythm, and would disagree with the MIDI.
    cancelHits(midi);
    audioCursor_ = midiCursor_;
  }
  if (config.midi != config_.midi) {
    noteSender_.releaseNotes(0, midi);
  }
  config_ = config;

  MixerSettings settings = config.mixer;
  settings.droneOn = settings.droneOn && status != PlayerStatus::kStopped;
  mixer_.setSettings(settings);
}

BlockTiming Player::advanceTimeline(const HostPosition& host, int frameCount) {
  const double tempoBpm = config_.getTempoBpm(host.tempoBpm);
  if (!host.isPlaying) {
    return timeline_.advancePreview(tempoBpm, mixer_.getLatencyFrames(), frameCount);
  }
  if (config_.tempoSource == TempoSource::kHost && host.tempoBpm && host.beat) {
    return timeline_.advanceWithHost(host, frameCount);
  }
  return timeline_.advanceAtTempo(host, tempoBpm, frameCount);
}

void Player::scheduleHits(const BlockTiming& block, bool isPreview, juce::MidiBuffer& midi) {
  if (block.isSeek) {
    cancelHits(midi);
  }

  noteSender_.beginBlock(block);
  midiCursor_.advance(sequence_, block, 0, [&](const Hit& hit, double beat) {
    if (!isPreview) {
      noteSender_.startNote(hit, beat, config_, block, midi);
    }
  });
  noteSender_.endBlock(block, midi);

  const int latencyFrames = mixer_.getLatencyFrames();
  audioCursor_.advance(sequence_, block, latencyFrames, [&](const Hit& hit, double beat) {
    // A preview starts before beat 0 only to leave time for its first consonant.
    if (!isPreview || beat >= 0) {
      mixer_.scheduleHit(hit, std::max(0, block.getFrameOffset(beat)) - latencyFrames);
    }
  });
}

void Player::cancelHits(juce::MidiBuffer& midi) {
  noteSender_.releaseNotes(0, midi);
  mixer_.cancelHits();
}

}  // namespace samam::plugin
