import { clampNumber } from '../../../src/lib/numbers';
import { applyHighShelf } from '../dsp/filters';
import {
  applyEnvelope,
  applyFades,
  applyGain,
  computeRamp,
  convertDbToGain,
  interpolateLinear,
  measureEnvelopeDb,
  measureRmsDb,
  sliceSignal,
} from '../dsp/signal';
import { measureBandShareDb } from '../dsp/spectrum';
import { crossfadeSignals, stretchTime } from '../dsp/splice';
import { applyDecayAndTone } from '../variants';

export const MAX_ONSET_MS = 30;

const BURST_MS = 18;
const BURST_OVERLAP_MS = 4;

// At practice tempos the next syllable cuts off most of what follows the vowel's first 100 ms.
const VOWEL_BODY_MS = 100;
const SPEAKER_BAND_HZ = [700, 4000];
const MIN_SPEAKER_BAND_SHARE_DB = -7;
const MAX_SPEAKER_BAND_BOOST_DB = 14;

const ATTACK_WINDOW_MS = 11;
const ATTACK_RAMP_MS = 4;
const ATTACK_LEVEL_DB = -1.5;
const MAX_ATTACK_BOOST_DB = 10;
const CONSONANT_LEVEL_DB = -11;
const MAX_CONSONANT_BOOST_DB = 4;

const UNSTRETCHED_VOWEL_MS = 10;
const FADE_IN_MS = 3;
const FADE_OUT_MS = 50;

/** Shortens the consonant to MAX_ONSET_MS by removing frames between its burst and the vowel. */
function shortenConsonant({ signal, onsetMs }) {
  if (onsetMs <= MAX_ONSET_MS) return { signal, onsetMs };
  const burst = sliceSignal(signal, 0, BURST_MS);
  const rest = sliceSignal(signal, onsetMs - MAX_ONSET_MS + BURST_MS - BURST_OVERLAP_MS);
  return { signal: crossfadeSignals(burst, rest, BURST_OVERLAP_MS), onsetMs: MAX_ONSET_MS };
}

function getVowelBody(signal, onsetMs) {
  return sliceSignal(signal, onsetMs, onsetMs + VOWEL_BODY_MS);
}

/** Boosts the band that a phone speaker reproduces; most energy of "i" and "u" lies below it. */
function boostSpeakerBand(signal, onsetMs) {
  const [lowHz, highHz] = SPEAKER_BAND_HZ;
  let boosted = signal;
  for (let boostDb = 1; boostDb <= MAX_SPEAKER_BAND_BOOST_DB; boostDb += 1) {
    const shareDb = measureBandShareDb(getVowelBody(boosted, onsetMs), lowHz, highHz);
    if (shareDb >= MIN_SPEAKER_BAND_SHARE_DB) break;
    boosted = applyHighShelf(applyHighShelf(signal, lowHz, boostDb), highHz, -boostDb / 2);
  }
  return boosted;
}

/**
 * Brings the vowel to full level at its onset and keeps the consonant below it. A vowel that swells
 * is heard late, and is inaudible when the next pulse cuts it short. Levels are relative to the
 * vowel's peak.
 */
function sharpenAttack(signal, onsetMs) {
  const envelopeDb = measureEnvelopeDb(getVowelBody(signal, onsetMs), ATTACK_WINDOW_MS);
  const peakDb = Math.max(...envelopeDb);
  // The running maximum makes the boost fall monotonically and end at the vowel's peak.
  const boostsDb = envelopeDb.map((_, vowelMs) => {
    const reachedDb = Math.max(...envelopeDb.slice(0, vowelMs + 1));
    return clampNumber(peakDb + ATTACK_LEVEL_DB - reachedDb, 0, MAX_ATTACK_BOOST_DB);
  });
  const consonant = sliceSignal(signal, 0, onsetMs);
  const consonantDb = Math.max(...measureEnvelopeDb(consonant, ATTACK_WINDOW_MS));
  const consonantGainDb = Math.min(
    MAX_CONSONANT_BOOST_DB,
    peakDb + CONSONANT_LEVEL_DB - consonantDb,
  );

  return applyEnvelope(signal, (timeMs) => {
    const vowelMs = Math.max(0, timeMs - onsetMs);
    const [fromDb = 0, toDb = 0] = boostsDb.slice(Math.floor(vowelMs), Math.floor(vowelMs) + 2);
    const boostDb = interpolateLinear(fromDb, toDb, vowelMs % 1);
    const ramp = computeRamp(timeMs, onsetMs - ATTACK_RAMP_MS / 2, onsetMs + ATTACK_RAMP_MS / 2);
    return convertDbToGain(interpolateLinear(consonantGainDb, boostDb, ramp));
  });
}

/**
 * Prepares one variant of a take that starts at its consonant and whose vowel starts at `onsetMs`.
 * The vowel's RMS level is 0 dB, so the result exceeds full scale until the caller attenuates it.
 */
export function prepareSyllable(take, derivation) {
  const { signal, onsetMs } = shortenConsonant(take);
  const boosted = boostSpeakerBand(signal, onsetMs);
  const stretched = stretchTime(boosted, onsetMs + UNSTRETCHED_VOWEL_MS, derivation.lengthFactor);
  const sharpened = sharpenAttack(applyDecayAndTone(stretched, onsetMs, derivation), onsetMs);
  const faded = applyFades(sharpened, FADE_IN_MS, FADE_OUT_MS);
  return { signal: applyGain(faded, -measureRmsDb(getVowelBody(faded, onsetMs))), onsetMs };
}
