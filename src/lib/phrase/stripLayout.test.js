import { createPhraseFromText } from '../../../test/phrases';
import { createPhrase } from './phrase';
import { layOutStrip } from './stripLayout';

const listBarPositions = (phrase) => layOutStrip(phrase, 320).tileBars.map((bar) => bar.x);

test('draws one bar per pulse from the start position', () => {
  expect(listBarPositions(createPhraseFromText('3', { startOffsetPulses: 4 }))).toEqual([
    40, 50, 60,
  ]);
});

test('draws one bar per tile when the pulses are too narrow', () => {
  expect(listBarPositions(createPhraseFromText('(32) x4'))).toEqual([0, 80, 160, 240]);
});

test('adds a cycle to show an eduppu after the end of the phrase', () => {
  const phrase = createPhraseFromText('8 x4', { eduppuPulses: 6 });

  expect(layOutStrip(phrase, 320)).toMatchObject({ totalBeats: 16, targetX: 190 });
});

test('marks the next samam for an empty phrase', () => {
  expect(layOutStrip(createPhrase(), 320).targetX).toBe(320);
});
