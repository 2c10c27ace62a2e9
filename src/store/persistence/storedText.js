const SCHEMA_VERSION = 1;
// Android writes a larger entry, but cannot read it back: its CursorWindow holds 2 MiB.
const MAX_ENTRY_BYTES = 2_000_000;

export class EntrySizeError extends Error {}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the text to store for `valuesByField`. Throws EntrySizeError above MAX_ENTRY_BYTES. */
export function encodeStoredText(valuesByField) {
  const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...valuesByField });
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_ENTRY_BYTES) {
    throw new EntrySizeError(`The entry has ${byteCount} bytes; the maximum is ${MAX_ENTRY_BYTES}`);
  }
  return text;
}

/**
 * Returns `{ format, valuesByField }`, where `format` is `valid`, `damaged` or `newer`. `text` is
 * null for a key that was never written. A field outside `fieldNames` counts as damage.
 */
export function decodeStoredText(text, fieldNames) {
  if (text === null) return { format: 'valid', valuesByField: {} };

  const { schemaVersion, ...valuesByField } = parseJsonOrNull(text) ?? {};
  if (schemaVersion !== SCHEMA_VERSION) {
    const isNewer = typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;
    return { format: isNewer ? 'newer' : 'damaged', valuesByField: {} };
  }
  const hasUnknownField = Object.keys(valuesByField).some((name) => !fieldNames.includes(name));
  return { format: hasUnknownField ? 'damaged' : 'valid', valuesByField };
}
