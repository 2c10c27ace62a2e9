/** Returns a seeded generator of uniform values in [-1, 1), so that builds are reproducible. */
export function createRandomGenerator(seed) {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return state / 2 ** 31;
  };
}
