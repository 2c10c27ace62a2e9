import { z } from 'zod';
import { MAX_TILE_COUNT } from '../../constants/limits';
import { countPulsesPerBeat, DEFAULT_ENGINE_CONFIG, engineConfigSchema } from '../engineConfig';
import { sumNumbers } from '../numbers';
import { getTala } from '../talas';
import { parseWithSchema } from '../validation';
import { tileSchema } from './tiles';

/** The `repeatCount` of each ending. */
export const REPEAT_COUNTS = { loop: null, once: 1, thrice: 3 };

// Exceeds every cycle: the engine allows 64 beats of 18 pulses.
const MAX_OFFSET_PULSES = 64 * 18;
const offsetSchema = z.int().min(0).max(MAX_OFFSET_PULSES).default(0);

export const phraseSchema = engineConfigSchema
  .pick({
    talaId: true,
    kalai: true,
    nadai: true,
    speed: true,
    tempoBpm: true,
    sound: true,
    droneOn: true,
  })
  .extend({
    items: z.array(tileSchema).max(MAX_TILE_COUNT),
    speed: engineConfigSchema.shape.speed.default('first'),
    sound: engineConfigSchema.shape.sound.default('voice'),
    droneOn: z.boolean().default(false),
    isPhraseDoubled: z.boolean().default(true),
    // Pulses from samam to the start, in the phrase's own nadai.
    startOffsetPulses: offsetSchema,
    // Pulses from samam to the landing target, in the closing nadai.
    eduppuPulses: offsetSchema,
    repeatCount: z.literal(Object.values(REPEAT_COUNTS)).default(null),
    hasCountIn: z.boolean().default(false),
  });

/** Returns a valid phrase: missing `fields` take their defaults and unknown ones are dropped. */
export function createPhrase(fields) {
  return parseWithSchema(phraseSchema, { ...DEFAULT_ENGINE_CONFIG, items: [], ...fields });
}

export function hasRoomForTiles({ items }, tileCount) {
  return items.length + tileCount <= MAX_TILE_COUNT;
}

/** Returns how often one pass recites the tiles: twice in doubled second speed, otherwise once. */
export function countRecitationsPerPass({ speed, isPhraseDoubled }) {
  return speed === 'second' && isPhraseDoubled ? 2 : 1;
}

/** Returns the units of one pass. */
export function countTotalUnits(phrase) {
  return sumNumbers(phrase.items.map((tile) => tile.units)) * countRecitationsPerPass(phrase);
}

/** Returns the nadai of the last tile. */
export function getClosingNadai({ items, nadai }) {
  return items.findLast((tile) => tile.nadai)?.nadai ?? nadai;
}

function createGrid(phrase, nadai) {
  const pulsesPerBeat = countPulsesPerBeat({ nadai, speed: phrase.speed });
  return { pulsesPerBeat, pulsesPerCycle: pulsesPerBeat * getTala(phrase).beats };
}

/** Returns the `{ pulsesPerBeat, pulsesPerCycle }` in which `startOffsetPulses` counts. */
export function getStartGrid(phrase) {
  return createGrid(phrase, phrase.nadai);
}

/** Returns the `{ pulsesPerBeat, pulsesPerCycle }` in which `eduppuPulses` and the landing count. */
export function getLandingGrid(phrase) {
  return createGrid(phrase, getClosingNadai(phrase));
}

function convertOffset(offsetPulses, sourceGrid, targetGrid) {
  const pulseCount = (offsetPulses * targetGrid.pulsesPerBeat) / sourceGrid.pulsesPerBeat;
  return Math.round(pulseCount) % targetGrid.pulsesPerCycle;
}

/**
 * Returns `phrase` with `changes`. Unless `changes` sets them, the start and the eduppu keep their
 * time after samam, on the nearest pulse within the cycle.
 */
export function updatePhrase(phrase, changes) {
  const changedPhrase = { ...phrase, ...changes };
  return {
    ...phrase,
    startOffsetPulses: convertOffset(
      phrase.startOffsetPulses,
      getStartGrid(phrase),
      getStartGrid(changedPhrase),
    ),
    eduppuPulses: convertOffset(
      phrase.eduppuPulses,
      getLandingGrid(phrase),
      getLandingGrid(changedPhrase),
    ),
    ...changes,
  };
}
