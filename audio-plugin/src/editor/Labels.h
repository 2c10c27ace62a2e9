#pragma once

#include "editor/Badge.h"
#include "playback/Player.h"

namespace samam::plugin {

/// Joins two parts of a label with a middle dot.
juce::String joinLabels(const juce::String& first, const juce::String& second);
/// Returns "1 cycle" or "3 cycles" for the `noun` "cycle".
juce::String formatCount(int count, const juce::String& noun);
/// Returns "100 BPM" or "97.5 BPM".
juce::String formatTempo(double tempoBpm);
juce::String formatSyllable(int syllableCode);

/// Says what drives playback, and at which tempo.
BadgeContent describeStatus(const PluginConfig& config, const PlayerSnapshot& snapshot);
/// Has no text unless the internal tempo stands in for the host's.
BadgeContent describeTempoFallback(const PluginConfig& config, const PlayerSnapshot& snapshot);
/// Names the MIDI notes that are sent, or warns of those outside 0 to 127.
BadgeContent describeNotes(const PluginConfig& config);

}  // namespace samam::plugin
