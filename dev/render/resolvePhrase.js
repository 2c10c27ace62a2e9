import { z } from 'zod';
import { createPhrase } from '../../src/lib/phrase/phrase';
import { formatTextError } from '../../src/lib/phrase/phraseLabels';
import { parsePhraseText } from '../../src/lib/phrase/text/phraseText';
import { i18n } from '../../src/locales/i18n';

const MAX_REPEAT_COUNT = 100;
const MAX_START_OFFSET_PULSES = 10_000;

export const phraseRequestSchema = z.strictObject({
  text: z.string(),
  startOffsetPulses: z.int().min(0).max(MAX_START_OFFSET_PULSES).optional(),
  repeatCount: z.int().min(1).max(MAX_REPEAT_COUNT).nullish(),
  isPhraseDoubled: z.boolean().optional(),
});

/** Returns the phrase of a request. Its fields override the settings in `text`, which override `config`. */
export function resolvePhrase(config, { text, ...fields }) {
  const { phrase, error } = parsePhraseText(text, createPhrase(config));
  if (error) throw new RangeError(`phrase.text is invalid. ${formatTextError(i18n.t, error)}`);
  return { ...phrase, ...fields };
}
