#include <cstdlib>

#include "unit/ProcessorFixture.h"

namespace {
thread_local int allocationCount = 0;
}  // namespace

void* operator new(size_t byteCount) {
  ++allocationCount;
  return std::malloc(byteCount);
}

void operator delete(void* pointer) noexcept { std::free(pointer); }

void operator delete(void* pointer, size_t /*byteCount*/) noexcept { std::free(pointer); }

namespace samam::plugin {
namespace {

using AudioThread = ProcessorFixture;

TEST_F(AudioThread, DoesNotAllocateWhileTheRhythmChanges) {
  juce::AudioBuffer<float> audio(2, 512);
  juce::MidiBuffer midi;
  std::mt19937 generator(8);
  host_.transport.isPlaying = true;
  host_.setParameter("Drone", "On");

  for (int beat = 0; beat < 100; ++beat) {
    processor_.getPluginParameters().randomizeValues(generator);
    host_.seekToBeat(beat);
    allocationCount = 0;

    processor_.processBlock(audio, midi);

    ASSERT_EQ(allocationCount, 0);
  }
}

}  // namespace
}  // namespace samam::plugin
