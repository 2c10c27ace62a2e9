import { createRandomGenerator } from '../dsp/random';
import { applyGain, measureRmsDb, SAMPLE_RATE } from '../dsp/signal';
import { synthesizePluck } from './synthesizePluck';

const A2_HZ = 110;
// A#2, C#3, E3 and G3: every pitch from A2 to G#3 is at most one semitone from a loop.
const LOOP_SEMITONES = [1, 4, 7, 10];
const ROUND_SECONDS = 3.7;
const ROUND_COUNT = 2;
const LEVEL_DB = -19;

// Pa, Sa, Sa and low Sa. The two Sa strings are detuned, so that their high partials beat slowly.
const STRINGS = [
  {
    ratio: 3 / 4,
    detuneCents: 0,
    pluckSeconds: 0,
    levelDb: -1,
    jawariStartHz: 2300,
    jawariFallSeconds: 1.8,
  },
  {
    ratio: 1,
    detuneCents: 0.6,
    pluckSeconds: 1,
    levelDb: 0,
    jawariStartHz: 2900,
    jawariFallSeconds: 2.6,
  },
  {
    ratio: 1,
    detuneCents: -0.6,
    pluckSeconds: 1.6,
    levelDb: 0,
    jawariStartHz: 2600,
    jawariFallSeconds: 2.2,
  },
  {
    ratio: 1 / 2,
    detuneCents: 0,
    pluckSeconds: 2.2,
    levelDb: -4,
    jawariStartHz: 1700,
    jawariFallSeconds: 0.55,
  },
];
// A string is silent from the moment the finger lands on it until the next pluck.
const DAMPED_SECONDS = 0.3;
const LEVEL_VARIATION_DB = 0.8;
const JAWARI_VARIATION = 0.1;

function createPluck(string, saHz, getRandom) {
  return {
    fundamentalHz: saHz * string.ratio * 2 ** (string.detuneCents / 1200),
    durationSeconds: ROUND_SECONDS - DAMPED_SECONDS,
    levelDb: string.levelDb + LEVEL_VARIATION_DB * getRandom(),
    jawariStartHz: string.jawariStartHz * (1 + JAWARI_VARIATION * getRandom()),
    jawariFallSeconds: string.jawariFallSeconds * (1 + JAWARI_VARIATION * getRandom()),
  };
}

function roundToPeriodFrames(seconds, frequencyHz) {
  return Math.round((Math.round(seconds * frequencyHz) / frequencyHz) * SAMPLE_RATE);
}

/**
 * A pluck that rings past the end of the loop wraps to its start, so the loop has no seam. The loop
 * and each pluck's start are whole periods of the strings: a phase jump would shift the pitch that
 * a tuner reads.
 */
function synthesizeLoop(saHz, getRandom) {
  const commonFundamentalHz = saHz / 4;
  const loop = new Float32Array(
    roundToPeriodFrames(ROUND_COUNT * ROUND_SECONDS, commonFundamentalHz),
  );
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    for (const string of STRINGS) {
      const startSeconds = roundIndex * ROUND_SECONDS + string.pluckSeconds;
      const startFrame = roundToPeriodFrames(startSeconds, saHz * string.ratio);
      synthesizePluck(createPluck(string, saHz, getRandom), getRandom).forEach((value, index) => {
        loop[(startFrame + index) % loop.length] += value;
      });
    }
  }
  return applyGain(loop, LEVEL_DB - measureRmsDb(loop));
}

export function buildDroneSamples() {
  return LOOP_SEMITONES.map((semitones, index) => {
    const pitchHz = A2_HZ * 2 ** (semitones / 12);
    const signal = synthesizeLoop(pitchHz, createRandomGenerator(semitones));
    return { layer: 'drone', name: 'tambura', variant: index + 1, signal, onsetMs: 0, pitchHz };
  });
}
