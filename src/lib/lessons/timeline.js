import { listIntegers } from '../numbers';
import { buildLessonSequence, listGroupRoles } from './lessonSequence';

function listBlocks(pulses) {
  const blocks = [];
  pulses.forEach(({ stepIndex, groupIndex, syllable }, pulseIndex) => {
    if (stepIndex === 0 || groupIndex !== blocks.at(-1).groupIndex) {
      blocks.push({ startPulse: pulseIndex, groupIndex, syllables: [] });
    }
    blocks.at(-1).syllables.push(syllable);
  });
  return blocks;
}

/**
 * Returns the engine's pulses for `lesson`, from samam until its pattern starts on samam again.
 * Each of `blocks` is one recitation of one group of the pattern: `{ startPulse, groupIndex,
 * syllables }`. The blocks repeat every `pulsesPerPattern`. `landingPulse` is where a cadence lands,
 * or else where the phrase realigns. The optional `configChanges` replaces fields of the lesson's
 * EngineConfig.
 */
export function buildTimeline(audioEngine, lesson, configChanges) {
  const config = { ...lesson.config, ...configChanges };
  const sequence = buildLessonSequence({ ...lesson, config });
  const cycleCount = audioEngine.countRealignmentCycles(sequence);
  const pulses = listIntegers(0, cycleCount).flatMap((cycleIndex) =>
    audioEngine.getCyclePulses(sequence, cycleIndex),
  );
  const blocks = listBlocks(pulses);
  const groupRoles = listGroupRoles(lesson);
  const landingBlock = blocks.find((block) => groupRoles[block.groupIndex] === 'landing');
  return {
    gestures: sequence.gestures,
    cycleCount,
    pulseCount: pulses.length,
    pulsesPerCycle: pulses.length / cycleCount,
    pulsesPerBeat: pulses[0].pulsesPerBeat,
    pulsesPerPattern: blocks[groupRoles.length]?.startPulse ?? pulses.length,
    blocks,
    groupRoles,
    landingPulse: landingBlock?.startPulse ?? pulses.length,
  };
}

/**
 * Returns the blocks that overlap the pulses from `startPulse` up to `endPulse`. The timeline
 * repeats in both directions, so the range may be negative or pass `pulseCount`.
 */
export function listBlocksInRange({ blocks, pulseCount }, startPulse, endPulse) {
  return listIntegers(Math.floor(startPulse / pulseCount), Math.ceil(endPulse / pulseCount))
    .flatMap((repeatIndex) =>
      blocks.map((block) => ({
        ...block,
        startPulse: block.startPulse + repeatIndex * pulseCount,
      })),
    )
    .filter(
      (block) =>
        block.startPulse < endPulse && block.startPulse + block.syllables.length > startPulse,
    );
}

/** Returns the pulses, with a fraction, since the sequence at `playhead` began; 0 for null. */
export function countElapsedPulses({ pulsesPerCycle, pulsesPerBeat }, playhead) {
  'worklet';
  if (!playhead) return 0;
  return playhead.sequenceCycleIndex * pulsesPerCycle + playhead.beatPosition * pulsesPerBeat;
}

/** Returns the block that is audible after `elapsedPulses`. */
export function findAudibleBlock({ blocks, pulseCount }, elapsedPulses) {
  'worklet';
  return blocks.findLast((block) => block.startPulse <= elapsedPulses % pulseCount);
}

/** Runs from 0 to 1 through the beat that follows each landing, and is 1 at all other times. */
export function getLandingProgress({ landingPulse, pulseCount, pulsesPerBeat }, elapsedPulses) {
  'worklet';
  if (elapsedPulses < landingPulse) return 1;
  return Math.min(1, ((elapsedPulses - landingPulse) % pulseCount) / pulsesPerBeat);
}

/** Returns the beats, counted from 0 at the timeline's start, on which a block starts. */
export function listMeetingBeats({ blocks, pulsesPerBeat }) {
  return blocks.map((block) => block.startPulse / pulsesPerBeat).filter(Number.isInteger);
}
