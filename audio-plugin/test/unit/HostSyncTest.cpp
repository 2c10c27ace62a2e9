// At the host's initial 120 BPM and 48 kHz, a beat is 24,000 frames and a pulse 6,000.

#include <limits>

#include "unit/NoteLists.h"

namespace samam::plugin {
namespace {

constexpr double kHalfFrame = 0.501;

/// The parameter is the sample rate, the block size and the tempo.
class HostGrid : public ::testing::TestWithParam<std::tuple<double, int, double>> {};

TEST_P(HostGrid, HasOneNoteOnTheNearestFrameToEachPulse) {
  const auto [sampleRate, blockFrames, tempoBpm] = GetParam();
  ScriptedHost host;
  host.prepare(sampleRate, blockFrames);
  host.transport.tempoBpm = tempoBpm;
  host.setParameter("Nadai", "Misra");
  host.setParameter("Speed", "2nd speed");

  host.renderBeats(2);

  const Notes syllables = listSyllables(host.notes);
  EXPECT_EQ(syllables.size(), 28U);
  EXPECT_LT(measureGridError(syllables, sampleRate * 60 / tempoBpm / 14), kHalfFrame);
  EXPECT_THAT(listEnds(host.notes), Each(::testing::Ne(std::nullopt)));
}

INSTANTIATE_TEST_SUITE_P(HostSync, HostGrid,
                         ::testing::Combine(::testing::Values(44100, 48000, 96000, 192000),
                                            ::testing::Values(1, 37, 4096),
                                            ::testing::Values(97.5, 300)));

TEST(HostSync, IgnoresEmptyBlocks) {
  ScriptedHost host;

  for (int blockIndex = 0; blockIndex < 48; ++blockIndex) {
    host.renderBlock(0);
    host.renderBlock(500);
  }

  EXPECT_THAT(listStarts(listSyllables(host.notes)), ElementsAre(0, 6000, 12000, 18000));
}

TEST(HostSync, StartsInMidCycleOnTheSyllableOfThatPosition) {
  ScriptedHost host;
  host.setParameter("Phrase length", "5");
  host.setParameter("Phrase mode", "Continuous");
  host.seekToBeat(5.375);

  host.renderBeats(1);

  EXPECT_THAT(listStarts(listSyllables(host.notes)), ElementsAre(3000, 9000, 15000, 21000));
  EXPECT_THAT(listNumbers(listSyllables(host.notes)), ElementsAre(62, 63, 64, 60));
}

TEST(HostSync, SkipsThePulsesThatAForwardSeekPasses) {
  ScriptedHost host;
  host.renderBeats(0.5);

  host.seekToBeat(100.75);
  host.renderBeats(0.5);

  EXPECT_THAT(listNumbers(listSyllables(host.notes)), ElementsAre(60, 61, 63, 60));
}

TEST(HostSync, RepeatsThePulsesAfterABackwardSeek) {
  ScriptedHost host;
  host.renderBeats(0.75);

  host.seekToBeat(0.25);
  host.renderBeats(0.5);

  EXPECT_THAT(listNumbers(listSyllables(host.notes)), ElementsAre(60, 61, 62, 61, 62));
}

TEST(HostSync, CountsAPreRollBackwardFromBeat1) {
  ScriptedHost host;
  host.setParameter("Phrase length", "3");
  host.setParameter("Phrase mode", "Continuous");
  host.seekToBeat(-1);

  host.renderBeats(1.25);

  EXPECT_THAT(listNumbers(listSyllables(host.notes)), ElementsAre(62, 60, 61, 62, 60));
  EXPECT_THAT(listEnds(listSyllables(host.notes)), ElementsAre(3000, 9000, 15000, 21000, 27000));
}

TEST(HostSync, KeepsQuarterNoteBeatsIn7Over8) {
  ScriptedHost host;
  host.transport.timeSignature = {7, 8};

  host.renderBeats(5);

  EXPECT_THAT(listStarts(listClicks(host.notes)), ElementsAre(0, 24000, 48000, 72000, 96000));
}

TEST(HostSync, FollowsATempoChange) {
  ScriptedHost host;
  host.transport.tempoBpm = 100;
  host.renderBeats(2);

  host.transport.tempoBpm = 120;
  host.renderBeats(2);

  EXPECT_THAT(listStarts(listClicks(host.notes)), ElementsAre(0, 28800, 57600, 81600));
}

TEST(HostSync, FollowsATempoRampToWithinAFrame) {
  ScriptedHost host;
  host.transport.tempoBpm = 60;
  host.transport.rampBpmPerSecond = 12;

  host.renderFrames(479000);

  const Notes syllables = listSyllables(host.notes);
  ASSERT_EQ(syllables.size(), 80U);
  for (size_t index = 0; index < syllables.size(); ++index) {
    // The beat at t seconds is t + t² / 10.
    const double expectedSeconds = std::sqrt(25 + 2.5 * static_cast<double>(index)) - 5;
    EXPECT_NEAR(static_cast<double>(syllables[index].startFrame), expectedSeconds * 48000, 1);
  }
}

TEST(HostSync, MissesNoPulseWhenTheReportedTempoIsStale) {
  ScriptedHost host;
  host.prepare(48000, 4096);
  host.renderBlock(4096);

  host.transport.beat = 0.3;
  host.renderBeats(0.6);

  EXPECT_THAT(listNumbers(listSyllables(host.notes)), ElementsAre(60, 61, 62, 63));
}

TEST(HostSync, MissesAndRepeatsNoPulseWhenTheHostRoundsItsPosition) {
  ScriptedHost host;
  host.prepare(48000, 37);
  host.transport.ticksPerBeat = 96;
  host.setParameter("Nadai", "Khanda");

  host.renderBeats(15.9);

  EXPECT_EQ(listSyllables(host.notes).size(), 80U);
}

TEST(HostSync, RepeatsNoPulseWhileTheHostPositionStandsStill) {
  ScriptedHost host;

  for (int blockIndex = 0; blockIndex < 4; ++blockIndex) {
    host.seekToBeat(0);
    host.renderBlock(512);
  }

  EXPECT_THAT(listNumbers(host.notes), ElementsAre(48, 60));
}

TEST(HostSync, RepeatsNoPulseInThePreRollOfAHostThatGivesNoTempo) {
  ScriptedHost host;
  host.prepare(48000, 4096);
  host.transport.reportsTempo = false;
  host.seekToBeat(-1);

  host.renderBeats(2);

  EXPECT_THAT(listNumbers(host.notes), ElementsAre(48, 60, 61));
}

TEST(HostSync, StaysOnTheGridTenHoursIntoAProject) {
  ScriptedHost host;
  host.seekToBeat(72000);

  host.renderBeats(1);

  EXPECT_THAT(listStarts(listSyllables(host.notes)), ElementsAre(0, 6000, 12000, 18000));
}

TEST(HostSync, UsesTheTempoOfAHostThatGivesNoBeatPosition) {
  ScriptedHost host;
  host.transport.reportsBeat = false;

  host.renderBeats(3);

  EXPECT_THAT(listStarts(listClicks(host.notes)), ElementsAre(0, 24000, 48000));
}

TEST(HostSync, FallsBackToTheInternalTempoWithoutAHostTempo) {
  ScriptedHost host;
  host.transport.reportsTempo = false;
  host.setParameter("Internal tempo", "72");

  host.renderFrames(100000);

  EXPECT_THAT(listStarts(listClicks(host.notes)), ElementsAre(0, 40000, 80000));
}

TEST(HostSync, TreatsAnImpossibleHostTempoAsMissing) {
  for (const double tempoBpm : {0.0, -120.0, 1e12, std::numeric_limits<double>::quiet_NaN()}) {
    ScriptedHost host;
    host.transport.tempoBpm = tempoBpm;

    host.renderFrames(50000);

    EXPECT_THAT(listStarts(listClicks(host.notes)), ElementsAre(0, 48000)) << tempoBpm;
  }
}

/// At 150 BPM, a beat is 19,200 frames.
class InternalTempo : public ::testing::Test {
 protected:
  InternalTempo() {
    host_.setParameter("Tempo source", "Internal");
    host_.setParameter("Internal tempo", "150");
  }

  ScriptedHost host_;
};

TEST_F(InternalTempo, IgnoresTheHostTempo) {
  host_.renderFrames(48000);

  EXPECT_THAT(listStarts(listClicks(host_.notes)), ElementsAre(0, 19200, 38400));
}

TEST_F(InternalTempo, KeepsItsPositionThroughATempoChange) {
  host_.renderFrames(9600);

  host_.setParameter("Internal tempo", "60");
  host_.renderFrames(30000);

  EXPECT_THAT(listStarts(listSyllables(host_.notes)), ElementsAre(0, 4800, 9600, 21600, 33600));
}

TEST_F(InternalTempo, CountsBeatsFromTheStartOfTheProject) {
  host_.seekToBeat(1);

  host_.renderFrames(40000);

  EXPECT_THAT(listStarts(listClicks(host_.notes)), ElementsAre(14400, 33600));
}

TEST_F(InternalTempo, ReachesBeat1AtTheEndOfAPreRoll) {
  host_.seekToBeat(-1);

  host_.renderFrames(48000);

  EXPECT_THAT(listStarts(listClicks(host_.notes)), ElementsAre(4800, 24000, 43200));
  EXPECT_THAT(listVelocities(listClicks(host_.notes)), ElementsAre(80, 110, 80));
}

}  // namespace
}  // namespace samam::plugin
