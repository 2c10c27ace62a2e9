import syllables from '../../data/syllables.json';
import {
  computeSpectrum,
  measureAttackSeconds,
  measureBandEnergyDb,
  measurePeak,
  measureRmsDb,
  measureVowelOnsetSeconds,
} from './measurements';
import { renderAudio, renderSyllables, sliceAudio } from './renderAudio';

const SYLLABLE_IDS = syllables.map(({ id }) => id);
// Each syllable is drawn 16 times, which reaches nearly all of its variants.
const PULSE_COUNT = 16 * SYLLABLE_IDS.length;
const LEAD_IN_SECONDS = 0.02;

/** Returns the audio of each pulse, from LEAD_IN_SECONDS before it to 70 ms after it. */
async function renderPulses(sound, tempoBpm) {
  const pulseSeconds = 60 / tempoBpm / 4;
  const durationSeconds = (PULSE_COUNT + 1) * pulseSeconds;
  const audio = await renderSyllables({
    syllableIds: SYLLABLE_IDS,
    sound,
    tempoBpm,
    durationSeconds,
  });
  return Array.from({ length: PULSE_COUNT }, (_, pulseIndex) =>
    sliceAudio(
      audio,
      pulseIndex * pulseSeconds - LEAD_IN_SECONDS,
      pulseIndex * pulseSeconds + 0.07,
    ),
  );
}

describe('timing', () => {
  test.each([60, 97, 150])(
    'each vowel starts within 5 ms of its pulse at %i BPM',
    async (tempoBpm) => {
      const pulses = await renderPulses('voice', tempoBpm);

      const errorsSeconds = pulses.map(
        (pulse) => measureVowelOnsetSeconds(pulse) - LEAD_IN_SECONDS,
      );

      expect(measurePeak(errorsSeconds)).toBeLessThan(0.005);
    },
  );

  test('each tabla attack is within 5 ms of its pulse', async () => {
    const pulses = await renderPulses('tabla', 60);

    const errorsSeconds = pulses.map((pulse) => measureAttackSeconds(pulse) - LEAD_IN_SECONDS);

    expect(measurePeak(errorsSeconds)).toBeLessThan(0.005);
  });
});

test('every accented syllable is louder than every unaccented one', async () => {
  const pulses = await renderPulses('voice', 60);
  const isAccented = (pulseIndex) => pulseIndex % SYLLABLE_IDS.length === 0;

  const accentedDb = pulses.filter((_, index) => isAccented(index)).map(measureRmsDb);
  const unaccentedDb = pulses.filter((_, index) => !isAccented(index)).map(measureRmsDb);

  expect(Math.min(...accentedDb)).toBeGreaterThan(Math.max(...unaccentedDb));
});

describe.each(['voice', 'tabla'])('the mix with %s', (sound) => {
  test.each([
    { tempoBpm: 60, nadai: 4, speed: 'first', phraseLength: 4 },
    { tempoBpm: 113, nadai: 7, speed: 'first', phraseLength: 8 },
    { tempoBpm: 240, nadai: 9, speed: 'second', phraseLength: 1 },
  ])('does not clip with all volumes at 100 and $tempoBpm BPM × $nadai', async (config) => {
    const { left, right } = await renderAudio({
      config: { ...config, sound, droneOn: true },
      settings: { clickVol: 100, voiceVol: 100, tablaVol: 100, droneVol: 100 },
      durationSeconds: 17,
    });

    expect(Math.max(measurePeak(left), measurePeak(right))).toBeLessThan(0.99);
  });

  test('is louder than -25 dBFS RMS at the default volumes', async () => {
    const { left } = await renderAudio({ config: { sound }, durationSeconds: 8 });

    expect(measureRmsDb(left)).toBeGreaterThan(-25);
  });

  test.each([
    { name: 'samam', talaId: 'adi', beatIndex: 0, centerHz: 2800 },
    { name: 'finger', talaId: 'adi', beatIndex: 1, centerHz: 2050 },
    { name: 'clap', talaId: 'adi', beatIndex: 4, centerHz: 2100 },
    { name: 'wave', talaId: 'adi', beatIndex: 5, centerHz: 5500 },
    { name: 'none', talaId: 'khandaChapu', beatIndex: 1, centerHz: 3900 },
  ])(
    'has the $name click above the accent in its third-octave band',
    async ({ talaId, beatIndex, centerHz }) => {
      const measureBeatDb = async (settings) => {
        const audio = await renderAudio({
          config: { sound, talaId },
          settings,
          durationSeconds: 6,
        });
        const spectrum = computeSpectrum(sliceAudio(audio, beatIndex - 0.01, beatIndex + 0.05));
        return measureBandEnergyDb(spectrum, centerHz / 2 ** (1 / 6), centerHz * 2 ** (1 / 6));
      };

      const clickDb = await measureBeatDb({ voiceVol: 0, tablaVol: 0 });
      const accentDb = await measureBeatDb({ clickVol: 0 });

      expect(clickDb).toBeGreaterThan(accentDb);
    },
  );
});
