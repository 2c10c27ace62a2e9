import { bindSummaryWords, bindSyllableWords, getRowBreakIndex } from './lineBreaks';

const markNoBreakSpaces = (text) => text.replaceAll('\u00a0', '_');

test.each([
  [8, 8],
  [9, 4],
  [18, 9],
])('a phrase of %i syllables has %i in its first row', (syllableCount, expectedIndex) => {
  expect(getRowBreakIndex(syllableCount)).toBe(expectedIndex);
});

test.each([
  ['Misra Chapu · 84 BPM', 'Misra Chapu_· 84_BPM'],
  ['half a cycle · 3¾ beats', 'half a cycle_· 3¾_beats'],
  ['ஆதி · காலம் 1', 'ஆதி_· காலம்_1'],
])('the summary "%s" wraps only at the spaces of "%s"', (summary, expectedText) => {
  expect(markNoBreakSpaces(bindSummaryWords(summary))).toBe(expectedText);
});

test.each([
  ['ta', 'ta'],
  ['Ta ka di mi ta ka ju nu', 'Ta_ka_di_mi ta_ka_ju_nu'],
  ['ta ka ta', 'ta_ka_ta'],
  ['ta di gi na tom', 'ta di gi na tom'],
])('the syllables "%s" wrap only at the spaces of "%s"', (text, expectedText) => {
  expect(markNoBreakSpaces(bindSyllableWords(text))).toBe(expectedText);
});
