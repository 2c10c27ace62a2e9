import { transliterateDigits } from './transliterate';

/** Pulses per gap mark. Keyboards turn "..." into an ellipsis and "--" into an em dash. */
export const GAP_PULSES = { ',': 1, '.': 1, _: 1, ऽ: 1, ';': 2, '—': 2, '…': 3, '-': 1 };

// The contents of regular expression character classes. GAP_MARKS ends in "-", so it goes last.
const GAP_MARKS = Object.keys(GAP_PULSES).join('');
const SEPARATORS = '|¦‖/+।॥';
const SPACES = '\\s"“”\'‘’`';
const WORD_CHARACTER = `[^\\d()[\\]{}@×*${SPACES}${SEPARATORS}${GAP_MARKS}]`;

/** In order of precedence. A pattern's capture group, if any, is the token's `number`. */
const TOKEN_PATTERNS = Object.entries({
  space: new RegExp(`[${SPACES}]+`, 'y'),
  separator: new RegExp(`[${SEPARATORS}]`, 'y'),
  gap: new RegExp(`[${GAP_MARKS}]`, 'y'),
  rest: /\(\s*(\d+)\s*\)/y,
  nadai: /@\s*(\d+)/y,
  repeat: /[x×*]\s*(\d+)/iy,
  // A hyphen between two numbers or two words only joins them. A decimal is not a jati.
  jati: /(\d+)(?!\.?\d)(?:-(?=\d))?/y,
  word: new RegExp(`${WORD_CHARACTER}+(?:-(?=${WORD_CHARACTER}))?`, 'y'),
  unknown: /\S+/y,
});

const HYPHEN_VARIANT = /[\u2010-\u2013\u2212]/g;
// Tamil writes "gi" and "ki" alike. It is "gi" with the numeral 3, and before the "na" of a cadence.
const TAMIL_GI = /கி(?:[³₃]|(?=[\s,.;-]*[ணன]))/g;

function readToken(line, index) {
  const [type, pattern] = TOKEN_PATTERNS.find(([, candidate]) => {
    candidate.lastIndex = index;
    return candidate.test(line);
  });
  pattern.lastIndex = index;
  const [text, digits] = pattern.exec(line);
  return { type, length: text.length, number: Number(digits) };
}

/** Returns the `{ type, text, number, lineNumber, columnNumber }` tokens of a line of tiles. */
export function tokenizeLine({ text, lineNumber }) {
  const line = transliterateDigits(text).replace(HYPHEN_VARIANT, '-').replace(TAMIL_GI, 'gi');
  const tokens = [];
  let index = 0;
  while (index < line.length) {
    const { type, length, number } = readToken(line, index);
    if (type !== 'space') {
      const tokenText = line.slice(index, index + length).replace(/(.)-$/, '$1');
      tokens.push({ type, text: tokenText, number, lineNumber, columnNumber: index + 1 });
    }
    index += length;
  }
  return tokens;
}
