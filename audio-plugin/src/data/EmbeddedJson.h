#pragma once

#include <BinaryData.h>
#include <juce_core/juce_core.h>

namespace samam::plugin {

/// Parses an embedded file of data/. `resourceName` is its file name with "_" in place of ".".
inline juce::var parseEmbeddedJson(const char* resourceName) {
  int byteCount = 0;
  const char* bytes = BinaryData::getNamedResource(resourceName, byteCount);
  return juce::JSON::parse(juce::String::fromUTF8(bytes, byteCount));
}

/// Returns a std::vector of `parseElement(element)` for each element of the JSON array `json`.
template <typename Parser>
auto parseArray(const juce::var& json, Parser parseElement) {
  std::vector<decltype(parseElement(json))> elements;
  elements.reserve(static_cast<size_t>(json.size()));
  for (int index = 0; index < json.size(); ++index) {
    elements.push_back(parseElement(json[index]));
  }
  return elements;
}

}  // namespace samam::plugin
