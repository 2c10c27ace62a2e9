import { MAX_NAME_LENGTH, MAX_PHRASE_TEXT_LENGTH } from '../../../constants/limits';
import { findNameError, normalizeName } from '../../names';
import { updatePhrase } from '../phrase';
import { PhraseTextError } from './PhraseTextError';
import { TEXT_SETTINGS } from './settingNotation';
import { foldSpelling } from './spellings';
import { formatTiles, parseTiles } from './tileNotation';

const NAME_KEY = 'Name';
const SETTING_KEYS = [NAME_KEY, ...TEXT_SETTINGS.map((setting) => setting.key)];
const KEYS_BY_FOLDED_KEY = new Map([
  ...SETTING_KEYS.map((key) => [foldKey(key), key]),
  ['talam', 'Tala'],
  ['gati', 'Nadai'],
]);
/** Between two lines of tiles, these would look like a change from that line on. */
const RATE_KEYS = ['Nadai', 'Speed', 'Tempo'];

const LINE_BREAK = /\r\n|[\n\r\u0085\u2028\u2029]/;
const KEY_SEPARATOR = /[:=：]/;
const INVISIBLE_CHARACTER = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const FULL_WIDTH_CHARACTER = /[\uff01-\uff5e]/g;
// Messaging apps copy bold text with an asterisk at each end.
const BOLD_TEXT = /(^|\s)\*(?!\s)([^*]*[^\s*])\*(?!\s*\d)/g;

function cleanText(text) {
  return text
    .replace(INVISIBLE_CHARACTER, '')
    .replace(BOLD_TEXT, '$1 $2 ')
    .replace(FULL_WIDTH_CHARACTER, (character) => character.normalize('NFKC'));
}

function foldKey(key) {
  return foldSpelling(key).replace(/[\s_-]/g, '');
}

/** Returns the `{ text, lineNumber }` of each line of tiles, and of each setting's value by its key. */
function classifyLines(text) {
  const tileLines = [];
  const valuesByKey = new Map();
  text.split(LINE_BREAK).forEach((line, lineIndex) => {
    const lineNumber = lineIndex + 1;
    const separatorIndex = line.search(KEY_SEPARATOR);
    if (separatorIndex < 0) {
      tileLines.push({ text: cleanText(line), lineNumber });
      return;
    }
    const typedKey = cleanText(line.slice(0, separatorIndex)).trim();
    const key = KEYS_BY_FOLDED_KEY.get(foldKey(typedKey));
    if (!key) throw new PhraseTextError('unknownSetting', { text: typedKey, lineNumber });
    if (valuesByKey.has(key)) throw new PhraseTextError('repeatedSetting', { key, lineNumber });
    valuesByKey.set(key, { text: line.slice(separatorIndex + 1), lineNumber });
  });
  return { tileLines, valuesByKey };
}

function checkSettingPositions(tileLines, valuesByKey) {
  const lineNumbers = tileLines.filter(({ text }) => text.trim()).map((line) => line.lineNumber);
  for (const [key, { lineNumber }] of valuesByKey) {
    const isBetweenTiles = lineNumber > lineNumbers[0] && lineNumber < lineNumbers.at(-1);
    if (isBetweenTiles && RATE_KEYS.includes(key)) {
      throw new PhraseTextError('settingBetweenTiles', { key, lineNumber });
    }
  }
}

function parseName({ text, lineNumber }) {
  const nameError = findNameError(text);
  if (nameError === 'tooLong') {
    throw new PhraseTextError('nameTooLong', { lineNumber, max: MAX_NAME_LENGTH });
  }
  return nameError ? null : normalizeName(text);
}

function readPhrase(text, basePhrase) {
  if (text.length > MAX_PHRASE_TEXT_LENGTH) {
    throw new PhraseTextError('textTooLong', { max: MAX_PHRASE_TEXT_LENGTH });
  }
  const { tileLines, valuesByKey } = classifyLines(text);
  checkSettingPositions(tileLines, valuesByKey);
  const name = valuesByKey.has(NAME_KEY) ? parseName(valuesByKey.get(NAME_KEY)) : null;
  let phrase = updatePhrase(basePhrase, { items: parseTiles(tileLines) });
  for (const { key, field, parseValue } of TEXT_SETTINGS) {
    const line = valuesByKey.get(key);
    if (!line) continue;
    const value = parseValue({ ...line, text: cleanText(line.text).trim() }, phrase);
    phrase = updatePhrase(phrase, { [field]: value });
  }
  if (phrase.items.length === 0) throw new PhraseTextError('noTiles');
  return { phrase, name };
}

/**
 * Returns `{ phrase, name }`, or `{ error }` with a PhraseTextError. Settings that `text` omits come
 * from `basePhrase`; an omitted name is null.
 */
export function parsePhraseText(text, basePhrase) {
  try {
    return readPhrase(text, basePhrase);
  } catch (error) {
    if (error instanceof PhraseTextError) return { error };
    throw error;
  }
}

/** Writes every setting, so that the text reads the same over any base phrase. */
export function formatPhraseText(phrase, name) {
  const nameLines = name ? [`${NAME_KEY}: ${name}`] : [];
  const settingLines = TEXT_SETTINGS.map(
    ({ key, field, formatValue }) => `${key}: ${formatValue(phrase[field])}`,
  );
  return [...nameLines, formatTiles(phrase.items), '', ...settingLines].join('\n');
}
