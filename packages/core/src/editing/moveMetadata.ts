import { dropWhile, pickBy } from 'es-toolkit';

import {
  type ChartLine,
  detectSoundingKey,
  formatChordPro,
  parseChordPro,
  parseSong,
} from '../chart';
import { isDirective } from '../chart/directives';
import { countHeaderLines } from '../chart/metadata';
import { countUtf8Bytes, extractHeaderTransposition, TAG_DIRECTIVES } from '../chart/parseSongs';
import { readDuration, readTags, readTempo, readTimeSignature } from '../chart/songFields';
import { parseKey } from '../chords';
import { MAX_BODY_BYTES } from '../library/limits';
import { convertChartText } from './chartText';
import {
  createSongFormValues,
  EMPTY_SONG_FIELDS,
  type SongFields,
  type SongFormValues,
} from './songForm';

interface MetadataRule {
  field: keyof SongFormValues;
  directiveNames: string[];
  /** A directive for which this returns null stays in the body. */
  readValue?: (text: string) => unknown;
  /** After the first chord, the directive marks a change in mid-song and stays in the body. */
  isHeaderOnly?: boolean;
}

const METADATA_RULES: MetadataRule[] = [
  { field: 'title', directiveNames: ['title'] },
  { field: 'artist', directiveNames: ['artist', 'subtitle'] },
  { field: 'originalKey', directiveNames: ['key'], readValue: parseKey, isHeaderOnly: true },
  { field: 'tempo', directiveNames: ['tempo'], readValue: readTempo, isHeaderOnly: true },
  { field: 'timeSig', directiveNames: ['time'], readValue: readTimeSignature, isHeaderOnly: true },
  { field: 'durationSeconds', directiveNames: ['duration'], readValue: readDuration },
  { field: 'tags', directiveNames: TAG_DIRECTIVES },
];

function findMetadataField(line: ChartLine, isInHeader: boolean): keyof SongFormValues | null {
  if (line.type !== 'directive' || !line.value) return null;
  const rule = METADATA_RULES.find(({ directiveNames }) => directiveNames.includes(line.name));
  if (!rule || (rule.isHeaderOnly && !isInHeader)) return null;
  return rule.readValue?.(line.value) === null ? null : rule.field;
}

/**
 * Moves the metadata directives that were added to the body since `initialValues` to their fields.
 * A field that was itself edited keeps its value.
 */
export function moveMetadataToFields(
  values: SongFormValues,
  initialValues: SongFormValues,
): SongFormValues {
  const body = convertChartText(values.body, 'chordpro');
  if (countUtf8Bytes(body) > MAX_BODY_BYTES) return values;

  const chart = parseChordPro(body, values.notation ?? undefined);
  const fieldByLine = findAddedMetadata(chart.lines, initialValues.body.text, values.artist !== '');
  if (fieldByLine.size === 0) return values;

  const metadata = parseSong(formatChordPro({ ...chart, lines: [...fieldByLine.keys()] }));
  const originalKey = detectSoundingKey(chart);
  const movedFields = new Set(fieldByLine.values());
  const movedValues = pickBy(
    createSongFormValues({ ...EMPTY_SONG_FIELDS, ...metadata, originalKey }),
    (_value, field) =>
      movedFields.has(field) && (!values[field] || values[field] === initialValues[field]),
  );
  // `metadata.body` has the directives that no field took, such as a second title.
  const lines = dropWhile(
    [
      ...parseChordPro(metadata.body).lines,
      ...chart.lines.filter((line) => !fieldByLine.has(line)),
    ],
    (line) => line.type === 'blank',
  );
  return {
    ...values,
    ...movedValues,
    tags: movedFields.has('tags') ? readTags([...values.tags, ...metadata.tags]) : values.tags,
    body: { text: formatChordPro({ ...chart, lines }), format: 'chordpro' },
  };
}

/** Moves a header's `{transpose}` out of `body`, to become its writer's preference as on import. */
export function splitTransposition({ body, notation }: SongFields): {
  body: string;
  transpose: number;
} {
  const chart = parseChordPro(body, notation);
  const transpose = extractHeaderTransposition(chart);
  return { body: transpose === 0 ? body : formatChordPro(chart), transpose };
}

function findAddedMetadata(
  lines: ChartLine[],
  initialBody: string,
  hasArtist: boolean,
): Map<ChartLine, keyof SongFormValues> {
  const initialLines = new Set(initialBody.split('\n'));
  const headerLineCount = countHeaderLines(lines);
  const fieldByLine = new Map<ChartLine, keyof SongFormValues>();
  for (const [index, line] of lines.entries()) {
    if (isDirective(line, 'new_song') && index > headerLineCount) break;
    if (isDirective(line, 'subtitle') && hasArtist) continue;
    const field = findMetadataField(line, index < headerLineCount);
    if (field && 'text' in line && !initialLines.has(line.text)) fieldByLine.set(line, field);
  }
  return fieldByLine;
}
