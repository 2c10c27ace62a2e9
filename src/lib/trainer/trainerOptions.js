import { z } from 'zod';
import { NADAIS } from '../../constants/music';
import { engineConfigSchema } from '../engineConfig';

export const TURN_CYCLE_COUNTS = [1, 2, 4];
export const MAX_RAMP_STEP_BPM = 20;
export const MAX_INTERVAL_CYCLES = 16;
export const MAX_TIMER_MINUTES = 90;
const MIN_LADDER_LENGTH = 2;

const intervalCyclesSchema = z.int().min(1).max(MAX_INTERVAL_CYCLES);

// An option keeps its values while it is off.
export const trainerOptionsSchema = z.object({
  countIn: z.object({ isOn: z.boolean() }),
  listenAndRepeat: z.object({
    isOn: z.boolean(),
    cycleCount: z.literal(TURN_CYCLE_COUNTS),
    isClickMuted: z.boolean(),
  }),
  tempoRamp: z.object({
    isOn: z.boolean(),
    stepBpm: z.int().min(1).max(MAX_RAMP_STEP_BPM),
    intervalCycles: intervalCyclesSchema,
    targetBpm: engineConfigSchema.shape.tempoBpm,
  }),
  nadaiLadder: z.object({
    isOn: z.boolean(),
    nadais: z.array(engineConfigSchema.shape.nadai).max(NADAIS.length),
    intervalCycles: intervalCyclesSchema,
  }),
  timer: z.object({ isOn: z.boolean(), minutes: z.int().min(1).max(MAX_TIMER_MINUTES) }),
});

export const DEFAULT_TRAINER_OPTIONS = {
  countIn: { isOn: false },
  listenAndRepeat: { isOn: false, cycleCount: 1, isClickMuted: false },
  tempoRamp: { isOn: false, stepBpm: 4, intervalCycles: 2, targetBpm: 100 },
  nadaiLadder: { isOn: false, nadais: [4, 3, 5, 7, 9], intervalCycles: 2 },
  timer: { isOn: false, minutes: 10 },
};

/** True when the ladder is on and has enough nadais to change between. */
export function isLadderActive({ isOn, nadais }) {
  return isOn && nadais.length >= MIN_LADDER_LENGTH;
}

/** Returns the names of the options that are on. */
export function listEnabledOptions(trainerOptions) {
  return Object.keys(trainerOptions).filter((name) => trainerOptions[name].isOn);
}
