import path from 'node:path';
import { decodeCompressedFile } from '../audioFiles';
import { VOICE_CUT_POINTS } from '../cutPoints';
import { applyZeroPhaseHighPass } from '../dsp/filters';
import { applyDecay, applyGain, measureRmsDb, sliceSignal } from '../dsp/signal';
import { spliceVoicedSignals, stretchTime } from '../dsp/splice';

const SOURCE_DIRECTORY = '/usr/share/klettres/es/syllab';
// The recordings carry 50 Hz mains hum.
const HUM_CUTOFF_HZ = 120;
const CODA_OVERLAP_MS = 35;
const CODA_LENGTH_FACTOR = 5.5;
// Relative to the level of the consonant and vowel.
const CODA_LEVEL_DB = -4.5;
const CODA_DECAY_DB_PER_SECOND = 55;

function cutSource({ source, startMs, endMs, speed = 1 }) {
  const signal = decodeCompressedFile(path.join(SOURCE_DIRECTORY, `${source}.ogg`), speed);
  return sliceSignal(applyZeroPhaseHighPass(signal, HUM_CUTOFF_HZ), startMs / speed, endMs / speed);
}

function appendCoda(signal, coda) {
  const nasal = stretchTime(cutSource(coda), 0, CODA_LENGTH_FACTOR);
  const nasalStartDb = measureRmsDb(sliceSignal(nasal, 0, CODA_OVERLAP_MS));
  const matched = applyGain(nasal, measureRmsDb(signal) + CODA_LEVEL_DB - nasalStartDb);
  const decaying = applyDecay(matched, CODA_OVERLAP_MS, CODA_DECAY_DB_PER_SECOND);
  return spliceVoicedSignals(signal, decaying, CODA_OVERLAP_MS);
}

/** Returns the syllable's takes, each `{ signal, onsetMs }`, from Debian's klettres-data. */
export function readKlettresTakes(syllableId) {
  return VOICE_CUT_POINTS[syllableId].map((cut) => ({
    signal: cut.coda ? appendCoda(cutSource(cut), cut.coda) : cutSource(cut),
    onsetMs: cut.vowelMs - cut.startMs,
  }));
}
