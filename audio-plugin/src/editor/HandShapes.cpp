#include "editor/HandShapes.h"

#include <juce_gui_basics/juce_gui_basics.h>

#include <algorithm>

#include "data/EmbeddedJson.h"

namespace samam::plugin {
namespace {

float parseFloat(const juce::var& json) { return json; }

juce::Path parsePath(const juce::var& json) {
  return juce::Drawable::parseSVGPath(json.toString());
}

DigitShape parseDigit(const juce::var& json) {
  return {.gesture = parseGesture(json["gesture"].toString().toStdString()).value(),
          .knuckle = {json["x"], json["y"]},
          .closedDegrees = json["closedAngle"],
          .spreadDegrees = json["spreadAngle"],
          .outline = parsePath(json["path"]),
          .nail = parsePath(json["nailPath"]),
          .creases = parsePath(json["creasePath"])};
}

MotionAmplitudes parseAmplitudes(const juce::var& json) {
  return {.liftDistance = parseFloat(json["liftDistance"]),
          .liftScale = parseFloat(json["liftScale"]),
          .liftDegrees = parseFloat(json["liftDegrees"]),
          .waitingScale = parseFloat(json["waitingScale"]),
          .waitingDimming = parseFloat(json["waitingDimming"]),
          .edgeWidth = parseFloat(json["edgeWidth"]),
          .idleForeshortening = parseFloat(json["idleForeshortening"]),
          .liftForeshortening = parseFloat(json["liftForeshortening"])};
}

}  // namespace

float HandPose::getWeight(Gesture target) const {
  return (gesture == target ? 1 - transition : 0) + (nextGesture == target ? transition : 0);
}

HandPose HandShapes::getPose(Gesture gesture, Gesture nextGesture, float beatPhase) const {
  const auto endPhase = std::lower_bound(phases.begin() + 1, phases.end() - 1, beatPhase);
  const auto endIndex = static_cast<size_t>(endPhase - phases.begin());
  const auto interpolateKeyframes = [&](const std::vector<float>& values) {
    return juce::jmap(beatPhase, phases[endIndex - 1], phases[endIndex], values[endIndex - 1],
                      values[endIndex]);
  };
  return {.gesture = gesture,
          .nextGesture = nextGesture,
          .lift = interpolateKeyframes(lifts),
          .transition = interpolateKeyframes(transitions),
          .ripple = interpolateKeyframes(ripples)};
}

HandShapes loadHandShapes() {
  const juce::var json = parseEmbeddedJson("hand_json");
  const juce::var& motion = json["motion"];
  return {.bounds = {parseFloat(json["width"]), parseFloat(json["height"])},
          .palm = parsePath(json["palmPath"]),
          .palmCreases = parsePath(json["palmCreasePath"]),
          .clapMarks = parsePath(json["clapMarkPath"]),
          .waveArrow = parsePath(json["waveArrowPath"]),
          .digits = parseArray(json["digits"], parseDigit),
          .amplitudes = parseAmplitudes(json["amplitudes"]),
          .phases = parseArray(motion["phases"], parseFloat),
          .lifts = parseArray(motion["lift"], parseFloat),
          .transitions = parseArray(motion["transition"], parseFloat),
          .ripples = parseArray(motion["ripple"], parseFloat)};
}

}  // namespace samam::plugin
