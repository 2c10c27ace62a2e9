import { clampNumber } from '../../../src/lib/numbers';

// A signal is a mono Float32Array at SAMPLE_RATE. No function in dsp/ modifies its arguments.
export const SAMPLE_RATE = 48000;

export const convertMsToFrames = (milliseconds) => Math.round((milliseconds * SAMPLE_RATE) / 1000);
export const convertFramesToMs = (frameCount) => (frameCount * 1000) / SAMPLE_RATE;
export const convertDbToGain = (decibels) => 10 ** (decibels / 20);
const convertGainToDb = (gain) => 20 * Math.log10(Math.max(gain, 1e-9));
export const interpolateLinear = (from, to, fraction) => from + (to - from) * fraction;

/** Returns a raised-cosine ramp: 0 up to `start`, 1 from `end`. */
export function computeRamp(position, start, end) {
  return 0.5 - 0.5 * Math.cos(Math.PI * clampNumber((position - start) / (end - start), 0, 1));
}

export function generateSignal(durationMs, getValueAtSeconds) {
  return new Float32Array(convertMsToFrames(durationMs)).map((_, frameIndex) =>
    getValueAtSeconds(frameIndex / SAMPLE_RATE),
  );
}

export function sliceSignal(signal, startMs, endMs = Infinity) {
  return signal.slice(Math.max(0, convertMsToFrames(startMs)), convertMsToFrames(endMs));
}

export function mixSignals(signals) {
  const frameCount = Math.max(...signals.map((signal) => signal.length));
  return new Float32Array(frameCount).map((_, frameIndex) =>
    signals.reduce((sum, signal) => sum + (signal[frameIndex] ?? 0), 0),
  );
}

/** Appends silence up to `durationMs`. */
export function padSignal(signal, durationMs) {
  return mixSignals([signal, new Float32Array(convertMsToFrames(durationMs))]);
}

export function applyGain(signal, gainDb) {
  const gain = convertDbToGain(gainDb);
  return signal.map((value) => value * gain);
}

export function applyEnvelope(signal, getGainAtMs) {
  return signal.map((value, frameIndex) => value * getGainAtMs(convertFramesToMs(frameIndex)));
}

/** Fades both ends, so that the first and last frames are zero. */
export function applyFades(signal, fadeInMs, fadeOutMs) {
  const endMs = convertFramesToMs(signal.length - 1);
  return applyEnvelope(
    signal,
    (timeMs) => computeRamp(timeMs, 0, fadeInMs) * computeRamp(endMs - timeMs, 0, fadeOutMs),
  );
}

/** Adds an exponential decay from `startMs`. A negative rate slows the signal's own decay. */
export function applyDecay(signal, startMs, decayDbPerSecond) {
  return applyEnvelope(signal, (timeMs) =>
    convertDbToGain((-decayDbPerSecond * Math.max(0, timeMs - startMs)) / 1000),
  );
}

export function measurePeakDb(signal) {
  return convertGainToDb(signal.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0));
}

export function measureRmsDb(signal) {
  const energy = signal.reduce((sum, value) => sum + value * value, 0);
  return convertGainToDb(Math.sqrt(energy / signal.length));
}

/** Returns the RMS level of a centred window at every whole millisecond. */
export function measureEnvelopeDb(signal, windowMs) {
  return Array.from({ length: Math.ceil(convertFramesToMs(signal.length)) }, (_, timeMs) =>
    measureRmsDb(sliceSignal(signal, timeMs - windowMs / 2, timeMs + windowMs / 2)),
  );
}

export function normalizePeak(signal, peakDb) {
  return applyGain(signal, peakDb - measurePeakDb(signal));
}

/** Lowers the crest factor with a tanh curve. `driveDb` is the peak level at the curve's input. */
export function applySaturation(signal, driveDb) {
  return normalizePeak(signal, driveDb).map(Math.tanh);
}
