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
