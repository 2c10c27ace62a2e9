import glossaryText from '../../locales/en/glossary.json';
import cardText from '../../locales/en/lessonCards.json';
import { engineConfigSchema } from '../engineConfig';
import { listIntegers } from '../numbers';
import { GLOSSARY_SECTIONS, TERM_LESSON_IDS } from './glossary';
import { LESSON_GROUPS, LESSONS } from './lessons';

test('numbers the lessons from 1 to 22', () => {
  expect(LESSONS.map((lesson) => lesson.id)).toEqual(listIntegers(1, 23));
});

test('orders the five groups from basics to cadence', () => {
  expect(LESSON_GROUPS).toEqual(['basics', 'gati', 'talas', 'speeds', 'cadence']);
});

test('lists every glossary term once', () => {
  expect(Object.values(GLOSSARY_SECTIONS).flat()).toEqual(Object.keys(glossaryText.terms));
});

test.each(Object.entries(TERM_LESSON_IDS))(
  'links the glossary term %s to the first lesson that explains it',
  (termId, lessonId) => {
    const [firstWord] = glossaryText.terms[termId].name.split(/[, ]/);
    const termPattern = new RegExp(`${firstWord}</term>`, 'i');

    const firstLesson = LESSONS.find(({ id }) =>
      termPattern.test(Object.values(cardText[id]).join()),
    );

    expect(firstLesson.id).toBe(lessonId);
  },
);

test.each([
  'tala',
  'samam',
  'cycle',
  'laghu',
  'drutam',
  'pulse',
  'accent',
  'phrase',
  'gati',
  'nadai',
  'chatusra',
  'tisra',
  'khanda',
  'misra',
  'sankirna',
  'cross-rhythm',
  'chapu',
  'second speed',
  'tihai',
  'karvai',
  'korvai',
])('explains "%s" on the first card that uses it', (term) => {
  const texts = LESSONS.flatMap(({ id, cards }) =>
    cards.map(({ kind }) => cardText[id][kind].toLowerCase()),
  );

  expect(texts.find((text) => text.includes(term))).toContain(`${term}</term>`);
});

describe.each(LESSONS)('lesson $id', ({ id, cards, config, tempoMin, tempoMax }) => {
  test('has a valid config across its tempo range', () => {
    const configs = [config, { ...config, tempoBpm: tempoMin }, { ...config, tempoBpm: tempoMax }];

    expect(configs.map((value) => engineConfigSchema.parse(value))).toEqual(configs);
  });

  test('starts at a tempo inside its range', () => {
    expect(config.tempoBpm).toBeGreaterThan(tempoMin);
    expect(config.tempoBpm).toBeLessThan(tempoMax);
  });

  test('has three to five cards, from the idea to the goal', () => {
    expect(cards.map((card) => card.kind).join(' ')).toMatch(/^idea( \w+){1,3} goal$/);
  });

  test('has a title and one text per card', () => {
    expect(Object.keys(cardText[id])).toEqual(['title', ...cards.map((card) => card.kind)]);
  });
});
