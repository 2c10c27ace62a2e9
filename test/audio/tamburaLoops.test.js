import {
  applyHannWindow,
  computeRange,
  computeSpectrum,
  measureBandEnergyDb,
  measureWindowLevelsDb,
  SAMPLE_RATE,
  sliceSeconds,
} from './measurements';
import { readSamples } from './readSamples';

const LOOPS = readSamples().filter(({ layer }) => layer === 'drone');
const PA_PLUCK_SECONDS = 0;
const LOW_SA_PLUCK_SECONDS = 2.2;

function computeSpectrumAt(signal, centerSeconds, windowSeconds) {
  const startSeconds = centerSeconds - windowSeconds / 2;
  return computeSpectrum(
    applyHannWindow(sliceSeconds(signal, startSeconds, startSeconds + windowSeconds)),
  );
}

/** Considers only harmonics that are coprime to 6: no other string shares those of Pa or low Sa. */
function findStrongestHarmonicHz(signal, fundamentalHz, seconds) {
  const spectrum = computeSpectrumAt(signal, seconds, 0.2);
  const harmonicsHz = [...Array(50).keys()]
    .filter((harmonic) => harmonic % 2 !== 0 && harmonic % 3 !== 0)
    .map((harmonic) => harmonic * fundamentalHz);
  const energiesDb = harmonicsHz.map((harmonicHz) =>
    measureBandEnergyDb(spectrum, harmonicHz - 10, harmonicHz + 10),
  );
  return harmonicsHz[energiesDb.indexOf(Math.max(...energiesDb))];
}

describe.each(LOOPS)('$id', ({ signal, pitchHz }) => {
  test('adds no broadband click where it wraps', () => {
    const repeated = new Float32Array(2 * signal.length);
    repeated.set(signal);
    repeated.set(signal, signal.length);
    const seamSeconds = signal.length / SAMPLE_RATE;
    // The partials end at 11 kHz, so this band holds only quantization noise and discontinuities.
    const measureClickBandDb = (seconds) =>
      measureBandEnergyDb(computeSpectrumAt(repeated, seconds, 0.01), 15000, 24000);

    expect(measureClickBandDb(seamSeconds) - measureClickBandDb(seamSeconds - 0.1)).toBeLessThan(3);
  });

  test('stays within 8 dB in level', () => {
    expect(computeRange(measureWindowLevelsDb(signal, 0.1))).toBeLessThan(8);
  });

  test.each([
    ['Pa', 3 / 4, PA_PLUCK_SECONDS],
    ['low Sa', 1 / 2, LOW_SA_PLUCK_SECONDS],
  ])('has a band of strong partials that falls after the pluck of %s', (_, ratio, pluckSeconds) => {
    const earlyHz = findStrongestHarmonicHz(signal, ratio * pitchHz, pluckSeconds + 0.15);
    const lateHz = findStrongestHarmonicHz(signal, ratio * pitchHz, pluckSeconds + 1.35);

    expect(earlyHz / lateHz).toBeGreaterThan(1.5);
  });
});
