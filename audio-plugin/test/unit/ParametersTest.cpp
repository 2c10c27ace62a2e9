#include "unit/NoteLists.h"

namespace samam::plugin {
namespace {

TEST(Parameters, AreAllAutomatable) {
  const ScriptedHost host;

  for (const juce::AudioProcessorParameter* parameter : host.getPlugin().getParameters()) {
    EXPECT_TRUE(parameter->isAutomatable()) << parameter->getName(32);
  }
}

TEST(Parameters, KeepTheIdsThatHostsStoreAutomationBy) {
  const ScriptedHost host;
  juce::StringArray ids;

  for (const juce::AudioProcessorParameter* parameter : host.getPlugin().getParameters()) {
    ids.add(dynamic_cast<const juce::HostedAudioProcessorParameter&>(*parameter).getParameterID());
  }

  EXPECT_EQ(ids.joinIntoString(" ").toStdString(),
            "3552418 104576249 1639126783 862078972 109641799 109627663 1352604380 95858456 "
            "1772868360 1213131218 1879739158 1816079966 752507554 425810531 1652125811");
}

TEST(Parameters, ReadABaseNoteAsItIsTyped) {
  for (const char* text : {"49", " 49 ", "C#3", "c#3", "Db3", "C# 3"}) {
    ScriptedHost host;

    host.setParameter("Base note", text);

    EXPECT_EQ(host.getParameter("Base note"), "49") << text;
  }
}

TEST(Parameters, ReadATempoAsItIsTyped) {
  for (const char* text : {"96", " 96 bpm", "96BPM", "95.8"}) {
    ScriptedHost host;

    host.setParameter("Internal tempo", text);

    EXPECT_EQ(host.getParameter("Internal tempo"), "96") << text;
  }
}

TEST(Parameters, LimitATypedTempoToItsRange) {
  ScriptedHost host;

  host.setParameter("Internal tempo", "999");

  EXPECT_EQ(host.getParameter("Internal tempo"), "240");
}

TEST(Parameters, KeepTheirValueForTextThatIsNoNumber) {
  ScriptedHost host;
  host.setParameter("Internal tempo", "96");

  host.setParameter("Internal tempo", "fast");

  EXPECT_EQ(host.getParameter("Internal tempo"), "96");
}

}  // namespace
}  // namespace samam::plugin
