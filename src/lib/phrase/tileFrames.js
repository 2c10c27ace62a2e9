import { clampNumber } from '../numbers';

// A frame is the `{ tileKey, x, y, width, height }` of a tile in the timeline's wrapped rows.

function measureDistance(value, start, length) {
  'worklet';
  return Math.abs(value - clampNumber(value, start, start + length));
}

export function findFrameAt(frames, { x, y }) {
  'worklet';
  return frames.find(
    (frame) =>
      measureDistance(x, frame.x, frame.width) === 0 &&
      measureDistance(y, frame.y, frame.height) === 0,
  );
}

function findMinimumIndex(numbers) {
  'worklet';
  return numbers.indexOf(Math.min(...numbers));
}

/** Returns the index of the frame nearest to a point, in the row nearest to it; −1 without frames. */
export function findNearestFrameIndex(frames, { x, y }) {
  'worklet';
  const rowDistances = frames.map((frame) => measureDistance(y, frame.y, frame.height));
  const minRowDistance = Math.min(...rowDistances);
  return findMinimumIndex(
    frames.map((frame, index) =>
      rowDistances[index] === minRowDistance ? measureDistance(x, frame.x, frame.width) : Infinity,
    ),
  );
}
