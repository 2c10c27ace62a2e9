// At the host's initial 120 BPM and 48 kHz, a beat is 24,000 frames and a pulse 6,000.

#include "unit/NoteLists.h"

namespace samam::plugin {
namespace {

TEST(MidiOutput, SendsEachSyllableOnTheBaseNotePlusItsIndex) {
  ScriptedHost host;

  host.renderBeats(2);

  EXPECT_THAT(listNumbers(listSyllables(host.notes)), ElementsAre(60, 61, 62, 63, 60, 61, 62, 63));
}

TEST(MidiOutput, RestartsTheIndexInTheSecondSetOfALongPhrase) {
  ScriptedHost host;
  host.setParameter("Phrase length", "11");
  host.setParameter("Phrase mode", "Continuous");

  host.renderBeats(2.75);

  EXPECT_THAT(listNumbers(listSyllables(host.notes)),
              ElementsAre(60, 61, 62, 63, 60, 61, 62, 63, 64, 65, 66));
}

TEST(MidiOutput, AccentsTheFirstSyllableOfEachPhrase) {
  ScriptedHost host;
  host.setParameter("Phrase length", "3");
  host.setParameter("Phrase mode", "Continuous");

  host.renderBeats(2);

  EXPECT_THAT(listVelocities(listSyllables(host.notes)),
              ElementsAre(110, 80, 80, 110, 80, 80, 110, 80));
}

TEST(MidiOutput, HoldsEachNoteForHalfAPulse) {
  ScriptedHost host;

  host.renderBeats(1);

  EXPECT_THAT(listStarts(host.notes), ElementsAre(0, 0, 6000, 12000, 18000));
  EXPECT_THAT(listEnds(host.notes), ElementsAre(3000, 3000, 9000, 15000, 21000));
}

TEST(MidiOutput, SendsClicksAnOctaveBelowTheBaseNote) {
  ScriptedHost host;
  host.setParameter("Base note", "36");

  host.renderBeats(1);

  EXPECT_THAT(listNumbers(host.notes), ElementsAre(24, 36, 37, 38, 39));
}

TEST(MidiOutput, AccentsTheClickOfBeat1) {
  ScriptedHost host;
  host.setParameter("Tala", "Khanda Chapu");

  host.renderBeats(6);

  EXPECT_THAT(listVelocities(listClicks(host.notes)), ElementsAre(110, 80, 80, 80, 80, 110));
}

TEST(MidiOutput, SendsClicksWhileTheirSoundIsMuted) {
  ScriptedHost host;
  host.setParameter("Click level", "0");

  host.renderBeats(2);

  EXPECT_THAT(listStarts(listClicks(host.notes)), ElementsAre(0, 24000));
}

TEST(MidiOutput, SendsOnTheChosenChannel) {
  ScriptedHost host;
  host.setParameter("MIDI channel", "16");

  host.renderBeats(1);

  EXPECT_THAT(listChannels(host.notes), ElementsAre(16, 16, 16, 16, 16));
}

TEST(MidiOutput, OmitsTheClicksForBaseNote0) {
  ScriptedHost host;
  host.setParameter("Base note", "0");

  host.renderBeats(1);

  EXPECT_THAT(listNumbers(host.notes), ElementsAre(0, 1, 2, 3));
}

TEST(MidiOutput, OmitsTheSyllablesAboveBaseNote127) {
  ScriptedHost host;
  host.setParameter("Base note", "127");

  host.renderBeats(2);

  EXPECT_THAT(listNumbers(host.notes), ElementsAre(115, 127, 115, 127));
}

TEST(MidiOutput, DoesNotEchoItsInput) {
  ScriptedHost host;
  host.transport.isPlaying = false;
  host.midiInput.addEvent(juce::MidiMessage::noteOn(1, 72, 1.0F), 0);

  host.renderBeats(1);

  EXPECT_THAT(host.notes, IsEmpty());
}

/// Has rendered 1,000 frames of the 3,000 for which the first click and syllable are held.
class HeldNotes : public ::testing::Test {
 protected:
  HeldNotes() { host_.renderFrames(1000); }

  ScriptedHost host_;
};

TEST_F(HeldNotes, EndWhenTheTransportStops) {
  host_.transport.isPlaying = false;

  host_.renderBeats(1);

  EXPECT_THAT(listEnds(host_.notes), ElementsAre(1000, 1000));
}

TEST_F(HeldNotes, EndOnASeek) {
  host_.seekToBeat(5.1);

  host_.renderFrames(1000);

  EXPECT_THAT(listEnds(host_.notes), ElementsAre(1000, 1000));
}

TEST_F(HeldNotes, EndOnTheirOwnNumbersWhenTheBaseNoteChanges) {
  host_.setParameter("Base note", "72");

  host_.renderFrames(9000);

  EXPECT_THAT(listNumbers(host_.notes), ElementsAre(48, 60, 73));
  EXPECT_THAT(listEnds(host_.notes), ElementsAre(1000, 1000, 9000));
}

TEST_F(HeldNotes, EndOnTheirOwnChannelWhenTheChannelChanges) {
  host_.setParameter("MIDI channel", "5");

  host_.renderFrames(9000);

  EXPECT_THAT(listChannels(host_.notes), ElementsAre(1, 1, 5));
  EXPECT_THAT(listEnds(host_.notes), ElementsAre(1000, 1000, 9000));
}

TEST_F(HeldNotes, EndWhenTheNadaiChanges) {
  host_.setParameter("Nadai", "Tisra");

  host_.renderFrames(12000);

  EXPECT_THAT(listStarts(host_.notes), ElementsAre(0, 0, 8000));
  EXPECT_THAT(listEnds(host_.notes), ElementsAre(1000, 1000, 12000));
}

TEST_F(HeldNotes, EndWhenThePluginIsBypassed) {
  host_.isBypassed = true;

  host_.renderBeats(1);

  EXPECT_THAT(listEnds(host_.notes), ElementsAre(1000, 1000));
}

TEST_F(HeldNotes, EndAfterTheSampleRateChanges) {
  host_.prepare(96000, 512);

  host_.renderFrames(1000);

  EXPECT_THAT(listEnds(host_.notes), ElementsAre(1000, 1000));
}

}  // namespace
}  // namespace samam::plugin
