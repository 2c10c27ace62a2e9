import { computeRamp, convertMsToFrames } from './signal';

// The search spans one pitch period of any voice above 83 Hz.
const SEARCH_FRAMES = convertMsToFrames(12);
const STRETCH_HOP_MS = 12;

/** Joins two signals, overlapping the last `overlapMs` of `head` with the start of `tail`. */
export function crossfadeSignals(head, tail, overlapMs) {
  const overlapFrames = convertMsToFrames(overlapMs);
  const tailStart = head.length - overlapFrames;
  return new Float32Array(tailStart + tail.length).map((_, frameIndex) => {
    const tailGain = computeRamp(frameIndex, tailStart, head.length);
    return (
      (1 - tailGain) * (head[frameIndex] ?? 0) + tailGain * (tail[frameIndex - tailStart] ?? 0)
    );
  });
}

/** Drops the start of `tail`, up to the frame where it is in phase with the end of `head`. */
function alignTail(head, tail, overlapMs) {
  const reference = head.subarray(-convertMsToFrames(overlapMs));
  const scores = Array.from({ length: SEARCH_FRAMES }, (_, offset) => {
    let product = 0;
    let energy = Number.EPSILON;
    for (let index = 0; index < reference.length; index += 1) {
      product += reference[index] * tail[offset + index];
      energy += tail[offset + index] ** 2;
    }
    return product / Math.sqrt(energy);
  });
  return tail.subarray(scores.indexOf(Math.max(...scores)));
}

/** Crossfades two voiced signals in phase, so that their harmonics do not cancel in the overlap. */
export function spliceVoicedSignals(head, tail, overlapMs) {
  return crossfadeSignals(head, alignTail(head, tail, overlapMs), overlapMs);
}

/**
 * Scales the duration after `startMs` by about `factor` and keeps the pitch (waveform-similarity
 * overlap-add). Frames before `startMs` are unchanged.
 */
export function stretchTime(signal, startMs, factor) {
  if (factor === 1) return signal;
  const startFrame = convertMsToFrames(startMs);
  const hopFrames = convertMsToFrames(STRETCH_HOP_MS);
  const lastSourceFrame = signal.length - 2 * hopFrames - SEARCH_FRAMES;
  const hopCount = Math.floor(((lastSourceFrame - startFrame) * factor) / hopFrames);
  let output = signal;
  for (let hopIndex = 1; hopIndex <= hopCount; hopIndex += 1) {
    const sourceFrame = startFrame + Math.round((hopIndex * hopFrames) / factor);
    output = spliceVoicedSignals(
      output.subarray(0, startFrame + (hopIndex + 1) * hopFrames),
      signal.subarray(Math.max(0, sourceFrame - SEARCH_FRAMES / 2)),
      STRETCH_HOP_MS,
    );
  }
  return output;
}
