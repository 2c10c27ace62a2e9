#include "parameters/PluginConfig.h"

#include <algorithm>

namespace samam::plugin {
namespace {

constexpr int kMinRandomPhraseLength = 2;
constexpr int kMaxRandomPhraseLength = 9;

int drawOtherValue(int currentValue, int minimum, int maximum, std::mt19937& generator) {
  std::uniform_int_distribution distribution(minimum, maximum);
  int value = currentValue;
  while (value == currentValue) {
    value = distribution(generator);
  }
  return value;
}

}  // namespace

const Tala& RhythmConfig::getTala() const { return getMusicData().talas[talaIndex]; }

const Phrase& RhythmConfig::getPhrase() const { return getMusicData().phrases[phraseLength - 1]; }

int RhythmConfig::countPulsesPerBeat() const {
  return kNadais[nadaiIndex] * (speed == Speed::kSecond ? 2 : 1);
}

int RhythmConfig::countAudibleSyllables() const {
  return phraseMode == PhraseMode::kContinuous ? phraseLength
                                               : std::min(phraseLength, countPulsesPerBeat());
}

Sequence RhythmConfig::buildSequence() const {
  Sequence sequence({.phraseMode = phraseMode});
  for (const Gesture gesture : getTala().gestures) {
    sequence.addGesture(gesture);
  }
  sequence.addPattern();
  sequence.addGroup(getPhrase().syllableCodes);
  sequence.addSection(
      {.beatCount = sequence.getBeatsPerCycle(), .pulsesPerBeat = countPulsesPerBeat()});
  return sequence;
}

double PluginConfig::getTempoBpm(std::optional<double> hostTempoBpm) const {
  return tempoSource == TempoSource::kHost && hostTempoBpm ? *hostTempoBpm : internalTempoBpm;
}

PluginConfig randomizeConfig(PluginConfig config, std::mt19937& generator) {
  const int lastTalaIndex = static_cast<int>(getMusicData().talas.size()) - 1;
  const int lastNadaiIndex = static_cast<int>(kNadais.size()) - 1;
  RhythmConfig& rhythm = config.rhythm;
  rhythm.talaIndex = drawOtherValue(rhythm.talaIndex, 0, lastTalaIndex, generator);
  rhythm.nadaiIndex = drawOtherValue(rhythm.nadaiIndex, 0, lastNadaiIndex, generator);
  rhythm.phraseLength = drawOtherValue(rhythm.phraseLength, kMinRandomPhraseLength,
                                       kMaxRandomPhraseLength, generator);
  config.mixer.sound = config.mixer.sound == Sound::kVoice ? Sound::kTabla : Sound::kVoice;
  return config;
}

}  // namespace samam::plugin
