#include "data/MusicData.h"

#include <algorithm>

#include "EmbeddedSamples.h"
#include "data/EmbeddedJson.h"

namespace samam::plugin {
namespace {

int parseInteger(const juce::var& json) { return json; }

std::string parseString(const juce::var& json) { return json.toString().toStdString(); }

Tala parseTala(const juce::var& json) {
  const auto parseBeatCount = [](const juce::var& anga) { return parseInteger(anga["beats"]); };
  const auto parseGestureName = [](const juce::var& name) {
    return parseGesture(parseString(name)).value();
  };
  return {.name = parseString(json["name"]),
          .angaBeatCounts = parseArray(json["angas"], parseBeatCount),
          .gestures = parseArray(json["gestures"], parseGestureName)};
}

SyllableDefinition parseSyllable(const juce::var& json) {
  return {.id = parseString(json["id"]),
          .tablaStrokes = parseArray(json["tablaStrokes"], parseString),
          .accentedTablaStrokes = parseArray(json["accentedTablaStrokes"], parseString)};
}

Phrase parsePhrase(const juce::var& json, const std::vector<SyllableDefinition>& syllables) {
  Phrase phrase;
  phrase.syllableCodes = parseArray(json["syllables"], [&](const juce::var& id) {
    const auto hasId = [&](const auto& syllable) { return syllable.id == parseString(id); };
    const auto syllable = std::find_if(syllables.begin(), syllables.end(), hasId);
    return static_cast<int32_t>(syllable - syllables.begin());
  });
  const std::vector<int> partLengths = json.hasProperty("partLengths")
                                           ? parseArray(json["partLengths"], parseInteger)
                                           : std::vector{parseInteger(json["length"])};
  for (const int partLength : partLengths) {
    for (int noteOffset = 0; noteOffset < partLength; ++noteOffset) {
      phrase.noteOffsets.push_back(noteOffset);
    }
  }
  return phrase;
}

SampleSource parseSampleSource(const juce::var& json) {
  const juce::var& pitchHz = json["pitchHz"];
  return {.layer = parseString(json["layer"]),
          .name = parseString(json["name"]),
          .variant = json["variant"],
          .onsetSeconds = json["onsetSeconds"],
          .pitchHz = pitchHz.isVoid() ? std::nullopt : std::optional(static_cast<double>(pitchHz)),
          .wavBytes = findEmbeddedSample(parseString(json["file"]))};
}

MusicData loadMusicData() {
  MusicData data;
  data.talas = parseArray(parseEmbeddedJson("talas_json"), parseTala);
  data.syllables = parseArray(parseEmbeddedJson("syllables_json"), parseSyllable);
  data.phrases = parseArray(parseEmbeddedJson("syllableSets_json"), [&](const juce::var& json) {
    return parsePhrase(json, data.syllables);
  });
  return data;
}

}  // namespace

const MusicData& getMusicData() {
  static const MusicData kMusicData = loadMusicData();
  return kMusicData;
}

EmbeddedSampleBank::EmbeddedSampleBank() {
  const auto sources = parseArray(parseEmbeddedJson("samples_json"), parseSampleSource);
  if (const std::optional<std::string> error = bank.load(sources, getMusicData().syllables)) {
    juce::Logger::writeToLog("Samam could not load its samples: " + *error);
  }
}

}  // namespace samam::plugin
