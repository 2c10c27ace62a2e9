import { z } from 'zod';
import { MAX_VOLUME } from '../constants/limits';
import { DRONE_PITCHES } from '../constants/music';

export const HAND_SIZES = ['s', 'm', 'l'];
export const LANGUAGES = ['en', 'ta', 'hi'];
/** The screens that Resume can return to. */
export const RESUMABLE_ROUTE_NAMES = ['Practice', 'LessonPlayer'];

/** The Carnatic name of each drone pitch. */
export const KATTAI_NAMES = {
  C: '1',
  'C#': '1½',
  D: '2',
  'D#': '2½',
  E: '3',
  F: '4',
  'F#': '4½',
  G: '5',
  'G#': '5½',
  A: '6',
  'A#': '6½',
  B: '7',
};

/** The Settings field that holds each layer's volume. */
export const VOLUME_FIELDS = {
  click: 'clickVol',
  voice: 'voiceVol',
  tabla: 'tablaVol',
  drone: 'droneVol',
};

const volumeSchema = z.int().min(0).max(MAX_VOLUME);

export const settingsSchema = z.object({
  clickVol: volumeSchema,
  voiceVol: volumeSchema,
  tablaVol: volumeSchema,
  droneVol: volumeSchema,
  dronePitch: z.enum(DRONE_PITCHES),
  reverbOn: z.boolean(),
  handSize: z.enum(HAND_SIZES),
  hapticOn: z.boolean(),
  // null follows the device language.
  language: z.enum(LANGUAGES).nullable(),
  lastScreen: z.enum(RESUMABLE_ROUTE_NAMES).nullable(),
});

export const DEFAULT_SETTINGS = {
  clickVol: 60,
  voiceVol: 85,
  tablaVol: 80,
  droneVol: 50,
  dronePitch: 'C',
  reverbOn: true,
  handSize: 'm',
  hapticOn: false,
  language: null,
  lastScreen: null,
};

/** Returns the first supported language among the device's `locales`, or English. */
export function findDeviceLanguage(locales) {
  const languageCodes = locales.map((locale) => locale.languageCode);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? 'en';
}

/**
 * Returns `ta` if `text` has Tamil letters, `hi` if it has Devanagari, `en` if it has
 * transliteration letters such as "ṭ", and otherwise null.
 */
export function findScriptLanguage(text) {
  if (/[\u0B80-\u0BFF]/.test(text)) return 'ta';
  if (/[\u0900-\u097F]/.test(text)) return 'hi';
  return /[\u1E00-\u1EFF]/.test(text) ? 'en' : null;
}
