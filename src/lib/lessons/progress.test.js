import { mergeProgress } from './progress';

const createRecord = (lessonId, done) => ({ lessonId, done, lastOpenedAt: '2026-01-01T00:00:00Z' });

test('mergeProgress puts the current records last', () => {
  const records = mergeProgress(
    [createRecord(1, true), createRecord(2, true)],
    [createRecord(1, true)],
  );

  expect(records.map((record) => record.lessonId)).toEqual([2, 1]);
});

test('mergeProgress keeps a stored done mark when the lesson was reopened', () => {
  const [record] = mergeProgress([createRecord(3, true)], [createRecord(3, false)]);

  expect(record.done).toBe(true);
});
