#pragma once

#include <algorithm>

#include "Hits.h"
#include "playback/Timeline.h"

namespace samam::plugin {

/// Visits each hit once. A block's range starts where the previous one ended, not at the position
/// that the host reports, so a rounded position or a stale tempo neither skips nor repeats a hit.
class HitCursor {
 public:
  /// Calls `onHit(const Hit&, double beat)` for the hits up to `leadFrames` past the end of
  /// `block`. Past the end of the host's loop, hits come from its start and `beat` keeps rising.
  template <typename HitCallback>
  void advance(const Sequence& sequence, const BlockTiming& block, int leadFrames,
               HitCallback onHit) {
    const auto collectUntil = [&](double endBeat, double loopedBeats) {
      collectHits(sequence, nextBeat_ - loopedBeats, endBeat - loopedBeats,
                  [&](const Hit& hit) { onHit(hit, getBeatPosition(hit.pulse) + loopedBeats); });
      nextBeat_ = std::max(nextBeat_, endBeat);
    };

    nextBeat_ = block.isSeek ? block.startBeat - kToleranceBeats : nextBeat_ - block.wrappedBeats;
    const double endBeat = block.getFirstBeatOfFrame(block.frameCount + leadFrames);
    if (!block.loop) {
      collectUntil(endBeat, 0);
      return;
    }
    for (int passIndex = 0; nextBeat_ < endBeat; ++passIndex) {
      const double loopedBeats = passIndex * block.loop->getLength();
      const double passEndBeat = block.loop->endBeat - kToleranceBeats + loopedBeats;
      collectUntil(std::min(endBeat, passEndBeat), loopedBeats);
    }
  }

 private:
  /// A start position or loop point this little after a hit counts as on it, since hosts round
  /// them to frames or ticks.
  static constexpr double kToleranceBeats = 1.0 / 960;

  double nextBeat_ = 0;
};

}  // namespace samam::plugin
