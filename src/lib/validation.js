function formatValue(value) {
  return typeof value === 'number' ? String(value) : JSON.stringify(value);
}

/** Returns `value` parsed by the zod `schema`, or throws an error naming each invalid field and value. */
export function parseWithSchema(schema, value) {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    ({ path, input, message }) =>
      `${path.join('.') || 'value'} is ${formatValue(input)}. ${message}`,
  );
  throw new RangeError(messages.join('\n'));
}
