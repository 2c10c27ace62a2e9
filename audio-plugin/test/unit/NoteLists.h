#pragma once

#include <gmock/gmock.h>

#include <cmath>

#include "host/ScriptedHost.h"

namespace samam::plugin {

using ::testing::Each;
using ::testing::ElementsAre;
using ::testing::IsEmpty;

using Notes = std::vector<RecordedNote>;

inline constexpr int kDefaultClickNote = 48;

inline Notes listClicks(Notes notes) {
  std::erase_if(notes, [](const auto& note) { return note.noteNumber != kDefaultClickNote; });
  return notes;
}

inline Notes listSyllables(Notes notes) {
  std::erase_if(notes, [](const auto& note) { return note.noteNumber == kDefaultClickNote; });
  return notes;
}

template <typename Field>
std::vector<Field> listField(const Notes& notes, Field RecordedNote::*field) {
  std::vector<Field> values;
  for (const RecordedNote& note : notes) {
    values.push_back(note.*field);
  }
  return values;
}

inline auto listChannels(const Notes& notes) { return listField(notes, &RecordedNote::channel); }
inline auto listNumbers(const Notes& notes) { return listField(notes, &RecordedNote::noteNumber); }
inline auto listVelocities(const Notes& notes) { return listField(notes, &RecordedNote::velocity); }
inline auto listStarts(const Notes& notes) { return listField(notes, &RecordedNote::startFrame); }
inline auto listEnds(const Notes& notes) { return listField(notes, &RecordedNote::endFrame); }

/// Returns the largest distance, in frames, of note n from n * `framesPerPulse`.
inline double measureGridError(const Notes& notes, double framesPerPulse) {
  double maxError = 0;
  for (size_t index = 0; index < notes.size(); ++index) {
    const double expectedFrame = static_cast<double>(index) * framesPerPulse;
    maxError =
        std::max(maxError, std::abs(static_cast<double>(notes[index].startFrame) - expectedFrame));
  }
  return maxError;
}

}  // namespace samam::plugin
