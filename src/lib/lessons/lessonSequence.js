import { createPhrase, getLandingGrid } from '../phrase/phrase';
import { buildPhraseSequence } from '../phrase/phraseSequence';
import {
  createCadenceTile,
  createJatiTile,
  createKarvaiTile,
  createRestTile,
} from '../phrase/tiles';
import { buildSequence } from '../sequence';

function listCadenceParts({ opening, statementUnits, gapUnits, isCadenceForm }) {
  const createStatementTile = isCadenceForm ? createCadenceTile : createJatiTile;
  const statement = { role: 'statement', tile: createStatementTile(statementUnits) };
  const gap = { role: 'gap', tile: createKarvaiTile(gapUnits) };
  const openingParts = opening.map(({ kind, units }) =>
    kind === 'jati'
      ? { role: 'opening', tile: createJatiTile(units) }
      : { role: 'gap', tile: createKarvaiTile(units) },
  );
  return [...openingParts, statement, gap, statement, gap, statement];
}

/** A cadence is followed by "tam" and an empty cycle: looped back to back, it has no audible end. */
function listLoopParts({ cadence, config }) {
  const { pulsesPerBeat, pulsesPerCycle } = getLandingGrid(createPhrase(config));
  return [
    ...listCadenceParts(cadence),
    { role: 'landing', tile: createKarvaiTile(pulsesPerBeat) },
    { role: 'silence', tile: createRestTile(pulsesPerCycle - pulsesPerBeat) },
  ];
}

function createPartsPhrase(config, parts) {
  return createPhrase({ ...config, items: parts.map((part) => part.tile) });
}

/** Returns the Explorer phrase of a lesson that has a `cadence`. */
export function createLessonPhrase({ cadence, config }) {
  return createPartsPhrase(config, listCadenceParts(cadence));
}

/** Returns the looping sequence that `lesson` plays. */
export function buildLessonSequence(lesson) {
  return lesson.cadence
    ? buildPhraseSequence(createPartsPhrase(lesson.config, listLoopParts(lesson)))
    : buildSequence(lesson.config);
}

/** Returns the role of each group in the pattern: opening, statement, gap, landing or silence. */
export function listGroupRoles(lesson) {
  return lesson.cadence ? listLoopParts(lesson).map((part) => part.role) : ['statement'];
}
