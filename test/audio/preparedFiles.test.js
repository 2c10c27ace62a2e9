import { readdirSync } from 'node:fs';
import path from 'node:path';
import syllables from '../../data/syllables.json';
import {
  computeRange,
  computeSpectrum,
  measureBandEnergyDb,
  measureEnergyDb,
  measurePeak,
  measureResidualDb,
  measureVowelOnsetSeconds,
  sliceSeconds,
} from './measurements';
import { PROJECT_DIRECTORY, readSamples } from './readSamples';

const SAMPLES = readSamples();
const SYLLABLE_IDS = syllables.map(({ id }) => id);
const STROKE_NAMES = [
  ...new Set(syllables.flatMap((entry) => [...entry.tablaStrokes, ...entry.accentedTablaStrokes])),
];
const VARIED_SOUNDS = [
  ...SYLLABLE_IDS.map((name) => ['voice', name]),
  ...STROKE_NAMES.map((name) => ['tabla', name]),
];

const getLayerSamples = (layer) => SAMPLES.filter((sample) => sample.layer === layer);
const getVariants = (layer, name) =>
  getLayerSamples(layer).filter((sample) => sample.name === name);
const getIds = (samples) => samples.map(({ id }) => id);
const sliceFirst100Ms = ({ signal, onsetSeconds }) =>
  sliceSeconds(signal, onsetSeconds, onsetSeconds + 0.1);
const measureSpeakerBandDb = (sample) =>
  measureBandEnergyDb(computeSpectrum(sliceFirst100Ms(sample)), 700, 4000);
const listPairs = (items) =>
  items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));

describe('the sample files', () => {
  test('are exactly those that the manifest lists', () => {
    const files = readdirSync(path.join(PROJECT_DIRECTORY, 'assets/samples'), { recursive: true });

    expect(files.filter((file) => file.endsWith('.wav')).sort()).toEqual(
      SAMPLES.map(({ file }) => path.normalize(file)).sort(),
    );
  });

  test('are mono 16-bit PCM at 48 kHz', () => {
    for (const { format } of SAMPLES) {
      expect(format).toMatchObject({
        audioFormat: 1,
        numChannels: 1,
        bitsPerSample: 16,
        sampleRate: 48000,
      });
    }
  });

  test('total at most 6 MB', () => {
    expect(SAMPLES.reduce((sum, { byteCount }) => sum + byteCount, 0)).toBeLessThanOrEqual(6e6);
  });

  test('peak below full scale', () => {
    expect(getIds(SAMPLES.filter(({ signal }) => measurePeak(signal) > 0.9))).toEqual([]);
  });

  test('start and end at zero, except for the loops', () => {
    const oneShots = SAMPLES.filter(({ layer }) => layer !== 'drone');

    expect(getIds(oneShots.filter(({ signal }) => signal[0] !== 0 || signal.at(-1) !== 0))).toEqual(
      [],
    );
  });

  test('have onsets of at most 30 ms', () => {
    expect(getIds(SAMPLES.filter(({ onsetSeconds }) => onsetSeconds > 0.03))).toEqual([]);
  });
});

describe.each(VARIED_SOUNDS)('%s "%s"', (layer, name) => {
  const variants = getVariants(layer, name);

  test('has four variants', () => {
    expect(variants.map(({ variant }) => variant)).toEqual([1, 2, 3, 4]);
  });

  test('has variants that differ by more than a gain', () => {
    const residualsDb = listPairs(variants).map(([first, second]) =>
      measureResidualDb(first.signal, second.signal),
    );

    expect(Math.min(...residualsDb)).toBeGreaterThan(-25);
  });

  test('has variants within 1 dB of each other in level', () => {
    expect(computeRange(variants.map(sliceFirst100Ms).map(measureEnergyDb))).toBeLessThan(1);
  });
});

describe('the voice', () => {
  test.each(SYLLABLE_IDS)('stores the vowel onsets of "%s" within 4 ms', (syllableId) => {
    const errorsSeconds = getVariants('voice', syllableId).map(
      ({ signal, onsetSeconds }) => measureVowelOnsetSeconds(signal) - onsetSeconds,
    );

    expect(measurePeak(errorsSeconds)).toBeLessThan(0.004);
  });

  test('keeps all syllables within 7 dB in the band of a phone speaker', () => {
    expect(computeRange(getLayerSamples('voice').map(measureSpeakerBandDb))).toBeLessThan(7);
  });
});

describe('the tabla', () => {
  test('has a pitch for its ringing strokes only', () => {
    const tunedSamples = getLayerSamples('tabla').filter(({ pitchHz }) => pitchHz !== null);

    expect([...new Set(tunedSamples.map(({ name }) => name))]).toEqual(['na', 'tin']);
  });

  test('keeps all strokes within 10 dB in the band of a phone speaker', () => {
    expect(computeRange(getLayerSamples('tabla').map(measureSpeakerBandDb))).toBeLessThan(10);
  });
});

describe('the clicks', () => {
  const clicks = getLayerSamples('click');

  /** Returns the share of the energy in each third-octave band from 1 to 10 kHz. */
  function measureBandShares({ signal }) {
    const spectrum = computeSpectrum(signal);
    return Array.from({ length: 10 }, (_, index) => {
      const lowHz = 1000 * 2 ** (index / 3);
      const bandDb = measureBandEnergyDb(spectrum, lowHz, lowHz * 2 ** (1 / 3));
      return 10 ** ((bandDb - measureEnergyDb(signal)) / 10);
    });
  }

  test('fall in energy from samam to the beat without a gesture', () => {
    const sorted = [...clicks].sort(
      (first, second) => measureEnergyDb(second.signal) - measureEnergyDb(first.signal),
    );

    expect(sorted.map(({ name }) => name)).toEqual(['samam', 'clap', 'wave', 'finger', 'none']);
  });

  test('have spectra that overlap by less than two thirds', () => {
    const overlaps = listPairs(clicks.map(measureBandShares)).map(([first, second]) =>
      first.reduce((sum, share, index) => sum + Math.min(share, second[index]), 0),
    );

    expect(Math.max(...overlaps)).toBeLessThan(2 / 3);
  });
});
