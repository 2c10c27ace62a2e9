import { createPhraseFromText } from '../../../test/phrases';
import { countTotalUnits, createPhrase, updatePhrase } from './phrase';

test('doubles the total units in second speed', () => {
  expect(countTotalUnits(createPhraseFromText('5 | 5 | 5 | (1)', { speed: 'second' }))).toBe(32);
});

test('keeps the total units in second speed when isPhraseDoubled is false', () => {
  const phrase = createPhraseFromText('5 | (1)', { speed: 'second', isPhraseDoubled: false });

  expect(countTotalUnits(phrase)).toBe(6);
});

test('keeps the time of the start and the eduppu through a change of speed', () => {
  const phrase = createPhrase({ startOffsetPulses: 16, eduppuPulses: 6 });

  expect(updatePhrase(phrase, { speed: 'second' })).toMatchObject({
    startOffsetPulses: 32,
    eduppuPulses: 12,
  });
});

test('wraps the start into a shorter tala', () => {
  const phrase = createPhrase({ startOffsetPulses: 17 });

  expect(updatePhrase(phrase, { talaId: 'rupakam' }).startOffsetPulses).toBe(5);
});

test('rejects a tile whose steps do not match its units', () => {
  const items = [{ kind: 'jati', units: 3, steps: ['ta'] }];

  expect(() => createPhrase({ items })).toThrow('Expected one entry of steps per unit');
});
