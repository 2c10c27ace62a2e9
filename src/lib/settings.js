import { z } from 'zod';
import { MAX_VOLUME } from '../constants/limits';
import { DRONE_PITCHES } from '../constants/music';
import { LANGUAGES } from './languages';

export const HAND_SIZES = ['s', 'm', 'l'];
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
