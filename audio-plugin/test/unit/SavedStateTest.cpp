#include "unit/NoteLists.h"

namespace samam::plugin {
namespace {

std::string listParameterTexts(const ScriptedHost& host) {
  juce::StringArray texts;
  for (const juce::AudioProcessorParameter* parameter : host.getPlugin().getParameters()) {
    if (parameter != host.getPlugin().getBypassParameter()) {
      texts.add(parameter->getCurrentValueAsText());
    }
  }
  return texts.joinIntoString(", ").toStdString();
}

/// Passes `bytes` to the plugin, in the envelope that JUCE's VST3 host puts around its state.
void loadPluginState(ScriptedHost& host, const std::string& bytes) {
  juce::XmlElement envelope("VST3PluginState");
  envelope.createNewChildElement("IComponent")
      ->addTextElement(juce::MemoryBlock(bytes.data(), bytes.size()).toBase64Encoding());
  juce::MemoryBlock state;
  juce::AudioProcessor::copyXmlToBinary(envelope, state);
  host.getPlugin().setStateInformation(state.getData(), static_cast<int>(state.getSize()));
}

constexpr const char* kDefaultTexts =
    "Adi, Chatusra, 4, Reset per beat, 1st speed, Voice, 60, Off, C, On, Host, 60, 1, 60";

constexpr const char* kVersion1State = R"({"schemaVersion": 1, "parameters": {
  "tala": 2, "nadai": 3, "phraseLength": 11, "phraseMode": 1, "speed": 1, "sound": 1,
  "clickLevel": 0, "drone": 1, "dronePitch": 9, "reverb": 0, "tempoSource": 1,
  "internalTempo": 173, "midiChannel": 10, "baseNote": 36}})";

constexpr const char* kVersion1Texts =
    "Misra Chapu, Misra, 11, Continuous, 2nd speed, Tabla, 0, On, F#, Off, Internal, 173, 10, 36";

TEST(SavedState, StartsWithTheDefaults) {
  EXPECT_EQ(listParameterTexts(ScriptedHost()), kDefaultTexts);
}

TEST(SavedState, ReadsEveryParameterOfVersion1) {
  ScriptedHost host;

  loadPluginState(host, kVersion1State);

  EXPECT_EQ(listParameterTexts(host), kVersion1Texts);
}

TEST(SavedState, RestoresEveryParameterInANewInstance) {
  ScriptedHost savedHost;
  loadPluginState(savedHost, kVersion1State);
  juce::MemoryBlock state;
  savedHost.getPlugin().getStateInformation(state);
  ScriptedHost restoredHost;

  restoredHost.getPlugin().setStateInformation(state.getData(), static_cast<int>(state.getSize()));

  EXPECT_EQ(listParameterTexts(restoredHost), kVersion1Texts);
}

TEST(SavedState, GivesOnlyMissingOrInvalidValuesTheirDefaults) {
  ScriptedHost host;
  loadPluginState(host, kVersion1State);

  loadPluginState(host, R"({"schemaVersion": 1, "parameters":
    {"tala": 1, "nadai": 99, "phraseLength": "7", "midiChannel": 0, "baseNote": null}})");

  EXPECT_EQ(
      listParameterTexts(host),
      "Rupakam, Chatusra, 4, Reset per beat, 1st speed, Voice, 60, Off, C, On, Host, 60, 1, 60");
}

class UnreadableState : public ::testing::TestWithParam<std::string> {};

TEST_P(UnreadableState, LeavesTheDefaults) {
  ScriptedHost host;

  loadPluginState(host, GetParam());

  EXPECT_EQ(listParameterTexts(host), kDefaultTexts);
}

TEST_P(UnreadableState, LeavesEditedValues) {
  ScriptedHost host;
  loadPluginState(host, kVersion1State);

  loadPluginState(host, GetParam());

  EXPECT_EQ(listParameterTexts(host), kVersion1Texts);
}

INSTANTIATE_TEST_SUITE_P(SavedState, UnreadableState,
                         ::testing::Values("", "null", "[1, 2]", "\xFF\xFE\x80 binary",
                                           std::string(64, '\0'), std::string(2000, '['),
                                           std::string(4000, '['),
                                           std::string(kVersion1State).substr(0, 80),
                                           R"({"schemaVersion": 1, "parameters": [2]})",
                                           R"({"schemaVersion": 2, "parameters": {"tala": 1}})"));

}  // namespace
}  // namespace samam::plugin
