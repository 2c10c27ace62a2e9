#pragma once

#include "parameters/PluginConfig.h"

namespace samam::plugin {

/// The rhythm and its audible pulse, as the hand, the recitation and the grid draw them.
struct CyclePosition {
  RhythmConfig rhythm;
  Sequence sequence = rhythm.buildSequence();
  /// The first pulse while not running.
  Pulse pulse = sequence.getPulse(0, 0);
  /// The fraction of the beat that has passed.
  float beatPhase = 0;
  bool isRunning = false;
  /// True when syllables pass too quickly to be read one by one.
  bool isDense = false;
};

}  // namespace samam::plugin
