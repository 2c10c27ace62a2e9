import { countPulsesPerBeat } from '../engineConfig';
import { calculateFlooredModulo, sumNumbers } from '../numbers';
import { getTala } from '../talas';
import { countRecitationsPerPass, getLandingGrid } from './phrase';

// A position is the exact fraction `{ pulseCount, pulsesPerBeat }` of beats since the first samam.

export function convertToBeats({ pulseCount, pulsesPerBeat }) {
  return pulseCount / pulsesPerBeat;
}

export function advancePosition({ pulseCount, pulsesPerBeat }, units) {
  return { pulseCount: pulseCount + units, pulsesPerBeat };
}

/** Returns the first beat boundary at or after `position`, and the silent pulses before it. */
export function waitForBeat(position, pulsesPerBeat) {
  const beatCount = Math.ceil(convertToBeats(position));
  return {
    waitPulses: beatCount * position.pulsesPerBeat - position.pulseCount,
    start: { pulseCount: beatCount * pulsesPerBeat, pulsesPerBeat },
  };
}

/** A beat has one subdivision, so material in another nadai waits for the next beat. */
function findEntry(position, pulsesPerBeat) {
  return pulsesPerBeat === position.pulsesPerBeat
    ? { waitPulses: 0, start: position }
    : waitForBeat(position, pulsesPerBeat);
}

/**
 * Times every pass of `phrase`, or one pass of a loop. Returns the `start` and `end` positions, and
 * `entries`: one `{ tileIndex, start, waitPulses }` for each time that a tile is recited.
 */
export function schedulePhrase(phrase) {
  const recitationCount = countRecitationsPerPass(phrase) * (phrase.repeatCount ?? 1);
  const entries = [];
  let end = { pulseCount: phrase.startOffsetPulses, pulsesPerBeat: countPulsesPerBeat(phrase) };
  for (let recitationIndex = 0; recitationIndex < recitationCount; recitationIndex += 1) {
    let { nadai } = phrase;
    phrase.items.forEach((tile, tileIndex) => {
      nadai = tile.nadai ?? nadai;
      const pulsesPerBeat = countPulsesPerBeat({ nadai, speed: phrase.speed });
      const { start, waitPulses } = findEntry(end, pulsesPerBeat);
      entries.push({ tileIndex, start, waitPulses });
      end = advancePosition(start, tile.units);
    });
  }
  return { entries, start: entries[0]?.start ?? end, end };
}

export function hasNadaiChange({ entries, start }) {
  return entries.some((entry) => entry.start.pulsesPerBeat !== start.pulsesPerBeat);
}

/** True when each pass of a loop starts from the same position in the cycle. */
export function isAnchoredToCycle({ startOffsetPulses, eduppuPulses }) {
  return startOffsetPulses > 0 || eduppuPulses > 0;
}

/**
 * Returns the `start` of the second pass of a loop, and the silent `waitPulses` before it. Those
 * return to the opening nadai on the first beat boundary.
 */
export function findLoopEntry(phrase, schedule) {
  const { start, end } = schedule;
  if (!isAnchoredToCycle(phrase)) {
    // The nadai changes of every pass fall on beats only if every pass starts on one.
    return hasNadaiChange(schedule)
      ? waitForBeat(end, start.pulsesPerBeat)
      : { waitPulses: 0, start: end };
  }
  const earliestEntry = findEntry(end, start.pulsesPerBeat);
  const paddingPulses = countPulsesUntil(
    earliestEntry.start.pulseCount,
    start.pulseCount,
    start.pulsesPerBeat * getTala(phrase).beats,
  );
  return {
    waitPulses: earliestEntry.waitPulses + paddingPulses,
    start: advancePosition(earliestEntry.start, paddingPulses),
  };
}

/** Returns the pulses from `pulseCount` until the cycle is next at `targetPulseCount`; 0 if it is. */
export function countPulsesUntil(pulseCount, targetPulseCount, pulsesPerCycle) {
  return calculateFlooredModulo(targetPulseCount - pulseCount, pulsesPerCycle);
}

/** Returns the silent pulses before each tile, the first time that it waits for a beat. */
export function listTileWaits(phrase) {
  const waits = phrase.items.map(() => 0);
  for (const { tileIndex, waitPulses } of schedulePhrase(phrase).entries) {
    waits[tileIndex] ||= waitPulses;
  }
  return waits;
}

/** Returns the silent pulses that nadai changes off the beat add to `phrase`. */
export function countWaitPulses(phrase, schedule = schedulePhrase(phrase)) {
  const isBackToBackLoop = phrase.repeatCount === null && !isAnchoredToCycle(phrase);
  const loopWaitPulses = isBackToBackLoop ? findLoopEntry(phrase, schedule).waitPulses : 0;
  return sumNumbers(schedule.entries.map((entry) => entry.waitPulses)) + loopWaitPulses;
}

/**
 * Describes the pulse after the last unit: its `cycleIndex`, its `offsetPulses` from samam, and the
 * `missingPulses` from there to the landing target, which are 0 when the phrase lands.
 */
export function findLanding(phrase, { end } = schedulePhrase(phrase)) {
  const { pulsesPerCycle } = getLandingGrid(phrase);
  return {
    cycleIndex: Math.floor(end.pulseCount / pulsesPerCycle),
    offsetPulses: end.pulseCount % pulsesPerCycle,
    missingPulses: countPulsesUntil(end.pulseCount, phrase.eduppuPulses, pulsesPerCycle),
  };
}

export function isLandingOnTarget(phrase) {
  return findLanding(phrase).missingPulses === 0;
}

/**
 * Returns the pulses from the landing to the nearest landing target after the start: positive when
 * the phrase is short of it, negative when it has passed it.
 */
export function measureTargetDistance(phrase, schedule) {
  const { pulsesPerCycle } = getLandingGrid(phrase);
  const { missingPulses } = findLanding(phrase, schedule);
  if (phrase.items.length === 0) return missingPulses || pulsesPerCycle;
  const excessPulses = pulsesPerCycle - missingPulses;
  const previousTarget = advancePosition(schedule.end, -excessPulses);
  const hasPassedTarget = convertToBeats(previousTarget) > convertToBeats(schedule.start);
  return hasPassedTarget && excessPulses < missingPulses ? -excessPulses : missingPulses;
}

/** Returns the beats from the start to the landing, as `{ numerator, denominator }`. */
export function measureSpan({ start, end }) {
  return {
    numerator: end.pulseCount * start.pulsesPerBeat - start.pulseCount * end.pulsesPerBeat,
    denominator: start.pulsesPerBeat * end.pulsesPerBeat,
  };
}
