import fc from 'fast-check';
import { createVirtualClockAudioEngine } from '../../../dev/engine/createVirtualClockAudioEngine';
import { createPhraseFromText, phraseArbitrary } from '../../../test/phrases';
import { listIntegers } from '../numbers';
import { buildPhraseSequence } from './phraseSequence';
import { getTileSteps } from './tiles';
import { advancePosition, findLoopEntry, schedulePhrase } from './timing';

// Divisible by every subdivision of a beat.
const TICKS_PER_BEAT = 2520;

const { audioEngine } = createVirtualClockAudioEngine();

function convertToTicks({ pulseCount, pulsesPerBeat }) {
  return (pulseCount * TICKS_PER_BEAT) / pulsesPerBeat;
}

/** Returns "tick syllable" for each syllable that the engine recites before `endTick`. */
function listEngineOnsets(sequence, endTick) {
  const cycleBeats = sequence.gestures.length;
  const cycleIndexes = listIntegers(0, Math.ceil(endTick / TICKS_PER_BEAT / cycleBeats));
  return cycleIndexes.flatMap((cycleIndex) =>
    audioEngine.getCyclePulses(sequence, cycleIndex).flatMap((pulse) => {
      const { beatIndex, pulseInBeat, pulsesPerBeat, syllable } = pulse;
      const pulseCount = (cycleIndex * cycleBeats + beatIndex) * pulsesPerBeat + pulseInBeat;
      const tick = convertToTicks({ pulseCount, pulsesPerBeat });
      return syllable && tick < endTick ? [`${tick} ${syllable}`] : [];
    }),
  );
}

function listScheduledOnsets(phrase, delayTicks = 0) {
  return schedulePhrase(phrase).entries.flatMap(({ tileIndex, start }) =>
    getTileSteps(phrase.items[tileIndex]).flatMap((syllable, index) =>
      syllable ? [`${convertToTicks(advancePosition(start, index)) + delayTicks} ${syllable}`] : [],
    ),
  );
}

test('the engine recites any phrase with an ending as scheduled, then "tam" on its landing', () => {
  const endingPhraseArbitrary = phraseArbitrary.filter((phrase) => phrase.repeatCount !== null);
  fc.assert(
    fc.property(endingPhraseArbitrary, (phrase) => {
      const landingTick = convertToTicks(schedulePhrase(phrase).end);

      const onsets = listEngineOnsets(
        buildPhraseSequence(phrase),
        landingTick + 8 * TICKS_PER_BEAT,
      );

      expect(onsets).toEqual([...listScheduledOnsets(phrase), `${landingTick} tam`]);
    }),
    { seed: 1 },
  );
});

test('the engine recites three passes of any loop alike', () => {
  const loopArbitrary = phraseArbitrary.map((phrase) => ({ ...phrase, repeatCount: null }));
  fc.assert(
    fc.property(loopArbitrary, (phrase) => {
      const schedule = schedulePhrase(phrase);
      const startTick = convertToTicks(schedule.start);
      const passTicks = convertToTicks(findLoopEntry(phrase, schedule).start) - startTick;

      const onsets = listEngineOnsets(buildPhraseSequence(phrase), startTick + 3 * passTicks);

      expect(onsets).toEqual(
        [0, 1, 2].flatMap((index) => listScheduledOnsets(phrase, index * passTicks)),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('the engine accepts the phrase with the most steps and nadai changes', () => {
  const phrase = createPhraseFromText('@7 (32) | @5 (32) |'.repeat(32), {
    speed: 'second',
    repeatCount: 3,
  });

  expect(audioEngine.getCyclePulses(buildPhraseSequence(phrase), 0)).toHaveLength(96);
});
