#include "parameters/Parameters.h"

namespace samam::plugin {
namespace {

constexpr PluginConfig kDefaults;
constexpr int kMinInternalTempoBpm = 30;
constexpr int kMaxInternalTempoBpm = 240;
constexpr int kMidiChannelCount = 16;
constexpr int kMiddleCOctave = 4;
// Logic orders parameters by this hint, so one added after a release needs a higher value.
constexpr int kVersionHint = 1;

/// Keeps its value when given text without a leading number, which JUCE would read as 0.
class IntegerParameter : public juce::AudioParameterInt {
 public:
  using AudioParameterInt::AudioParameterInt;

  [[nodiscard]] bool isDiscrete() const override { return true; }

  [[nodiscard]] float getValueForText(const juce::String& text) const override {
    const bool isNumber = juce::CharacterFunctions::isDigit(text.trimCharactersAtStart(" +-")[0]);
    return convertTo0to1(isNumber ? text.getFloatValue() : static_cast<float>(get()));
  }
};

/// Also reads a note name, such as "c#4" or "Db4".
class NoteParameter : public IntegerParameter {
 public:
  using IntegerParameter::IntegerParameter;

  [[nodiscard]] float getValueForText(const juce::String& text) const override {
    const juce::String noteName = text.removeCharacters(" ");
    for (int noteNumber = 0; noteNumber <= kMaxNoteNumber; ++noteNumber) {
      if (noteName.equalsIgnoreCase(formatNoteName(noteNumber, Accidental::kSharp)) ||
          noteName.equalsIgnoreCase(formatNoteName(noteNumber, Accidental::kFlat))) {
        return convertTo0to1(static_cast<float>(noteNumber));
      }
    }
    return IntegerParameter::getValueForText(text);
  }
};

template <typename Parameter, typename... Arguments>
Parameter& addParameter(juce::AudioProcessor& processor, const char* id, Arguments... arguments) {
  auto* parameter = new Parameter({id, kVersionHint}, arguments...);
  processor.addParameter(parameter);
  return *parameter;
}

template <typename Value>
auto& addChoice(juce::AudioProcessor& processor, const char* id, const char* name,
                const juce::StringArray& choices, Value defaultValue) {
  return addParameter<juce::AudioParameterChoice>(processor, id, name, choices,
                                                  static_cast<int>(defaultValue));
}

template <typename Parameter = IntegerParameter>
auto& addInteger(juce::AudioProcessor& processor, const char* id, const char* name,
                 juce::Range<int> range, int defaultValue,
                 const juce::AudioParameterIntAttributes& attributes = {}) {
  return addParameter<Parameter>(processor, id, name, range.getStart(), range.getEnd(),
                                 defaultValue, attributes);
}

auto& addSwitch(juce::AudioProcessor& processor, const char* id, const char* name, bool isOn) {
  return addParameter<juce::AudioParameterBool>(processor, id, name, isOn);
}

juce::StringArray listTalaNames() {
  juce::StringArray names;
  for (const Tala& tala : getMusicData().talas) {
    names.add(tala.name);
  }
  return names;
}

void editParameter(juce::RangedAudioParameter& parameter, int value) {
  parameter.beginChangeGesture();
  parameter.setValueNotifyingHost(parameter.convertTo0to1(static_cast<float>(value)));
  parameter.endChangeGesture();
}

}  // namespace

juce::String formatNoteName(int noteNumber, Accidental accidental) {
  return juce::MidiMessage::getMidiNoteName(noteNumber, accidental == Accidental::kSharp, true,
                                            kMiddleCOctave);
}

int getPlainValue(const juce::RangedAudioParameter& parameter) {
  return juce::roundToInt(parameter.convertFrom0to1(parameter.getValue()));
}

Parameters::Parameters(juce::AudioProcessor& processor)
    : tala(addChoice(processor, "tala", "Tala", listTalaNames(), kDefaults.rhythm.talaIndex)),
      nadai(addChoice(processor, "nadai", "Nadai",
                      {"Tisra", "Chatusra", "Khanda", "Misra", "Sankirna"},
                      kDefaults.rhythm.nadaiIndex)),
      phraseLength(addInteger(processor, "phraseLength", "Phrase length",
                              {1, static_cast<int>(getMusicData().phrases.size())},
                              kDefaults.rhythm.phraseLength)),
      phraseMode(addChoice(processor, "phraseMode", "Phrase mode", {"Reset per beat", "Continuous"},
                           kDefaults.rhythm.phraseMode)),
      speed(addChoice(processor, "speed", "Speed", {"1st speed", "2nd speed"},
                      kDefaults.rhythm.speed)),
      sound(addChoice(processor, "sound", "Sound", {"Voice", "Tabla"}, kDefaults.mixer.sound)),
      clickLevel(addInteger(processor, "clickLevel", "Click level",
                            {0, static_cast<int>(kMaxVolume)},
                            static_cast<int>(kDefaults.mixer.clickVolume))),
      drone(addSwitch(processor, "drone", "Drone", kDefaults.mixer.droneOn)),
      dronePitch(addChoice(processor, "dronePitch", "Pitch of Sa",
                           {"A", "A#", "B", "C", "C#", "D", "D#", "E", "F", "F#", "G", "G#"},
                           kDefaults.mixer.dronePitchIndex)),
      reverb(addSwitch(processor, "reverb", "Reverb", kDefaults.mixer.reverbOn)),
      tempoSource(addChoice(processor, "tempoSource", "Tempo source", {"Host", "Internal"},
                            kDefaults.tempoSource)),
      internalTempo(addInteger(processor, "internalTempo", "Internal tempo",
                               {kMinInternalTempoBpm, kMaxInternalTempoBpm},
                               kDefaults.internalTempoBpm,
                               juce::AudioParameterIntAttributes().withLabel("BPM"))),
      midiChannel(addInteger(processor, "midiChannel", "MIDI channel", {1, kMidiChannelCount},
                             kDefaults.midi.channel)),
      baseNote(addInteger<NoteParameter>(processor, "baseNote", "Base note", {0, kMaxNoteNumber},
                                         kDefaults.midi.baseNote)) {}

PluginConfig Parameters::getConfig() const {
  return {.rhythm = {.talaIndex = getPlainValue(tala),
                     .nadaiIndex = getPlainValue(nadai),
                     .phraseLength = getPlainValue(phraseLength),
                     .phraseMode = static_cast<PhraseMode>(getPlainValue(phraseMode)),
                     .speed = static_cast<Speed>(getPlainValue(speed))},
          .mixer = {.sound = static_cast<Sound>(getPlainValue(sound)),
                    .clickVolume = static_cast<double>(getPlainValue(clickLevel)),
                    .droneOn = getPlainValue(drone) == 1,
                    .dronePitchIndex = getPlainValue(dronePitch),
                    .reverbOn = getPlainValue(reverb) == 1},
          .midi = {.channel = getPlainValue(midiChannel), .baseNote = getPlainValue(baseNote)},
          .tempoSource = static_cast<TempoSource>(getPlainValue(tempoSource)),
          .internalTempoBpm = getPlainValue(internalTempo)};
}

void Parameters::randomizeValues(std::mt19937& generator) const {
  const PluginConfig config = randomizeConfig(getConfig(), generator);
  editParameter(tala, config.rhythm.talaIndex);
  editParameter(nadai, config.rhythm.nadaiIndex);
  editParameter(phraseLength, config.rhythm.phraseLength);
  editParameter(sound, static_cast<int>(config.mixer.sound));
}

}  // namespace samam::plugin
