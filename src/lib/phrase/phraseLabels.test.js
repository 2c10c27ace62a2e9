import { createPhraseFromText } from '../../../test/phrases';
import { i18n } from '../../locales/i18n';
import { describeLanding, formatSpan, formatTotalUnits } from './phraseLabels';

const { t } = i18n;

test.each([
  ['5 | 5 | 5 | (1)', 'half a cycle · 4 beats'],
  ['8 x4', '1 cycle · 8 beats'],
  ['8 x6', '1½ cycles · 12 beats'],
  ['5 x7', 'over 1 cycle · 8¾ beats'],
  ['9 x8 | 1', 'over 2 cycles · 18¼ beats'],
  ['5 x3', '15/32 of a cycle · 3¾ beats'],
  ['4 | @5 2', '7/40 of a cycle · 1+2/5 beats'],
])('gives the span of "%s" as "%s"', (text, expectedSpan) => {
  expect(formatSpan(t, createPhraseFromText(text))).toBe(expectedSpan);
});

test('shows the passes beside the units of a phrase played three times', () => {
  expect(formatTotalUnits(t, createPhraseFromText('8', { repeatCount: 3 }))).toBe('8 units × 3');
});

test.each([
  ['5 | 5 | 5 | (1)', 0, 'Lands on beat 5', '16 pulses short of beat 1.'],
  ['3', 0, 'Lands on beat 1, pulse 4', '29 pulses short of beat 1.'],
  ['8 x4 | 1', 0, 'Lands on beat 1, pulse 2', '1 pulse past beat 1.'],
  ['8 x4', 6, 'Lands on beat 1', '6 pulses short of the eduppu.'],
])('says how "%s" misses eduppuPulses %i', (text, eduppuPulses, title, detail) => {
  const phrase = createPhraseFromText(text, { eduppuPulses });

  expect(describeLanding(t, phrase)).toEqual({ isOnTarget: false, title, detail });
});

test('reports the wait of a nadai change that is off the beat', () => {
  expect(describeLanding(t, createPhraseFromText('5 | @3 9 | 9'))).toEqual({
    isOnTarget: true,
    title: 'Lands on samam, beat 1',
    detail: 'Waits 3 silent pulses, as the nadai only changes on a beat.',
  });
});

test('reports the wait before a loop returns to its first nadai', () => {
  expect(describeLanding(t, createPhraseFromText('4 | @3 2')).detail).toContain(
    'Waits 1 silent pulse,',
  );
});
