import { formatDate } from './dates';

test.each([
  ['en', '14 Mar 2025'],
  ['ta', '14 மார். 2025'],
  ['hi', '14 मार्च 2025'],
])('formats a date in the language %s as %s', (language, expectedText) => {
  const timestamp = new Date(2025, 2, 14, 23, 30).toISOString();

  expect(formatDate(timestamp, language)).toBe(expectedText);
});
