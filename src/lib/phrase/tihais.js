import { MAX_TILE_UNITS } from '../../constants/limits';
import { listIntegers } from '../numbers';
import { getPhraseSyllables } from '../syllables';
import { getClosingNadai, getLandingGrid } from './phrase';
import {
  createCadenceTile,
  createJatiTile,
  createKarvaiTile,
  createRestTile,
  createTile,
  MAX_JATI_UNITS,
} from './tiles';
import { countPulsesUntil, isLandingOnTarget } from './timing';

export const MAX_TIHAI_TILE_COUNT = 5;

const SHORTEST_CADENCE = createCadenceTile(5);
const LEAD_IN_UNITS = 8;
const MAX_TIHAI_UNITS = MAX_TIHAI_TILE_COUNT * MAX_TILE_UNITS;
const DISTANCE_COUNT = 2;

function listLeadInSyllables(units) {
  if (units <= MAX_JATI_UNITS) return getPhraseSyllables(units);
  return [...getPhraseSyllables(LEAD_IN_UNITS), ...listLeadInSyllables(units - LEAD_IN_UNITS)];
}

/** A statement ends in "ta di gi na tom" whenever it is long enough. */
function createStatementTile(units) {
  if (units < SHORTEST_CADENCE.units) return createJatiTile(units);
  if (units <= MAX_JATI_UNITS) return createCadenceTile(units);
  const leadIn = listLeadInSyllables(units - SHORTEST_CADENCE.units);
  return createTile([...leadIn, ...SHORTEST_CADENCE.steps]);
}

function createTihai(statementUnits, gapUnits) {
  const statement = createStatementTile(statementUnits);
  const gap = gapUnits > 0 ? [createKarvaiTile(gapUnits)] : [];
  return {
    statementUnits,
    gapUnits,
    units: 3 * statementUnits + 2 * gapUnits,
    tiles: [statement, ...gap, statement, ...gap, statement],
  };
}

/** Lists each 3p + 2g that equals `units` and has one tile per part, longest statement first. */
export function listTihais(units) {
  return listIntegers(0, MAX_TILE_UNITS + 1).flatMap((gapUnits) => {
    const statementUnits = (units - 2 * gapUnits) / 3;
    const isValid =
      Number.isInteger(statementUnits) && statementUnits >= 1 && statementUnits <= MAX_TILE_UNITS;
    return isValid ? [createTihai(statementUnits, gapUnits)] : [];
  });
}

/** Returns the two shortest lengths, in units, of a tihai that lands when appended to `phrase`. */
export function listTihaiDistances(phrase) {
  const distances = [];
  for (let units = 1; units <= MAX_TIHAI_UNITS && distances.length < DISTANCE_COUNT; units += 1) {
    const items = [...phrase.items, createRestTile(units)];
    if (isLandingOnTarget({ ...phrase, items }) && listTihais(units).length > 0) {
      distances.push(units);
    }
  }
  return distances;
}

/** Returns the phrase that plays `tihai` alone, once, up to the landing target of `phrase`. */
export function createTihaiPreview(phrase, tihai) {
  const { pulsesPerCycle } = getLandingGrid(phrase);
  return {
    ...phrase,
    items: tihai.tiles,
    nadai: getClosingNadai(phrase),
    startOffsetPulses: countPulsesUntil(tihai.units, phrase.eduppuPulses, pulsesPerCycle),
    isPhraseDoubled: false,
    repeatCount: 1,
    hasCountIn: false,
  };
}
