#include "editor/Labels.h"

#include <algorithm>

#include "parameters/Parameters.h"

namespace samam::plugin {
namespace {

BadgeContent createWarning(const juce::String& text) {
  return {Icon::kWarning, text, colors::kErrorText};
}

}  // namespace

juce::String joinLabels(const juce::String& first, const juce::String& second) {
  return first + juce::String::fromUTF8(" · ") + second;
}

juce::String formatCount(int count, const juce::String& noun) {
  return juce::String(count) + " " + noun + (count == 1 ? "" : "s");
}

juce::String formatTempo(double tempoBpm) {
  return juce::String(tempoBpm, 2).trimCharactersAtEnd("0").trimCharactersAtEnd(".") + " BPM";
}

juce::String formatSyllable(int syllableCode) { return getMusicData().syllables[syllableCode].id; }

BadgeContent describeStatus(const PluginConfig& config, const PlayerSnapshot& snapshot) {
  const juce::String tempo = formatTempo(config.getTempoBpm(snapshot.hostTempoBpm));
  if (snapshot.status == PlayerStatus::kStopped) {
    return {Icon::kStop, joinLabels("Stopped", tempo), colors::kBodyText};
  }
  if (snapshot.status == PlayerStatus::kPreviewing) {
    return {Icon::kPlay, joinLabels("Preview, no MIDI", tempo), colors::kActionFill};
  }
  const bool isFollowingHost = config.tempoSource == TempoSource::kHost && snapshot.hostTempoBpm;
  return {Icon::kPlay, joinLabels(isFollowingHost ? "Following host" : "Internal tempo", tempo),
          colors::kPhraseHighlight};
}

BadgeContent describeTempoFallback(const PluginConfig& config, const PlayerSnapshot& snapshot) {
  if (config.tempoSource == TempoSource::kHost && snapshot.isHostTempoMissing) {
    return createWarning("The host gives no tempo. Using the internal tempo.");
  }
  return {};
}

BadgeContent describeNotes(const PluginConfig& config) {
  const MidiConfig& midi = config.midi;
  const auto firstOffset = config.rhythm.getPhrase().noteOffsets.begin();
  const int maxOffset =
      *std::max_element(firstOffset, firstOffset + config.rhythm.countAudibleSyllables());

  if (midi.getClickNote() < 0) {
    return createWarning("Clicks send no MIDI. Set the base note to " +
                         juce::String(kNotesPerOctave) + " or higher.");
  }
  if (midi.baseNote + maxOffset > kMaxNoteNumber) {
    return createWarning("Some syllables send no MIDI. Set the base note to " +
                         juce::String(kMaxNoteNumber - maxOffset) + " or lower.");
  }
  juce::String syllableNotes = formatNoteName(midi.baseNote);
  if (maxOffset > 0) {
    syllableNotes += " to " + formatNoteName(midi.baseNote + maxOffset);
  }
  return {Icon::kNote,
          joinLabels("MIDI out: syllables on " + syllableNotes,
                     "clicks on " + formatNoteName(midi.getClickNote())),
          colors::kBodyText};
}

}  // namespace samam::plugin
