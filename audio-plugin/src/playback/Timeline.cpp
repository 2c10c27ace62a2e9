#include "playback/Timeline.h"

#include <cmath>

namespace samam::plugin {
namespace {

// Hosts round the beat position to their ticks, which can be as coarse as 96 a beat.
constexpr double kMaxRoundingErrorBeats = 1.0 / 64;

// A host reports one tempo for a block even when the tempo changes within it.
constexpr double kMaxTempoErrorBpm = 300;

// Slightly over a half, so that floating-point error does not decide a tie between two frames.
constexpr double kHalfFrame = 0.5001;

}  // namespace

double BlockTiming::getFirstBeatOfFrame(int frameOffset) const {
  return startBeat + (frameOffset - kHalfFrame) * beatsPerFrame;
}

int BlockTiming::getFrameOffset(double beat) const {
  return static_cast<int>(std::floor((beat - startBeat) / beatsPerFrame + kHalfFrame));
}

void Timeline::prepare(double sampleRate) {
  sampleRate_ = sampleRate;
  stop();
}

BlockTiming Timeline::advanceWithHost(const HostPosition& host, int frameCount) {
  BlockTiming block;
  block.startBeat = *host.beat;
  block.beatsPerFrame = getBeatsPerFrame(*host.tempoBpm);
  block.frameCount = frameCount;
  if (host.loop && block.startBeat < host.loop->endBeat) {
    block.loop = host.loop;
  }

  const double expectedBeat =
      previousBlock_.startBeat + previousBlock_.frameCount * previousBlock_.beatsPerFrame;
  const double jumpBeats = block.startBeat - expectedBeat;
  const std::optional<BeatRange>& loop = previousBlock_.loop;
  const bool isAtLoopEnd = loop && expectedBeat > loop->endBeat - kMaxRoundingErrorBeats;
  if (isAtLoopEnd && jumpBeats < -loop->getLength() / 2) {
    block.wrappedBeats = loop->getLength();
  }

  double toleranceBeats = kMaxRoundingErrorBeats;
  if (host.frameIndex == nextFrameIndex_) {
    toleranceBeats += previousBlock_.frameCount * getBeatsPerFrame(kMaxTempoErrorBpm);
  }
  const bool isStalled =
      block.startBeat >= previousBlock_.startBeat && block.startBeat < expectedBeat;
  const bool isContinuous = isStalled || std::abs(jumpBeats + block.wrappedBeats) <= toleranceBeats;
  block.isSeek = mode_ != Mode::kHost || !isContinuous;

  mode_ = Mode::kHost;
  nextFrameIndex_ = host.frameIndex + frameCount;
  previousBlock_ = block;
  return block;
}

BlockTiming Timeline::advanceAtTempo(const HostPosition& host, double tempoBpm, int frameCount) {
  // JUCE's VST3 wrapper reports frame 0 throughout a pre-roll; only the beat goes negative.
  const bool isPreRoll = host.frameIndex == 0 && host.tempoBpm && host.beat && *host.beat < 0;
  const int64_t frameIndex =
      isPreRoll ? std::llround(*host.beat / getBeatsPerFrame(*host.tempoBpm)) : host.frameIndex;
  return advanceClock(Mode::kTempo, frameIndex, tempoBpm, frameCount);
}

BlockTiming Timeline::advancePreview(double tempoBpm, int delayFrames, int frameCount) {
  const int64_t frameIndex = mode_ == Mode::kPreview ? nextFrameIndex_ : -delayFrames;
  return advanceClock(Mode::kPreview, frameIndex, tempoBpm, frameCount);
}

double Timeline::getBeatsPerFrame(double tempoBpm) const {
  return tempoBpm / (kSecondsPerMinute * sampleRate_);
}

BlockTiming Timeline::advanceClock(Mode mode, int64_t frameIndex, double tempoBpm, int frameCount) {
  BlockTiming block;
  block.beatsPerFrame = getBeatsPerFrame(tempoBpm);
  block.frameCount = frameCount;

  const double jumpBeats = static_cast<double>(frameIndex - nextFrameIndex_) * block.beatsPerFrame;
  const bool isStalled =
      frameIndex >= nextFrameIndex_ - previousBlock_.frameCount && frameIndex < nextFrameIndex_;
  const bool isContinuous = isStalled || std::abs(jumpBeats) <= kMaxRoundingErrorBeats;
  block.isSeek = mode_ != mode || !isContinuous;

  const double startSeconds = static_cast<double>(frameIndex) / sampleRate_;
  if (block.isSeek) {
    clock_ = {.tempoBpm = tempoBpm};
  } else if (tempoBpm != clock_.tempoBpm) {
    clock_.setTempoAt(startSeconds, tempoBpm);
  }
  block.startBeat = clock_.getBeatAt(startSeconds);

  mode_ = mode;
  nextFrameIndex_ = frameIndex + frameCount;
  previousBlock_ = block;
  return block;
}

}  // namespace samam::plugin
