import { countPulsesPerBeat } from './engineConfig';
import { getPhraseSyllables } from './syllables';
import { getTala } from './talas';

export function createSection(fields) {
  return { patternIndex: 0, isSyllableMuted: false, isClickMuted: false, ...fields };
}

/**
 * Returns a looping sequence over `tala`; `fields` supplies `patterns`, `sections` and overrides.
 * The engine ignores `tala`, which the screens read from the audible sequence.
 */
export function createSequence(tala, fields) {
  return {
    tala,
    gestures: tala.gestures,
    phraseMode: 'continuous',
    startOffsetPulses: 0,
    hasCountIn: false,
    isLooping: true,
    ...fields,
  };
}

/** Returns the sequence that recites the phrase of an EngineConfig. */
export function buildSequence(config) {
  const tala = getTala(config);
  return createSequence(tala, {
    patterns: [[getPhraseSyllables(config.phraseLength)]],
    sections: [createSection({ beatCount: tala.beats, pulsesPerBeat: countPulsesPerBeat(config) })],
    phraseMode: config.phraseMode,
  });
}

/** Returns a transport with a constant tempo and no timer. */
export function createTransport(tempoBpm) {
  return { tempoBpm, tempoRamp: null, stopAfterSeconds: null };
}
