import { findFrameAt, findNearestFrameIndex } from './tileFrames';

const FRAMES = [
  { tileKey: 1, x: 0, y: 0, width: 100, height: 50 },
  { tileKey: 2, x: 110, y: 0, width: 200, height: 50 },
  { tileKey: 3, x: 0, y: 60, width: 50, height: 50 },
];

test('finds the frame under a point', () => {
  expect(findFrameAt(FRAMES, { x: 120, y: 10 }).tileKey).toBe(2);
});

test('finds no frame between two tiles', () => {
  expect(findFrameAt(FRAMES, { x: 105, y: 10 })).toBeUndefined();
});

test('takes the last tile of a short row in place of a nearer tile above it', () => {
  expect(findNearestFrameIndex(FRAMES, { x: 300, y: 65 })).toBe(2);
});
