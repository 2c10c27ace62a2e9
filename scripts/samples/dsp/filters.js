// Second-order sections from Robert Bristow-Johnson's Audio EQ Cookbook.
import { SAMPLE_RATE } from './signal';

function getFilterTerms(frequencyHz, quality = Math.SQRT1_2) {
  const omega = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
  return { cosine: Math.cos(omega), alpha: Math.sin(omega) / (2 * quality) };
}

function applyBiquad(signal, [b0, b1, b2], [a0, a1, a2]) {
  let state1 = 0;
  let state2 = 0;
  return signal.map((input) => {
    const output = (b0 * input + state1) / a0;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    return output;
  });
}

function applyHighPass(signal, cutoffHz) {
  const { cosine, alpha } = getFilterTerms(cutoffHz);
  const b0 = (1 + cosine) / 2;
  return applyBiquad(signal, [b0, -2 * b0, b0], [1 + alpha, -2 * cosine, 1 - alpha]);
}

/** Filters forward and backward, which keeps the waveform's shape and so its crest factor. */
export function applyZeroPhaseHighPass(signal, cutoffHz) {
  return applyHighPass(applyHighPass(signal, cutoffHz).reverse(), cutoffHz).reverse();
}

function applyLowPass(signal, cutoffHz) {
  const { cosine, alpha } = getFilterTerms(cutoffHz);
  const b0 = (1 - cosine) / 2;
  return applyBiquad(signal, [b0, 2 * b0, b0], [1 + alpha, -2 * cosine, 1 - alpha]);
}

export function applyBandPass(signal, lowHz, highHz) {
  return applyLowPass(applyHighPass(signal, lowHz), highHz);
}

export function applyPeakingEq(signal, { centerHz, quality, gainDb }) {
  const { cosine, alpha } = getFilterTerms(centerHz, quality);
  const amplitude = 10 ** (gainDb / 40);
  return applyBiquad(
    signal,
    [1 + alpha * amplitude, -2 * cosine, 1 - alpha * amplitude],
    [1 + alpha / amplitude, -2 * cosine, 1 - alpha / amplitude],
  );
}

export function applyHighShelf(signal, midpointHz, gainDb) {
  const { cosine, alpha } = getFilterTerms(midpointHz);
  const amplitude = 10 ** (gainDb / 40);
  const sum = amplitude + 1;
  const difference = amplitude - 1;
  const beta = 2 * Math.sqrt(amplitude) * alpha;
  return applyBiquad(
    signal,
    [
      amplitude * (sum + difference * cosine + beta),
      -2 * amplitude * (difference + sum * cosine),
      amplitude * (sum + difference * cosine - beta),
    ],
    [
      sum - difference * cosine + beta,
      2 * (difference - sum * cosine),
      sum - difference * cosine - beta,
    ],
  );
}
