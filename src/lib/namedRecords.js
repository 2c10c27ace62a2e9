import { z } from 'zod';
import { createUniqueName, findNameError } from './names';

/** The fields that presets and phrases share. */
export const namedRecordSchema = z.object({
  id: z.string().min(1),
  name: z.string().refine((name) => findNameError(name) === null, 'Blank or too long'),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

// The order depends on the records alone, so deletions can be undone in any order.
function compareNewestFirst(first, second) {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

export function findRecord(records, id) {
  return records.find((record) => record.id === id);
}

export function removeRecord(records, id) {
  return records.filter((record) => record.id !== id);
}

/** Returns the name under which the record `id` would be stored among `records`. */
export function resolveRecordName(records, { id, name }) {
  const otherNames = removeRecord(records, id).map((record) => record.name);
  return createUniqueName(name, otherNames);
}

/** Returns `records`, newest first, with `record` added or replaced under a unique name. */
export function upsertRecord(records, record) {
  const namedRecord = { ...record, name: resolveRecordName(records, record) };
  return [namedRecord, ...removeRecord(records, record.id)].sort(compareNewestFirst);
}

/** Returns both lists as one. A current record replaces the stored one with its id. */
export function mergeRecords(storedRecords, currentRecords) {
  return currentRecords.reduce(upsertRecord, [...storedRecords].sort(compareNewestFirst));
}
