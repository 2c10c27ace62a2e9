import { calculateFlooredModulo, listIntegers, sumNumbers } from '../numbers';
import { createSection, createSequence } from '../sequence';
import { getTala } from '../talas';
import { createGaps, getTileSteps } from './tiles';
import {
  advancePosition,
  convertToBeats,
  findLoopEntry,
  hasNadaiChange,
  schedulePhrase,
  waitForBeat,
} from './timing';

const NO_TILE_INDEX = -1;

function getBeatIndex(position) {
  return Math.floor(convertToBeats(position));
}

/** Returns the engine groups of the tiles, the waits between them and `closingSteps`. */
function listGroups(phrase, schedule, closingSteps) {
  const groups = [];
  let firstStepIndex = 0;
  let end = schedule.start;
  const appendGroup = (tileIndex, steps, start) => {
    if (steps.length === 0) return;
    groups.push({ tileIndex, steps, start, firstStepIndex });
    firstStepIndex += steps.length;
    end = advancePosition(start, steps.length);
  };
  schedule.entries.forEach(({ tileIndex, start, waitPulses }, entryIndex) => {
    // The wait of the first entry is part of the start offset.
    if (entryIndex > 0) appendGroup(NO_TILE_INDEX, createGaps(waitPulses), end);
    appendGroup(tileIndex, getTileSteps(phrase.items[tileIndex]), start);
  });
  appendGroup(NO_TILE_INDEX, closingSteps, end);
  return groups;
}

/** Returns the pulses in each of the first `beatCount` beats. `starts` are positions in time order. */
function listBeatSubdivisions(starts, beatCount) {
  const subdivisions = Array(beatCount).fill(starts[0].pulsesPerBeat);
  starts.forEach((start, index) => {
    const endIndex = index + 1 < starts.length ? getBeatIndex(starts[index + 1]) : beatCount;
    subdivisions.fill(start.pulsesPerBeat, getBeatIndex(start), endIndex);
  });
  return subdivisions;
}

function listEntryStarts({ entries }) {
  return entries.map((entry) => entry.start);
}

function planLanding(schedule) {
  return {
    closingSteps: ['tam'],
    subdivisions: listBeatSubdivisions(listEntryStarts(schedule), getBeatIndex(schedule.end) + 1),
  };
}

function planLoop(phrase, schedule) {
  const loopEntry = findLoopEntry(phrase, schedule);
  const closingSteps = createGaps(loopEntry.waitPulses);
  if (!hasNadaiChange(schedule)) {
    const subdivisions = listBeatSubdivisions([schedule.start], getTala(phrase).beats);
    return { closingSteps, subdivisions };
  }
  const startIndex = getBeatIndex(schedule.start);
  const endIndex = getBeatIndex(loopEntry.start);
  const loopBeatCount = endIndex - startIndex;
  const openingNadaiStart = waitForBeat(schedule.end, schedule.start.pulsesPerBeat).start;
  const subdivisions = listBeatSubdivisions(
    [...listEntryStarts(schedule), openingNadaiStart],
    endIndex,
  );
  // Sections loop from samam, so the beats before the start also carry the end of the previous pass.
  return {
    closingSteps,
    subdivisions: listIntegers(0, loopBeatCount).map(
      (beatIndex) =>
        subdivisions[startIndex + calculateFlooredModulo(beatIndex - startIndex, loopBeatCount)],
    ),
  };
}

function mergeIntoSections(subdivisions) {
  const sections = [];
  for (const pulsesPerBeat of subdivisions) {
    const lastSection = sections.at(-1);
    if (lastSection?.pulsesPerBeat === pulsesPerBeat) lastSection.beatCount += 1;
    else sections.push(createSection({ beatCount: 1, pulsesPerBeat }));
  }
  return sections;
}

/**
 * Returns the engine sequence of `phrase`, which has at least one tile. For the screen, its `groups`
 * hold the `{ tileIndex, steps, start, firstStepIndex }` of each group of the pattern. `tileIndex`
 * refers to its `items`, and is −1 for a wait and for the closing "tam".
 */
export function buildPhraseSequence(phrase) {
  const schedule = schedulePhrase(phrase);
  const { start } = schedule;
  const isLooping = phrase.repeatCount === null;
  const { closingSteps, subdivisions } = isLooping
    ? planLoop(phrase, schedule)
    : planLanding(schedule);
  const groups = listGroups(phrase, schedule, closingSteps);
  const pulsesBeforeStartBeat = sumNumbers(
    listIntegers(0, getBeatIndex(start)).map((index) => subdivisions[index % subdivisions.length]),
  );
  return createSequence(getTala(phrase), {
    items: phrase.items,
    groups,
    patterns: [groups.map((group) => group.steps)],
    sections: mergeIntoSections(subdivisions),
    startOffsetPulses: pulsesBeforeStartBeat + (start.pulseCount % start.pulsesPerBeat),
    hasCountIn: phrase.hasCountIn,
    isLooping,
  });
}
