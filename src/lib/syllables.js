import syllableSets from '../../data/syllableSets.json';
import syllables from '../../data/syllables.json';

/** Syllable ids, indexed by the playhead's `syllableCode`. */
export const SYLLABLE_IDS = syllables.map((syllable) => syllable.id);

/** Returns the syllable ids of the phrase with `phraseLength` syllables, 1 to 16. */
export function getPhraseSyllables(phraseLength) {
  return syllableSets[phraseLength - 1].syllables;
}
