import { attempt } from 'es-toolkit';
import { Allow, parse as parsePartialJson } from 'partial-json';

import { ImportError } from './importError';

export interface ParsedJson {
  value: unknown;
  /** Whether `value` ends early, at a syntax error. */
  isPartial: boolean;
}

export const PARTIAL_FILE_MESSAGE =
  'This file is damaged or cut short. What could be read was imported, so check your songs.';

export function parseJson(text: string): ParsedJson {
  const [syntaxError, value] = attempt((): unknown => JSON.parse(text));
  if (!syntaxError) return { value, isPartial: false };

  const [error, partialValue] = attempt((): unknown => parsePartialJson(text, Allow.COLLECTION));
  if (error) throw new ImportError('This file is damaged. Export or download it again.');
  return { value: partialValue, isPartial: true };
}
