import fc from 'fast-check';
import { createPhraseFromText, phraseArbitrary } from '../../../test/phrases';
import { listLandingFixes } from './fixes';
import { createPhrase, updatePhrase } from './phrase';
import { findLanding } from './timing';

const listFixTypes = (phrase) => listLandingFixes(phrase).map((fix) => fix.type);

test('offers a start, a rest at either end and a new target for 15 units in Adi', () => {
  expect(listLandingFixes(createPhraseFromText('5 x3'))).toMatchObject([
    { type: 'start', changes: { startOffsetPulses: 17 } },
    { type: 'leadingRest', units: 17 },
    { type: 'trailingRest', units: 17 },
    { type: 'target', changes: { eduppuPulses: 15 } },
  ]);
});

test('counts a rest in each of three passes', () => {
  const phrase = createPhraseFromText('1', { repeatCount: 3, eduppuPulses: 6 });

  expect(listLandingFixes(phrase)[1]).toMatchObject({ type: 'leadingRest', units: 1 });
});

test('offers no rest to a phrase of 64 tiles', () => {
  expect(listFixTypes(createPhraseFromText('4 x63 | 3'))).toEqual(['start', 'target']);
});

test('offers no change before a nadai change when the end is off the beat', () => {
  expect(listFixTypes(createPhraseFromText('4 | @3 2'))).toEqual(['trailingRest', 'target']);
});

test('every fix of any phrase gives a valid phrase that lands', () => {
  fc.assert(
    fc.property(phraseArbitrary, (phrase) => {
      for (const { changes } of listLandingFixes(phrase)) {
        expect(findLanding(createPhrase(updatePhrase(phrase, changes))).missingPulses).toBe(0);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
