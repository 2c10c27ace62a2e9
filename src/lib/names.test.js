import fc from 'fast-check';
import { countNameLength, createUniqueName, findNameError, normalizeName } from './names';

const FAMILY_EMOJI = '👨‍👩‍👧';

describe('normalizeName', () => {
  test.each([
    ['outer spaces', '  Misra 7  '],
    ['a no-break space', 'Misra\u00A07'],
    ['a pasted line break', 'Misra\r\n7\n'],
    ['a zero-width space', '\u200BMisra 7'],
  ])('reads a name with %s as the clean name', (description, text) => {
    expect(normalizeName(text)).toBe('Misra 7');
  });

  test('composes a Tamil vowel sign typed in two parts', () => {
    expect(normalizeName('\u0B95\u0BC7\u0BBE')).toBe('\u0B95\u0BCB');
  });

  test('keeps the joiners of an emoji', () => {
    expect(normalizeName(FAMILY_EMOJI)).toBe(FAMILY_EMOJI);
  });
});

describe('findNameError', () => {
  test.each([
    ['no text', ''],
    ['spaces only', '   '],
    ['zero-width characters only', '\u200B\u200D\u2060'],
    ['filler characters only', '\u3164 \u2800'],
  ])('reports %s as blank', (description, text) => {
    expect(findNameError(text)).toBe('blank');
  });

  test.each([
    ['40 letters between spaces', ` ${'a'.repeat(40)} `],
    ['39 letters and an emoji', 'a'.repeat(39) + FAMILY_EMOJI],
    ['40 Tamil letters of two code points', 'தி'.repeat(40)],
  ])('accepts %s', (description, text) => {
    expect(findNameError(text)).toBeNull();
  });

  test('reports 41 letters as too long', () => {
    expect(findNameError('a'.repeat(41))).toBe('tooLong');
  });
});

test('countNameLength counts Tamil letters as a reader does', () => {
  expect(countNameLength('ஆதி தாளம்')).toBe(6);
});

describe('createUniqueName', () => {
  test.each([
    ['keeps a free name', 'A', ['B'], 'A'],
    ['numbers the first duplicate 2', 'A', ['A'], 'A (2)'],
    ['numbers a third duplicate 4', 'A', ['A', 'A (2)', 'A (3)'], 'A (4)'],
    ['takes the lowest free number', 'A', ['A', 'A (3)'], 'A (2)'],
    ['finds a duplicate typed with outer spaces', ' A ', ['A'], 'A (2)'],
    ['continues the numbering from a numbered copy', 'A (2)', ['A', 'A (2)'], 'A (3)'],
    ["keeps a number that is the user's own", 'Misra (7)', ['Misra (7)'], 'Misra (7) (2)'],
    ['numbers Tamil text', 'ஆதி தாளம்', ['ஆதி தாளம்'], 'ஆதி தாளம் (2)'],
  ])('%s', (description, text, existingNames, expectedName) => {
    expect(createUniqueName(text, existingNames)).toBe(expectedName);
  });

  test.each(['a', 'தி', FAMILY_EMOJI])('shortens a duplicate of 40 × %s to fit', (grapheme) => {
    const name = grapheme.repeat(40);

    expect(createUniqueName(name, [name])).toBe(`${grapheme.repeat(36)} (2)`);
  });

  test('returns valid, distinct names however often any valid text is repeated', () => {
    const validText = fc
      .string({ unit: 'grapheme', minLength: 1, maxLength: 40, size: 'max' })
      .filter((text) => findNameError(text) === null);

    fc.assert(
      fc.property(validText, (text) => {
        const names = [];
        while (names.length < 12) names.push(createUniqueName(text, names));

        expect(new Set(names.filter((name) => findNameError(name) === null)).size).toBe(12);
      }),
      { seed: 1 },
    );
  });
});
