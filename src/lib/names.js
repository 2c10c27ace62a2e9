import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_NAME_LENGTH } from '../constants/limits';

// Includes control characters and the zero-width space, but not the joiners that Indic text needs.
const WHITESPACE_PATTERN = /[\s\p{Cc}\u200B]+/gu;
// U+2800, the blank Braille pattern, draws nothing but is in neither Unicode class.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;
const NUMBER_SUFFIX_PATTERN = / \(\d+\)$/;

/** Returns `text` in NFC, trimmed, with each run of whitespace as one space. */
export function normalizeName(text) {
  return text.replace(WHITESPACE_PATTERN, ' ').trim().normalize('NFC');
}

/** Returns the length of `text` as a stored name, in graphemes. */
export function countNameLength(text) {
  return countGraphemes(normalizeName(text));
}

/** Returns `blank`, `tooLong`, or null when `text` is a valid name. */
export function findNameError(text) {
  if (!VISIBLE_CHARACTER_PATTERN.test(normalizeName(text))) return 'blank';
  return countNameLength(text) > MAX_NAME_LENGTH ? 'tooLong' : null;
}

/** Returns the first `maxLength` graphemes of the normalized `text`. */
export function truncateName(text, maxLength = MAX_NAME_LENGTH) {
  return Array.from(splitGraphemes(normalizeName(text)))
    .slice(0, maxLength)
    .join('')
    .trimEnd();
}

/**
 * Returns the normalized `text`, with the lowest free " (n)" if `existingNames` includes it.
 * "A (2)" continues as "A (3)" only when "A" exists; otherwise the number is the user's own.
 */
export function createUniqueName(text, existingNames) {
  const name = normalizeName(text);
  const existingNameSet = new Set(existingNames);
  const unnumberedName = name.replace(NUMBER_SUFFIX_PATTERN, '');
  const baseName = existingNameSet.has(unnumberedName) ? unnumberedName : name;

  let uniqueName = name;
  for (let number = 2; existingNameSet.has(uniqueName); number += 1) {
    const suffix = ` (${number})`;
    uniqueName = truncateName(baseName, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return uniqueName;
}
