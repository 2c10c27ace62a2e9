// A click shares its instant with a syllable, usually an accented "ta" or "dha", whose energy lies
// below 1.7 kHz. Every click has its identifying partials above that, where it is not masked.
import { applyBandPass, applyPeakingEq } from './dsp/filters';
import { createRandomGenerator } from './dsp/random';
import {
  applyDecay,
  applyFades,
  applyGain,
  applySaturation,
  convertDbToGain,
  convertFramesToMs,
  generateSignal,
  mixSignals,
  normalizePeak,
} from './dsp/signal';

const FADE_IN_MS = 0.3;
const NOISE_SEED = 7;

// The close pair of modes beats, as the two halves of a pair of hand cymbals do.
const CYMBAL_MODES = [
  { frequencyHz: 2790, levelDb: 0, decayDbPerSecond: 70 },
  { frequencyHz: 2797, levelDb: -12, decayDbPerSecond: 70 },
  { frequencyHz: 4730, levelDb: -8, decayDbPerSecond: 100 },
  { frequencyHz: 6420, levelDb: -11, decayDbPerSecond: 140 },
  { frequencyHz: 9150, levelDb: -17, decayDbPerSecond: 220 },
];
const WOOD_BLOCK_MODES = [
  { frequencyHz: 2050, levelDb: 0, decayDbPerSecond: 500 },
  { frequencyHz: 3620, levelDb: -8, decayDbPerSecond: 1100 },
  { frequencyHz: 5480, levelDb: -13, decayDbPerSecond: 1900 },
];
const TICK_MODES = [
  { frequencyHz: 3900, levelDb: 0, decayDbPerSecond: 1700 },
  { frequencyHz: 1900, levelDb: -6, decayDbPerSecond: 2000 },
];
const PALM_MODES = [
  { frequencyHz: 310, levelDb: -12, decayDbPerSecond: 600 },
  { frequencyHz: 620, levelDb: -12, decayDbPerSecond: 700 },
];

function synthesizeModes(modes, durationMs) {
  return mixSignals(
    modes.map(({ frequencyHz, levelDb, decayDbPerSecond }) =>
      generateSignal(
        durationMs,
        (seconds) =>
          convertDbToGain(levelDb - decayDbPerSecond * seconds) *
          Math.sin(2 * Math.PI * frequencyHz * seconds),
      ),
    ),
  );
}

function synthesizeNoiseBurst({ durationMs, centerHz, decayDbPerSecond }) {
  const noise = generateSignal(durationMs, createRandomGenerator(NOISE_SEED));
  const band = applyBandPass(noise, centerHz / 2, centerHz * 1.6);
  const resonant = applyPeakingEq(band, { centerHz, quality: 2, gainDb: 8 });
  return normalizePeak(applyDecay(resonant, 0, decayDbPerSecond), 0);
}

function synthesizeClap() {
  const burst = synthesizeNoiseBurst({ durationMs: 130, centerHz: 2100, decayDbPerSecond: 460 });
  return applySaturation(mixSignals([burst, synthesizeModes(PALM_MODES, 130)]), 6);
}

function synthesizeCymbalWithClap() {
  return mixSignals([synthesizeModes(CYMBAL_MODES, 650), applyGain(synthesizeClap(), -5)]);
}

function synthesizeShaker() {
  const burst = synthesizeNoiseBurst({ durationMs: 160, centerHz: 5500, decayDbPerSecond: 340 });
  return applySaturation(burst, 3);
}

const CLICKS = [
  { name: 'samam', peakDb: -1, synthesizeSignal: synthesizeCymbalWithClap },
  { name: 'clap', peakDb: -2, synthesizeSignal: synthesizeClap },
  { name: 'wave', peakDb: -4, synthesizeSignal: synthesizeShaker },
  { name: 'finger', peakDb: -2, synthesizeSignal: () => synthesizeModes(WOOD_BLOCK_MODES, 110) },
  { name: 'none', peakDb: -8, synthesizeSignal: () => synthesizeModes(TICK_MODES, 40) },
];

export function buildClickSamples() {
  return CLICKS.map(({ name, peakDb, synthesizeSignal }) => {
    const unfaded = synthesizeSignal();
    const faded = applyFades(unfaded, FADE_IN_MS, convertFramesToMs(unfaded.length) / 3);
    const signal = normalizePeak(faded, peakDb);
    return { layer: 'click', name, variant: 1, signal, onsetMs: 0, pitchHz: null };
  });
}
