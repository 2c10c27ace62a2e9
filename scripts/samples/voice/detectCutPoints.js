import { applyBandPass } from '../dsp/filters';
import { measureEnvelopeDb } from '../dsp/signal';
import { MAX_ONSET_MS } from './prepareSyllable';

// About one pitch period of a male voice.
const WINDOW_MS = 8;

const FIRST_FORMANT_BAND_HZ = [300, 1000];
const UPPER_FORMANT_BAND_HZ = [1000, 6000];
const FULL_BAND_HZ = [70, 12000];

// Thresholds are relative to the peak of the band that they apply to.
const VOWEL_THRESHOLD_DB = -14;
const BURST_THRESHOLD_DB = -25;
const END_THRESHOLD_DB = -30;

const MAX_VOICE_ONSET_TIME_MS = 80;
const END_MARGIN_MS = 20;

/** Returns the level of a band at every millisecond, relative to its peak. */
function measureBandEnvelopeDb(signal, [lowHz, highHz]) {
  const band = applyBandPass(applyBandPass(signal, lowHz, highHz), lowHz, highHz);
  const envelopeDb = measureEnvelopeDb(band, WINDOW_MS);
  const peakDb = Math.max(...envelopeDb);
  return envelopeDb.map((levelDb) => levelDb - peakDb);
}

/** A stop has little energy at the first formant, so the vowel starts where that band rises. */
function detectVowelAfterStopMs(signal) {
  const envelopeDb = measureBandEnvelopeDb(signal, FIRST_FORMANT_BAND_HZ);
  const beforePeakDb = envelopeDb.slice(0, envelopeDb.indexOf(0));
  return beforePeakDb.findLastIndex((levelDb) => levelDb < VOWEL_THRESHOLD_DB) + 1;
}

/** A nasal is nearly as loud as its vowel; its release is the upper formants' steepest rise. */
function detectVowelAfterNasalMs(signal) {
  const envelopeDb = measureBandEnvelopeDb(signal, UPPER_FORMANT_BAND_HZ);
  const risesDb = envelopeDb.slice(WINDOW_MS, envelopeDb.indexOf(0) + WINDOW_MS + 1).map(
    // The floor keeps the nasal's own rise from silence from counting.
    (levelDb, index) => levelDb - Math.max(envelopeDb[index], VOWEL_THRESHOLD_DB),
  );
  return risesDb.indexOf(Math.max(...risesDb)) + WINDOW_MS / 2;
}

function detectBurstMs(signal, vowelMs) {
  const earliestMs = Math.max(0, vowelMs - MAX_VOICE_ONSET_TIME_MS);
  const offsetMs = measureBandEnvelopeDb(signal, UPPER_FORMANT_BAND_HZ)
    .slice(earliestMs, vowelMs)
    .findIndex((levelDb) => levelDb >= BURST_THRESHOLD_DB);
  return offsetMs === -1 ? vowelMs - MAX_ONSET_MS : earliestMs + offsetMs;
}

/** Returns `{ startMs, vowelMs, endMs }` for a recording of one syllable. */
export function detectCutPoints(signal, syllableId) {
  const isNasal = /^[mn]/.test(syllableId);
  const vowelMs = isNasal ? detectVowelAfterNasalMs(signal) : detectVowelAfterStopMs(signal);
  // A voiceless stop is identified by its burst, however early. Pre-voicing and nasals are cut.
  const isVoicelessStop = /^[tṭk]/.test(syllableId);
  const startMs = isVoicelessStop ? detectBurstMs(signal, vowelMs) : vowelMs - MAX_ONSET_MS;
  const lastAudibleMs = measureBandEnvelopeDb(signal, FULL_BAND_HZ).findLastIndex(
    (levelDb) => levelDb >= END_THRESHOLD_DB,
  );
  return { startMs: Math.max(0, startMs), vowelMs, endMs: lastAudibleMs + END_MARGIN_MS };
}
