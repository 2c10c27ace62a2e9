import { createVirtualClockAudioEngine } from '../../../dev/engine/createVirtualClockAudioEngine';
import cardText from '../../locales/en/lessonCards.json';
import { listIntegers, sumNumbers } from '../numbers';
import { calculateFacts } from './facts';
import { getLesson, LESSONS } from './lessons';
import { buildTimeline, listMeetingBeats } from './timeline';

const { audioEngine } = createVirtualClockAudioEngine();

const CARDS = LESSONS.flatMap(({ id, cards }) =>
  cards.map((card) => ({ ...card, lessonId: id, text: cardText[id][card.kind] })),
);

function getTimeline(lessonId, configChanges) {
  return buildTimeline(audioEngine, getLesson(lessonId), configChanges);
}

function listCardsWithPicture(type) {
  return CARDS.filter((card) => card.picture?.type === type);
}

describe('calculateFacts', () => {
  test.each([
    [4, { meetingBeats: 2, meetingRepeats: 1, realignmentCycles: 1, realignmentRepeats: 4 }],
    [10, { meetingBeats: 3, meetingRepeats: 4, realignmentCycles: 3, realignmentRepeats: 32 }],
    [17, { meetingBeats: 5, meetingRepeats: 4, realignmentCycles: 5, realignmentRepeats: 32 }],
    [18, { meetingBeats: 4, meetingRepeats: 3, realignmentCycles: 1, realignmentRepeats: 6 }],
    [19, { meetingBeats: 7, meetingRepeats: 8, realignmentCycles: 7, realignmentRepeats: 24 }],
  ])('measures the drift of lesson %i', (lessonId, expectedFacts) => {
    expect(calculateFacts(getTimeline(lessonId))).toMatchObject(expectedFacts);
  });

  test.each([
    [20, { openingPulses: 0, statementPulses: 8, gapPulses: 4, endingPulses: 32 }],
    [21, { openingPulses: 13, statementPulses: 5, gapPulses: 2, endingPulses: 19 }],
    [22, { openingPulses: 15, statementPulses: 5, gapPulses: 1, endingPulses: 17 }],
  ])('measures the cadence of lesson %i', (lessonId, expectedFacts) => {
    expect(calculateFacts(getTimeline(lessonId))).toMatchObject(expectedFacts);
  });

  test.each(LESSONS)('supplies an integer for every placeholder of lesson $id', ({ id }) => {
    const facts = calculateFacts(getTimeline(id));
    const names = JSON.stringify(cardText[id]).match(/(?<=\{\{)\w+/g) ?? [];

    expect(names.filter((name) => !Number.isInteger(facts[name]))).toEqual([]);
  });
});

describe('pictures', () => {
  const OPERATIONS = { '+': (a, b) => a + b, '−': (a, b) => a - b, '×': (a, b) => a * b };

  test.each(listCardsWithPicture('equation'))(
    'lesson $lessonId, $kind: the equation holds',
    ({ lessonId, picture: { config, operands, operator, result } }) => {
      const facts = calculateFacts(getTimeline(lessonId, config));

      expect(OPERATIONS[operator](facts[operands[0]], facts[operands[1]])).toBe(facts[result]);
    },
  );

  test.each(listCardsWithPicture('words'))(
    'lesson $lessonId, $kind: the words add up to the phrase',
    ({ lessonId, picture }) => {
      const { phraseLength } = calculateFacts(getTimeline(lessonId));

      expect(sumNumbers(picture.wordLengths)).toBe(phraseLength);
    },
  );
});

describe('numbers written as digits', () => {
  /** Returns the beat numbers, from 1, of the first cycle that satisfy `predicate(beatIndex)`. */
  function listBeats({ gestures }, predicate) {
    return listIntegers(1, gestures.length + 1).filter((beat) => predicate(beat - 1));
  }
  const listGestureBeats = (timeline, gesture) =>
    listBeats(timeline, (index) => timeline.gestures[index] === gesture);
  const listAccentedBeats = (timeline) =>
    listBeats(timeline, (index) => listMeetingBeats(timeline).includes(index));
  const listUnaccentedBeats = (timeline) =>
    listBeats(timeline, (index) => !listMeetingBeats(timeline).includes(index));

  // For each "lessonId.kind", the engine's values in the order in which the card states them.
  const ENGINE_VALUES = {
    '1.listen': (timeline) => listAccentedBeats(timeline).slice(0, 1),
    '4.exercise': listAccentedBeats,
    '4.goal': listUnaccentedBeats,
    '11.note': (timeline) => [timeline.gestures.length],
    '12.exercise': (timeline) =>
      ['clap', 'none'].flatMap((name) => listGestureBeats(timeline, name)),
    '13.exercise': (timeline) =>
      ['wave', 'clap'].flatMap((name) => listGestureBeats(timeline, name)),
    '13.note': (timeline) => listGestureBeats(timeline, 'clap'),
    '14.note': (timeline) => [timeline.pulsesPerBeat],
    '17.exercise': (timeline) =>
      listGestureBeats(timeline, 'wave').filter((beat) => beat === listAccentedBeats(timeline)[1]),
    '18.listen': listAccentedBeats,
    '18.goal': listAccentedBeats,
    '19.note': ({ blocks, pulseCount, pulsesPerBeat, pulsesPerCycle }) =>
      blocks
        .filter((block) => block.startPulse >= pulseCount - pulsesPerCycle)
        .map((block) => block.startPulse % pulsesPerBeat),
    '21.exercise': ({ blocks, groupRoles, pulsesPerBeat }) => [
      blocks[groupRoles.indexOf('gap')].startPulse / pulsesPerBeat + 1,
    ],
    '22.detail': ({ blocks, groupRoles }) =>
      blocks
        .filter((block) => groupRoles[block.groupIndex] === 'opening')
        .map((block) => block.syllables.length),
  };

  test.each(CARDS.filter((card) => /\d/.test(card.text)))(
    'lesson $lessonId, $kind: agree with the engine',
    ({ lessonId, kind, picture, text }) => {
      const timeline = getTimeline(lessonId, picture?.config);

      expect(text.match(/\d+/g).map(Number)).toEqual(
        ENGINE_VALUES[`${lessonId}.${kind}`]?.(timeline),
      );
    },
  );
});
