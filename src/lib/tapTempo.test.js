import fc from 'fast-check';
import { appendTap, calculateTapTempo } from './tapTempo';

function tapAtTimes(timesMs) {
  return calculateTapTempo(timesMs.reduce(appendTap, []));
}

test('one tap gives no tempo', () => {
  expect(tapAtTimes([1000])).toBeNull();
});

test('two taps 500 ms apart give 120 BPM', () => {
  expect(tapAtTimes([0, 500])).toBe(120);
});

test('eight taps at 120 BPM with 20 ms of jitter give 118 to 122 BPM', () => {
  const jitters = fc.array(fc.integer({ min: -20, max: 20 }), { minLength: 8, maxLength: 8 });

  fc.assert(
    fc.property(jitters, (jittersMs) => {
      const tempoBpm = tapAtTimes(jittersMs.map((jitterMs, index) => index * 500 + jitterMs));
      expect(Math.abs(tempoBpm - 120)).toBeLessThanOrEqual(2);
    }),
    { seed: 1 },
  );
});

test('a pause over 3 s starts a new series', () => {
  expect(tapAtTimes([0, 500, 1000, 4001, 5001])).toBe(60);
});

test('only the last eight taps count', () => {
  expect(tapAtTimes([0, 2000, 2500, 3000, 3500, 4000, 4500, 5000, 5500])).toBe(120);
});

test.each([
  [0, 240],
  [100, 240],
  [2900, 30],
])('an interval of %i ms is limited to %i BPM', (intervalMs, expected) => {
  expect(tapAtTimes([0, intervalMs])).toBe(expected);
});
