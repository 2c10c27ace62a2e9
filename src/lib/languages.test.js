import { findDeviceLanguage, findScriptLanguage } from './languages';

test.each([
  [['ml', 'ta', 'en'], 'ta'],
  [['fr'], 'en'],
])('findDeviceLanguage returns, for %j, %s', (languageCodes, expectedLanguage) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));

  expect(findDeviceLanguage(locales)).toBe(expectedLanguage);
});

test.each([
  ['Deleted “ஆதி”', 'ta'],
  ['आदि 60', 'hi'],
  ['ta ki ṭa', 'en'],
  ['60 BPM', null],
])('findScriptLanguage returns, for %j, %s', (text, expectedLanguage) => {
  expect(findScriptLanguage(text)).toBe(expectedLanguage);
});
