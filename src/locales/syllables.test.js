import { createPhraseFromText } from '../../test/phrases';
import { formatSyllable, formatSyllables } from '../lib/labels';
import { LANGUAGES } from '../lib/languages';
import { getTileSteps } from '../lib/phrase/tiles';
import { SYLLABLE_IDS } from '../lib/syllables';
import { i18n } from './i18n';

function parseSyllables(text) {
  return createPhraseFromText(text).items.flatMap(getTileSteps);
}

describe.each(LANGUAGES)('in the language %s', (language) => {
  const t = i18n.getFixedT(language);

  test.each(SYLLABLE_IDS)('the written form of %s parses as that syllable', (syllable) => {
    expect(parseSyllables(formatSyllable(t, syllable))).toEqual([syllable]);
  });

  test('a line of all the syllables parses as those syllables', () => {
    expect(parseSyllables(formatSyllables(t, SYLLABLE_IDS))).toEqual(SYLLABLE_IDS);
  });
});
