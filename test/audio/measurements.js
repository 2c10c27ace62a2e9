// These measurements share no code with scripts/samples, whose results they check.
import FFT from 'fft.js';

export const SAMPLE_RATE = 48000;

// Jest resolves globals through its sandbox, which is too slow for per-frame loops.
const { abs, ceil, cos, floor, log10, log2, max, min, PI, round } = Math;

const convertPowerToDb = (power) => 10 * log10(power);
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

export const computeCents = (frequencyHz, referenceHz) => 1200 * log2(frequencyHz / referenceHz);
export const computeRange = (values) => max(...values) - min(...values);

export function sliceSeconds(signal, startSeconds, endSeconds) {
  return signal.subarray(
    max(0, round(startSeconds * SAMPLE_RATE)),
    round(endSeconds * SAMPLE_RATE),
  );
}

export function measurePeak(signal) {
  return signal.reduce((peak, value) => max(peak, abs(value)), 0);
}

export function measureEnergyDb(signal) {
  return convertPowerToDb(signal.reduce((sum, value) => sum + value * value, 0));
}

export function measureRmsDb(signal) {
  return measureEnergyDb(signal) - convertPowerToDb(signal.length);
}

/** Returns the RMS level of each consecutive window. */
export function measureWindowLevelsDb(signal, windowSeconds) {
  const windowCount = floor(signal.length / SAMPLE_RATE / windowSeconds);
  return Array.from({ length: windowCount }, (_, index) =>
    measureRmsDb(sliceSeconds(signal, index * windowSeconds, (index + 1) * windowSeconds)),
  );
}

/** Returns the share of `first` that no scaled copy of `second` explains; -Infinity for a copy. */
export function measureResidualDb(first, second) {
  const product = first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0);
  const energyProduct = 10 ** ((measureEnergyDb(first) + measureEnergyDb(second)) / 10);
  return convertPowerToDb(max(0, 1 - product ** 2 / energyProduct));
}

export function applyHannWindow(signal) {
  return signal.map((value, index) => value * (0.5 - 0.5 * cos((2 * PI * index) / signal.length)));
}

const fftsBySize = new Map();

function getFft(size) {
  if (!fftsBySize.has(size)) fftsBySize.set(size, new FFT(size));
  return fftsBySize.get(size);
}

/** Returns `{ binHz, energies }`. The bins' energies sum to the signal's energy. */
export function computeSpectrum(signal) {
  const fftSize = 2 ** ceil(log2(signal.length));
  const padded = new Float32Array(fftSize);
  padded.set(signal);
  const interleaved = new Float64Array(2 * fftSize);
  getFft(fftSize).realTransform(interleaved, padded);
  const energies = new Float64Array(fftSize / 2).map(
    (_, bin) => (2 * (interleaved[2 * bin] ** 2 + interleaved[2 * bin + 1] ** 2)) / fftSize,
  );
  return { binHz: SAMPLE_RATE / fftSize, energies };
}

export function measureBandEnergyDb({ binHz, energies }, lowHz, highHz) {
  return convertPowerToDb(
    sumValues(energies.subarray(round(lowHz / binHz), round(highHz / binHz))),
  );
}

/** Returns the frequency of the band's highest peak, by parabolic interpolation between bins. */
export function findPeakFrequencyHz({ binHz, energies }, lowHz, highHz) {
  let peakBin = round(lowHz / binHz);
  for (let bin = peakBin; bin < highHz / binHz; bin += 1) {
    if (energies[bin] > energies[peakBin]) peakBin = bin;
  }
  const [left, center, right] = energies.subarray(peakBin - 1, peakBin + 2).map(convertPowerToDb);
  return (peakBin + (left - right) / (2 * (left - 2 * center + right))) * binHz;
}

/**
 * Returns the time at which the level of one syllable first comes within 6 dB of its maximum. The
 * window spans two pitch periods.
 */
export function measureVowelOnsetSeconds(syllable) {
  const stepSeconds = 0.0005;
  const halfWindowSeconds = 0.0055;
  const levelsDb = Array.from(
    { length: syllable.length / SAMPLE_RATE / stepSeconds },
    (_, step) => {
      const seconds = step * stepSeconds;
      return measureEnergyDb(
        sliceSeconds(syllable, seconds - halfWindowSeconds, seconds + halfWindowSeconds),
      );
    },
  );
  const thresholdDb = max(...levelsDb) - 6;
  return levelsDb.findIndex((levelDb) => levelDb >= thresholdDb) * stepSeconds;
}

/** Returns the time at which one stroke first reaches half of its peak amplitude. */
export function measureAttackSeconds(stroke) {
  const threshold = measurePeak(stroke) / 2;
  return stroke.findIndex((value) => abs(value) >= threshold) / SAMPLE_RATE;
}
