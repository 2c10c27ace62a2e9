export function clampNumber(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns the remainder from 0 up to the positive `divisor`, also for a negative `dividend`. */
export function calculateFlooredModulo(dividend, divisor) {
  return ((dividend % divisor) + divisor) % divisor;
}

/** Returns the integers from `start` up to, but not including, `end`. */
export function listIntegers(start, end) {
  return Array.from({ length: end - start }, (_, index) => start + index);
}

export function sumNumbers(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}
