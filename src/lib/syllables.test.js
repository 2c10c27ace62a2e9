import syllableSets from '../../data/syllableSets.json';
import { listIntegers } from './numbers';
import { getPhraseSyllables, SYLLABLE_IDS } from './syllables';

test.each(listIntegers(1, 17))('phraseLength %i has that many syllables', (phraseLength) => {
  expect(getPhraseSyllables(phraseLength)).toHaveLength(phraseLength);
});

test('the syllable sets use only recorded syllables', () => {
  expect(SYLLABLE_IDS).toEqual(
    expect.arrayContaining(syllableSets.flatMap((set) => set.syllables)),
  );
});

test.each(syllableSets.filter((set) => set.length > 9))(
  'phraseLength $length joins the sets $partLengths',
  ({ syllables, partLengths }) => {
    expect(syllables).toEqual(partLengths.flatMap(getPhraseSyllables));
  },
);
