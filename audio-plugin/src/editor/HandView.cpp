#include "editor/HandView.h"

#include <algorithm>
#include <cmath>

#include "editor/Theme.h"

namespace samam::plugin {
namespace {

// Lengths are in the units of data/hand.json.
constexpr juce::Range<float> kWristFade(204, 240);
constexpr juce::Range<float> kKnuckleFade(-1, 14);
constexpr float kCreaseWidth = 2;
constexpr float kCreaseOpacity = 0.65F;
constexpr float kMarkWidth = 3.4F;
constexpr float kMarkOpacity = 0.75F;
constexpr float kMarkGrowth = 0.1F;
constexpr float kGestureNameHeight = 16;

struct Ring {
  float radius;
  float lineWidth;
  float opacity;
};
constexpr std::array<Ring, 2> kRings = {{{17, 2.6F, 0.9F}, {25, 1.8F, 0.45F}}};
constexpr juce::Range<float> kRingScale(0.85F, 1.35F);

void fillFadingPath(juce::Graphics& graphics, const juce::Path& path, juce::Colour color,
                    juce::Range<float> fadeY) {
  graphics.setGradientFill(juce::ColourGradient::vertical(color, fadeY.getStart(),
                                                          color.withAlpha(0.0F), fadeY.getEnd()));
  graphics.fillPath(path);
}

juce::AffineTransform getDigitTransform(const DigitShape& digit, float degrees) {
  return juce::AffineTransform::rotation(juce::degreesToRadians(degrees)).translated(digit.knuckle);
}

void drawRings(juce::Graphics& graphics, const DigitShape& digit, float progress, float opacity) {
  const juce::Point<float> fingertip = digit.nail.getBounds().getCentre().transformedBy(
      getDigitTransform(digit, digit.spreadDegrees));
  const float scale = juce::jmap(progress, kRingScale.getStart(), kRingScale.getEnd());
  for (const Ring& ring : kRings) {
    graphics.setColour(colors::kActionFill.withAlpha(ring.opacity * opacity));
    graphics.drawEllipse(juce::Rectangle(fingertip, fingertip).expanded(ring.radius * scale),
                         ring.lineWidth);
  }
}

}  // namespace

void HandView::paint(juce::Graphics& graphics) {
  const Pulse& pulse = position_.pulse;
  const Gesture nextGesture = position_.sequence.getPulse(pulse.beatNumber + 1, 0).gesture;
  const HandPose pose = shapes_.getPose(pulse.gesture, nextGesture, position_.beatPhase);

  juce::Rectangle<float> bounds = getLocalBounds().toFloat();
  drawText(graphics, getGestureName(pose.gesture).toUpperCase(),
           bounds.removeFromBottom(kGestureNameHeight), typography::kLabel,
           getGestureColor(pose.gesture));

  graphics.addTransform(juce::RectanglePlacement().getTransformToFit(shapes_.bounds, bounds));
  drawImpactMarks(graphics, pose);
  drawHand(graphics, pose);
}

void HandView::drawImpactMarks(juce::Graphics& graphics, const HandPose& pose) const {
  const float opacity = 1 - pose.ripple * pose.ripple;
  for (const DigitShape& digit : shapes_.digits) {
    if (digit.gesture == pose.gesture) {
      drawRings(graphics, digit, pose.ripple, opacity);
    }
  }
  if (pose.gesture == Gesture::kClap || pose.gesture == Gesture::kWave) {
    const juce::Point<float> center = shapes_.bounds.getCentre();
    const float scale = 1 + kMarkGrowth * pose.ripple;
    juce::Path marks = pose.gesture == Gesture::kClap ? shapes_.clapMarks : shapes_.waveArrow;
    marks.applyTransform(juce::AffineTransform::scale(scale, scale, center.x, center.y));
    drawLine(graphics, marks, kMarkWidth,
             getGestureColor(pose.gesture).withAlpha(kMarkOpacity * opacity));
  }
}

void HandView::drawHand(juce::Graphics& graphics, const HandPose& pose) const {
  const MotionAmplitudes& amplitudes = shapes_.amplitudes;
  // 1 with the palm down, -1 with the palm up.
  const float turnCosine =
      std::cos(juce::MathConstants<float>::pi * pose.getWeight(Gesture::kWave));
  const float widthScale =
      std::copysign(std::max(amplitudes.edgeWidth, std::abs(turnCosine)), turnCosine);
  const float lift = pose.getLift(Gesture::kClap) + pose.getLift(Gesture::kWave);
  const float scale =
      1 + amplitudes.liftScale * lift - amplitudes.waitingScale * pose.getWeight(Gesture::kNone);
  const juce::Point<float> center = shapes_.bounds.getCentre();

  const juce::Graphics::ScopedSaveState savedState(graphics);
  graphics.addTransform(juce::AffineTransform::translation(-center)
                            .scaled(widthScale * scale, scale)
                            .rotated(juce::degreesToRadians(amplitudes.liftDegrees * lift))
                            .translated(center.x, center.y - amplitudes.liftDistance * lift));
  if (turnCosine < 0) {
    drawOpenPalm(graphics);
  } else {
    drawBack(graphics, pose);
  }
}

void HandView::drawBack(juce::Graphics& graphics, const HandPose& pose) const {
  const MotionAmplitudes& amplitudes = shapes_.amplitudes;
  const float clapWeight = pose.getWeight(Gesture::kClap);
  const float dimming = amplitudes.waitingDimming * pose.getWeight(Gesture::kNone);
  const auto dimColor = [&](juce::Colour color) {
    return color.interpolatedWith(colors::kCardBackground, dimming);
  };
  const bool isClap = pose.gesture == Gesture::kClap;
  float totalCountWeight = 0;
  for (const DigitShape& digit : shapes_.digits) {
    totalCountWeight += pose.getWeight(digit.gesture);
  }

  fillPalm(graphics, dimColor(isClap ? colors::kActionFill : colors::kHandFill));
  for (const DigitShape& digit : shapes_.digits) {
    const float countWeight = pose.getWeight(digit.gesture);
    const bool isActive = isClap || pose.gesture == digit.gesture;
    const float degrees = juce::jmap(clapWeight, digit.spreadDegrees, digit.closedDegrees);
    const float lengthScale = 1 - amplitudes.idleForeshortening * (totalCountWeight - countWeight) -
                              amplitudes.liftForeshortening * pose.getLift(digit.gesture);

    const juce::Graphics::ScopedSaveState savedState(graphics);
    graphics.addTransform(
        juce::AffineTransform::scale(1, lengthScale).followedBy(getDigitTransform(digit, degrees)));
    fillFadingPath(graphics, digit.outline,
                   dimColor(isActive ? colors::kActionFill : colors::kHandFill), kKnuckleFade);
    graphics.setColour(dimColor(isActive ? colors::kHandActiveNail : colors::kHandNail));
    graphics.fillPath(digit.nail);
  }
}

void HandView::drawOpenPalm(juce::Graphics& graphics) const {
  const juce::Colour creaseColor = colors::kHandCrease.withAlpha(kCreaseOpacity);
  fillPalm(graphics, colors::kPhraseHighlight);
  for (const DigitShape& digit : shapes_.digits) {
    const juce::Graphics::ScopedSaveState savedState(graphics);
    graphics.addTransform(getDigitTransform(digit, digit.spreadDegrees));
    graphics.setColour(colors::kPhraseHighlight);
    graphics.fillPath(digit.outline);
    drawLine(graphics, digit.creases, kCreaseWidth, creaseColor);
  }
  drawLine(graphics, shapes_.palmCreases, kCreaseWidth, creaseColor);
}

void HandView::fillPalm(juce::Graphics& graphics, juce::Colour color) const {
  fillFadingPath(graphics, shapes_.palm, color, kWristFade);
}

}  // namespace samam::plugin
