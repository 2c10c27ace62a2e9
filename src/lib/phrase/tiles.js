import { z } from 'zod';
import { MAX_TILE_UNITS } from '../../constants/limits';
import { NADAIS } from '../../constants/music';
import { getPhraseSyllables, SYLLABLE_IDS } from '../syllables';

export const MAX_JATI_UNITS = 9;

const CADENCE_STEPS = {
  5: ['ta', 'di', 'gi', 'na', 'tom'],
  6: ['ta', 'di', null, 'gi', 'na', 'tom'],
  7: ['ta', null, 'di', null, 'gi', 'na', 'tom'],
  8: ['ta', 'di', null, 'gi', null, 'na', null, 'tom'],
  9: ['ta', null, 'di', null, 'gi', null, 'na', null, 'tom'],
};

/**
 * An item of a phrase. `steps` holds a syllable id or null per unit; without it a jati has its
 * syllable set and a rest is silent. `nadai` applies from this tile on.
 */
export const tileSchema = z
  .object({
    kind: z.enum(['jati', 'rest']),
    units: z.int().min(1).max(MAX_TILE_UNITS),
    steps: z.array(z.enum(SYLLABLE_IDS).nullable()).optional(),
    nadai: z.literal(NADAIS).optional(),
  })
  .refine(
    ({ kind, units, steps }) =>
      steps ? steps.length === units : kind === 'rest' || units <= MAX_JATI_UNITS,
    'Expected one entry of steps per unit',
  );

export function createGaps(gapCount) {
  return Array(gapCount).fill(null);
}

export function createJatiTile(units) {
  return { kind: 'jati', units };
}

export function createRestTile(units) {
  return { kind: 'rest', units };
}

/** Returns a rest that opens with "tam". */
export function createKarvaiTile(units) {
  return { kind: 'rest', units, steps: ['tam', ...createGaps(units - 1)] };
}

/** Returns "ta di gi na tom" spread over `units`, 5 to 9. */
export function createCadenceTile(units) {
  return { kind: 'jati', units, steps: CADENCE_STEPS[units] };
}

/** The standard ways to fill a tile, and the units that each can have. */
const TILE_FORMS = [
  { id: 'jati', minUnits: 1, maxUnits: MAX_JATI_UNITS, createTile: createJatiTile },
  { id: 'cadence', minUnits: 5, maxUnits: MAX_JATI_UNITS, createTile: createCadenceTile },
  { id: 'karvai', minUnits: 1, maxUnits: MAX_TILE_UNITS, createTile: createKarvaiTile },
  { id: 'rest', minUnits: 1, maxUnits: MAX_TILE_UNITS, createTile: createRestTile },
];

export function listTileForms(units) {
  return TILE_FORMS.filter(({ minUnits, maxUnits }) => units >= minUnits && units <= maxUnits);
}

export function getTileSteps({ kind, units, steps }) {
  return steps ?? (kind === 'jati' ? getPhraseSyllables(units) : createGaps(units));
}

/** Returns the form that has exactly `steps`, or undefined for custom syllables. */
export function findTileForm(steps) {
  return listTileForms(steps.length).find((form) =>
    getTileSteps(form.createTile(steps.length)).every((step, index) => step === steps[index]),
  );
}

/** Returns the canonical tile for `steps`, so that tiles that sound alike are equal. */
export function createTile(steps) {
  const units = steps.length;
  return findTileForm(steps)?.createTile(units) ?? { kind: 'jati', units, steps };
}

/** Returns `tile` with a change to `nadai`, or with none when `nadai` is undefined. */
export function setTileNadai(tile, nadai) {
  const { nadai: previousNadai, ...fields } = tile;
  return nadai === undefined ? fields : { ...fields, nadai };
}

export function setTileSteps(tile, steps) {
  return setTileNadai(createTile(steps), tile.nadai);
}

/** Keeps the form of `tile` where it exists at `units`; otherwise cuts steps or appends gaps. */
export function resizeTile(tile, units) {
  const steps = getTileSteps(tile);
  const form = findTileForm(steps);
  const resizedSteps = listTileForms(units).includes(form)
    ? getTileSteps(form.createTile(units))
    : [...steps, ...createGaps(units)].slice(0, units);
  return setTileSteps(tile, resizedSteps);
}
