import { getMessages, PLURAL_SUFFIX } from '../../test/locales';
import { formatSyllables } from '../lib/labels';
import { LANGUAGES } from '../lib/languages';
import { i18n } from './i18n';

const PLACEHOLDER = /{{.+?}}/g;
const TAG = /<\/?\w+>/g;
const NUMBER = /\d+/g;
const SPOKEN_TEXT = /(?<=<say>).+?(?=<\/say>)/g;
const LATIN_PHRASE = /\p{Script=Latin}[\p{Script=Latin}\d_]*([ -]\p{Script=Latin}+)*/gu;

const UNTRANSLATED_PHRASES = [
  // The tempo unit and pitch names.
  ...['BPM', 'C', 'G'],
  // Hand sizes: the short Tamil words for them are the names of fingers.
  ...['S', 'M', 'L'],
  // Phrase text takes its settings in English.
  ...['Name', 'Tala', 'Nadai', 'Tempo', 'Adi', 'Misra Chapu', 'Khanda Ata'],
  // Products, authors and licenses.
  ...['iCloud', 'Google', 'KDE', 'KLettres', 'Sonic Pi', 'dio_333', 'Ionic', 'Ionicons'],
  ...['Ana Belén Caballero', 'Juan Pedro Paredes', 'Anne-Marie Mahfouf'],
  ...['Inter', 'Noto Sans', 'Noto Sans Tamil', 'Noto Sans Devanagari'],
  ...['The Inter Project Authors', 'The Noto Project Authors', 'GNU GPL', 'CC0', 'SIL', 'MIT'],
];

/** Each entry is the key of a message and the key of a control that the message names. */
const CONTROL_REFERENCES = [
  ['explorer.library.emptyDetail', 'common.save'],
  ['explorer.tihai.noneDetail', 'explorer.setup.endings.once'],
  ['lessonCards.1.listen', 'playback.play'],
  ['lessonCards.2.exercise', 'playback.play'],
  ['lessonCards.3.exercise', 'playback.play'],
  ['lessonCards.3.exercise', 'lessons.listenAndRepeat'],
  ['lessonCards.4.listen', 'playback.play'],
  ['lessonCards.13.note', 'music.talas.plainMisraChapu'],
  ['lessonCards.14.note', 'lessons.tryInPractice'],
  ['lessonCards.22.note', 'common.tabs.Explorer'],
  ['lessons.goalHint', 'lessons.markDone'],
  ['playback.paused.detail', 'playback.play'],
  ['practice.cutOffHint', 'music.phraseModes.continuous'],
];

const englishMessages = getMessages('en');

function listBaseKeys(keys) {
  return [...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

/** Returns the sorted matches of `pattern` by key, since a translation may reorder them. */
function findMatchesByKey(messages, pattern, mapMatch = String) {
  return Object.fromEntries(
    Object.entries(messages)
      .filter(([, text]) => text.match(pattern))
      .map(([key, text]) => [key, text.match(pattern).map(mapMatch).sort()]),
  );
}

describe.each(LANGUAGES)('the language %s', (language) => {
  const messages = getMessages(language);

  test('has a form for each of its plural categories wherever a count is shown', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const pluralKeys = Object.keys(messages).filter(
      (key) => PLURAL_SUFFIX.test(key) || messages[key].includes('{{count}}'),
    );
    const expectedKeys = listBaseKeys(pluralKeys).flatMap((baseKey) =>
      pluralCategories.map((category) => `${baseKey}_${category}`),
    );

    expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
  });

  test.each(CONTROL_REFERENCES)('uses in %s the label of %s', (messageKey, controlKey) => {
    expect(messages[messageKey]).toContain(messages[controlKey]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the translation %s',
  (language) => {
    const messages = getMessages(language);

    test('has the English keys and no others', () => {
      expect(listBaseKeys(Object.keys(messages))).toEqual(
        listBaseKeys(Object.keys(englishMessages)),
      );
    });

    test('has no blank message', () => {
      expect(Object.keys(messages).filter((key) => messages[key].trim() === '')).toEqual([]);
    });

    test.each([
      ['placeholders', PLACEHOLDER],
      ['tags', TAG],
      ['numbers', NUMBER],
    ])('keeps the %s of each English message', (name, pattern) => {
      expect(findMatchesByKey(messages, pattern)).toEqual(
        findMatchesByKey(englishMessages, pattern),
      );
    });

    test('has the English syllables in each <say> tag, spelled as in music.syllables', () => {
      const translateSyllables = (text) =>
        formatSyllables(i18n.getFixedT(language), text.toLowerCase().split(' '));

      expect(findMatchesByKey(messages, SPOKEN_TEXT)).toEqual(
        findMatchesByKey(englishMessages, SPOKEN_TEXT, translateSyllables),
      );
    });

    test('leaves no text in English', () => {
      const englishPhrases = Object.entries(messages).flatMap(([key, text]) => {
        const phrases = text.replace(PLACEHOLDER, '').replace(TAG, '').match(LATIN_PHRASE) ?? [];
        return phrases
          .filter((phrase) => !UNTRANSLATED_PHRASES.includes(phrase))
          .map((phrase) => ({ key, phrase }));
      });

      expect(englishPhrases).toEqual([]);
    });
  },
);

test.each([
  ['en', 0, '0 saved phrases'],
  ['ta', 1, '1 சொற்கட்டு'],
  ['ta', 2, '2 சொற்கட்டுகள்'],
  ['hi', 0, '0 सहेजी हुई लड़ी'],
  ['hi', 2, '2 सहेजी हुई लड़ियाँ'],
])(
  'selects the plural form of the language %s for a count of %i',
  (language, count, expectedText) => {
    expect(i18n.getFixedT(language)('home.explorer.phraseCount', { count })).toBe(expectedText);
  },
);
