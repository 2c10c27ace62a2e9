#pragma once

#include <juce_graphics/juce_graphics.h>

#include <vector>

#include "Sequence.h"

namespace samam::plugin {

/// A finger or the thumb. Its paths point straight up from (0, 0), which is placed on `knuckle`.
struct DigitShape {
  Gesture gesture = Gesture::kFinger1;
  juce::Point<float> knuckle;
  float closedDegrees = 0;
  float spreadDegrees = 0;
  juce::Path outline;
  juce::Path nail;
  juce::Path creases;
};

/// The hand between two gestures. `lift`, `transition` and `ripple` run from 0 to 1.
struct HandPose {
  Gesture gesture = Gesture::kNone;
  Gesture nextGesture = Gesture::kNone;
  float lift = 0;
  float transition = 0;
  float ripple = 0;

  /// Returns how far the hand has taken the shape of `target`.
  [[nodiscard]] float getWeight(Gesture target) const;
  /// Returns how far the hand is raised to make `target` on the next beat.
  [[nodiscard]] float getLift(Gesture target) const { return nextGesture == target ? lift : 0; }
};

/// How far the hand moves, shrinks or dims at the extreme of each movement.
struct MotionAmplitudes {
  float liftDistance = 0;
  float liftScale = 0;
  float liftDegrees = 0;
  float waitingScale = 0;
  float waitingDimming = 0;
  float edgeWidth = 0;
  float idleForeshortening = 0;
  float liftForeshortening = 0;
};

/// The contents of data/hand.json.
struct HandShapes {
  juce::Rectangle<float> bounds;
  juce::Path palm;
  juce::Path palmCreases;
  juce::Path clapMarks;
  juce::Path waveArrow;
  std::vector<DigitShape> digits;
  MotionAmplitudes amplitudes;
  /// The beat phase of each keyframe, and the values at it.
  std::vector<float> phases;
  std::vector<float> lifts;
  std::vector<float> transitions;
  std::vector<float> ripples;

  /// `beatPhase` runs from 0 at `gesture` to 1 at `nextGesture`.
  [[nodiscard]] HandPose getPose(Gesture gesture, Gesture nextGesture, float beatPhase) const;
};

HandShapes loadHandShapes();

}  // namespace samam::plugin
