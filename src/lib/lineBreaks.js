const NO_BREAK_SPACE = '\u00a0';
// A longer word may not fit one line in large text.
const MAX_UNBROKEN_SYLLABLES = 4;

/** A longer phrase is set in two balanced rows. */
export const MAX_ROW_SYLLABLES = 8;

/** Returns the index of the first syllable of a phrase's second row, or `syllableCount` if it has one row. */
export function getRowBreakIndex(syllableCount) {
  return syllableCount > MAX_ROW_SYLLABLES ? Math.floor(syllableCount / 2) : syllableCount;
}

/** Keeps text from joinLabels from wrapping before a separator, or between a number and a word. */
export function bindSummaryWords(summary) {
  return summary
    .replace(/ ·/g, `${NO_BREAK_SPACE}·`)
    .replace(/([\d¼½¾⅓⅔]\S*) /g, `$1${NO_BREAK_SPACE}`)
    .replace(/([^·]) (\d)/g, `$1${NO_BREAK_SPACE}$2`);
}

/**
 * Keeps the space-separated syllables of `text` from wrapping within a word. A word starts at each
 * repeat of the first syllable that another syllable follows.
 */
export function bindSyllableWords(text) {
  const syllables = text.split(' ');
  const words = [];
  syllables.forEach((syllable, index) => {
    const isRepeat = syllable.toLowerCase() === syllables[0].toLowerCase();
    if (index === 0 || (isRepeat && index < syllables.length - 1)) words.push([]);
    words.at(-1).push(syllable);
  });
  return words
    .map((word) => word.join(word.length <= MAX_UNBROKEN_SYLLABLES ? NO_BREAK_SPACE : ' '))
    .join(' ');
}
