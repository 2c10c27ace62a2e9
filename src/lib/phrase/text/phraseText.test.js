import fc from 'fast-check';
import { createPhraseFromText, phraseArbitrary } from '../../../../test/phrases';
import { i18n } from '../../../locales/i18n';
import { findNameError, normalizeName } from '../../names';
import { TALA_IDS } from '../../talas';
import { createPhrase } from '../phrase';
import { formatTextError } from '../phraseLabels';
import { formatPhraseText, parsePhraseText } from './phraseText';

const parseText = (text) => parsePhraseText(text, createPhrase());

test('exported text imports to the same phrase and name over any other phrase', () => {
  const nameArbitrary = fc
    .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
    .map(normalizeName)
    .filter((name) => findNameError(name) === null);
  fc.assert(
    fc.property(phraseArbitrary, nameArbitrary, phraseArbitrary, (phrase, name, basePhrase) => {
      expect(parsePhraseText(formatPhraseText(phrase, name), basePhrase)).toEqual({ phrase, name });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('arbitrary text gives a valid phrase or a complete message', () => {
  const fragments = [
    ...'ta ki tom tha ண 5 0 99 x3 @4 @ ( ) (2) | , ; - … : Tala: Start: Name:'.split(' '),
    ' ',
    '\n',
  ];
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.string({ unit: fc.constantFrom(...fragments) }),
  );
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { phrase, error } = parseText(text);

      if (error) expect(formatTextError(i18n.t, error)).toMatch(/^(Line \d|The text)/);
      else expect(createPhrase(phrase)).toEqual(phrase);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('writes the name, the tiles and then every setting', () => {
  const phrase = createPhraseFromText('5 | (2)', { talaId: 'misraChapu', repeatCount: 3 });

  expect(formatPhraseText(phrase, 'Mora').split('\n')).toEqual([
    'Name: Mora',
    '5 | (2)',
    '',
    'Tala: Misra Chapu',
    'Kalai: 1',
    'Nadai: 4',
    'Speed: first',
    'Twice in second speed: yes',
    'Tempo: 60',
    'Start: 0',
    'Eduppu: 0',
    'Ending: three times',
    'Sound: voice',
    'Drone: no',
    'Count-in: no',
  ]);
});

test('reads the written name of every tala', () => {
  const texts = TALA_IDS.map((talaId) => formatPhraseText(createPhraseFromText('4', { talaId })));

  expect(texts.map((text) => parseText(text).phrase.talaId)).toEqual(TALA_IDS);
});

test('takes omitted settings from the base phrase', () => {
  const { phrase } = parsePhraseText('5', createPhrase({ talaId: 'rupakam', tempoBpm: 90 }));

  expect(phrase).toMatchObject({ talaId: 'rupakam', tempoBpm: 90 });
});

test.each([
  ['TALA : mishra chaapu thalam', { talaId: 'misraChapu' }],
  ['Tala: Kanda Chapu', { talaId: 'khandaChapu' }],
  ['Tala: Roopaka', { talaId: 'rupakam' }],
  ['Tala: Khanda jathi Ata', { talaId: 'khandaAta' }],
  ['nadai: Thisram', { nadai: 3 }],
  ['Speed: 2nd speed', { speed: 'second' }],
  ['Tempo = 72 BPM', { tempoBpm: 72 }],
  ['Thalam: Rupakam', { talaId: 'rupakam' }],
  ['Gathi: Khandam', { nadai: 5 }],
  ['count in: On', { hasCountIn: true }],
])('reads the setting "%s"', (line, expectedFields) => {
  expect(parseText(`${line}\n5`).phrase).toMatchObject(expectedFields);
});

test.each([
  ['5\nta ka bloop', 'Line 2, character 7: “bloop” has a syllable that Samam does not know.'],
  ['takadmi', '“takadmi” has a syllable'],
  ['ta-zo-di', 'character 4: “zo” has a syllable'],
  ['555', '“555” is not a jati. Use a number from 1 to 9.'],
  ['(33)', 'the rest “(33)” must be 1 to 32 units long.'],
  ['(ta ka)', 'Samam cannot read “(ta”.'],
  ['[ta ka]', 'Samam cannot read “[ta”.'],
  ['thadiginathom (5)', 'character 15: “(5)” could be a count or a tile.'],
  ['தாகதிம்மி(8)', '“(8)” could be a count or a tile.'],
  ['tham,, 3', '“3” could be a count or a tile.'],
  ['thakita - 3', '“3” could be a count or a tile.'],
  ['5\n2. ta ki ta', 'Line 2, character 1: “2” could be a count or a tile.'],
  ['5 | 1.5', 'character 5: Samam cannot read “1.5”.'],
  ['4\n5 | 3 Tempo: 60', 'Line 2: “5 | 3 Tempo” is not a setting'],
  ['5\nNadai: 3\n3', 'Line 2: Nadai applies to the whole phrase'],
  ['5\nSpeed: second\n5', 'Line 2: Speed applies to the whole phrase'],
  ['@6 5', '“@6” is not a nadai. Use one of 1, 2, 3, 4, 5, 7, 9.'],
  ['5 | @4', '“@4” needs a tile after it.'],
  ['x3', '“x3” needs a tile before it'],
  ['(32) ,', 'this tile has 33 units, and the most is 32.'],
  ['4 x64\n4', 'Line 2, character 1: a phrase holds at most 64 tiles.'],
  ['4 x999999999999', 'a phrase holds at most 64 tiles.'],
  [' | \n', 'The text has no tiles.'],
  ['Raga: Todi\n5', 'Line 1: “Raga” is not a setting'],
  ['Tala: Teen\n5', 'Line 1: Samam does not know the tala “Teen”.'],
  ['Tempo: 300\n5', 'Tempo cannot be “300”. Use a whole number from 30 to 240.'],
  ['Start: 12\nTala: Rupakam\n5', 'Start cannot be “12”. Use a whole number from 0 to 11.'],
  ['Sound: flute\n5', 'Sound cannot be “flute”. Use one of: voice, tabla.'],
  ['Nadai: 3\n5\nNadai: 4', 'Line 3: Nadai is set twice.'],
  [`Name: ${'a'.repeat(41)}\n5`, 'Line 1: shorten the name to 40 characters.'],
])('refuses %j and names the cause', (text, expectedMessage) => {
  expect(formatTextError(i18n.t, parseText(text).error)).toContain(expectedMessage);
});

test('refuses 10,001 characters', () => {
  const { error } = parseText('5'.padEnd(10_001));

  expect(formatTextError(i18n.t, error)).toBe(
    'The text is too long. The most is 10,000 characters.',
  );
});

test('imports the longest text that it can export', () => {
  const phrase = createPhraseFromText(`@9 ${'tom '.repeat(32)} x64`, { talaId: 'sankirnaTriputa' });

  expect(parseText(formatPhraseText(phrase, 'a'.repeat(40))).phrase).toEqual(phrase);
});
