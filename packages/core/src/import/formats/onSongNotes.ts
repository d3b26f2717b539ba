import { decodeXML } from 'entities';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { listField, parseRecords, textField } from '../recordSchemas';

export interface OnSongNotes {
  tempo?: string;
  timeSignature?: string;
  copyright?: string;
  stickyNotes: string[];
}

/** Most of the property list is pen strokes, which are too slow to parse only to discard them. */
const PROPERTY = /<key>(tempo|timeSignature|copyright|contents)<\/key>\s*<\w+>([^<]*)/g;

const jsonSchema = z.object({
  tempo: textField,
  timeSignature: textField,
  copyright: textField,
  annotations: listField,
  stickyNotes: listField,
});
const stickyNoteSchema = z.object({ contents: z.string() });

/** Reads the `notes` column: an XML property list, or JSON in recent versions. */
export function parseOnSongNotes(text: string): OnSongNotes {
  return text.startsWith('{') ? parseJsonNotes(text) : parsePropertyList(text);
}

export function hasDrawing(notes: string): boolean {
  return /<key>drawing<\/key>\s*<string>\[\{/.test(notes);
}

function parseJsonNotes(text: string): OnSongNotes {
  const [, notes] = attempt(() => jsonSchema.parse(JSON.parse(text)));
  if (!notes) return { stickyNotes: [] };
  const stickyNotes = parseRecords(stickyNoteSchema, [...notes.annotations, ...notes.stickyNotes]);
  return { ...notes, stickyNotes: stickyNotes.map((note) => note.contents) };
}

function parsePropertyList(text: string): OnSongNotes {
  const properties = [...text.matchAll(PROPERTY)];
  const listValues = (name: string): string[] =>
    properties.filter(([, key]) => key === name).map(([, , value = '']) => decodeXML(value));
  return {
    tempo: listValues('tempo')[0],
    timeSignature: listValues('timeSignature')[0],
    copyright: listValues('copyright')[0],
    stickyNotes: listValues('contents'),
  };
}
