/**
 * Returns the phrase recited in a cycle of `sequence` whose engine pulses are `pulses`:
 * its `syllables`, and the `audibleCount` of them that the beat does not cut off.
 */
export function getCyclePhrase(sequence, pulses) {
  const { patternIndex } = sequence.sections[pulses[0].sectionIndex];
  const syllables = sequence.patterns[patternIndex][0];
  if (sequence.phraseMode === 'continuous') return { syllables, audibleCount: syllables.length };
  return { syllables, audibleCount: Math.max(...pulses.map((pulse) => pulse.stepIndex)) + 1 };
}
