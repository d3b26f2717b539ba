import { attempt, chunk } from 'es-toolkit';

import { type ParsedJson, parseJson } from '../parseJson';

// Neither pattern can match inside a JSON string, where each quotation mark is escaped.
const LIST_START = /"(songs|sets|folders)"\s{0,9}:\s{0,9}\[/;
const RECORD_START = /\{\s{0,99}"(\w+)"/;
const MAX_TRAILER_LENGTH = 200;

/** Parses a SongbookPro library. A record with a syntax error becomes null; the others are kept. */
export function parseLibraryJson(text: string): ParsedJson {
  const [syntaxError, value] = attempt((): unknown => JSON.parse(text));
  if (!syntaxError) return { value, isPartial: false };

  const [, ...parts] = text.split(LIST_START);
  if (parts.length === 0) return parseJson(text);
  const library: Record<string, unknown[]> = {};
  for (const [listName = '', listText = ''] of chunk(parts, 2)) {
    library[listName] = splitRecords(listText).map(parseRecord);
  }
  return { value: library, isPartial: true };
}

/** Every record of a list starts with the same field. */
function splitRecords(listText: string): string[] {
  const fieldName = RECORD_START.exec(listText)?.[1];
  if (!fieldName) return [];
  return listText.trim().split(new RegExp(`(?=\\{\\s{0,99}"${fieldName}")`));
}

function parseRecord(recordText: string): unknown {
  // A comma follows each record, and the end of the list or of the library follows the last one.
  const trailer = /[\s,]*(?:\][\s,}]*)?$/.exec(recordText.slice(-MAX_TRAILER_LENGTH))?.[0] ?? '';
  const json = recordText.slice(0, recordText.length - trailer.length);
  return attempt((): unknown => JSON.parse(json))[1];
}
