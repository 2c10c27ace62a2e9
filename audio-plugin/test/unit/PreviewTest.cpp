#include "unit/ProcessorFixture.h"

namespace samam::plugin {
namespace {

class Preview : public ProcessorFixture {
 protected:
  Preview() { processor_.setPreviewOn(true); }

  /// Returns the position one second after the first beat, which follows the start by 32 ms.
  double renderOneSecond() {
    host_.renderFrames(1536 + 48000);
    host_.renderBlock(1);
    return processor_.readSnapshot().beat;
  }
};

TEST_F(Preview, IsAudible) {
  host_.renderBeats(1);

  EXPECT_GT(measurePeakLevel(host_.audio), 0.1F);
}

TEST_F(Preview, PlaysNoPulseBeforeBeat1) {
  host_.transport.tempoBpm = 240;
  host_.setParameter("Nadai", "Sankirna");
  host_.setParameter("Speed", "2nd speed");
  host_.setParameter("Sound", "Tabla");

  host_.renderFrames(1200);

  EXPECT_LT(measurePeakLevel(host_.audio), 1e-6F);
}

TEST_F(Preview, SendsNoMidi) {
  host_.renderBeats(8);

  EXPECT_THAT(host_.notes, IsEmpty());
}

TEST_F(Preview, RunsAtTheHostTempoFromBeat1WhereverTheHostIsStopped) {
  host_.seekToBeat(13.5);

  EXPECT_DOUBLE_EQ(renderOneSecond(), 2);
}

TEST_F(Preview, RunsAtTheInternalTempoWhenThatIsTheSource) {
  host_.setParameter("Tempo source", "Internal");
  host_.setParameter("Internal tempo", "90");

  EXPECT_DOUBLE_EQ(renderOneSecond(), 1.5);
}

TEST_F(Preview, YieldsToTheHostTransport) {
  host_.renderFrames(10000);

  host_.transport.isPlaying = true;
  host_.renderBeats(2);

  EXPECT_THAT(listStarts(listClicks(host_.notes)), ElementsAre(10000, 34000));
}

TEST_F(Preview, DoesNotResumeWhenTheHostStops) {
  host_.transport.isPlaying = true;
  host_.renderBeats(1);

  host_.transport.isPlaying = false;
  host_.renderBeats(1);

  EXPECT_EQ(processor_.readSnapshot().status, PlayerStatus::kStopped);
}

TEST_F(Preview, StopsWhenThePanelCloses) {
  std::unique_ptr<juce::AudioProcessorEditor> editor(processor_.createEditor());

  editor.reset();

  EXPECT_FALSE(processor_.isPreviewOn());
}

}  // namespace
}  // namespace samam::plugin
