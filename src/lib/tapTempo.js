import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../constants/limits';
import { clampNumber } from './numbers';

const TAP_TIMEOUT_MS = 3000;
const MAX_TAP_COUNT = 8;
const MS_PER_MINUTE = 60_000;

/** Returns the recent tap times including `timeMs`. A pause over the timeout starts a new series. */
export function appendTap(tapTimesMs, timeMs) {
  const isNewSeries = tapTimesMs.length === 0 || timeMs - tapTimesMs.at(-1) > TAP_TIMEOUT_MS;
  return isNewSeries ? [timeMs] : [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Returns the tempo of the mean interval, within the tempo limits, or null under two taps. */
export function calculateTapTempo(tapTimesMs) {
  if (tapTimesMs.length < 2) return null;
  const meanIntervalMs = (tapTimesMs.at(-1) - tapTimesMs[0]) / (tapTimesMs.length - 1);
  return clampNumber(Math.round(MS_PER_MINUTE / meanIntervalMs), MIN_TEMPO_BPM, MAX_TEMPO_BPM);
}
