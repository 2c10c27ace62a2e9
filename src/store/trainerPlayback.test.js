import { waitForPendingPromises } from '../../test/createTestStore';
import { startPractice } from '../../test/startPractice';
import { playbackStopped, selectPlaybackStatus, selectPracticeTempo } from './playbackSlice';
import { practiceChanged } from './practiceSlice';
import { trainerOptionChanged } from './trainerSlice';

// At 48 kHz a cycle of Adi lasts 384,000 frames at 60 BPM, 288,000 at 80 and 192,000 at 120.
const RAMP = { stepBpm: 20, intervalCycles: 1, targetBpm: 120 };

/** Returns `{ frameIndex, clickCount, syllables }` for each cycle that has a samam click. */
function listCycles({ getHits }) {
  const samamFrames = getHits('click')
    .filter((hit) => hit.beatIndex === 0)
    .map((hit) => hit.frameIndex);
  return samamFrames.map((frameIndex, index) => {
    const isInCycle = (hit) =>
      hit.frameIndex >= frameIndex && hit.frameIndex < (samamFrames[index + 1] ?? Infinity);
    return {
      frameIndex,
      clickCount: getHits('click').filter(isInCycle).length,
      syllables: getHits('voice')
        .filter(isInCycle)
        .map((hit) => hit.syllable),
    };
  });
}

async function playCycles(setup, durationSeconds) {
  const app = await startPractice(setup);
  app.device.advanceClock(durationSeconds);
  return listCycles(app);
}

const getFrameIndexes = (entries) => entries.map((entry) => entry.frameIndex);
const countSyllables = (cycles) => cycles.map((cycle) => cycle.syllables.length);
const getFirstSyllables = (cycles) => cycles.map((cycle) => cycle.syllables[0]);

describe('count-in', () => {
  test('is one cycle of clicks', async () => {
    const [countIn] = await playCycles({ trainer: { countIn: {} } }, 9);

    expect(countIn).toEqual({ frameIndex: 0, clickCount: 8, syllables: [] });
  });

  test('the voice enters on the frame of the second samam', async () => {
    const { device, getHits } = await startPractice({ trainer: { countIn: {} } });

    device.advanceClock(9);

    expect(getHits('voice')[0].frameIndex).toBe(384_000);
  });
});

describe('listen and repeat', () => {
  test.each([
    [1, [32, 0, 32, 0, 32, 0, 32, 0, 32]],
    [2, [32, 32, 0, 0, 32, 32, 0, 0, 32]],
    [4, [32, 32, 32, 32, 0, 0, 0, 0, 32]],
  ])('alternates every %i cycles', async (cycleCount, expected) => {
    const cycles = await playCycles({ trainer: { listenAndRepeat: { cycleCount } } }, 71.9);

    expect(countSyllables(cycles)).toEqual(expected);
  });

  test('a muted click returns on the frame of samam', async () => {
    const { device, getHits } = await startPractice({
      trainer: { listenAndRepeat: { isClickMuted: true } },
    });

    device.advanceClock(16.5);

    expect(getFrameIndexes(getHits('click')).slice(-2)).toEqual([336_000, 768_000]);
  });

  test('a continuous phrase keeps its drift through the muted turn', async () => {
    const cycles = await playCycles(
      { config: { phraseLength: 3, phraseMode: 'continuous' }, trainer: { listenAndRepeat: {} } },
      33,
    );

    expect(getFirstSyllables(cycles)).toEqual(['ta', undefined, 'ki', undefined, 'ṭa']);
  });
});

describe('tempo ramp', () => {
  test('steps up on the frame of samam and holds the target', async () => {
    const cycles = await playCycles({ trainer: { tempoRamp: { ...RAMP, targetBpm: 90 } } }, 25);

    expect(getFrameIndexes(cycles)).toEqual([0, 384_000, 672_000, 928_000, 1_184_000]);
  });

  test('steps down every intervalCycles', async () => {
    const cycles = await playCycles(
      {
        config: { tempoBpm: 120 },
        trainer: { tempoRamp: { stepBpm: 20, intervalCycles: 2, targetBpm: 60 } },
      },
      24,
    );

    expect(getFrameIndexes(cycles)).toEqual([0, 192_000, 384_000, 614_400, 844_800, 1_132_800]);
  });

  test('a continuous phrase keeps its drift through a step', async () => {
    const cycles = await playCycles(
      { config: { phraseLength: 3, phraseMode: 'continuous' }, trainer: { tempoRamp: RAMP } },
      19,
    );

    expect(getFirstSyllables(cycles)).toEqual(['ta', 'ṭa', 'ki', 'ta']);
  });

  test('Practice shows the tempo reached', async () => {
    const { store, device } = await startPractice({ trainer: { tempoRamp: RAMP } });

    device.advanceClock(9);

    expect(selectPracticeTempo(store.getState())).toBe(80);
  });

  test('setting the starting tempo again returns to it', async () => {
    const { store, device, audioEngine } = await startPractice({ trainer: { tempoRamp: RAMP } });
    device.advanceClock(9);

    store.dispatch(practiceChanged({ tempoBpm: 60 }));
    device.advanceClock(1);

    expect(audioEngine.getPlayhead().tempoBpm).toBe(60);
  });

  test('turning it off stores the tempo reached in the setup', async () => {
    const { store, device } = await startPractice({ trainer: { tempoRamp: RAMP } });
    device.advanceClock(9);

    store.dispatch(trainerOptionChanged({ name: 'tempoRamp', changes: { isOn: false } }));
    await waitForPendingPromises();

    expect(store.getState().practice.tempoBpm).toBe(80);
  });

  test('stopping returns to the starting tempo', async () => {
    const { store, device } = await startPractice({ trainer: { tempoRamp: RAMP } });
    device.advanceClock(9);

    store.dispatch(playbackStopped());
    await waitForPendingPromises();

    expect(selectPracticeTempo(store.getState())).toBe(60);
  });

  test('turning the timer on keeps the tempo reached', async () => {
    const { store, device, audioEngine } = await startPractice({ trainer: { tempoRamp: RAMP } });
    device.advanceClock(9);

    store.dispatch(trainerOptionChanged({ name: 'timer', changes: { isOn: true } }));
    device.advanceClock(1);

    expect(audioEngine.getPlayhead().tempoBpm).toBe(80);
  });
});

describe('nadai ladder', () => {
  test('changes nadai on samam and starts again', async () => {
    const cycles = await playCycles({ trainer: { nadaiLadder: { intervalCycles: 1 } } }, 47.99);

    expect(countSyllables(cycles)).toEqual([32, 24, 40, 56, 72, 32]);
  });

  test('holds each nadai for intervalCycles', async () => {
    const cycles = await playCycles({ trainer: { nadaiLadder: { intervalCycles: 2 } } }, 31.99);

    expect(countSyllables(cycles)).toEqual([32, 32, 24, 24]);
  });

  test("recites each nadai's own syllables in reset mode", async () => {
    const cycles = await playCycles({ trainer: { nadaiLadder: { intervalCycles: 1 } } }, 8.9);

    expect(cycles[1].syllables).toEqual(['ta', 'ki', 'ṭa']);
  });

  test('carries a continuous phrase across a change', async () => {
    const cycles = await playCycles(
      {
        config: { phraseLength: 3, phraseMode: 'continuous' },
        trainer: { nadaiLadder: { intervalCycles: 1 } },
      },
      8.9,
    );

    expect(cycles[1].syllables).toEqual(['ṭa', 'ta', 'ki']);
  });

  test('an empty ladder plays the selected nadai', async () => {
    const cycles = await playCycles(
      { config: { nadai: 5 }, trainer: { nadaiLadder: { nadais: [] } } },
      7.99,
    );

    expect(countSyllables(cycles)).toEqual([40]);
  });
});

describe('timer', () => {
  test('10 minutes end on the first samam after 600 s despite a tempo change', async () => {
    const { store, device } = await startPractice({ trainer: { timer: { minutes: 10 } } });
    device.advanceClock(101);

    // Beat 101 at 101 s, then 2 beats a second: beat 1,104 is the samam at 602.5 s.
    store.dispatch(practiceChanged({ tempoBpm: 120 }));
    device.advanceClock(520);

    expect(device.getHits().at(-1)).toMatchObject({
      layer: 'click',
      beatIndex: 0,
      frameIndex: 28_920_000,
    });
  });

  test('counts from when it is turned on while playing', async () => {
    const { store, device, audioEngine } = await startPractice();
    device.advanceClock(61);

    store.dispatch(trainerOptionChanged({ name: 'timer', changes: { isOn: true, minutes: 1 } }));
    device.advanceClock(10);

    expect(audioEngine.getPlayhead().remainingSeconds).toBeCloseTo(50, 0);
  });

  test('its end gives the completed status', async () => {
    const { store, device } = await startPractice({ trainer: { timer: { minutes: 1 } } });

    device.advanceClock(70);

    expect(selectPlaybackStatus(store.getState(), 'practice')).toBe('completed');
  });
});

describe('all options together', () => {
  const trainer = {
    countIn: {},
    listenAndRepeat: {},
    tempoRamp: { ...RAMP, intervalCycles: 2 },
    nadaiLadder: {},
    timer: { minutes: 1 },
  };

  test('every change falls on the frame of samam', async () => {
    const cycles = await playCycles({ trainer }, 70);

    expect(cycles.map(({ frameIndex, syllables }) => [frameIndex, syllables.length])).toEqual([
      [0, 0],
      [384_000, 32],
      [768_000, 0],
      [1_152_000, 24],
      [1_440_000, 0],
      [1_728_000, 40],
      [1_958_400, 0],
      [2_188_800, 56],
      [2_380_800, 0],
      [2_572_800, 72],
      [2_764_800, 0],
      [2_956_800, 0],
    ]);
  });

  test('JavaScript sends the engine nothing after the start', async () => {
    const { audioEngine, device } = await startPractice({ trainer });
    const setConfig = jest.spyOn(audioEngine, 'setConfig');

    device.advanceClock(70);

    expect(setConfig).not.toHaveBeenCalled();
  });

  test.each([{ tempoBpm: 70 }, { sound: 'tabla' }])(
    '%j does not restart the Trainer',
    async (changes) => {
      const { store, device, audioEngine } = await startPractice({ trainer });
      device.advanceClock(25);

      store.dispatch(practiceChanged(changes));
      device.advanceClock(2);

      expect(audioEngine.getPlayhead()).toMatchObject({
        cycleIndex: 2,
        sectionIndex: 2,
        remainingSeconds: expect.closeTo(33, 0),
      });
    },
  );
});
