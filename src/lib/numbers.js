export function clampNumber(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns the integers from `start` up to, but not including, `end`. */
export function listIntegers(start, end) {
  return Array.from({ length: end - start }, (_, index) => start + index);
}

export function sumNumbers(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}
