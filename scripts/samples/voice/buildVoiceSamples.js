import syllables from '../../../data/syllables.json';
import { applyGain, measurePeakDb } from '../dsp/signal';
import { planVariants } from '../variants';
import { prepareSyllable } from './prepareSyllable';

const VOWEL_LEVEL_DB = -13;
const MAX_PEAK_DB = -1;

/** Builds the voice layer. `readTakes(syllableId)` returns a list of `{ signal, onsetMs }`. */
export function buildVoiceSamples(readTakes) {
  const samples = syllables.flatMap(({ id }) =>
    planVariants(readTakes(id)).map(({ variant, take, derivation }) => ({
      layer: 'voice',
      name: id,
      variant,
      pitchHz: null,
      ...prepareSyllable(take, derivation),
    })),
  );
  const peakDb = Math.max(...samples.map(({ signal }) => measurePeakDb(signal)));
  const gainDb = Math.min(VOWEL_LEVEL_DB, MAX_PEAK_DB - peakDb);
  return samples.map((sample) => ({ ...sample, signal: applyGain(sample.signal, gainDb) }));
}
