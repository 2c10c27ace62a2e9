import { createTestStore, waitForPendingPromises } from '../../test/createTestStore';
import { listIntegers } from '../lib/numbers';
import { lessonTempoChanged, listenAndRepeatToggled, selectLessonTempo } from './lessonSlice';
import { openLesson } from './lessonThunks';
import { playbackRequested } from './playbackSlice';

const SAMPLE_RATE = 48_000;

/** Opens and plays a lesson. Returns the hits of `pulseCount` pulses, each with its `pulseIndex`. */
async function recordLesson({
  lessonId,
  pulsesPerMinute,
  pulseCount,
  isListenAndRepeatOn = false,
}) {
  const { store, device } = await createTestStore();
  store.dispatch(openLesson(lessonId));
  store.dispatch(listenAndRepeatToggled(isListenAndRepeatOn));
  store.dispatch(playbackRequested('lesson'));
  await waitForPendingPromises();

  const pulseSeconds = 60 / pulsesPerMinute;
  device.advanceClock((pulseCount - 0.5) * pulseSeconds);
  const hits = device.getHits().map((hit) => ({
    ...hit,
    pulseIndex: Number((hit.frameIndex / SAMPLE_RATE / pulseSeconds).toFixed(3)),
  }));
  return {
    clicks: hits.filter((hit) => hit.layer === 'click'),
    syllables: hits.filter((hit) => hit.layer !== 'click'),
  };
}

function listAccentedPulses(hits) {
  return hits.filter((hit) => hit.isAccented).map((hit) => hit.pulseIndex);
}

describe.each([
  // lessonId, tempoBpm, beats, pulses per beat, layer, phrase
  [1, 60, 8, 1, 'voice', 'ta'],
  [2, 60, 8, 2, 'voice', 'ta ka'],
  [3, 55, 8, 4, 'voice', 'ta ka di mi'],
  [4, 55, 8, 4, 'voice', 'ta ka di mi ta ka ju nu'],
  [5, 60, 8, 4, 'tabla', 'ta ka di mi'],
  [6, 60, 8, 3, 'voice', 'ta ki ṭa'],
  [7, 50, 8, 5, 'voice', 'ta ka ta ki ṭa'],
  [8, 40, 8, 7, 'voice', 'ta ki ṭa ta ka di mi'],
  [9, 32, 8, 9, 'voice', 'ta ka di mi ta ka ta ki ṭa'],
  [10, 45, 8, 4, 'voice', 'ta ki ṭa'],
  [11, 60, 3, 4, 'voice', 'ta ka di mi'],
  [12, 120, 5, 1, 'voice', 'ta ka ta ki ṭa'],
  [13, 120, 7, 1, 'voice', 'ta ki ṭa ta ka di mi'],
  [14, 50, 3, 5, 'voice', 'ta ka ta ki ṭa'],
  [15, 40, 8, 8, 'voice', 'ta ka di mi ta ka ju nu'],
  [16, 45, 8, 6, 'voice', 'ta ki ṭa'],
  [17, 50, 8, 4, 'voice', 'ta ka ta ki ṭa'],
  [18, 55, 8, 3, 'voice', 'ta ka di mi'],
  [19, 35, 3, 8, 'voice', 'ta ki ṭa ta ka di mi'],
])('lesson %i', (lessonId, tempoBpm, beatCount, pulsesPerBeat, layer, phrase) => {
  const pulsesPerCycle = beatCount * pulsesPerBeat;
  const pulseCount = 2 * pulsesPerCycle;
  let hits;
  beforeAll(async () => {
    hits = await recordLesson({ lessonId, pulsesPerMinute: tempoBpm * pulsesPerBeat, pulseCount });
  });

  test(`repeats "${phrase}" at ${pulsesPerBeat} pulses per beat, accenting each start`, () => {
    const syllables = phrase.split(' ');
    const expectedHits = listIntegers(0, pulseCount).map((pulseIndex) => ({
      pulseIndex,
      layer,
      syllable: syllables[pulseIndex % syllables.length],
      isAccented: pulseIndex % syllables.length === 0,
    }));

    expect(hits.syllables).toMatchObject(expectedHits);
  });

  test(`returns to samam after ${pulsesPerCycle} pulses`, () => {
    expect(listAccentedPulses(hits.clicks)).toEqual([0, pulsesPerCycle]);
  });
});

describe.each([
  [
    20,
    50,
    'ta ka di mi ta ka ju nu tam , , , ta ka di mi ta ka ju nu tam , , , ta ka di mi ta ka ju nu',
  ],
  [
    21,
    45,
    'ta ka di mi ta ka di mi ta ka di mi tam ta di gi na tom tam , ta di gi na tom tam , ta di gi na tom',
  ],
  [
    22,
    45,
    'ta ka ta ki ṭa tam ta ka di mi tam ta ki ṭa tam ta di gi na tom tam ta di gi na tom tam ta di gi na tom',
  ],
])('lesson %i', (lessonId, tempoBpm, expectedRecitation) => {
  let hits;
  beforeAll(async () => {
    hits = await recordLesson({ lessonId, pulsesPerMinute: tempoBpm * 4, pulseCount: 65 });
  });

  test('recites its cadence in one cycle', () => {
    const steps = listIntegers(0, 32).map(
      (pulseIndex) => hits.syllables.find((hit) => hit.pulseIndex === pulseIndex)?.syllable ?? ',',
    );

    expect(steps.join(' ')).toBe(expectedRecitation);
  });

  test('lands with "tam" on the frame of the next samam', () => {
    const samamClick = hits.clicks.filter((hit) => hit.isAccented)[1];

    expect(hits.syllables.find((hit) => hit.pulseIndex === 32)).toMatchObject({
      syllable: 'tam',
      frameIndex: samamClick.frameIndex,
    });
  });

  test('starts again one cycle after the landing', () => {
    const laterHits = hits.syllables.filter((hit) => hit.pulseIndex > 32);

    expect(laterHits).toMatchObject([{ pulseIndex: 64, syllable: 'ta' }]);
  });
});

test('listen and repeat alternates the 3 cycles of lesson 10 with 3 silent ones', async () => {
  const { syllables } = await recordLesson({
    lessonId: 10,
    pulsesPerMinute: 180,
    pulseCount: 193,
    isListenAndRepeatOn: true,
  });

  expect(syllables.map((hit) => hit.pulseIndex)).toEqual([...listIntegers(0, 96), 192]);
});

describe('the tempo of lesson 3', () => {
  let store;
  beforeEach(async () => {
    ({ store } = await createTestStore());
    store.dispatch(openLesson(3));
  });

  test.each([
    [39, 40],
    [81, 80],
  ])('is limited from %i to %i', (tempoBpm, expectedBpm) => {
    store.dispatch(lessonTempoChanged(tempoBpm));

    expect(selectLessonTempo(store.getState())).toBe(expectedBpm);
  });

  test.each([
    ['is kept when lesson 3 is reopened', 3, 70],
    ['does not carry over to lesson 9', 9, 32],
  ])('%s', (name, lessonId, expectedBpm) => {
    store.dispatch(lessonTempoChanged(70));

    store.dispatch(openLesson(lessonId));

    expect(selectLessonTempo(store.getState())).toBe(expectedBpm);
  });
});
