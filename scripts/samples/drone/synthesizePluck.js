// Additive model of one tambura string. The string grazes the curved bridge (jawari) once a period,
// which moves energy into a band of high partials. The band falls as the string loses amplitude.
import {
  applyFades,
  computeRamp,
  convertDbToGain,
  interpolateLinear,
  SAMPLE_RATE,
} from '../dsp/signal';

// Pairs of frequency (Hz) and level (dB), fitted to the octave bands of a real tambura.
const BODY_RESPONSE = [
  [50, -14],
  [125, -2.5],
  [250, -1],
  [350, 0],
  [500, 8.5],
  [750, -4],
  [1000, -5],
  [2000, -8],
  [3000, -15],
  [5600, -16],
  [9000, -19],
  [11000, -33],
];
const MAX_PARTIAL_HZ = BODY_RESPONSE.at(-1)[0];
const BODY_RIPPLE_DB = 2.5;

const JAWARI_END_HZ = 450;
const JAWARI_RISE_SECONDS = 0.16;
// The main band and two weaker ones that fall with it, at multiples of its centre frequency.
const JAWARI_BANDS = [
  { ratio: 1, gain: 9, widthOctaves: 0.2 },
  { ratio: 2.3, gain: 3.5, widthOctaves: 0.14 },
  { ratio: 3.8, gain: 2.5, widthOctaves: 0.12 },
];

const DECAY_DB_PER_SECOND = 3;
const DECAY_DB_PER_SECOND_PER_KHZ = 0.4;
// Stiffness spreads each period's pulse into a chirp that lasts this fraction of the period.
const DISPERSION_PERIODS = 1.5;
// The low partials, which carry the pitch, keep their phase from pluck to pluck.
const PHASE_JITTER_RAMP_HZ = [400, 2000];
const MODULATION_DEPTH = 0.3;
const ATTACK_MS = 8;
const DAMPING_MS = 90;
const CONTROL_PERIOD_FRAMES = 96;

function getBodyGain(frequencyHz) {
  const upperIndex = BODY_RESPONSE.findIndex(([pointHz]) => pointHz >= frequencyHz);
  const [[lowHz, lowDb], [highHz, highDb]] = BODY_RESPONSE.slice(upperIndex - 1);
  const fraction = Math.log(frequencyHz / lowHz) / Math.log(highHz / lowHz);
  // Two incommensurate ripples stand for the dense resonances of the soundboard.
  const ripple = Math.sin(frequencyHz / 71) + Math.sin(frequencyHz / 163);
  const rippleDb = BODY_RIPPLE_DB * ripple * computeRamp(frequencyHz, 500, 2500);
  return convertDbToGain(interpolateLinear(lowDb, highDb, fraction) + rippleDb);
}

function getJawariGain(frequencyHz, seconds, { jawariStartHz, jawariFallSeconds }) {
  const remainingFraction = Math.exp(-seconds / jawariFallSeconds);
  const centerHz = JAWARI_END_HZ * (jawariStartHz / JAWARI_END_HZ) ** remainingFraction;
  const bandGain = JAWARI_BANDS.reduce((sum, { ratio, gain, widthOctaves }) => {
    const distance = Math.log2(frequencyHz / (ratio * centerHz)) / widthOctaves;
    return sum + gain * Math.exp(-0.5 * distance ** 2);
  }, 0);
  return 1 + bandGain * computeRamp(seconds, 0, JAWARI_RISE_SECONDS);
}

/** Returns the amplitude of one partial as a function of the seconds since the pluck. */
function createPartialEnvelope(frequencyHz, pluck, getRandom) {
  const gain = getBodyGain(frequencyHz) * convertDbToGain(pluck.levelDb);
  const decayDbPerSecond = DECAY_DB_PER_SECOND + (DECAY_DB_PER_SECOND_PER_KHZ * frequencyHz) / 1000;
  // A fingertip excites only low partials; the bridge builds up the others.
  const riseSeconds = JAWARI_RISE_SECONDS * Math.min(1, frequencyHz / 5000);
  // The partials exchange energy at the bridge, so each one fluctuates at its own slow rate.
  const modulationHz = 0.9 + 0.6 * getRandom();
  const modulationPhase = Math.PI * getRandom();
  return (seconds) =>
    gain *
    computeRamp(seconds, 0, riseSeconds) *
    convertDbToGain(-decayDbPerSecond * seconds) *
    getJawariGain(frequencyHz, seconds, pluck) *
    (1 + MODULATION_DEPTH * Math.sin(2 * Math.PI * modulationHz * seconds + modulationPhase));
}

function addPartial(output, frequencyHz, phase, getAmplitude) {
  const radiansPerFrame = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
  for (let startFrame = 0; startFrame < output.length; startFrame += CONTROL_PERIOD_FRAMES) {
    const endFrame = Math.min(output.length, startFrame + CONTROL_PERIOD_FRAMES);
    let amplitude = getAmplitude(startFrame / SAMPLE_RATE);
    const step = (getAmplitude(endFrame / SAMPLE_RATE) - amplitude) / (endFrame - startFrame);
    for (let frameIndex = startFrame; frameIndex < endFrame; frameIndex += 1) {
      output[frameIndex] += amplitude * Math.sin(radiansPerFrame * frameIndex + phase);
      amplitude += step;
    }
  }
}

/**
 * Synthesizes one string from its pluck until the finger damps it. `pluck` is
 * `{ fundamentalHz, durationSeconds, levelDb, jawariStartHz, jawariFallSeconds }`.
 */
export function synthesizePluck(pluck, getRandom) {
  const output = new Float32Array(Math.round(pluck.durationSeconds * SAMPLE_RATE));
  const partialCount = Math.floor(MAX_PARTIAL_HZ / pluck.fundamentalHz);
  for (let harmonic = 1; harmonic <= partialCount; harmonic += 1) {
    const frequencyHz = harmonic * pluck.fundamentalHz;
    const chirpPhase = (Math.PI * DISPERSION_PERIODS * harmonic ** 2) / partialCount;
    const phase = chirpPhase + getRandom() * computeRamp(frequencyHz, ...PHASE_JITTER_RAMP_HZ);
    addPartial(output, frequencyHz, phase, createPartialEnvelope(frequencyHz, pluck, getRandom));
  }
  return applyFades(output, ATTACK_MS, DAMPING_MS);
}
