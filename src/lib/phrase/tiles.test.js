import { createCadenceTile, createJatiTile, createTile, getTileSteps, resizeTile } from './tiles';

test.each([
  [['ta', 'ki', 'ṭa'], { kind: 'jati', units: 3 }],
  [[null, null], { kind: 'rest', units: 2 }],
  [['tam', null], { kind: 'rest', units: 2, steps: ['tam', null] }],
  [['di', null], { kind: 'jati', units: 2, steps: ['di', null] }],
])('stores the steps %j as %j', (steps, expectedTile) => {
  expect(createTile(steps)).toEqual(expectedTile);
});

test('keeps the cadence form when a tile is resized', () => {
  const tile = resizeTile(createCadenceTile(5), 6);

  expect(getTileSteps(tile)).toEqual(['ta', 'di', null, 'gi', 'na', 'tom']);
});

test('lengthens custom syllables with gaps', () => {
  expect(resizeTile(createTile(['di', 'mi']), 4).steps).toEqual(['di', 'mi', null, null]);
});

test('keeps the nadai change when a tile is resized', () => {
  expect(resizeTile({ ...createJatiTile(3), nadai: 5 }, 4)).toEqual({
    kind: 'jati',
    units: 4,
    nadai: 5,
  });
});
