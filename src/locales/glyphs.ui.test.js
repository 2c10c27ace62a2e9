import { readFileSync } from 'node:fs';
import path from 'node:path';
import { render } from '@testing-library/react-native';
import { parse as parseFont } from 'opentype.js';
import { StyleSheet, View } from 'react-native';
import { getMessages, listSourceStrings } from '../../test/locales';
import { AppText } from '../components/AppText';
import { FONT_FILES, TYPEFACES } from '../constants/fonts';
import { LanguageContext } from '../hooks/useLanguage';
import { formatDate } from '../lib/dates';
import { LANGUAGES } from '../lib/languages';
import { formatTiles } from '../lib/phrase/text/tileNotation';
import { createTile } from '../lib/phrase/tiles';

// The strings of the parser describe its input and are not drawn.
const PARSER_DIRECTORY = path.join('lib', 'phrase', 'text');

/** NotoSansTamil_700Bold is in the directory 700Bold of the package noto-sans-tamil. */
function openFont(fontFamily) {
  const [typefaceName, weightName] = fontFamily.split('_');
  const packageName = typefaceName.replace(/\B[A-Z]/g, '-$&').toLowerCase();
  const filePath = require.resolve(
    `@expo-google-fonts/${packageName}/${weightName}/${fontFamily}.ttf`,
  );
  return parseFont(new Uint8Array(readFileSync(filePath)).buffer);
}

const fontsByFamily = new Map(Object.keys(FONT_FILES).map((family) => [family, openFont(family)]));

function listMissingGlyphs({ props, children }) {
  return (children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return listMissingGlyphs(child);
    const { fontFamily } = StyleSheet.flatten(props.style);
    return [...child.replaceAll('\n', '')]
      .filter((character) => !fontsByFamily.get(fontFamily).charToGlyphIndex(character))
      .map((character) => `${fontFamily} has no "${character}" for "${child}"`);
  });
}

/** Renders each of `texts` in every weight, and returns the rendered tree. */
function renderTexts(texts, language) {
  const elements = Object.keys(TYPEFACES[language].families).flatMap((weight) =>
    [...new Set(texts)].map((text) => (
      <AppText key={`${weight} ${text}`} weight={weight}>
        {text}
      </AppText>
    )),
  );
  return render(
    <LanguageContext value={language}>
      <View>{elements}</View>
    </LanguageContext>,
  ).toJSON();
}

const sourceTexts = listSourceStrings()
  .filter(({ filePath, text }) => !filePath.startsWith(PARSER_DIRECTORY) && /\P{ASCII}/u.test(text))
  .map(({ text }) => text);

describe.each(LANGUAGES)('in the language %s, the bundled fonts have the glyphs of', (language) => {
  test('every message', () => {
    const texts = Object.values(getMessages(language));

    expect(listMissingGlyphs(renderTexts(texts, language))).toEqual([]);
  });

  test('every printable ASCII character', () => {
    const text = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));

    expect(listMissingGlyphs(renderTexts([text], language))).toEqual([]);
  });

  test('every other character in the code', () => {
    expect(listMissingGlyphs(renderTexts(sourceTexts, language))).toEqual([]);
  });

  test('phrase text with a retroflex and a dental ta', () => {
    const text = formatTiles([createTile(['ki', 'ṭa', 'ki', 'ta'])]);

    expect(listMissingGlyphs(renderTexts([text], language))).toEqual([]);
  });

  test('a date in every month', () => {
    const texts = Array.from({ length: 12 }, (_, monthIndex) =>
      formatDate(new Date(2027, monthIndex, 15).toISOString(), language),
    );

    expect(listMissingGlyphs(renderTexts(texts, language))).toEqual([]);
  });
});
