import { formatNadaiName, formatSyllables, formatTalaName, joinLabels } from '../labels';
import { truncateName } from '../names';
import { getTala } from '../talas';
import { countTotalUnits, getLandingGrid } from './phrase';
import { getTileSteps } from './tiles';
import {
  countWaitPulses,
  findLanding,
  measureSpan,
  measureTargetDistance,
  schedulePhrase,
} from './timing';

// Each function that takes `t` takes i18next's translation function.

const FRACTION_GLYPHS = { '1/2': '½', '1/3': '⅓', '2/3': '⅔', '1/4': '¼', '3/4': '¾' };
const MAX_QUOTED_LENGTH = 30;

function findGreatestCommonDivisor(first, second) {
  return second === 0 ? first : findGreatestCommonDivisor(second, first % second);
}

/** Returns the part of a fraction below 1, in lowest terms: "3/4" for 30/8. */
function formatFractionalPart(numerator, denominator) {
  const divisor = findGreatestCommonDivisor(numerator, denominator);
  return `${(numerator % denominator) / divisor}/${denominator / divisor}`;
}

/** Returns a fraction that is not whole as a mixed number, such as "3¾" or "6+3/16". */
function formatMixedNumber(numerator, denominator) {
  const fraction = formatFractionalPart(numerator, denominator);
  const wholePart = Math.floor(numerator / denominator) || '';
  if (FRACTION_GLYPHS[fraction]) return `${wholePart}${FRACTION_GLYPHS[fraction]}`;
  // With a space, "6 3/16" reads as 63/16 in small type.
  return wholePart ? `${wholePart}+${fraction}` : fraction;
}

/** `unit` is `beat` or `cycle`. */
function formatDuration(t, unit, numerator, denominator) {
  const count = numerator / denominator;
  if (Number.isInteger(count)) return t(`music.${unit}Count`, { count });
  if (count === 0.5) return t(`explorer.span.${unit}.half`);
  // The beats beside it are exact, and "2+69/145 cycles" is hard to read.
  const hasGlyph = formatFractionalPart(numerator, denominator) in FRACTION_GLYPHS;
  if (unit === 'cycle' && count > 1 && !hasGlyph) {
    return t('explorer.span.cycle.over', { count: Math.floor(count) });
  }
  const number = formatMixedNumber(numerator, denominator);
  return t(`explorer.span.${unit}.${count < 1 ? 'fraction' : 'mixed'}`, { number });
}

/** Returns the cycles and beats from the start of `phrase` to its landing. */
export function formatSpan(t, phrase) {
  const { numerator, denominator } = measureSpan(schedulePhrase(phrase));
  return joinLabels(
    formatDuration(t, 'cycle', numerator, denominator * getTala(phrase).beats),
    formatDuration(t, 'beat', numerator, denominator),
  );
}

export function formatTotalUnits(t, phrase) {
  const units = t('explorer.unitCount', { count: countTotalUnits(phrase) });
  return phrase.repeatCount > 1 ? `${units} × ${phrase.repeatCount}` : units;
}

function formatPhraseTala(t, { talaId, kalai }) {
  const name = formatTalaName(t, talaId);
  return kalai === 2 ? joinLabels(name, t('music.twoKalai')) : name;
}

export function formatPhraseSetup(t, phrase) {
  return joinLabels(
    formatPhraseTala(t, phrase),
    formatNadaiName(t, phrase.nadai),
    t(`music.shortSpeeds.${phrase.speed}`),
  );
}

export function formatPhraseSummary(t, phrase) {
  return joinLabels(
    formatPhraseTala(t, phrase),
    formatNadaiName(t, phrase.nadai),
    formatTotalUnits(t, phrase),
    t('playback.tempoValue', { tempoBpm: phrase.tempoBpm }),
  );
}

export function formatDefaultName(t, phrase) {
  return truncateName(joinLabels(formatTalaName(t, phrase.talaId), formatTotalUnits(t, phrase)));
}

/** Returns "beat 5" or "beat 2, pulse 3" for the pulse `offsetPulses` after samam. */
export function formatCyclePosition(t, offsetPulses, { pulsesPerBeat }) {
  const beatNumber = Math.floor(offsetPulses / pulsesPerBeat) + 1;
  const pulseNumber = (offsetPulses % pulsesPerBeat) + 1;
  const key = pulseNumber === 1 ? 'explorer.position.beat' : 'explorer.position.pulse';
  return t(key, { beatNumber, pulseNumber });
}

/** Returns `{ isOnTarget, title, detail }`: where `phrase` lands, its miss and its silent waits. */
export function describeLanding(t, phrase) {
  const schedule = schedulePhrase(phrase);
  const distance = measureTargetDistance(phrase, schedule);
  const waitPulses = countWaitPulses(phrase, schedule);
  const { offsetPulses } = findLanding(phrase, schedule);
  const position = formatCyclePosition(t, offsetPulses, getLandingGrid(phrase));
  const targetKey = `explorer.landing.${phrase.eduppuPulses > 0 ? 'eduppu' : 'samam'}`;
  const isOnTarget = distance === 0;

  const sentences = [];
  if (!isOnTarget) {
    const direction = distance > 0 ? 'short' : 'past';
    sentences.push(t(`${targetKey}.${direction}`, { count: Math.abs(distance) }));
  }
  if (waitPulses > 0) sentences.push(t('explorer.landing.wait', { count: waitPulses }));
  return {
    isOnTarget,
    title: t(isOnTarget ? `${targetKey}.onTarget` : 'explorer.landing.offTarget', { position }),
    detail: sentences.join(' ') || null,
  };
}

/** Returns the syllables of `tile`, or the word for a silent rest. */
export function formatTileText(t, tile) {
  const isSilent = tile.kind === 'rest' && !tile.steps;
  return isSilent ? t('explorer.tile.rest') : formatSyllables(t, getTileSteps(tile));
}

/** Returns the text that marks the nadai change of `tile` and its wait for a beat, or null. */
export function formatTileNadai(t, { nadai }, waitPulses) {
  const parts = [
    nadai && formatNadaiName(t, nadai),
    waitPulses > 0 && t('explorer.tile.wait', { pulseCount: waitPulses }),
  ];
  return joinLabels(...parts.filter(Boolean)) || null;
}

/** Returns the message of a PhraseTextError. */
export function formatTextError(t, { code, details }) {
  const { text = '' } = details;
  const quotedText =
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return t(`explorer.textErrors.${code}`, { ...details, text: quotedText });
}
