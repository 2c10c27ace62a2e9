#include "parameters/SavedState.h"

#include "parameters/Parameters.h"

namespace samam::plugin {
namespace {

constexpr int kSchemaVersion = 1;
// JUCE's parser recurses once per bracket, so this also bounds its use of the stack.
constexpr size_t kMaxStateBytes = 2048;

juce::var parseState(std::string_view state) {
  const auto byteCount = static_cast<int>(state.size());
  if (state.empty() || state.size() > kMaxStateBytes ||
      !juce::CharPointer_UTF8::isValidString(state.data(), byteCount)) {
    return {};
  }
  return juce::JSON::parse(juce::String::fromUTF8(state.data(), byteCount));
}

float normalizeSavedValue(const juce::RangedAudioParameter& parameter, const juce::var& json) {
  const auto value = static_cast<float>(json);
  const auto& range = parameter.getNormalisableRange();
  const bool isValid = json.isInt() && value >= range.start && value <= range.end;
  return isValid ? parameter.convertTo0to1(value) : parameter.getDefaultValue();
}

}  // namespace

std::string serializeState(const juce::AudioProcessor& processor) {
  const juce::DynamicObject::Ptr values = new juce::DynamicObject();
  for (const auto* baseParameter : processor.getParameters()) {
    const auto& parameter = dynamic_cast<const juce::RangedAudioParameter&>(*baseParameter);
    values->setProperty(parameter.paramID, getPlainValue(parameter));
  }
  const juce::DynamicObject::Ptr state = new juce::DynamicObject();
  state->setProperty("schemaVersion", kSchemaVersion);
  state->setProperty("parameters", values.get());
  return juce::JSON::toString(state.get(), true).toStdString();
}

void restoreState(juce::AudioProcessor& processor, std::string_view state) {
  const juce::var json = parseState(state);
  const juce::var& values = json["parameters"];
  if (!json["schemaVersion"].equalsWithSameType(kSchemaVersion) ||
      values.getDynamicObject() == nullptr) {
    return;
  }
  for (auto* baseParameter : processor.getParameters()) {
    auto& parameter = dynamic_cast<juce::RangedAudioParameter&>(*baseParameter);
    const juce::var& value = values[juce::Identifier(parameter.paramID)];
    parameter.setValueNotifyingHost(normalizeSavedValue(parameter, value));
  }
}

}  // namespace samam::plugin
