import fc from 'fast-check';
import samples from '../../../data/samples.json';
import { createVirtualClockAudioEngine } from '../../../dev/engine/createVirtualClockAudioEngine';
import { listIntegers } from '../numbers';
import { createTransport } from '../sequence';
import { SYLLABLE_IDS } from '../syllables';
import { addRepeatTurns } from '../trainer/trainerSequence';
import { buildLessonSequence } from './lessonSequence';
import { getLesson, LESSONS } from './lessons';
import {
  buildTimeline,
  countElapsedPulses,
  findAudibleBlock,
  getLandingProgress,
  listBlocksInRange,
} from './timeline';

const TEMPO_BPM = 120;

const { audioEngine, device } = createVirtualClockAudioEngine();
beforeAll(() => audioEngine.loadSamples(samples));

const getTimeline = (lessonId) => buildTimeline(audioEngine, getLesson(lessonId));

function startLesson(lesson) {
  return audioEngine.startPlayback(
    {
      sequence: buildLessonSequence(lesson),
      transport: createTransport(TEMPO_BPM),
      sound: 'voice',
      droneOn: false,
    },
    { title: 'Lesson', subtitle: 'Samam', stopLabel: 'Stop' },
  );
}

/** Plays `pulseCount` pulses, and returns the `[groupIndex, syllable]` of each in lane and engine. */
function recordPositions(timeline, pulseCount) {
  const playheads = listIntegers(0, pulseCount).map(() => {
    device.advanceClock(60 / TEMPO_BPM / timeline.pulsesPerBeat);
    return audioEngine.getPlayhead();
  });
  return {
    lanePositions: playheads.map((playhead) => {
      const elapsedPulses = countElapsedPulses(timeline, playhead);
      const { groupIndex, startPulse, syllables } = findAudibleBlock(timeline, elapsedPulses);
      return [groupIndex, syllables[Math.floor(elapsedPulses % timeline.pulseCount) - startPulse]];
    }),
    enginePositions: playheads.map(({ groupIndex, syllableCode }) => [
      groupIndex,
      SYLLABLE_IDS[syllableCode] ?? null,
    ]),
  };
}

describe('the phrase lane', () => {
  test.each(LESSONS.filter((lesson) => lesson.lanes === 2))(
    'matches the engine on every pulse of cycles 1 to 8 in lesson $id',
    async (lesson) => {
      const timeline = getTimeline(lesson.id);
      await startLesson(lesson);

      const positions = recordPositions(timeline, 8 * timeline.pulsesPerCycle);

      expect(positions.lanePositions).toEqual(positions.enginePositions);
    },
  );

  test.each(LESSONS.filter((lesson) => lesson.lanes === 2))(
    'repeats every pulsesPerPattern in lesson $id',
    ({ id }) => {
      const timeline = getTimeline(id);
      const { pulseCount, pulsesPerPattern } = timeline;
      const shiftBlock = (block) => ({ ...block, startPulse: block.startPulse + pulsesPerPattern });

      const blocks = listBlocksInRange(timeline, pulsesPerPattern, pulsesPerPattern + pulseCount);

      expect(blocks).toEqual(timeline.blocks.map(shiftBlock));
    },
  );

  test('matches the engine after listen and repeat is switched on in cycle 2', async () => {
    const timeline = getTimeline(10);
    const sequence = addRepeatTurns(buildLessonSequence(getLesson(10)), { cycleCount: 3 });
    await startLesson(getLesson(10));
    device.advanceClock(5.25);

    audioEngine.setConfig({ sequence });
    const positions = recordPositions(timeline, 7 * 32);

    expect(positions.lanePositions).toEqual(positions.enginePositions);
  });
});

test.each(LESSONS)('a turn of lesson $id lasts until its phrase realigns', ({ id, turnCycles }) => {
  expect(turnCycles).toBe(getTimeline(id).cycleCount);
});

test('keeps a phrase that crosses samam in one block', () => {
  expect(findAudibleBlock(getTimeline(10), 32)).toEqual({
    startPulse: 30,
    groupIndex: 0,
    syllables: ['ta', 'ki', 'ṭa'],
  });
});

test('listBlocksInRange covers any range with adjacent blocks', () => {
  const timelines = fc.constantFrom(...LESSONS.map(({ id }) => getTimeline(id)));
  const property = fc.property(
    timelines,
    fc.integer({ min: -200, max: 200 }),
    fc.integer({ min: 1, max: 200 }),
    (timeline, startPulse, pulseCount) => {
      const blocks = listBlocksInRange(timeline, startPulse, startPulse + pulseCount);
      const starts = blocks.map((block) => block.startPulse);
      const ends = blocks.map((block) => block.startPulse + block.syllables.length);

      expect(starts[0]).toBeLessThanOrEqual(startPulse);
      expect(starts.slice(1)).toEqual(ends.slice(0, -1));
      expect(ends.at(-1)).toBeGreaterThanOrEqual(startPulse + pulseCount);
    },
  );
  fc.assert(property, { seed: 1 });
});

describe('getLandingProgress', () => {
  test.each([
    [10, [96, 192]],
    [17, [160]],
    [19, [168]],
    [21, [32, 96, 160]],
  ])('restarts in lesson %i on pulses %j', (lessonId, expectedPulses) => {
    const timeline = getTimeline(lessonId);

    const pulses = listIntegers(0, 200).filter(
      (pulse) => getLandingProgress(timeline, pulse) === 0,
    );

    expect(pulses).toEqual(expectedPulses);
  });

  test('reaches 1 one beat after the landing', () => {
    const timeline = getTimeline(10);

    expect([98, 100, 102].map((pulse) => getLandingProgress(timeline, pulse))).toEqual([0.5, 1, 1]);
  });
});
