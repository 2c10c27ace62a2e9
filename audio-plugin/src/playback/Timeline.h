#pragma once

#include <cstdint>
#include <optional>

#include "TempoClock.h"

namespace samam::plugin {

/// The half-open range [startBeat, endBeat).
struct BeatRange {
  double startBeat = 0;
  double endBeat = 0;

  [[nodiscard]] double getLength() const { return endBeat - startBeat; }
};

/// What the host reports for the first frame of a block. One beat is one quarter note.
struct HostPosition {
  bool isPlaying = false;
  int64_t frameIndex = 0;
  std::optional<double> tempoBpm;
  std::optional<double> beat;
  std::optional<BeatRange> loop;
};

/// Maps the frames of one block to beats.
struct BlockTiming {
  double startBeat = 0;
  double beatsPerFrame = 0;
  int frameCount = 0;
  /// True when the block does not continue the previous one. A loop wrap is not a seek, and
  /// neither is a stalled position, which moved forward by less than a block or not at all.
  bool isSeek = false;
  /// The loop's length if the host wrapped since the previous block, and otherwise 0.
  double wrappedBeats = 0;
  /// The loop whose end lies ahead.
  std::optional<BeatRange> loop;

  /// Returns the lowest beat for which getFrameOffset returns `frameOffset`.
  [[nodiscard]] double getFirstBeatOfFrame(int frameOffset) const;
  /// Returns the offset of the frame nearest to `beat`, which can lie outside the block.
  [[nodiscard]] int getFrameOffset(double beat) const;
};

/// Produces the timing of consecutive blocks. Each block calls exactly one of the `advance`
/// functions, or `stop`; a change of function is a seek. Audio thread only.
class Timeline {
 public:
  /// Stops the timeline and sets its rate. Required before the calls below.
  void prepare(double sampleRate);

  /// Follows the host's beat position. Requires `host.beat` and `host.tempoBpm`.
  BlockTiming advanceWithHost(const HostPosition& host, int frameCount);
  /// Runs at `tempoBpm`, with beat 0 at the host's frame 0.
  BlockTiming advanceAtTempo(const HostPosition& host, double tempoBpm, int frameCount);
  /// Runs at `tempoBpm`, with beat 0 `delayFrames` after the first frame of the preview.
  BlockTiming advancePreview(double tempoBpm, int delayFrames, int frameCount);
  void stop() { mode_ = Mode::kStopped; }

 private:
  enum class Mode { kStopped, kHost, kTempo, kPreview };

  [[nodiscard]] double getBeatsPerFrame(double tempoBpm) const;
  BlockTiming advanceClock(Mode mode, int64_t frameIndex, double tempoBpm, int frameCount);

  double sampleRate_ = 0;
  Mode mode_ = Mode::kStopped;
  BlockTiming previousBlock_;
  int64_t nextFrameIndex_ = 0;
  TempoClock clock_;
};

}  // namespace samam::plugin
