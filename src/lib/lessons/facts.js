import { listMeetingBeats } from './timeline';

function calculateRepeatFacts(timeline) {
  const { blocks, cycleCount, pulseCount, pulsesPerBeat } = timeline;
  const meetingCount = listMeetingBeats(timeline).length;
  return {
    phraseLength: blocks[0].syllables.length,
    // From one start of the phrase on a beat to the next.
    meetingBeats: pulseCount / pulsesPerBeat / meetingCount,
    meetingRepeats: blocks.length / meetingCount,
    // From one start of the phrase on samam to the next.
    realignmentCycles: cycleCount,
    realignmentRepeats: blocks.length,
    realignmentPulses: pulseCount,
  };
}

function calculateCadenceFacts({ blocks, groupRoles, landingPulse }) {
  const [statement, gap] = blocks.slice(groupRoles.indexOf('statement'));
  return {
    openingPulses: statement.startPulse,
    statementPulses: statement.syllables.length,
    gapPulses: gap.syllables.length,
    endingPulses: landingPulse - statement.startPulse,
  };
}

/** Returns the quantities of `timeline` that a card's text and equations refer to by name. */
export function calculateFacts(timeline) {
  const { gestures, groupRoles, pulsesPerBeat, pulsesPerCycle } = timeline;
  const isCadence = groupRoles.includes('landing');
  return {
    beatCount: gestures.length,
    pulsesPerBeat,
    pulsesPerCycle,
    ...(isCadence ? calculateCadenceFacts(timeline) : calculateRepeatFacts(timeline)),
  };
}
