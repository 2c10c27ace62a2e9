#pragma once

#include <juce_audio_processors/juce_audio_processors.h>

#include <random>

#include "parameters/PluginConfig.h"

namespace samam::plugin {

enum class Accidental { kSharp, kFlat };

/// Returns a name such as "C4" for note 60.
juce::String formatNoteName(int noteNumber, Accidental accidental = Accidental::kSharp);

/// Every parameter is a whole number: a count, or the index of a choice.
int getPlainValue(const juce::RangedAudioParameter& parameter);

/// The automatable parameters. Hosts store their ids, ranges and the order of their choices in
/// projects, so none of those may change.
struct Parameters {
  /// Adds the parameters to `processor`, which owns them.
  explicit Parameters(juce::AudioProcessor& processor);

  /// Any thread.
  [[nodiscard]] PluginConfig getConfig() const;
  /// Applies randomizeConfig as user edits, which the host can record and undo. Message thread.
  void randomizeValues(std::mt19937& generator) const;

  juce::RangedAudioParameter& tala;
  juce::RangedAudioParameter& nadai;
  juce::RangedAudioParameter& phraseLength;
  juce::RangedAudioParameter& phraseMode;
  juce::RangedAudioParameter& speed;
  juce::RangedAudioParameter& sound;
  juce::RangedAudioParameter& clickLevel;
  juce::RangedAudioParameter& drone;
  juce::RangedAudioParameter& dronePitch;
  juce::RangedAudioParameter& reverb;
  juce::RangedAudioParameter& tempoSource;
  juce::RangedAudioParameter& internalTempo;
  juce::RangedAudioParameter& midiChannel;
  juce::RangedAudioParameter& baseNote;
};

}  // namespace samam::plugin
