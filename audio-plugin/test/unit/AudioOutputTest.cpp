// At the host's initial 120 BPM and 48 kHz, a beat is 24,000 frames and a pulse 6,000.

#include <algorithm>
#include <functional>

#include "unit/NoteLists.h"

namespace samam::plugin {
namespace {

using Audio = std::vector<float>;

Audio subtractAudio(Audio audio, const Audio& subtrahend) {
  std::transform(audio.begin(), audio.end(), subtrahend.begin(), audio.begin(), std::minus());
  return audio;
}

TEST(AudioOutput, ReportsNoLatency) {
  EXPECT_EQ(ScriptedHost().getPlugin().getLatencySamples(), 0);
}

TEST(AudioOutput, SoundsTheSameInALoopAsInLinearPlayback) {
  ScriptedHost loopingHost;
  ScriptedHost linearHost;
  loopingHost.transport.loop = {0, 8};

  loopingHost.renderBeats(9);
  linearHost.renderBeats(9);

  EXPECT_LT(measurePeakLevel(subtractAudio(loopingHost.audio, linearHost.audio)), 1e-4F);
}

TEST(AudioOutput, SoundsTheSameAtAnyBlockSize) {
  ScriptedHost smallBlockHost;
  ScriptedHost largeBlockHost;
  smallBlockHost.prepare(48000, 37);
  largeBlockHost.prepare(48000, 4096);

  smallBlockHost.renderBeats(2);
  largeBlockHost.renderBeats(2);

  EXPECT_LT(measurePeakLevel(subtractAudio(smallBlockHost.audio, largeBlockHost.audio)), 1e-4F);
}

TEST(AudioOutput, PlaysTheFirstPulseOfANadaiThatIsSetJustBeforeIt) {
  ScriptedHost host;
  host.transport.tempoBpm = 5;
  host.setParameter("Reverb", "Off");
  host.renderFrames(191900);

  host.setParameter("Nadai", "Tisra");
  host.renderFrames(4800);

  EXPECT_GT(measurePeakLevel(std::span(host.audio).subspan(192000)), 0.05F);
}

TEST(AudioOutput, IsSilentWithTheDroneOnWhileTheTransportIsStopped) {
  ScriptedHost host;
  host.transport.isPlaying = false;
  host.setParameter("Drone", "On");

  host.renderBeats(2);

  EXPECT_EQ(measurePeakLevel(host.audio), 0);
}

TEST(AudioOutput, PlaysTheDroneBetweenSyllables) {
  ScriptedHost host;
  host.transport.tempoBpm = 5;
  host.setParameter("Drone", "On");
  host.seekToBeat(0.05);

  host.renderBeats(0.15);

  EXPECT_THAT(host.notes, IsEmpty());
  EXPECT_GT(measurePeakLevel(host.audio), 0.02F);
}

TEST(AudioOutput, FadesWithinASecondOfAStop) {
  ScriptedHost host;
  host.setParameter("Drone", "On");
  host.renderBeats(2);

  host.transport.isPlaying = false;
  host.renderBeats(3);

  EXPECT_LT(measurePeakLevel(std::span(host.audio).subspan(96000)), 0.001F);
}

}  // namespace
}  // namespace samam::plugin
