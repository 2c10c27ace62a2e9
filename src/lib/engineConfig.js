import { z } from 'zod';
import { MAX_PHRASE_LENGTH, MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../constants/limits';
import { KALAIS, NADAIS, PHRASE_MODES, SOUNDS, SPEEDS } from '../constants/music';
import { TALA_IDS } from './talas';

export const engineConfigSchema = z.object({
  talaId: z.enum(TALA_IDS, 'Unknown tala'),
  kalai: z.literal(KALAIS).default(1),
  nadai: z.literal(NADAIS),
  phraseLength: z.int().min(1).max(MAX_PHRASE_LENGTH),
  phraseMode: z.enum(PHRASE_MODES),
  speed: z.enum(SPEEDS),
  tempoBpm: z.int().min(MIN_TEMPO_BPM).max(MAX_TEMPO_BPM),
  sound: z.enum(SOUNDS),
  droneOn: z.boolean(),
});

export const DEFAULT_ENGINE_CONFIG = {
  talaId: 'adi',
  kalai: 1,
  nadai: 4,
  phraseLength: 4,
  phraseMode: 'resetPerBeat',
  speed: 'first',
  tempoBpm: 60,
  sound: 'voice',
  droneOn: false,
};

export function countPulsesPerBeat({ nadai, speed }) {
  return speed === 'second' ? nadai * 2 : nadai;
}

const MAX_READABLE_PULSES_PER_SECOND = 10;

/** True when syllables pass too quickly to be read one at a time. */
export function isRecitationDense(pulsesPerBeat, tempoBpm) {
  return (pulsesPerBeat * tempoBpm) / 60 > MAX_READABLE_PULSES_PER_SECOND;
}
