import { MAX_BODY_BYTES } from '@standlight/core';
import { mapValues } from 'es-toolkit';

/** NUL and, because of the `u` flag, only unpaired surrogates. PostgreSQL stores neither. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/**
 * Removes the characters that the server would refuse. Throws for a string that is longer than
 * any field allows, so that each change in the outbox fits in a request.
 */
export function sanitizeFields(fields: Record<string, unknown>): Record<string, unknown> {
  return mapValues(fields, sanitizeValue);
}

function sanitizeValue(value: unknown, fieldName: string): unknown {
  if (Array.isArray(value)) return value.map((item) => sanitizeValue(item, fieldName));
  if (typeof value !== 'string') return value;
  if (value.length > MAX_BODY_BYTES) {
    throw new RangeError(`Field ${fieldName} exceeds ${MAX_BODY_BYTES} characters.`);
  }
  return value.replace(UNSTORABLE_CHARACTERS, '');
}
