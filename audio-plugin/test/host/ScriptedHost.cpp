#include "host/ScriptedHost.h"

#include <algorithm>
#include <cmath>
#include <stdexcept>

#include "TempoClock.h"

namespace samam::plugin {
namespace {

constexpr double kDefaultSampleRate = 48000;
constexpr int kDefaultBlockFrames = 512;
/// Absorbs the floating-point error of a position that is summed over blocks.
constexpr double kEpsilonBeats = 1e-9;

}  // namespace

float measurePeakLevel(std::span<const float> audio) {
  const auto range = juce::FloatVectorOperations::findMinAndMax(audio.data(), audio.size());
  return std::max(-range.getStart(), range.getEnd());
}

std::unique_ptr<juce::AudioProcessor> loadBuiltPlugin() {
  juce::VST3PluginFormat format;
  juce::OwnedArray<juce::PluginDescription> descriptions;
  format.findAllTypesForFile(descriptions, SAMAM_VST3_PATH);
  if (descriptions.isEmpty()) {
    throw std::runtime_error("No plugin at " SAMAM_VST3_PATH);
  }
  juce::String error;
  auto plugin = format.createInstanceFromDescription(*descriptions[0], kDefaultSampleRate,
                                                     kDefaultBlockFrames, error);
  if (plugin == nullptr) {
    throw std::runtime_error(error.toStdString());
  }
  return plugin;
}

ScriptedHost::ScriptedHost(std::unique_ptr<juce::AudioProcessor> plugin)
    : plugin_(std::move(plugin)) {
  plugin_->setPlayHead(this);
  prepare(kDefaultSampleRate, kDefaultBlockFrames);
}

void ScriptedHost::prepare(double sampleRate, int blockFrames) {
  plugin_->releaseResources();
  plugin_->setRateAndBufferSizeDetails(sampleRate, blockFrames);
  plugin_->prepareToPlay(sampleRate, blockFrames);
}

void ScriptedHost::setParameter(const juce::String& name, const juce::String& text) {
  juce::AudioProcessorParameter& parameter = findParameter(name);
  parameter.setValueNotifyingHost(parameter.getValueForText(text));
  // VST3 delivers parameter changes with a block.
  renderBlock(0);
}

std::string ScriptedHost::getParameter(const juce::String& name) const {
  return findParameter(name).getCurrentValueAsText().toStdString();
}

void ScriptedHost::seekToBeat(double beat) {
  transport.beat = beat;
  transport.frameIndex = std::llround(beat * getFramesPerBeat());
}

void ScriptedHost::renderBlock(int frameCount) {
  juce::AudioBuffer<float> buffer(2, frameCount);
  buffer.clear();
  juce::MidiBuffer midi;
  midi.swapWith(midiInput);
  if (isBypassed) {
    plugin_->processBlockBypassed(buffer, midi);
  } else {
    plugin_->processBlock(buffer, midi);
  }

  for (const juce::MidiMessageMetadata event : midi) {
    if (event.samplePosition < 0 || event.samplePosition >= frameCount) {
      throw std::runtime_error("MIDI event at frame " + std::to_string(event.samplePosition) +
                               " of a block of " + std::to_string(frameCount));
    }
    recordMessage(event.getMessage(), std::ssize(audio) + event.samplePosition);
  }
  audio.insert(audio.end(), buffer.getReadPointer(0), buffer.getReadPointer(0) + frameCount);
  if (transport.isPlaying) {
    advanceTransport(frameCount);
  }
}

void ScriptedHost::renderFrames(int64_t frameCount) {
  while (frameCount > 0) {
    int64_t blockFrames = std::min<int64_t>(frameCount, plugin_->getBlockSize());
    if (transport.loop && transport.splitsBlockAtLoopEnd) {
      const double remainingBeats = transport.loop->ppqEnd - kEpsilonBeats - transport.beat;
      blockFrames = std::min(blockFrames,
                             static_cast<int64_t>(std::ceil(remainingBeats * getFramesPerBeat())));
    }
    renderBlock(static_cast<int>(blockFrames));
    frameCount -= blockFrames;
  }
}

void ScriptedHost::renderBeats(double beatCount) {
  renderFrames(std::llround(beatCount * getFramesPerBeat()));
}

juce::Optional<juce::AudioPlayHead::PositionInfo> ScriptedHost::getPosition() const {
  PositionInfo position;
  position.setIsPlaying(transport.isPlaying);
  position.setTimeInSamples(transport.frameIndex);
  position.setTimeSignature(transport.timeSignature);
  if (transport.reportsTempo) {
    position.setBpm(transport.tempoBpm);
  }
  if (transport.reportsBeat) {
    const std::optional<double> ticks = transport.ticksPerBeat;
    position.setPpqPosition(ticks ? std::round(transport.beat * *ticks) / *ticks : transport.beat);
  }
  if (transport.loop && transport.reportsLoop) {
    position.setIsLooping(true);
    position.setLoopPoints(*transport.loop);
  }
  return position;
}

juce::AudioProcessorParameter& ScriptedHost::findParameter(const juce::String& name) const {
  for (juce::AudioProcessorParameter* parameter : plugin_->getParameters()) {
    if (parameter->getName(name.length() + 1) == name) {
      return *parameter;
    }
  }
  throw std::runtime_error("No parameter has the name " + name.toStdString());
}

double ScriptedHost::getFramesPerBeat() const {
  return plugin_->getSampleRate() * kSecondsPerMinute / transport.tempoBpm;
}

void ScriptedHost::recordMessage(const juce::MidiMessage& message, int64_t frame) {
  const auto heldNote = std::find_if(notes.rbegin(), notes.rend(), [&](const RecordedNote& note) {
    return !note.endFrame && note.channel == message.getChannel() &&
           note.noteNumber == message.getNoteNumber();
  });
  const bool isHeld = heldNote != notes.rend();
  if (message.isNoteOn() && !isHeld) {
    notes.push_back({.channel = message.getChannel(),
                     .noteNumber = message.getNoteNumber(),
                     .velocity = message.getVelocity(),
                     .startFrame = frame});
  } else if (message.isNoteOff() && isHeld) {
    heldNote->endFrame = frame;
  } else {
    throw std::runtime_error("Unexpected " + message.getDescription().toStdString() + " at frame " +
                             std::to_string(frame));
  }
}

void ScriptedHost::advanceTransport(int frameCount) {
  const double seconds = frameCount / plugin_->getSampleRate();
  const double tempoChangeBpm = transport.rampBpmPerSecond * seconds;
  transport.beat += (transport.tempoBpm + tempoChangeBpm / 2) * seconds / kSecondsPerMinute;
  transport.tempoBpm += tempoChangeBpm;
  transport.frameIndex += frameCount;
  if (const auto loop = transport.loop; loop && transport.beat >= loop->ppqEnd - kEpsilonBeats) {
    seekToBeat(transport.beat - (loop->ppqEnd - loop->ppqStart));
  }
}

}  // namespace samam::plugin
