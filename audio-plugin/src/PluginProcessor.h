#pragma once

#include <juce_audio_processors/juce_audio_processors.h>

#include <atomic>

#include "TripleBuffer.h"
#include "data/MusicData.h"
#include "parameters/Parameters.h"
#include "playback/Player.h"

namespace samam::plugin {

/// Connects the host to the parameters, the player and the editor.
class PluginProcessor : public juce::AudioProcessor {
 public:
  PluginProcessor();

  [[nodiscard]] const Parameters& getPluginParameters() const { return parameters_; }

  /// Any thread. The preview switches itself off when the host's transport runs.
  void setPreviewOn(bool isOn) { isPreviewOn_ = isOn; }
  [[nodiscard]] bool isPreviewOn() const { return isPreviewOn_; }

  /// Message thread.
  PlayerSnapshot readSnapshot();

  void prepareToPlay(double sampleRate, int maxFrameCount) override;
  void releaseResources() override;
  [[nodiscard]] bool isBusesLayoutSupported(const BusesLayout& layout) const override;
  void processBlock(juce::AudioBuffer<float>& audio, juce::MidiBuffer& midi) override;
  void processBlockBypassed(juce::AudioBuffer<float>& audio, juce::MidiBuffer& midi) override;
  using AudioProcessor::processBlock;
  using AudioProcessor::processBlockBypassed;

  void getStateInformation(juce::MemoryBlock& destination) override;
  void setStateInformation(const void* bytes, int byteCount) override;

  [[nodiscard]] bool hasEditor() const override { return true; }
  juce::AudioProcessorEditor* createEditor() override;

  [[nodiscard]] const juce::String getName() const override { return JucePlugin_Name; }
  [[nodiscard]] bool acceptsMidi() const override { return true; }
  [[nodiscard]] bool producesMidi() const override { return true; }
  [[nodiscard]] double getTailLengthSeconds() const override;

  int getNumPrograms() override { return 1; }
  int getCurrentProgram() override { return 0; }
  void setCurrentProgram(int /*index*/) override {}
  const juce::String getProgramName(int /*index*/) override { return "Default"; }
  void changeProgramName(int /*index*/, const juce::String& /*name*/) override {}

 private:
  [[nodiscard]] HostPosition readHostPosition() const;
  void renderBlock(const HostPosition& host, juce::AudioBuffer<float>& audio,
                   juce::MidiBuffer& midi);

  Parameters parameters_{*this};
  juce::SharedResourcePointer<EmbeddedSampleBank> samples_;
  std::atomic<bool> isPreviewOn_ = false;
  /// Audio thread.
  Player player_{samples_->bank};
  /// Written by the audio thread and read by the message thread.
  TripleBuffer<PlayerSnapshot> snapshots_;
  /// Message thread.
  PlayerSnapshot latestSnapshot_;
};

}  // namespace samam::plugin
