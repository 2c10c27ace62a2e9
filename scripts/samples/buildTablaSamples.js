import path from 'node:path';
import { decodeCompressedFile } from './audioFiles';
import { TABLA_CUT_POINTS } from './cutPoints';
import { applyBandPass, applyHighShelf } from './dsp/filters';
import {
  applyFades,
  applyGain,
  applySaturation,
  measurePeakDb,
  measureRmsDb,
  padSignal,
  sliceSignal,
} from './dsp/signal';
import { findStrongestFrequencyHz } from './dsp/spectrum';
import { applyDecayAndTone, planVariants } from './variants';

const SOURCE_DIRECTORY = '/usr/share/sonic-pi/samples';
const MAX_LEAD_IN_MS = 2;
const PRESENCE_MIDPOINT_HZ = 500;

// The drum rings at harmonics 2 and 3 of this frequency; the fundamental itself is absent.
const NOMINAL_SA_HZ = 280;
const RING_WINDOW_MS = [30, 280];

const LEVEL_WINDOW_MS = 100;
const MAX_PEAK_DB = -1;

// `presenceDb` and `driveDb` make the bass and the dry strokes audible on a phone speaker.
// `levelDb` is the RMS level of the first LEVEL_WINDOW_MS.
const STROKE_SETTINGS = {
  na: { isTuned: true, bandHz: [150, 16000], presenceDb: 0, driveDb: -6, levelDb: -15 },
  tin: { isTuned: true, bandHz: [250, 16000], presenceDb: 0, driveDb: 4, levelDb: -15.5 },
  ke: { isTuned: false, bandHz: [100, 9000], presenceDb: 8, driveDb: 5, levelDb: -17.5 },
  te: { isTuned: false, bandHz: [120, 12000], presenceDb: 6, driveDb: 8, levelDb: -18.5 },
  re: { isTuned: false, bandHz: [150, 9000], presenceDb: 0, driveDb: 10, levelDb: -19.5 },
  ghe: { isTuned: false, bandHz: [70, 3000], presenceDb: 17, driveDb: 3, levelDb: -16 },
};

function measureSaHz(signal) {
  const [startMs, endMs] = RING_WINDOW_MS;
  const fadeMs = (endMs - startMs) / 2;
  const ring = applyFades(sliceSignal(signal, startMs, endMs), fadeMs, fadeMs);
  const partialHz = findStrongestFrequencyHz(ring);
  return partialHz / Math.round(partialHz / NOMINAL_SA_HZ);
}

function normalizeLevel(signal, levelDb) {
  const attack = sliceSignal(padSignal(signal, LEVEL_WINDOW_MS), 0, LEVEL_WINDOW_MS);
  const gainDb = Math.min(levelDb - measureRmsDb(attack), MAX_PEAK_DB - measurePeakDb(signal));
  return applyGain(signal, gainDb);
}

function prepareStroke({ source, attackMs, endMs }, settings, derivation) {
  const onsetMs = Math.min(attackMs, MAX_LEAD_IN_MS);
  const lengthMs = (endMs - attackMs) * derivation.lengthFactor;
  const recording = decodeCompressedFile(path.join(SOURCE_DIRECTORY, `tabla_${source}.flac`));
  const cut = sliceSignal(recording, attackMs - onsetMs, attackMs + lengthMs);
  const filtered = applyBandPass(cut, ...settings.bandHz);
  const equalized = applyHighShelf(filtered, PRESENCE_MIDPOINT_HZ, settings.presenceDb);
  const derived = applyDecayAndTone(equalized, onsetMs, derivation);
  const faded = applyFades(applySaturation(derived, settings.driveDb), onsetMs, lengthMs / 2);
  const signal = normalizeLevel(faded, settings.levelDb);
  return { signal, onsetMs, pitchHz: settings.isTuned ? measureSaHz(signal) : null };
}

export function buildTablaSamples() {
  return Object.entries(TABLA_CUT_POINTS).flatMap(([name, takes]) =>
    planVariants(takes).map(({ variant, take, derivation }) => ({
      layer: 'tabla',
      name,
      variant,
      ...prepareStroke(take, STROKE_SETTINGS[name], derivation),
    })),
  );
}
