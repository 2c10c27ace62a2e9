import fc from 'fast-check';
import { NADAIS, PHRASE_MODES, SPEEDS } from '../../src/constants/music';
import { renderRequest } from './renderRequest';

async function renderLayer(layer, request) {
  const { hits } = await renderRequest(request);
  return hits.filter((hit) => hit.layer === layer);
}

async function renderLeftChannel(fields) {
  const request = { config: {}, durationSeconds: 0.1, ...fields };
  const { audio } = await renderRequest(request, { hasAudio: true });
  return audio.left;
}

test('recites ta ka di mi in the first beat by default', async () => {
  const hits = await renderLayer('voice', { config: {}, durationSeconds: 1 });

  expect(hits.map(({ frameIndex, syllable }) => [frameIndex, syllable])).toEqual([
    [0, 'ta'],
    [12_000, 'ka'],
    [24_000, 'di'],
    [36_000, 'mi'],
  ]);
});

test('lists one tabla hit for a syllable of two strokes', async () => {
  const hits = await renderLayer('tabla', { config: { sound: 'tabla' }, durationSeconds: 0.1 });

  expect(hits).toHaveLength(1);
});

test.each([
  ['adi', 384_000],
  ['rupakam', 144_000],
  ['misraChapu', 336_000],
  ['khandaChapu', 240_000],
])('accents the second samam of %s at frame %i', async (talaId, expectedFrameIndex) => {
  const clicks = await renderLayer('click', { config: { talaId }, durationSeconds: 9 });

  expect(clicks.filter(({ isAccented }) => isAccented)[1].frameIndex).toBe(expectedFrameIndex);
});

test('gives every pulse of any config the syllable index of its phrase mode', async () => {
  const configs = fc.record({
    nadai: fc.constantFrom(...NADAIS),
    speed: fc.constantFrom(...SPEEDS),
    phraseLength: fc.integer({ min: 1, max: 16 }),
    phraseMode: fc.constantFrom(...PHRASE_MODES),
    tempoBpm: fc.constant(240),
  });

  await fc.assert(
    fc.asyncProperty(configs, async (config) => {
      const hits = await renderLayer('voice', { config, durationSeconds: 3, sampleRate: 8000 });

      const pulsesPerBeat = config.nadai * (config.speed === 'second' ? 2 : 1);
      const resetInterval = config.phraseMode === 'resetPerBeat' ? pulsesPerBeat : Infinity;
      const expectedIndices = Array.from(
        { length: 12 * pulsesPerBeat },
        (_, pulseIndex) => (pulseIndex % resetInterval) % config.phraseLength,
      );
      expect(hits.map(({ syllableIndex }) => syllableIndex)).toEqual(expectedIndices);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('puts the pulse after 10 minutes at 97 BPM and nadai 7 on its exact frame', async () => {
  const hits = await renderLayer('voice', {
    config: { tempoBpm: 97, nadai: 7 },
    settings: { reverbOn: false },
    durationSeconds: 600.01,
    sampleRate: 44_100,
  });

  expect(hits[6790].frameIndex).toBe(26_460_000);
});

test('repeats the audio for the same seed', async () => {
  expect(await renderLeftChannel({ seed: 5 })).toEqual(await renderLeftChannel({ seed: 5 }));
});

test('varies the audio with the seed', async () => {
  expect(await renderLeftChannel({ seed: 5 })).not.toEqual(await renderLeftChannel({ seed: 6 }));
});

test('is silent with the click and voice volumes at 0', async () => {
  const frames = await renderLeftChannel({ settings: { clickVol: 0, voiceVol: 0 } });

  expect(frames.every((frame) => frame === 0)).toBe(true);
});

test.each([
  ['config.tempoBpm is 0', { config: { tempoBpm: 0 } }],
  ['config.tempoBpm is 241', { config: { tempoBpm: 241 } }],
  ['config.tempoBpm is NaN', { config: { tempoBpm: NaN } }],
  ['config.tempoBpm is "90"', { config: { tempoBpm: '90' } }],
  ['config.nadai is 0', { config: { nadai: 0 } }],
  ['config.talaId is "teental"', { config: { talaId: 'teental' } }],
  ['Unrecognized key: "tempo"', { config: { tempo: 90 } }],
  ['config is undefined', { config: undefined }],
  ['settings.voiceVol is 101', { settings: { voiceVol: 101 } }],
  ['durationSeconds is 0', { durationSeconds: 0 }],
  ['durationSeconds is 601', { durationSeconds: 601 }],
  ['sampleRate is 100', { sampleRate: 100 }],
])('rejects a request with the message: %s', async (expectedMessage, fields) => {
  await expect(renderLeftChannel(fields)).rejects.toThrow(expectedMessage);
});
