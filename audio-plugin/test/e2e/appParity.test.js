import fc from 'fast-check';
import syllableSets from '../../../data/syllableSets.json';
import talas from '../../../data/talas.json';
import { renderRequest } from '../../../dev/render/renderRequest';
import { GATI_NADAIS, PHRASE_MODES, SOUNDS, SPEEDS } from '../../../src/constants/music';
import { DEFAULT_ENGINE_CONFIG } from '../../../src/lib/engineConfig';
import musicText from '../../../src/locales/en/music.json';
import { measurePeak, sliceSeconds } from '../../../test/audio/measurements';
import { renderAudio, sliceAudio } from '../../../test/audio/renderAudio';
import { renderPlugin } from './scriptedHost';

const BASE_NOTE = 60;
const CLICK_NOTE = 48;
const DURATION_SECONDS = 20;
const COMPARED_FRAME_COUNT = (DURATION_SECONDS - 1) * 48_000;

const configs = fc.sample(
  fc.record({
    talaId: fc.constantFrom(...talas.map(({ id }) => id)),
    nadai: fc.constantFrom(...GATI_NADAIS),
    phraseLength: fc.integer({ min: 1, max: 16 }),
    phraseMode: fc.constantFrom(...PHRASE_MODES),
    speed: fc.constantFrom(...SPEEDS),
    tempoBpm: fc.integer({ min: 30, max: 240 }),
    sound: fc.constantFrom(...SOUNDS),
  }),
  { seed: 8, numRuns: 40, unbiased: true },
);

/** Returns the index of a phrase's syllable within its own set. */
function getIndexInSet(phraseLength, syllableIndex) {
  const [firstPartLength] = syllableSets[phraseLength - 1].partLengths ?? [phraseLength];
  return syllableIndex < firstPartLength ? syllableIndex : syllableIndex - firstPartLength;
}

async function listAppNotes(config) {
  const { hits } = await renderRequest({ config, durationSeconds: DURATION_SECONDS });
  return hits.map(({ frameIndex, layer, syllableIndex, isAccented }) => ({
    frameIndex,
    noteNumber:
      layer === 'click'
        ? CLICK_NOTE
        : BASE_NOTE + getIndexInSet(config.phraseLength, syllableIndex),
    velocity: isAccented ? 110 : 80,
  }));
}

function renderPluginConfig(config, { hasAudio = false } = {}) {
  return renderPlugin({
    parameters: {
      Tala: musicText.talas[config.talaId],
      Nadai: musicText.nadais[config.nadai],
      'Phrase length': config.phraseLength,
      'Phrase mode': musicText.phraseModes[config.phraseMode],
      Speed: musicText.shortSpeeds[config.speed],
      Sound: musicText.sounds[config.sound],
    },
    tempoBpm: config.tempoBpm,
    renderSeconds: DURATION_SECONDS,
    hasAudio,
  });
}

const isCompared = (note) => note.frameIndex < COMPARED_FRAME_COUNT;

test.each(configs)('the plugin sends the hits that the app plays for %j', async (config) => {
  const appNotes = await listAppNotes(config);

  const { notes: pluginNotes } = await renderPluginConfig(config);

  expect(appNotes.length).toBeGreaterThan(30);
  expect(pluginNotes.filter(isCompared)).toEqual(appNotes.filter(isCompared));
});

// The first seconds differ, since the plugin cannot play a consonant before the transport starts.
test.each(SOUNDS)("the plugin's %s matches the app's, frame for frame", async (sound) => {
  const config = { ...DEFAULT_ENGINE_CONFIG, nadai: 7, phraseLength: 8, tempoBpm: 97, sound };
  const appFrames = sliceAudio(await renderAudio({ config, durationSeconds: 9 }), 2, 8);

  const plugin = await renderPluginConfig(config, { hasAudio: true });

  const difference = sliceSeconds(plugin.audio, 2, 8).map(
    (level, index) => level - appFrames[index],
  );
  expect(measurePeak(appFrames)).toBeGreaterThan(0.1);
  expect(measurePeak(difference)).toBeLessThan(1e-4);
});
