import { MAX_TILE_UNITS } from '../../constants/limits';
import { listIntegers } from '../numbers';
import { getLandingGrid, getStartGrid, hasRoomForTiles } from './phrase';
import { createRestTile } from './tiles';
import { countWaitPulses, findLanding, isLandingOnTarget } from './timing';

function createRestTiles(units) {
  return listIntegers(0, Math.ceil(units / MAX_TILE_UNITS)).map((index) =>
    createRestTile(Math.min(MAX_TILE_UNITS, units - index * MAX_TILE_UNITS)),
  );
}

/** Moving the start by whole beats moves the landing equally, so only one beat's pulses are tried. */
function findStartFix(phrase) {
  const { pulsesPerBeat } = getStartGrid(phrase);
  const candidates = listIntegers(0, pulsesPerBeat).flatMap((pulseIndex) => {
    const movedPhrase = { ...phrase, startOffsetPulses: pulseIndex };
    const beatIndex = findLanding(movedPhrase).missingPulses / getLandingGrid(phrase).pulsesPerBeat;
    if (!Number.isInteger(beatIndex)) return [];
    const startOffsetPulses = beatIndex * pulsesPerBeat + pulseIndex;
    return [{ startOffsetPulses, waitPulses: countWaitPulses(movedPhrase) }];
  });
  const [best] = candidates.sort((first, second) => first.waitPulses - second.waitPulses);
  return best && { type: 'start', changes: { startOffsetPulses: best.startOffsetPulses } };
}

/** Finds the shortest rest that lands. `insertRests(restTiles)` returns the padded items. */
function findPaddingFix(phrase, type, { pulsesPerCycle }, insertRests) {
  for (let units = 1; units <= pulsesPerCycle; units += 1) {
    const restTiles = createRestTiles(units);
    if (!hasRoomForTiles(phrase, restTiles.length)) break;
    const changes = { items: insertRests(restTiles) };
    if (isLandingOnTarget({ ...phrase, ...changes })) return { type, units, changes };
  }
  return undefined;
}

/**
 * Lists the `{ type, changes }` that each make `phrase` land: another `start`, a `leadingRest` or
 * `trailingRest` of `units`, and always a `target` moved to the present landing.
 */
export function listLandingFixes(phrase) {
  const { items } = phrase;
  return [
    findStartFix(phrase),
    findPaddingFix(phrase, 'leadingRest', getStartGrid(phrase), (rests) => [...rests, ...items]),
    findPaddingFix(phrase, 'trailingRest', getLandingGrid(phrase), (rests) => [...items, ...rests]),
    { type: 'target', changes: { eduppuPulses: findLanding(phrase).offsetPulses } },
  ].filter(Boolean);
}
