// The C interface of the WebAssembly build; WasmCore.js is the other side. Each instance of the
// module holds one engine. JavaScript passes arrays and strings through `allocateArgument`, and the
// next call that needs arguments takes all of them.

#include <array>
#include <cstdlib>
#include <memory>
#include <utility>

#include "Encoding.h"
#include "Engine.h"

#define WASM_EXPORT extern "C" __attribute__((visibility("default")))
#define WASM_IMPORT(name) extern "C" __attribute__((import_module("host"), import_name(name)))

WASM_IMPORT("reportHit")
void reportHit(double frameIndex, int layerIndex, int beatIndex, int syllableCode, int stepIndex,
               bool isAccented);
WASM_IMPORT("reportResult") void reportResult(const void* bytes, size_t byteCount);

namespace samam {
namespace {

using Argument = std::vector<uint8_t>;

class HitReporter final : public HitListener {
 public:
  void onHit(const Hit& hit, Sound sound, int64_t frameIndex) override {
    const int layerIndex = hit.kind == HitKind::kClick ? 0 : 1 + static_cast<int>(sound);
    reportHit(static_cast<double>(frameIndex), layerIndex, hit.pulse.beatIndex,
              hit.pulse.syllableCode, hit.pulse.stepIndex, hit.pulse.isAccented);
  }
};

std::vector<Argument> pendingArguments;
std::vector<Argument> pendingFiles;
std::vector<SampleSource> pendingSources;
std::vector<SyllableDefinition> pendingSyllables;
std::vector<float> outputFrames;
SampleBank sampleBank;
HitReporter hitReporter;
std::unique_ptr<Engine> engine;

std::vector<Argument> takeArguments() { return std::exchange(pendingArguments, {}); }

std::string readString(const Argument& argument) { return {argument.begin(), argument.end()}; }

/// createAudioEngine has validated the array, so a failure is a programming error and traps.
template <typename Result, typename Value>
Result decodeArgument(const Argument& argument,
                      std::optional<Result> (*decode)(std::span<const Value>)) {
  const std::optional<Result> result =
      decode({reinterpret_cast<const Value*>(argument.data()), argument.size() / sizeof(Value)});
  if (!result) {
    std::abort();
  }
  return *result;
}

template <typename Container>
void reportValues(const Container& values) {
  reportResult(values.data(), std::span(values).size_bytes());
}

}  // namespace

WASM_EXPORT void createEngine(uint32_t seed) {
  engine = std::make_unique<Engine>(sampleBank, seed, &hitReporter);
}

WASM_EXPORT uint8_t* allocateArgument(size_t byteCount) {
  return pendingArguments.emplace_back(byteCount).data();
}

/// Arguments: layer, name, file contents. `pitchHz` is 0 for none.
WASM_EXPORT void addSample(int variant, double onsetSeconds, double pitchHz) {
  std::vector<Argument> arguments = takeArguments();
  pendingSources.push_back({.layer = readString(arguments[0]),
                            .name = readString(arguments[1]),
                            .variant = variant,
                            .onsetSeconds = onsetSeconds,
                            .pitchHz = pitchHz > 0 ? std::optional(pitchHz) : std::nullopt,
                            .wavBytes = pendingFiles.emplace_back(std::move(arguments[2]))});
}

/// Arguments: id, `strokeCount` tabla strokes, then the accented strokes.
WASM_EXPORT void addSyllable(size_t strokeCount) {
  const std::vector<Argument> arguments = takeArguments();
  SyllableDefinition& syllable = pendingSyllables.emplace_back();
  syllable.id = readString(arguments[0]);
  for (size_t index = 1; index < arguments.size(); ++index) {
    auto& strokes = index <= strokeCount ? syllable.tablaStrokes : syllable.accentedTablaStrokes;
    strokes.push_back(readString(arguments[index]));
  }
}

/// Loads the samples and syllables added so far. Reports the error message, if any.
WASM_EXPORT void loadSampleBank() {
  if (const std::optional<std::string> error = sampleBank.load(pendingSources, pendingSyllables)) {
    reportValues(*error);
  }
  pendingFiles.clear();
  pendingSources.clear();
  pendingSyllables.clear();
}

WASM_EXPORT void start() {
  const std::vector<Argument> arguments = takeArguments();
  engine->start(decodeArgument(arguments[0], decodeSequence),
                decodeArgument(arguments[1], decodeTransport));
}

WASM_EXPORT void stop() { engine->stop(); }

WASM_EXPORT void setSequence() {
  engine->setSequence(decodeArgument(takeArguments()[0], decodeSequence));
}

WASM_EXPORT void setTransport() {
  engine->setTransport(decodeArgument(takeArguments()[0], decodeTransport));
}

WASM_EXPORT void setMixerSettings() {
  engine->setMixerSettings(decodeArgument(takeArguments()[0], decodeMixerSettings));
}

WASM_EXPORT void getCyclePulses(int32_t cycleIndex) {
  reportValues(encodeCyclePulses(decodeArgument(takeArguments()[0], decodeSequence), cycleIndex));
}

WASM_EXPORT int countRealignmentCycles() {
  return decodeArgument(takeArguments()[0], decodeSequence).countRealignmentCycles();
}

/// Returns the mixer's latency in frames.
WASM_EXPORT int prepare(double sampleRate) {
  engine->prepare(sampleRate);
  return static_cast<int>(roundToFrames(kMixerLatencySeconds, sampleRate));
}

/// Returns the left channel followed by the right.
WASM_EXPORT const float* render(size_t frameCount) {
  outputFrames.resize(2 * frameCount);
  const std::span<float> frames(outputFrames);
  engine->render(frames.first(frameCount), frames.last(frameCount));
  return frames.data();
}

WASM_EXPORT bool isFinished() { return engine->isFinished(); }

/// Returns -1 when no beat is audible.
WASM_EXPORT double getPulseNumber() {
  const std::optional<Playhead> playhead = engine->getPlayhead(0);
  return playhead ? static_cast<double>(playhead->pulseNumber) : -1;
}

/// Reports the fields of the playhead, if there is one, with -1 for no timer.
WASM_EXPORT void getPlayhead() {
  const auto reportNumbers = [](auto... values) {
    reportValues(std::array{static_cast<double>(values)...});
  };
  if (const std::optional<Playhead> playhead = engine->getPlayhead(0)) {
    reportNumbers(playhead->revision, playhead->cycleIndex, playhead->sequenceCycleIndex,
                  playhead->sectionIndex, playhead->beatPosition, playhead->pulseInBeat,
                  playhead->pulsesPerBeat, playhead->stepIndex, playhead->groupIndex,
                  playhead->syllableCode, playhead->tempoBpm,
                  playhead->remainingSeconds.value_or(-1));
  }
}

}  // namespace samam
