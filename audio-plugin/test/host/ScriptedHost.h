#pragma once

#include <juce_audio_processors/juce_audio_processors.h>

#include <memory>
#include <optional>
#include <span>
#include <vector>

namespace samam::plugin {

/// Frames are counted from the host's first block, whatever its transport did.
struct RecordedNote {
  int channel = 0;
  int noteNumber = 0;
  int velocity = 0;
  int64_t startFrame = 0;
  /// Empty while the note is held.
  std::optional<int64_t> endFrame;
};

/// The host's transport. Tests set its fields between calls that render.
struct ScriptedTransport {
  bool isPlaying = true;
  double beat = 0;
  int64_t frameIndex = 0;
  double tempoBpm = 120;
  /// The reported tempo is that of a block's first frame.
  double rampBpmPerSecond = 0;
  juce::AudioPlayHead::TimeSignature timeSignature;
  std::optional<juce::AudioPlayHead::LoopPoints> loop;

  /// Ways in which real hosts differ.
  bool reportsTempo = true;
  bool reportsBeat = true;
  bool reportsLoop = true;
  bool splitsBlockAtLoopEnd = true;
  /// The reported beat is rounded to these ticks.
  std::optional<double> ticksPerBeat;
};

float measurePeakLevel(std::span<const float> audio);

/// Loads the built VST3 bundle. Throws std::runtime_error if it cannot.
std::unique_ptr<juce::AudioProcessor> loadBuiltPlugin();

/// Runs a plugin offline against a ScriptedTransport, and records its MIDI and its left channel.
/// Rendering throws std::runtime_error for an event outside its block, a note-on for a held note
/// and a note-off for a note that is not held.
class ScriptedHost : private juce::AudioPlayHead {
 public:
  explicit ScriptedHost(std::unique_ptr<juce::AudioProcessor> plugin = loadBuiltPlugin());

  /// The initial values are 48 kHz and 512 frames.
  void prepare(double sampleRate, int blockFrames);
  /// Takes a parameter's name, and its value as a user would type it.
  void setParameter(const juce::String& name, const juce::String& text);
  [[nodiscard]] std::string getParameter(const juce::String& name) const;

  void seekToBeat(double beat);
  void renderBlock(int frameCount);
  void renderFrames(int64_t frameCount);
  /// Renders the duration of `beatCount` beats at the transport's current tempo.
  void renderBeats(double beatCount);

  [[nodiscard]] juce::AudioProcessor& getPlugin() const { return *plugin_; }

  ScriptedTransport transport;
  bool isBypassed = false;
  /// Sent with the next block.
  juce::MidiBuffer midiInput;
  std::vector<RecordedNote> notes;
  std::vector<float> audio;

 private:
  [[nodiscard]] juce::Optional<PositionInfo> getPosition() const override;
  [[nodiscard]] juce::AudioProcessorParameter& findParameter(const juce::String& name) const;
  [[nodiscard]] double getFramesPerBeat() const;
  void recordMessage(const juce::MidiMessage& message, int64_t frame);
  void advanceTransport(int frameCount);

  std::unique_ptr<juce::AudioProcessor> plugin_;
};

}  // namespace samam::plugin
