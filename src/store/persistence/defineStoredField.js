// A stored field is `{ key, field, selectValue, createLoadedAction, resolveValue }`: the result of
// `selectValue(state)` is stored as the property `field` of the JSON object under `key`.
// `resolveValue(storedValue, currentValue)` validates what was read and returns `{ value, isDamaged }`;
// `createLoadedAction(value)` puts that value in the store.

/** Declares an object that replaces the current one. Invalid properties keep their current values. */
export function defineStoredObject({ schema, ...declaration }) {
  function resolveValue(storedValue, currentValue) {
    const result = schema.safeParse(storedValue);
    if (result.success) return { value: result.data, isDamaged: false };

    const fallbackEntries = result.error.issues.map(({ path: [name] }) => [
      name,
      currentValue[name],
    ]);
    const repairedValue = { ...storedValue, ...Object.fromEntries(fallbackEntries) };
    return { value: schema.safeParse(repairedValue).data ?? currentValue, isDamaged: true };
  }
  return { ...declaration, resolveValue };
}

/**
 * Declares an array whose records are validated one by one. Invalid records and repeated ids are
 * dropped, and `mergeValues(storedRecords, currentRecords)` returns the array to load.
 */
export function defineStoredList({ recordSchema, idField = 'id', mergeValues, ...declaration }) {
  function resolveValue(storedValue, currentRecords) {
    if (!Array.isArray(storedValue)) return { value: currentRecords, isDamaged: true };

    const recordsById = new Map();
    for (const storedRecord of storedValue) {
      const { success, data: record } = recordSchema.safeParse(storedRecord);
      if (success && !recordsById.has(record[idField])) recordsById.set(record[idField], record);
    }
    return {
      value: mergeValues([...recordsById.values()], currentRecords),
      isDamaged: recordsById.size < storedValue.length,
    };
  }
  return { ...declaration, field: 'records', resolveValue };
}
