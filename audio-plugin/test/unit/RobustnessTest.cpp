#include "unit/NoteLists.h"

namespace samam::plugin {
namespace {

/// Applies one action that a user or a host can take at any time.
void applyRandomAction(ScriptedHost& host, juce::Random& random) {
  const auto& parameters = host.getPlugin().getParameters();
  switch (random.nextInt(8)) {
    case 0:
      host.transport.isPlaying = random.nextInt(4) > 0;
      break;
    case 1:
      host.transport.loop.reset();
      host.seekToBeat(random.nextDouble() * 40 - 8);
      break;
    case 2:
      host.transport.tempoBpm = 20 + random.nextDouble() * 500;
      break;
    case 3:
      host.transport.loop = {host.transport.beat - 0.25, host.transport.beat + 0.5};
      host.transport.splitsBlockAtLoopEnd = random.nextBool();
      break;
    default:
      parameters[random.nextInt(parameters.size())]->setValueNotifyingHost(random.nextFloat());
  }
}

TEST(Robustness, EndsEveryNoteOnceAfter2000RandomActions) {
  ScriptedHost host;
  juce::Random random(8);

  for (int actionIndex = 0; actionIndex < 2000; ++actionIndex) {
    applyRandomAction(host, random);
    host.renderFrames(random.nextInt(6000));
  }
  host.transport.isPlaying = false;
  host.renderBlock(1);

  EXPECT_GT(host.notes.size(), 1000U);
  EXPECT_THAT(listEnds(host.notes), Each(::testing::Ne(std::nullopt)));
}

TEST(Robustness, RendersTheSameBesideAnotherInstance) {
  ScriptedHost referenceHost;
  referenceHost.renderFrames(102400);
  ScriptedHost host;
  ScriptedHost otherHost;
  juce::Random random(8);

  for (int blockIndex = 0; blockIndex < 200; ++blockIndex) {
    applyRandomAction(otherHost, random);
    otherHost.renderFrames(512);
    host.renderFrames(512);
  }

  EXPECT_EQ(listNumbers(host.notes), listNumbers(referenceHost.notes));
  EXPECT_EQ(listStarts(host.notes), listStarts(referenceHost.notes));
  EXPECT_TRUE(host.audio == referenceHost.audio);
}

TEST(Robustness, KeepsItsSamplesWhenAnEarlierInstanceIsRemoved) {
  auto earlierHost = std::make_unique<ScriptedHost>();
  ScriptedHost host;

  earlierHost.reset();
  host.renderBeats(1);

  EXPECT_GT(measurePeakLevel(host.audio), 0.1F);
}

}  // namespace
}  // namespace samam::plugin
