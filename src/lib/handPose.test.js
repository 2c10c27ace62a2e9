import { getGestureLift, getGestureWeight, getHandPose } from './handPose';

const GESTURES = ['clap', 'finger1', 'wave'];

test('the hand has landed on the beat', () => {
  expect(getHandPose(GESTURES, 1)).toMatchObject({ gesture: 'finger1', lift: 0, transition: 0 });
});

test('the hand is fully lifted shortly before a wave', () => {
  expect(getGestureLift(getHandPose(GESTURES, 1.84), ['wave'])).toBeCloseTo(1);
});

test('the whole hand stays down before a finger count', () => {
  expect(getGestureLift(getHandPose(GESTURES, 0.84), ['clap', 'wave'])).toBe(0);
});

test('the pose reaches the next gesture as the beat ends', () => {
  expect(getGestureWeight(getHandPose(GESTURES, 1.9999), ['wave'])).toBeCloseTo(1);
});

test('the last beat leads to the first gesture', () => {
  expect(getHandPose(GESTURES, 2.5).nextGesture).toBe('clap');
});

test('the hand stays turned over between two waves', () => {
  expect(getGestureWeight(getHandPose(['wave', 'wave'], 0.75), ['wave'])).toBe(1);
});
