// The Unicode blocks from Devanagari to Malayalam, which include Tamil, Telugu and Kannada, have
// the same letter at the same offset. The tables below are keyed by the Devanagari letter.
const INDIC_LETTER = /[\u0900-\u0d7f]/g;
const DEVANAGARI_START = 0x900;
const BLOCK_SIZE = 0x80;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

const CONSONANT_GROUPS = {
  k: 'कख',
  g: 'गघ',
  j: 'जझ',
  ṭ: 'टठडढ',
  t: 'तथ',
  d: 'दध',
  n: 'ङञणन\u0929',
  m: 'म',
  r: 'र\u0931',
  l: 'लळ',
};

// The empty vowel is the virama.
const VOWEL_SIGN_GROUPS = {
  '': '\u094d',
  a: '\u093e',
  i: '\u093f\u0940',
  u: '\u0941\u0942',
  ri: '\u0943',
  e: '\u0946\u0947',
  o: '\u094a\u094b',
};

const AKSHARA = /([\u0915-\u0939])\u093c?([\u093e-\u094d])?/g;
// Tamil Carnatic notation marks voicing and aspiration with a small numeral.
const CONSONANT_NUMERAL = /[¹²³⁴₁₂₃₄]/g;
const NASAL_SIGN = /[\u0901\u0902]/g;
// Hindi writes closed syllables such as तोम and धिन without a virama.
const HINDI_CLOSED_SYLLABLE = /(.म|^[तदध]िन)$/;

function findLatinLetter(groups, character) {
  return Object.keys(groups).find((letter) => groups[letter].includes(character)) ?? character;
}

function convertToDevanagari(character) {
  return String.fromCharCode(DEVANAGARI_START + (character.charCodeAt(0) % BLOCK_SIZE));
}

export function transliterateDigits(text) {
  return text.replace(/[०-९]/g, (digit) => DEVANAGARI_DIGITS.indexOf(digit));
}

/** Returns `word` with the Indic letters that konnakol uses in Latin script. */
export function transliterateWord(word) {
  return word
    .normalize('NFC')
    .replace(CONSONANT_NUMERAL, '')
    .replace(HINDI_CLOSED_SYLLABLE, `$1${VOWEL_SIGN_GROUPS['']}`)
    .replace(INDIC_LETTER, convertToDevanagari)
    .replace(AKSHARA, (akshara, consonant, vowelSign) => {
      const vowel = vowelSign ? findLatinLetter(VOWEL_SIGN_GROUPS, vowelSign) : 'a';
      return findLatinLetter(CONSONANT_GROUPS, consonant) + vowel;
    })
    .replace(NASAL_SIGN, 'm');
}
