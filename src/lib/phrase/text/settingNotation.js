import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../../constants/limits';
import { KALAIS, NADAIS } from '../../../constants/music';
import { LAGHU_BEATS, TALA_IDS } from '../../talas';
import { getLandingGrid, getStartGrid, REPEAT_COUNTS } from '../phrase';
import { PhraseTextError } from './PhraseTextError';
import { foldSpelling } from './spellings';

const OPTIONAL_WORDS = 'talam|tala|tal|jati|nadai|gati|speed|kalai|per beat|times';
const OPTIONAL_WORD_PATTERN = new RegExp(`\\b(${foldSpelling(OPTIONAL_WORDS)})\\b`, 'g');

/** Folds a setting's value so that "Mishra Chaapu Thalam" equals "misraChapu". */
function foldTerm(text) {
  return foldSpelling(text)
    .replace(OPTIONAL_WORD_PATTERN, '')
    .replace(/[\s.-]/g, '')
    .replace(/sh/g, 's')
    .replace(/caturasra/, 'catusra')
    .replace(/(sra|nda)m/, '$1')
    .replace(/^rupaka$/, 'rupakam');
}

/** `choices` holds `[value, writtenText, ...otherAcceptedTexts]` entries. */
function defineChoiceSetting(key, field, choices, errorCode = 'invalidChoice') {
  const valuesByTerm = new Map(
    choices.flatMap(([value, ...texts]) => texts.map((text) => [foldTerm(text), value])),
  );
  return {
    key,
    field,
    formatValue: (selectedValue) => choices.find(([value]) => value === selectedValue)[1],
    parseValue({ text, lineNumber }) {
      const term = foldTerm(text);
      if (valuesByTerm.has(term)) return valuesByTerm.get(term);
      const choiceList = choices.map(([, writtenText]) => writtenText).join(', ');
      throw new PhraseTextError(errorCode, { key, text, lineNumber, choices: choiceList });
    },
  };
}

function defineNumberSetting(key, field, min, getMax) {
  return {
    key,
    field,
    formatValue: String,
    parseValue({ text, lineNumber }, phrase) {
      const number = Number(/^(\d+)\s*(bpm|pulses?)?$/i.exec(text)?.[1]);
      const max = getMax(phrase);
      if (number >= min && number <= max) return number;
      throw new PhraseTextError('invalidNumber', { key, text, lineNumber, min, max });
    },
  };
}

function formatTalaId(talaId) {
  return talaId[0].toUpperCase() + talaId.slice(1).replace(/[A-Z]/g, ' $&');
}

function listGatiNames(nadai) {
  return Object.keys(LAGHU_BEATS).filter((name) => LAGHU_BEATS[name] === nadai);
}

const TALA_CHOICES = TALA_IDS.map((talaId) => [talaId, formatTalaId(talaId)]);
const KALAI_CHOICES = KALAIS.map((kalai) => [kalai, String(kalai)]);
const NADAI_CHOICES = NADAIS.map((nadai) => [nadai, String(nadai), ...listGatiNames(nadai)]);
const BOOLEAN_CHOICES = [
  [true, 'yes', 'on', 'true'],
  [false, 'no', 'off', 'false'],
];

/**
 * The "Key: value" lines of phrase text, in English whatever the interface language. The ranges of
 * Start and Eduppu depend on the settings before them.
 */
export const TEXT_SETTINGS = [
  defineChoiceSetting('Tala', 'talaId', TALA_CHOICES, 'unknownTala'),
  defineChoiceSetting('Kalai', 'kalai', KALAI_CHOICES),
  defineChoiceSetting('Nadai', 'nadai', NADAI_CHOICES),
  defineChoiceSetting('Speed', 'speed', [
    ['first', 'first', '1st', '1'],
    ['second', 'second', '2nd', '2'],
  ]),
  defineChoiceSetting('Twice in second speed', 'isPhraseDoubled', BOOLEAN_CHOICES),
  defineNumberSetting('Tempo', 'tempoBpm', MIN_TEMPO_BPM, () => MAX_TEMPO_BPM),
  defineNumberSetting(
    'Start',
    'startOffsetPulses',
    0,
    (phrase) => getStartGrid(phrase).pulsesPerCycle - 1,
  ),
  defineNumberSetting(
    'Eduppu',
    'eduppuPulses',
    0,
    (phrase) => getLandingGrid(phrase).pulsesPerCycle - 1,
  ),
  defineChoiceSetting('Ending', 'repeatCount', [
    [REPEAT_COUNTS.loop, 'loop'],
    [REPEAT_COUNTS.once, 'once', '1'],
    [REPEAT_COUNTS.thrice, 'three times', 'thrice', '3'],
  ]),
  defineChoiceSetting('Sound', 'sound', [
    ['voice', 'voice'],
    ['tabla', 'tabla'],
  ]),
  defineChoiceSetting('Drone', 'droneOn', BOOLEAN_CHOICES),
  defineChoiceSetting('Count-in', 'hasCountIn', BOOLEAN_CHOICES),
];
