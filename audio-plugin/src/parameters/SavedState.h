#pragma once

#include <juce_audio_processors/juce_audio_processors.h>

#include <string>
#include <string_view>

namespace samam::plugin {

/// Returns the JSON that the host saves: `{"schemaVersion": 1, "parameters": {"<id>": <value>}}`.
std::string serializeState(const juce::AudioProcessor& processor);

/// Sets every parameter from `state`; one that is missing or invalid takes its default. Changes
/// nothing when `state` is not such JSON or has another `schemaVersion`.
void restoreState(juce::AudioProcessor& processor, std::string_view state);

}  // namespace samam::plugin
