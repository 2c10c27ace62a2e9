import { getTala, LAGHU_BEATS } from './talas';

// Each function that takes `t` takes i18next's translation function.

export function formatNadaiName(t, nadai) {
  return t(`music.nadais.${nadai}`);
}

/** Returns the name of `nadai` for use on its own. In Tamil the bare name is an adjective. */
export function formatNadaiTitle(t, nadai) {
  return t('music.nadaiTitle', { nadaiName: formatNadaiName(t, nadai) });
}

export function formatTalaName(t, talaId) {
  const { jati, family } = getTala({ talaId });
  if (!family) return t(`music.talas.${talaId}`);
  // A jati has the name of the nadai with the same count.
  return `${formatNadaiName(t, LAGHU_BEATS[jati])} ${t(`music.families.${family}`)}`;
}

/** Returns a step in the language's script. A gap (`null`) is written as a comma. */
export function formatSyllable(t, syllable) {
  return syllable === null ? ',' : t(`music.syllables.${syllable}`);
}

export function formatSyllables(t, syllables) {
  return syllables.map((syllable) => formatSyllable(t, syllable)).join(' ');
}

export function joinLabels(...labels) {
  return labels.join(' · ');
}
