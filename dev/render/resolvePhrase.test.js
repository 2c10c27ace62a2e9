import { countPulsesPerBeat } from '../../src/lib/engineConfig';
import { countTotalUnits } from '../../src/lib/phrase/phrase';
import { describeLanding } from '../../src/lib/phrase/phraseLabels';
import { findLanding } from '../../src/lib/phrase/timing';
import { i18n } from '../../src/locales/i18n';
import { compositions } from '../../test/fixtures/publishedCompositions.json';
import { createPhraseFromText } from '../../test/phrases';
import { renderRequest } from './renderRequest';

// At 240 BPM and this rate, every subdivision of a beat is a whole number of frames.
const SAMPLE_RATE = 10_080;
const FRAMES_PER_BEAT = 2520;

async function renderVoiceHits(phrase, { beatCount = 16, ...config } = {}) {
  const { hits } = await renderRequest({
    config: { tempoBpm: 240, ...config },
    durationSeconds: (beatCount - 0.01) / 4,
    sampleRate: SAMPLE_RATE,
    phrase,
  });
  return hits.filter((hit) => hit.layer === 'voice');
}

async function renderAccentBeats(phrase, config) {
  const hits = await renderVoiceHits(phrase, config);
  return hits.filter((hit) => hit.isAccented).map((hit) => hit.frameIndex / FRAMES_PER_BEAT);
}

function formatComposition({ text, onsetMasks, nadaiChange }) {
  if (text) return text;
  const tiles = onsetMasks
    .split(' ')
    .map((mask) => mask.replaceAll('x', 'ta ').replaceAll('.', ', '));
  if (nadaiChange) tiles.splice(nadaiChange.tileIndex, 0, `@${nadaiChange.nadai}`);
  return tiles.join('|');
}

/** Returns the frame of each onset of a composition, then that of its landing. */
function listExpectedFrames({ onsetMasks, nadai, speed, nadaiChange, startOffsetPulses }) {
  const frames = [];
  let pulseFrames = FRAMES_PER_BEAT / countPulsesPerBeat({ nadai, speed });
  let frameIndex = startOffsetPulses * pulseFrames;
  onsetMasks.split(' ').forEach((mask, tileIndex) => {
    if (tileIndex === nadaiChange?.tileIndex) pulseFrames *= nadai / nadaiChange.nadai;
    for (const mark of mask) {
      if (mark === 'x') frames.push(frameIndex);
      frameIndex += pulseFrames;
    }
  });
  return [...frames, frameIndex];
}

describe('published compositions', () => {
  test.each(compositions)('$id shows its published units and landing', (composition) => {
    const phrase = createPhraseFromText(formatComposition(composition), {
      ...composition,
      isPhraseDoubled: false,
      eduppuPulses: composition.landing.offsetPulses,
    });

    expect(countTotalUnits(phrase)).toBe(composition.totalUnits);
    expect(findLanding(phrase)).toMatchObject(composition.landing);
    expect(describeLanding(i18n.t, phrase)).toEqual({
      isOnTarget: true,
      title: composition.landingTitle,
      detail: null,
    });
  });

  test.each(compositions.filter((composition) => composition.onsetMasks))(
    '$id sounds on exactly its published pulses',
    async (composition) => {
      const { talaId, nadai, speed, startOffsetPulses } = composition;
      const text = formatComposition(composition);

      const hits = await renderVoiceHits(
        { text, startOffsetPulses, repeatCount: 1, isPhraseDoubled: false },
        { talaId, nadai, speed, beatCount: 64 },
      );

      expect(hits.map((hit) => hit.frameIndex)).toEqual(listExpectedFrames(composition));
    },
  );

  test('the six-beat Rupaka korvai lands after 12 cycles of Rupakam', () => {
    const korvai = compositions.find(({ id }) => id === 'six-beat-rupaka-korvai-216');
    const fields = { ...korvai, talaId: 'rupakam', isPhraseDoubled: false };

    const landing = findLanding(createPhraseFromText(formatComposition(korvai), fields));

    expect(landing).toEqual({ cycleIndex: 12, offsetPulses: 0, missingPulses: 0 });
  });
});

test('loops back to back without a start offset', async () => {
  expect(await renderAccentBeats({ text: '5' }, { beatCount: 5 })).toEqual([0, 1.25, 2.5, 3.75]);
});

test('starts each pass of a loop from startOffsetPulses', async () => {
  expect(await renderAccentBeats({ text: '5', startOffsetPulses: 6 })).toEqual([1.5, 9.5]);
});

test.each([
  ['3', [10, 18]],
  ['@3 3 | @4 4', [10, 11, 18, 19]],
])('loops %j from a startOffsetPulses in the second cycle', async (text, expectedBeats) => {
  const phrase = { text, startOffsetPulses: 40 };

  expect(await renderAccentBeats(phrase, { beatCount: 24 })).toEqual(expectedBeats);
});

test('loops a nadai change that runs across samam', async () => {
  const phrase = { text: '2 | @3 3 | 3', startOffsetPulses: 26 };

  expect(await renderAccentBeats(phrase, { beatCount: 17 })).toEqual([6.5, 7, 8, 14.5, 15, 16]);
});

test('delays a nadai change that is off the beat to the next beat', async () => {
  expect(await renderAccentBeats({ text: '5 | @3 3', repeatCount: 1 })).toEqual([0, 2, 3]);
});

test('ends with "tam" after repeatCount passes', async () => {
  const hits = await renderVoiceHits({ text: 'di mi', repeatCount: 3 });

  expect(hits.map((hit) => hit.syllable).join(' ')).toBe('di mi di mi di mi tam');
});

test('recites a pass twice in second speed', async () => {
  const accentBeats = await renderAccentBeats({ text: '4', repeatCount: 1 }, { speed: 'second' });

  expect(accentBeats).toEqual([0, 0.5, 1]);
});

test('takes settings from the text in place of the config', async () => {
  expect(await renderAccentBeats({ text: '3\nNadai: 3\nEnding: once' }, { nadai: 7 })).toEqual([
    0, 1,
  ]);
});

test('names phrase.text and the position of an unknown syllable', async () => {
  await expect(renderVoiceHits({ text: 'ta ka zoo' })).rejects.toThrow(
    'phrase.text is invalid. Line 1, character 7: “zoo”',
  );
});
