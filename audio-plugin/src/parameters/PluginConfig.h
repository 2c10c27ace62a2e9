#pragma once

#include <array>
#include <optional>
#include <random>

#include "MixerSettings.h"
#include "Sequence.h"
#include "data/MusicData.h"

namespace samam::plugin {

inline constexpr std::array kNadais = {3, 4, 5, 7, 9};
inline constexpr int kMaxNoteNumber = 127;
inline constexpr int kNotesPerOctave = 12;

enum class Speed { kFirst, kSecond };
enum class TempoSource { kHost, kInternal };

/// The settings that decide which hit falls on which beat.
struct RhythmConfig {
  int talaIndex = 0;
  /// An index into kNadais.
  int nadaiIndex = 1;
  int phraseLength = 4;
  PhraseMode phraseMode = PhraseMode::kResetPerBeat;
  Speed speed = Speed::kFirst;

  bool operator==(const RhythmConfig&) const = default;

  [[nodiscard]] const Tala& getTala() const;
  [[nodiscard]] const Phrase& getPhrase() const;
  [[nodiscard]] int countPulsesPerBeat() const;
  /// Leaves out the syllables that the beat cuts off in kResetPerBeat mode.
  [[nodiscard]] int countAudibleSyllables() const;
  /// Does not allocate.
  [[nodiscard]] Sequence buildSequence() const;
};

struct MidiConfig {
  int channel = 1;
  int baseNote = 60;

  bool operator==(const MidiConfig&) const = default;

  /// Negative for a `baseNote` below 12.
  [[nodiscard]] int getClickNote() const { return baseNote - kNotesPerOctave; }
};

/// The values of all parameters at one moment. Its initial values are the parameters' defaults.
struct PluginConfig {
  RhythmConfig rhythm;
  MixerSettings mixer;
  MidiConfig midi;
  TempoSource tempoSource = TempoSource::kHost;
  int internalTempoBpm = 60;

  /// Returns the tempo of `tempoSource`, or the internal tempo when the host gives none.
  [[nodiscard]] double getTempoBpm(std::optional<double> hostTempoBpm) const;
};

/// Returns `config` with another tala, nadai, phrase length (2 to 9) and sound. Each is drawn
/// uniformly from the values other than its current one.
PluginConfig randomizeConfig(PluginConfig config, std::mt19937& generator);

}  // namespace samam::plugin
