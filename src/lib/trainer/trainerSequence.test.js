import { createConfig } from '../../../test/createConfig';
import { DEFAULT_TRAINER_OPTIONS, listEnabledOptions } from './trainerOptions';
import { buildTrainerSequence, findNextNadai } from './trainerSequence';

const LADDER = { isOn: true, nadais: [4, 3, 5], intervalCycles: 1 };

function buildSequenceWith(options) {
  return buildTrainerSequence(createConfig(), { ...DEFAULT_TRAINER_OPTIONS, ...options });
}

test('every option is off by default', () => {
  expect(listEnabledOptions(DEFAULT_TRAINER_OPTIONS)).toEqual([]);
});

test('there is no next nadai without a ladder', () => {
  expect(findNextNadai(buildSequenceWith({}), 0)).toBeUndefined();
});

test('the first nadai follows the last', () => {
  expect(findNextNadai(buildSequenceWith({ nadaiLadder: LADDER }), 2)).toBe(4);
});

test('the next nadai skips the muted turn of the current one', () => {
  const sequence = buildSequenceWith({
    nadaiLadder: LADDER,
    listenAndRepeat: { isOn: true, cycleCount: 1 },
  });

  expect(findNextNadai(sequence, 0)).toBe(3);
});
