import fc from 'fast-check';
import { createPhraseFromText, phraseArbitrary } from '../../../test/phrases';
import { createPhrase, updatePhrase } from './phrase';
import { formatTiles } from './text/tileNotation';
import { createTihaiPreview, listTihaiDistances, listTihais } from './tihais';
import { findLanding } from './timing';

function assertEveryTihaiLands(createLandingPhrase) {
  fc.assert(
    fc.property(phraseArbitrary, (phrase) => {
      for (const tihai of listTihaiDistances(phrase).flatMap(listTihais)) {
        expect(findLanding(createPhrase(createLandingPhrase(phrase, tihai))).missingPulses).toBe(0);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
}

test('lists every 3p + 2g that equals 32', () => {
  const counts = listTihais(32).map((tihai) => `${tihai.statementUnits}+${tihai.gapUnits}`);

  expect(counts).toEqual(['10+1', '8+4', '6+7', '4+10', '2+13']);
});

test('voices the gaps of a tihai with "tam"', () => {
  expect(formatTiles(listTihais(16)[0].tiles)).toBe('4 | tam , | 4 | tam , | 4');
});

test('leaves out gaps of 0 units', () => {
  expect(formatTiles(listTihais(15)[0].tiles)).toBe(
    'ta di gi na tom | ta di gi na tom | ta di gi na tom',
  );
});

test('offers the distance to the next two landings', () => {
  expect(listTihaiDistances(createPhraseFromText('8 | 8'))).toEqual([16, 48]);
});

test('skips a distance that no tihai fills', () => {
  expect(listTihaiDistances(createPhraseFromText('7 x4'))).toEqual([36, 68]);
});

test('every tihai suggested for any phrase lands when appended', () => {
  assertEveryTihaiLands((phrase, { tiles }) =>
    updatePhrase(phrase, { items: [...phrase.items, ...tiles] }),
  );
});

test('the preview of every tihai lands', () => {
  assertEveryTihaiLands(createTihaiPreview);
});
