#pragma once

#include <cstdint>
#include <string>
#include <vector>

#include "SampleBank.h"
#include "Sequence.h"

namespace samam::plugin {

struct Tala {
  std::string name;
  std::vector<int> angaBeatCounts;
  std::vector<Gesture> gestures;
};

struct Phrase {
  std::vector<int32_t> syllableCodes;
  /// Each syllable's index within its own set. It restarts in a phrase of two joined sets.
  std::vector<int> noteOffsets;
};

/// The app's talas, syllables and syllable sets.
struct MusicData {
  std::vector<Tala> talas;
  std::vector<SyllableDefinition> syllables;
  /// In order of length, from 1.
  std::vector<Phrase> phrases;
};

/// The first call parses the embedded files, and so must not be made on the audio thread.
const MusicData& getMusicData();

/// The app's samples, decoded. Hold it in a juce::SharedResourcePointer so that instances share it.
struct EmbeddedSampleBank {
  EmbeddedSampleBank();

  SampleBank bank;
};

}  // namespace samam::plugin
