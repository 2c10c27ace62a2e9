#include "unit/NoteLists.h"

namespace samam::plugin {
namespace {

/// Loops the second beat of a continuous 7-syllable phrase: notes 64, 65, 66 and 60.
class HostLoop : public ::testing::Test {
 protected:
  HostLoop() {
    host_.setParameter("Phrase length", "7");
    host_.setParameter("Phrase mode", "Continuous");
    host_.transport.loop = {1, 2};
    host_.seekToBeat(1);
  }

  void expectTwoPasses() {
    host_.renderBeats(2);

    const Notes syllables = listSyllables(host_.notes);
    EXPECT_THAT(listNumbers(syllables), ElementsAre(64, 65, 66, 60, 64, 65, 66, 60));
    EXPECT_THAT(listStarts(syllables),
                ElementsAre(0, 6000, 12000, 18000, 24000, 30000, 36000, 42000));
    EXPECT_THAT(listEnds(syllables),
                ElementsAre(3000, 9000, 15000, 21000, 27000, 33000, 39000, 45000));
  }

  ScriptedHost host_;
};

TEST_F(HostLoop, WrapsAtABlockBoundary) { expectTwoPasses(); }

TEST_F(HostLoop, WrapsInsideABlock) {
  host_.prepare(48000, 4096);
  host_.transport.splitsBlockAtLoopEnd = false;

  expectTwoPasses();
}

TEST_F(HostLoop, WrapsWhenTheHostGivesNoLoopPoints) {
  host_.transport.reportsLoop = false;

  expectTwoPasses();
}

TEST_F(HostLoop, PlaysEachPassOnceWhenItsLengthIsNotAWholeFrameCount) {
  host_.prepare(44100, 37);
  host_.transport.tempoBpm = 97.5;
  host_.transport.ticksPerBeat = 1920;

  host_.renderBeats(49.9);

  EXPECT_EQ(listClicks(host_.notes).size(), 50U);
  EXPECT_EQ(listSyllables(host_.notes).size(), 200U);
}

TEST_F(HostLoop, EndsANoteThatTheLoopEndCutsOff) {
  host_.transport.loop = {1, 1.3};

  host_.renderBeats(0.5);

  EXPECT_THAT(listStarts(listSyllables(host_.notes)), ElementsAre(0, 6000, 7200));
  EXPECT_THAT(listEnds(listSyllables(host_.notes)), ElementsAre(3000, 7200, 10200));
}

TEST_F(HostLoop, PlaysOnWhenTheLoopIsSwitchedOff) {
  host_.renderBeats(0.5);

  host_.transport.loop.reset();
  host_.renderBeats(1);

  EXPECT_THAT(listNumbers(listSyllables(host_.notes)), ElementsAre(64, 65, 66, 60, 61, 62));
}

}  // namespace
}  // namespace samam::plugin
