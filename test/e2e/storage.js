// In the preview, AsyncStorage keeps its entries in localStorage.

/** Stores `valuesByKey` before the first launch only. A string is stored as is, other values as JSON. */
export function seedStorage(page, valuesByKey) {
  return page.addInitScript((entries) => {
    if (sessionStorage.isSeeded) return;
    sessionStorage.isSeeded = true;
    for (const [key, value] of entries) {
      localStorage[key] = typeof value === 'string' ? value : JSON.stringify(value);
    }
  }, Object.entries(valuesByKey));
}

export function readStoredText(page, key) {
  return page.evaluate((storedKey) => localStorage[storedKey] ?? null, key);
}

/** Makes every call of `methodName`, `getItem` or `setItem`, fail for `key` in the next launch only. */
export function failStorageCalls(page, methodName, key) {
  return page.addInitScript(
    ([name, failingKey]) => {
      if (sessionStorage.hasFailed) return;
      sessionStorage.hasFailed = true;
      const originalMethod = Storage.prototype[name];
      window.isStorageFailing = true;
      Storage.prototype[name] = function (storedKey, ...otherArguments) {
        if (window.isStorageFailing && storedKey === failingKey) {
          throw new Error(`Simulated ${name} failure for key "${storedKey}"`);
        }
        return originalMethod.call(this, storedKey, ...otherArguments);
      };
    },
    [methodName, key],
  );
}

export function stopFailingStorageCalls(page) {
  return page.evaluate(() => {
    window.isStorageFailing = false;
  });
}
