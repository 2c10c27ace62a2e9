import {
  applyHannWindow,
  computeCents,
  computeSpectrum,
  findPeakFrequencyHz,
  measureBandEnergyDb,
  measurePeak,
  SAMPLE_RATE,
} from './measurements';
import { renderAudio, sliceAudio } from './renderAudio';

const SA_FREQUENCIES_HZ = {
  A: 110,
  'A#': 116.541,
  B: 123.471,
  C: 130.813,
  'C#': 138.591,
  D: 146.832,
  'D#': 155.563,
  E: 164.814,
  F: 174.614,
  'F#': 184.997,
  G: 195.998,
  'G#': 207.652,
};

// The share of the energy in each octave band of a real tambura with Sa at 138.6 Hz.
const REAL_TAMBURA_BANDS = [
  { centerHz: 125, shareDb: -23 },
  { centerHz: 250, shareDb: -19 },
  { centerHz: 500, shareDb: -3 },
  { centerHz: 1000, shareDb: -7 },
  { centerHz: 2000, shareDb: -7 },
  { centerHz: 4000, shareDb: -16 },
  { centerHz: 8000, shareDb: -20 },
];

/** Returns the error of the strongest partial within a semitone of `expectedHz`. */
function measureErrorCents(signal, expectedHz) {
  const spectrum = computeSpectrum(applyHannWindow(signal));
  const partialHz = findPeakFrequencyHz(spectrum, expectedHz / 1.06, expectedHz * 1.06);
  return Math.abs(computeCents(partialHz, expectedHz));
}

describe.each(Object.entries(SA_FREQUENCIES_HZ))('with drone pitch %s', (dronePitch, saHz) => {
  let drone;
  beforeAll(async () => {
    const audio = await renderAudio({
      config: { droneOn: true },
      settings: { dronePitch, clickVol: 0, voiceVol: 0 },
      durationSeconds: 8,
    });
    drone = sliceAudio(audio, 0.4, 7.8);
  });

  test("the drone's Sa is within 2 cents", () => {
    expect(measureErrorCents(drone, saHz)).toBeLessThan(2);
  });

  test("the drone's octave bands are within 6 dB of a real tambura's", () => {
    const spectrum = computeSpectrum(drone);
    const totalDb = measureBandEnergyDb(spectrum, 0, SAMPLE_RATE / 2);

    const errorsDb = REAL_TAMBURA_BANDS.map(({ centerHz, shareDb }) => {
      const bandDb = measureBandEnergyDb(spectrum, centerHz / Math.SQRT2, centerHz * Math.SQRT2);
      return bandDb - totalDb - shareDb;
    });

    expect(measurePeak(errorsDb)).toBeLessThan(6);
  });

  // The drum's Sa is the octave of the drone's that is nearest to its recorded 280 Hz.
  const drumSaHz = dronePitch === 'G#' ? saHz : 2 * saHz;

  test.each([
    { stroke: 'na', pulseSeconds: 0, harmonic: 3 },
    { stroke: 'tin', pulseSeconds: 0.5, harmonic: 2 },
  ])("the tabla's $stroke rings within 5 cents of Sa", async ({ pulseSeconds, harmonic }) => {
    const audio = await renderAudio({
      config: { sound: 'tabla' },
      settings: { dronePitch, clickVol: 0, reverbOn: false },
      durationSeconds: 8,
    });

    const errorsCents = Array.from({ length: 8 }, (_, beatIndex) => {
      const ring = sliceAudio(
        audio,
        beatIndex + pulseSeconds + 0.03,
        beatIndex + pulseSeconds + 0.24,
      );
      return measureErrorCents(ring, harmonic * drumSaHz);
    });

    expect(Math.max(...errorsCents)).toBeLessThan(5);
  });
});
