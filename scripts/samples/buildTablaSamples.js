import path from 'node:path';
import FFT from 'fft.js';
import { decodeCompressedFile } from './audioFiles';
import { TABLA_CUT_POINTS } from './cutPoints';
import { applyHighPass, applyHighShelf } from './dsp/filters';
import { applyFades, applySaturation, normalizePeak, SAMPLE_RATE, sliceSignal } from './dsp/signal';
import { applyDecayAndTone, planVariants } from './variants';

const SOURCE_DIRECTORY = '/usr/share/sonic-pi/samples';
const MAX_LEAD_IN_MS = 2;
const PRESENCE_MIDPOINT_HZ = 500;

// The drum rings at harmonics 2 and 3 of this frequency; the fundamental itself is absent.
const NOMINAL_SA_HZ = 280;
const RING_WINDOW_MS = [30, 280];
const PITCH_FFT_SIZE = 2 ** 19;

// `presenceDb` and `driveDb` make the bass and the dry strokes audible on a phone speaker.
// `peakDb` leaves headroom in the strokes that the mixer layers: na or tin, with ghe.
const STROKE_SETTINGS = {
  na: { isTuned: true, highPassHz: 150, presenceDb: 0, driveDb: -3, peakDb: -3 },
  tin: { isTuned: true, highPassHz: 250, presenceDb: 0, driveDb: 8, peakDb: -3 },
  ke: { isTuned: false, highPassHz: 120, presenceDb: 10, driveDb: 6, peakDb: -1 },
  te: { isTuned: false, highPassHz: 120, presenceDb: 6, driveDb: 8, peakDb: -1 },
  re: { isTuned: false, highPassHz: 120, presenceDb: 0, driveDb: 10, peakDb: -1 },
  ghe: { isTuned: false, highPassHz: 70, presenceDb: 18, driveDb: 5, peakDb: -4 },
};

function measureSaHz(signal) {
  const [startMs, endMs] = RING_WINDOW_MS;
  const fadeMs = (endMs - startMs) / 2;
  const input = new Float32Array(PITCH_FFT_SIZE);
  input.set(applyFades(sliceSignal(signal, startMs, endMs), fadeMs, fadeMs));
  const spectrum = new Float64Array(2 * PITCH_FFT_SIZE);
  new FFT(PITCH_FFT_SIZE).realTransform(spectrum, input);

  const getPower = (binIndex) => spectrum[2 * binIndex] ** 2 + spectrum[2 * binIndex + 1] ** 2;
  let peakIndex = 0;
  for (let binIndex = 1; binIndex < PITCH_FFT_SIZE / 2; binIndex += 1) {
    if (getPower(binIndex) > getPower(peakIndex)) peakIndex = binIndex;
  }
  const partialHz = (peakIndex * SAMPLE_RATE) / PITCH_FFT_SIZE;
  return partialHz / Math.round(partialHz / NOMINAL_SA_HZ);
}

function prepareStroke({ source, attackMs, endMs }, settings, derivation) {
  const onsetMs = Math.min(attackMs, MAX_LEAD_IN_MS);
  const lengthMs = (endMs - attackMs) * derivation.lengthFactor;
  const recording = decodeCompressedFile(path.join(SOURCE_DIRECTORY, `tabla_${source}.flac`));
  const cut = sliceSignal(recording, attackMs - onsetMs, attackMs + lengthMs);
  const filtered = applyHighPass(cut, settings.highPassHz);
  const equalized = applyHighShelf(filtered, PRESENCE_MIDPOINT_HZ, settings.presenceDb);
  const derived = applyDecayAndTone(equalized, onsetMs, derivation);
  const faded = applyFades(applySaturation(derived, settings.driveDb), onsetMs, lengthMs / 2);
  const signal = normalizePeak(faded, settings.peakDb);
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
