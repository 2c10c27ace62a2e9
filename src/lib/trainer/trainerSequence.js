import { buildSequence } from '../sequence';
import { isLadderActive } from './trainerOptions';

/**
 * Returns one section per nadai. In reset mode each recites its own syllable set; a continuous
 * phrase runs on through all of them. The engine ignores `nadai`, which the screen announces.
 */
function buildLadderSequence(config, { nadais, intervalCycles }) {
  const nadaiSequences = nadais.map((nadai) =>
    buildSequence({
      ...config,
      nadai,
      phraseLength: config.phraseMode === 'continuous' ? config.phraseLength : nadai,
    }),
  );
  return {
    ...nadaiSequences[0],
    patterns: nadaiSequences.map(({ patterns: [pattern] }) => pattern),
    sections: nadaiSequences.map(({ sections: [section] }, index) => ({
      ...section,
      patternIndex: index,
      beatCount: section.beatCount * intervalCycles,
      nadai: nadais[index],
    })),
  };
}

/** Replaces each section of `sequence` with `cycleCount` recited cycles and as many muted ones. */
export function addRepeatTurns(sequence, { cycleCount, isClickMuted = false }) {
  const beatCount = sequence.gestures.length * cycleCount;
  return {
    ...sequence,
    sections: sequence.sections.flatMap((section) => [
      { ...section, beatCount },
      { ...section, beatCount, isSyllableMuted: true, isClickMuted },
    ]),
  };
}

/** Returns the sequence of an EngineConfig under the Trainer's options. */
export function buildTrainerSequence(config, { countIn, listenAndRepeat, nadaiLadder }) {
  const recitation = isLadderActive(nadaiLadder)
    ? buildLadderSequence(config, nadaiLadder)
    : buildSequence(config);
  const sequence = listenAndRepeat.isOn ? addRepeatTurns(recitation, listenAndRepeat) : recitation;
  return { ...sequence, hasCountIn: countIn.isOn };
}

export function hasRepeatTurns(sequence) {
  return sequence.sections.some((section) => section.isSyllableMuted);
}

/** Returns the nadai that follows the section at `sectionIndex`, or undefined without a ladder. */
export function findNextNadai({ sections }, sectionIndex) {
  const upcomingSections = [...sections.slice(sectionIndex), ...sections];
  return upcomingSections.find(({ nadai }) => nadai !== sections[sectionIndex].nadai)?.nadai;
}
