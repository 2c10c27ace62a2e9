/**
 * Returns an in-memory fake of AsyncStorage that holds `textsByKey` and can be made to fail.
 * `entries` is its content, and `writtenKeys` has the key of each `setItem` call, in order.
 */
export function createMemoryStorage(textsByKey = {}) {
  const entries = new Map(Object.entries(textsByKey));
  const writtenKeys = [];
  let areReadsFailing = false;
  let areWritesFailing = false;

  return {
    entries,
    writtenKeys,
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
    async getItem(key) {
      if (areReadsFailing) throw new Error(`Simulated read failure for key "${key}"`);
      return entries.get(key) ?? null;
    },
    async setItem(key, text) {
      writtenKeys.push(key);
      if (areWritesFailing) throw new Error(`Simulated write failure for key "${key}"`);
      entries.set(key, text);
    },
    async removeItem(key) {
      if (areWritesFailing) throw new Error(`Simulated removal failure for key "${key}"`);
      entries.delete(key);
    },
  };
}
