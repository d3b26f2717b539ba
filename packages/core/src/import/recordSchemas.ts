import { z } from 'zod';

import type { ImportTask } from './importResult';

const DAMAGED_RECORD_MESSAGE = 'This entry is damaged and was skipped.';

// Other apps do not keep to their own types, so a field that is missing or invalid reads as unset.
export const textField = z
  .union([z.string(), z.number().transform(String)])
  .nullish()
  .catch(null)
  .transform((text) => text ?? '');
export const numberField = textField.transform((text) => {
  const number = Number.parseFloat(text);
  return Number.isFinite(number) ? number : null;
});
export const flagField = z
  .unknown()
  .optional()
  .transform((value) => value === 'true' || Number(value) > 0);
export const listField = z.array(z.unknown()).catch([]);

/** Returns the `records` that fit `schema`. */
export function parseRecords<Row>(schema: z.ZodType<Row>, records: unknown[]): Row[] {
  return records.flatMap((record) => schema.safeParse(record).data ?? []);
}

/**
 * Creates a task for each of `records`, unless `createTask` returns null. A record that does not
 * fit `schema` becomes a failure, named by `recordLabel` and its position.
 */
export function createRecordTasks<Row>(
  recordLabel: string,
  schema: z.ZodType<Row>,
  records: unknown[],
  createTask: (row: Row) => ImportTask | null,
): ImportTask[] {
  return records.flatMap((record, index) => {
    const result = schema.safeParse(record);
    if (result.success) return createTask(result.data) ?? [];

    const name = `${recordLabel} ${index + 1}`;
    const failures = [{ sourceName: name, message: DAMAGED_RECORD_MESSAGE }];
    return { name, expectedCounts: {}, readResult: () => ({ failures }) };
  });
}

/** Groups in a Map, which keeps the order of numeric keys and accepts `__proto__` as a key. */
export function groupRecords<Row>(rows: Row[], getKey: (row: Row) => string): Map<string, Row[]> {
  const rowsByKey = new Map<string, Row[]>();
  for (const row of rows) {
    const key = getKey(row);
    const group = rowsByKey.get(key) ?? [];
    group.push(row);
    rowsByKey.set(key, group);
  }
  return rowsByKey;
}
