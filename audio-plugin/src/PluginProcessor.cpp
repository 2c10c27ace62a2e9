#include "PluginProcessor.h"

#include <cmath>
#include <limits>

#include "editor/PluginEditor.h"
#include "parameters/SavedState.h"

namespace samam::plugin {
namespace {

constexpr double kTailSeconds = 1;

// A host value outside these bounds, or NaN, counts as missing. They bound the work per block.
constexpr double kMinHostTempoBpm = 0.01;
constexpr double kMaxHostTempoBpm = 10'000;
constexpr double kMaxHostBeats = 1e9;
constexpr double kMinLoopBeats = 1.0 / 16;

}  // namespace

PluginProcessor::PluginProcessor()
    : AudioProcessor(BusesProperties().withOutput("Output", juce::AudioChannelSet::stereo())) {
  if (wrapperType == wrapperType_Standalone) {
    parameters_.tempoSource.setValueNotifyingHost(static_cast<float>(TempoSource::kInternal));
  }
}

PlayerSnapshot PluginProcessor::readSnapshot() {
  if (const PlayerSnapshot* snapshot = snapshots_.readIfChanged()) {
    latestSnapshot_ = *snapshot;
  }
  return latestSnapshot_;
}

void PluginProcessor::prepareToPlay(double sampleRate, int /*maxFrameCount*/) {
  player_.prepare(sampleRate);
}

void PluginProcessor::releaseResources() {
  isPreviewOn_ = false;
  snapshots_.write({});
}

bool PluginProcessor::isBusesLayoutSupported(const BusesLayout& layout) const {
  return layout.getMainOutputChannelSet() == juce::AudioChannelSet::stereo();
}

void PluginProcessor::processBlock(juce::AudioBuffer<float>& audio, juce::MidiBuffer& midi) {
  const HostPosition host = readHostPosition();
  if (host.isPlaying) {
    isPreviewOn_ = false;
  }
  renderBlock(host, audio, midi);
}

void PluginProcessor::processBlockBypassed(juce::AudioBuffer<float>& audio,
                                           juce::MidiBuffer& midi) {
  // Rendering as stopped fades the sound and ends the held notes.
  HostPosition host = readHostPosition();
  host.isPlaying = false;
  isPreviewOn_ = false;
  renderBlock(host, audio, midi);
}

void PluginProcessor::getStateInformation(juce::MemoryBlock& destination) {
  const std::string state = serializeState(*this);
  destination.replaceAll(state.data(), state.size());
}

void PluginProcessor::setStateInformation(const void* bytes, int byteCount) {
  restoreState(*this, {static_cast<const char*>(bytes), static_cast<size_t>(byteCount)});
}

juce::AudioProcessorEditor* PluginProcessor::createEditor() { return new PluginEditor(*this); }

double PluginProcessor::getTailLengthSeconds() const {
  // An infinite tail tells a VST3 host not to suspend the plugin while it receives no input.
  return wrapperType == wrapperType_VST3 ? std::numeric_limits<double>::infinity() : kTailSeconds;
}

HostPosition PluginProcessor::readHostPosition() const {
  HostPosition host;
  const auto position = getPlayHead() != nullptr ? getPlayHead()->getPosition() : juce::nullopt;
  if (!position) {
    return host;
  }
  host.isPlaying = position->getIsPlaying();
  host.frameIndex = position->getTimeInSamples().orFallback(0);
  if (const auto tempoBpm = position->getBpm();
      tempoBpm && *tempoBpm >= kMinHostTempoBpm && *tempoBpm <= kMaxHostTempoBpm) {
    host.tempoBpm = *tempoBpm;
  }
  if (const auto beat = position->getPpqPosition(); beat && std::abs(*beat) <= kMaxHostBeats) {
    host.beat = *beat;
  }
  if (const auto loop = position->getLoopPoints(); loop && position->getIsLooping()) {
    const BeatRange range = {loop->ppqStart, loop->ppqEnd};
    if (range.getLength() >= kMinLoopBeats && range.getLength() <= kMaxHostBeats) {
      host.loop = range;
    }
  }
  return host;
}

void PluginProcessor::renderBlock(const HostPosition& host, juce::AudioBuffer<float>& audio,
                                  juce::MidiBuffer& midi) {
  const juce::ScopedNoDenormals noDenormals;
  // The MIDI input exists only because some hosts load no instrument without one.
  midi.clear();
  if (audio.getNumSamples() > 0) {
    snapshots_.write(player_.renderBlock(parameters_.getConfig(), host, isPreviewOn_, audio, midi));
  }
}

}  // namespace samam::plugin

juce::AudioProcessor* JUCE_CALLTYPE createPluginFilter() {
  return new samam::plugin::PluginProcessor();
}
