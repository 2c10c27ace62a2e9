import { transliterateWord } from './transliterate';

/** Spells a dental "ta" after "ki", where plain "ta" reads as "ṭa". */
const DENTAL_TA = 'ṯa';

/** The folded spellings that each recorded syllable plays, its own and those nearest in sound. */
const SPELLINGS = {
  ta: `ta ${DENTAL_TA} da tat tad tak dat tra`,
  ka: 'ka ga ku ke kat kuk',
  ki: 'ki kit kiṭ kri kre',
  ṭa: 'ṭa ṭe ṭu te du ra re ru',
  di: 'di de ti ṭi ri din dim ding dit did dik tin tim ting tit tik dri tri',
  mi: 'mi mit',
  ju: 'ju jo ja je jun jon',
  nu: 'nu no',
  gi: 'gi gin ge gu ngi ngu',
  na: 'na ne nam nan nang num nom la lan lam lang',
  tom: 'tom dom ton tong don dong to tum tun tu dum kum gum',
  tam: 'tam ṭam dam tan tang dan dang jam jan jem jum cam',
};

const syllablesBySpelling = new Map(
  Object.entries(SPELLINGS).flatMap(([syllable, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, syllable]),
  ),
);

// The longest spelling wins, unless it takes the consonant of the next syllable: "di mi", not "dim i".
const longestSpellingsFirst = [...syllablesBySpelling.keys()].sort(
  (first, second) => second.length - first.length,
);
const SPELLING_PATTERN = new RegExp(`(?:${longestSpellingsFirst.join('|')})(?![aeiou])`, 'g');

/** Removes what varies between writers: case, aspiration, doubled letters and most diacritics. */
export function foldSpelling(word) {
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[td]\u0323/g, 'ṭ')
    .replace(/t\u0331/g, 'ṯ')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([bcdgjktṭ])h/g, '$1')
    .replace(/ee+/g, 'i')
    .replace(/oo+/g, 'u')
    .replace(/([a-zṭ])\1+/g, '$1');
}

/** Splits `word` into folded spellings, one per syllable. Returns null if any part is unknown. */
export function splitWord(word) {
  if (syllablesBySpelling.has(word)) return [word];
  const foldedWord = foldSpelling(transliterateWord(word));
  const spellings = foldedWord.match(SPELLING_PATTERN);
  return spellings?.join('') === foldedWord ? spellings : null;
}

/** Maps each non-null entry with `mapEntry(entry, previousNonNullEntry)`. Gaps stay null. */
function mapSyllables(entries, mapEntry) {
  let previousEntry = null;
  return entries.map((entry) => {
    if (entry === null) return null;
    const result = mapEntry(entry, previousEntry);
    previousEntry = entry;
    return result;
  });
}

/** Returns the steps of one tile's spellings and gaps. "kita", "kitha" and "kida" are "ki ṭa". */
export function resolveSpellings(spellings) {
  return mapSyllables(spellings, (spelling, previousSpelling) => {
    const isRetroflex = previousSpelling === 'ki' && (spelling === 'ta' || spelling === 'da');
    return isRetroflex ? 'ṭa' : syllablesBySpelling.get(spelling);
  });
}

/** The inverse of resolveSpellings. */
export function spellSteps(steps) {
  return mapSyllables(steps, (syllable, previousSyllable) =>
    previousSyllable === 'ki' && syllable === 'ta' ? DENTAL_TA : syllable,
  );
}
