import { MAX_TILE_COUNT, MAX_TILE_UNITS } from '../../../constants/limits';
import { NADAIS } from '../../../constants/music';
import { getPhraseSyllables } from '../../syllables';
import { createGaps, createTile, MAX_JATI_UNITS, setTileNadai } from '../tiles';
import { PhraseTextError } from './PhraseTextError';
import { resolveSpellings, spellSteps, splitWord } from './spellings';
import { GAP_PULSES, tokenizeLine } from './tokenize';

function createTokenError(code, { text, lineNumber, columnNumber }, details) {
  return new PhraseTextError(code, { text, lineNumber, columnNumber, ...details });
}

/** Gaps extend any tile, and words extend a tile of words. Every other token starts a new run. */
function isRunContinued([firstToken], token) {
  if (token.type === 'gap') return ['word', 'gap', 'jati', 'rest'].includes(firstToken.type);
  return token.type === 'word' && ['word', 'gap'].includes(firstToken.type);
}

/** True when the number `token` may state the length of the syllables before it, as in "takita (3)". */
function isPossibleUnitCount(previousRun, token) {
  const isNumber = token.type === 'jati' || token.type === 'rest';
  if (!isNumber || !previousRun.some(({ type }) => type === 'word')) return false;
  const { type, text, columnNumber } = previousRun.at(-1);
  const isJoinedToWord = type === 'word' && columnNumber + text.length === token.columnNumber;
  const units = previousRun.flatMap(readSpellings).length;
  // In "takita - 3" the hyphen is punctuation.
  return isJoinedToWord || token.number === units || (text === '-' && token.number === units - 1);
}

/** Returns a number that may be a list number or a unit count, which sources print beside syllables. */
function findAmbiguousNumber(runs) {
  if (runs.length < 2) return undefined;
  const [firstRun, ...laterRuns] = runs;
  const isListNumber = /^\d+\.$/.test(firstRun.map((token) => token.text).join(''));
  if (isListNumber && laterRuns[0][0].type === 'word') return firstRun[0];
  return laterRuns
    .map(([token]) => token)
    .find((token, previousIndex) => isPossibleUnitCount(runs[previousIndex], token));
}

/** Splits a line into runs of tokens, each one tile, one nadai change or one repeat. */
function listTokenRuns(line) {
  const runs = [];
  for (const token of tokenizeLine(line)) {
    if (runs.length > 0 && isRunContinued(runs.at(-1), token)) runs.at(-1).push(token);
    else runs.push([token]);
  }
  const ambiguousToken = findAmbiguousNumber(runs);
  if (ambiguousToken) throw createTokenError('ambiguousNumber', ambiguousToken);
  return runs.filter(([firstToken]) => firstToken.type !== 'separator');
}

function readSpellings(token) {
  const { type, text, number } = token;
  if (type === 'gap') return createGaps(GAP_PULSES[text]);
  if (type === 'jati') {
    if (number >= 1 && number <= MAX_JATI_UNITS) return getPhraseSyllables(number);
    throw createTokenError('invalidJati', token, { max: MAX_JATI_UNITS });
  }
  if (type === 'rest') {
    if (number >= 1 && number <= MAX_TILE_UNITS) return createGaps(number);
    throw createTokenError('invalidRest', token, { max: MAX_TILE_UNITS });
  }
  if (type === 'unknown') throw createTokenError('unknownMark', token);
  const spellings = splitWord(text);
  if (!spellings) throw createTokenError('unknownSyllable', token);
  return spellings;
}

function readTile(run) {
  const spellings = run.flatMap(readSpellings);
  if (spellings.length > MAX_TILE_UNITS) {
    throw createTokenError('tileTooLong', run[0], { units: spellings.length, max: MAX_TILE_UNITS });
  }
  return createTile(resolveSpellings(spellings));
}

/** Returns the tiles of `lines`, each `{ text, lineNumber }`, or throws a PhraseTextError. */
export function parseTiles(lines) {
  const tiles = [];
  let nadaiToken = null;

  const appendTile = (tile, token) => {
    if (tiles.length === MAX_TILE_COUNT) {
      throw createTokenError('tooManyTiles', token, { max: MAX_TILE_COUNT });
    }
    tiles.push(setTileNadai(tile, nadaiToken?.number));
    nadaiToken = null;
  };

  for (const run of lines.flatMap(listTokenRuns)) {
    const [token] = run;
    if (token.type === 'nadai') {
      if (nadaiToken) throw createTokenError('nadaiWithoutTile', nadaiToken);
      if (!NADAIS.includes(token.number)) {
        throw createTokenError('invalidNadai', token, { choices: NADAIS.join(', ') });
      }
      nadaiToken = token;
    } else if (token.type === 'repeat') {
      if (tiles.length === 0 || token.number === 0) throw createTokenError('invalidRepeat', token);
      for (let count = 1; count < token.number; count += 1) appendTile(tiles.at(-1), token);
    } else {
      appendTile(readTile(run), token);
    }
  }
  if (nadaiToken) throw createTokenError('nadaiWithoutTile', nadaiToken);
  return tiles;
}

function formatTileSteps({ kind, units, steps }) {
  if (!steps) return kind === 'jati' ? String(units) : `(${units})`;
  return spellSteps(steps)
    .map((spelling) => spelling ?? ',')
    .join(' ');
}

export function formatTiles(tiles) {
  return tiles
    .map((tile) => (tile.nadai ? `@${tile.nadai} ` : '') + formatTileSteps(tile))
    .join(' | ');
}
