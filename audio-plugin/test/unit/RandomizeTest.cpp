#include <gmock/gmock.h>

#include <map>

#include "parameters/PluginConfig.h"

namespace samam::plugin {
namespace {

using ::testing::ElementsAre;

constexpr int kDrawCount = 10'000;

/// Returns how often `field` takes each value in kDrawCount draws that each start from `config`.
std::map<int, int> countDraws(const PluginConfig& config, int RhythmConfig::*field) {
  std::mt19937 generator(12);
  std::map<int, int> countsByValue;
  for (int drawIndex = 0; drawIndex < kDrawCount; ++drawIndex) {
    ++countsByValue[randomizeConfig(config, generator).rhythm.*field];
  }
  return countsByValue;
}

/// Matches the count of `value` when it is within 4 standard deviations of `expectedCount`.
auto matchCount(int value, double expectedCount) {
  const double tolerance = 4 * std::sqrt(expectedCount * (1 - expectedCount / kDrawCount));
  return ::testing::Pair(value, ::testing::AllOf(::testing::Gt(expectedCount - tolerance),
                                                 ::testing::Lt(expectedCount + tolerance)));
}

TEST(Randomize, ChangesTalaNadaiLengthAndSoundInEveryDraw) {
  std::mt19937 generator(12);
  PluginConfig config;

  for (int drawIndex = 0; drawIndex < kDrawCount; ++drawIndex) {
    const PluginConfig previous = std::exchange(config, randomizeConfig(config, generator));

    ASSERT_NE(config.rhythm.talaIndex, previous.rhythm.talaIndex);
    ASSERT_NE(config.rhythm.nadaiIndex, previous.rhythm.nadaiIndex);
    ASSERT_NE(config.rhythm.phraseLength, previous.rhythm.phraseLength);
    ASSERT_NE(config.mixer.sound, previous.mixer.sound);
  }
}

TEST(Randomize, DrawsTheOtherTalasEqually) {
  EXPECT_THAT(countDraws({}, &RhythmConfig::talaIndex),
              ElementsAre(matchCount(1, 3333), matchCount(2, 3333), matchCount(3, 3333)));
}

TEST(Randomize, DrawsTheOtherNadaisEqually) {
  EXPECT_THAT(countDraws({}, &RhythmConfig::nadaiIndex),
              ElementsAre(matchCount(0, 2500), matchCount(2, 2500), matchCount(3, 2500),
                          matchCount(4, 2500)));
}

TEST(Randomize, DrawsTheOtherLengthsFrom2To9Equally) {
  EXPECT_THAT(countDraws({}, &RhythmConfig::phraseLength),
              ElementsAre(matchCount(2, 1429), matchCount(3, 1429), matchCount(5, 1429),
                          matchCount(6, 1429), matchCount(7, 1429), matchCount(8, 1429),
                          matchCount(9, 1429)));
}

TEST(Randomize, DrawsAllLengthsFrom2To9AfterALongerPhrase) {
  PluginConfig config;
  config.rhythm.phraseLength = 16;

  EXPECT_THAT(countDraws(config, &RhythmConfig::phraseLength),
              ElementsAre(matchCount(2, 1250), matchCount(3, 1250), matchCount(4, 1250),
                          matchCount(5, 1250), matchCount(6, 1250), matchCount(7, 1250),
                          matchCount(8, 1250), matchCount(9, 1250)));
}

}  // namespace
}  // namespace samam::plugin
