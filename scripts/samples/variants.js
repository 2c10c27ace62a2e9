import { applyHighShelf } from './dsp/filters';
import { applyDecay } from './dsp/signal';

export const VARIANT_COUNT = 4;

const TONE_MIDPOINT_HZ = 1800;

// No derivation changes the pitch: the mixer's ±3% is the bound of all pitch variation.
const DERIVATIONS = [
  { lengthFactor: 1, decayDbPerSecond: 0, toneDb: 0 },
  { lengthFactor: 0.9, decayDbPerSecond: 14, toneDb: 2 },
  { lengthFactor: 1.1, decayDbPerSecond: 22, toneDb: -2 },
  { lengthFactor: 0.82, decayDbPerSecond: -20, toneDb: -1 },
];

/** Returns VARIANT_COUNT pairs of a take and a derivation: every take as recorded, then derived. */
export function planVariants(takes) {
  return Array.from({ length: VARIANT_COUNT }, (_, index) => ({
    variant: index + 1,
    take: takes[index % takes.length],
    derivation: DERIVATIONS[Math.floor(index / takes.length)],
  }));
}

export function applyDecayAndTone(signal, onsetMs, { decayDbPerSecond, toneDb }) {
  return applyHighShelf(applyDecay(signal, onsetMs, decayDbPerSecond), TONE_MIDPOINT_HZ, toneDb);
}
