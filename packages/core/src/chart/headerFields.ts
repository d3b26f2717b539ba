import { parseKey } from '../chords';
import { createDirective } from './directives';
import { parseCapo } from './metadata';
import type { ChartLine, DirectiveLine } from './model';

const DIRECTIVE_BY_FIELD: [RegExp, string][] = [
  [/^(?:title|song|song (?:title|name)|titel|titre|t[ií]tulo|titolo|canci[oó]n)$/, 'title'],
  [/^(?:artist[ae]?|band|group|grupo|interpret|int[eé]rprete|performed by|by)$/, 'artist'],
  [/^(?:key|tonart|tono|tom|tonalidad|tonalit[eéà]|tonacja|toonsoort|тональность)$/, 'key'],
  [/^(?:autore?|auteur)$/, 'author'],
  [/^(?:transposed ?key|in)$/, 'transposed_key'],
  [/^(?:tempo|bpm)$/, 'tempo'],
  [/^(?:time|time signature|meter)$/, 'time'],
  [/^(?:tags?|topics?|keywords?)$/, 'tag'],
  [/^ccli(?: ?#| number)?$/, 'ccli'],
];
const SELF_NAMED_FIELD = /^(?:duration|copyright|album|author|book|flow|\w+ (?:key|capo))$/;
const FIELD = /^(\p{L}[\p{L} #]{0,19})[:=](.*)$/u;
/** Separates the fields of `Key: G  Capo: 2` or `Key - G | Tempo - 72`. */
const FIELD_SEPARATOR = /[ |,;] (?=(?:key|capo|tempo|bpm|time)\b)/i;
/** Separates table cells that a browser copied without spaces: `Tuning: DADGADKey: ACapo: 2`. */
const CELL_BOUNDARY = /(?<=[\w#])(?=(?:Tuning|Key|Capo):)/;
const NUMBER_FIELD = /^(tempo|bpm|time)(?: -)? (\d[\d/]{1,4}(?: ?bpm)?)$/i;
const KEY_SENTENCE = /^\(?key(?: of| -)? (\S{1,5}(?: m[a-z]{2,4})?)\)?$/i;
const CAPO_MENTION =
  /(?:\b[ck]app?o(?:ed|traste|tasto|dast(?:er|re?))?|\bcejill[ao]|капо(?:дастр)?)(?:(?! -\d)[ :=.-]){0,4} ?(?:(?:on|at|in|en|im|al|na|на|op|the|el|fret|traste|case|bund) ){0,3}(-?\w+)(?:[.ª°º]? (?:fret|bund|traste|tasto|cas[ae]|progu|ладу))?/i;
/** Restates what the reader's capo label says, and would be wrong after transposing. */
const KEY_MENTION = /(?:play(?:ed)? in|key of) [A-H][#b]?m?(?!\w)/gi;
const MAX_CAPO_LINE_LENGTH = 80;

const CHORDPRO_DIRECTIVE =
  /_|^(?:(?:sub)?title|artist|key|capo|tempo|time|transpose|comment|chorus|define|chord|col\w*|np)$/;
const SERVICE_KEYWORD = /ccli|©|\(c\)|copyright| KEY |_BREAK|\{\{/i;
const DIRECTIVE_BY_SERVICE_LINE: [RegExp, string][] = [
  [/^CCLI[ -](?:Song|Lied)\D{0,10}(\d+)$/i, 'ccli'],
  [/^CCLI[ -]Li[cz]en\D{0,12}(\d+)$/i, 'ccli_license'],
  [/^(?:(?:copyright )?©|(?:copyright(?: \(c\))?|\(c\))(?= \d{4}))(.+)$/i, 'copyright'],
  [/^(?=[^{]{0,200}www\.ccli\.)(.+)$/, 'footer'],
  [/^TRANSPOSE KEY ([+-]?\d+)$/, 'transpose'],
  [/^REDEFINE KEY ([+-]?\d+)$/, 'x_redefine_key'],
  [/^\{{0,2}COLUMN_BREAK\}{0,2}$/, 'column_break'],
  [/^\{{0,2}PAGE_BREAK\}{0,2}$/, 'new_page'],
  [/^\{\{(.+)\}\}$/, 'comment'],
];

/** Converts a line above the first chord, such as `Key: [G]` or `Capo 3rd fret`, to directives. */
export function parseHeaderField(line: string): DirectiveLine[] | null {
  const text = line.trim();
  const cells = text.split(CELL_BOUNDARY);
  if (cells.length > 1 && cells.every((cell) => FIELD.test(cell))) {
    return cells.flatMap((cell) => parseField(cell) ?? createDirective('comment', cell));
  }
  const fields = text.split(FIELD_SEPARATOR).map((part) => parseField(part.trim()));
  return fields.every((field) => field !== null) ? fields.flat() : parseField(text);
}

export function isKeyOrCapo({ name }: DirectiveLine): boolean {
  return name === 'key' || name === 'capo';
}

/** Converts `{subtitle: Capo 2}` or `{subtitle: Key of G}`, which would otherwise be the artist. */
export function convertSubtitle(line: ChartLine): ChartLine | ChartLine[] {
  if (line.type !== 'directive' || line.name !== 'subtitle') return line;
  const fields = parseHeaderField(line.value);
  return fields?.every(isKeyOrCapo) ? fields : line;
}

function parseField(text: string): DirectiveLine[] | null {
  const field = parseNamedField(text);
  return field ? [field] : parseCapoLine(text);
}

function parseNamedField(text: string): DirectiveLine | null {
  const [, writtenName = '', writtenValue = ''] =
    FIELD.exec(text.replace(KEY_SENTENCE, 'Key: $1').replace(NUMBER_FIELD, '$1: $2')) ?? [];
  const fieldName = writtenName.trim().toLowerCase();
  const value = writtenValue.trim();
  if (SELF_NAMED_FIELD.test(fieldName)) return createDirective(fieldName.replace(' ', '_'), value);

  const name = DIRECTIVE_BY_FIELD.find(([pattern]) => pattern.test(fieldName))?.[1];
  if (!name || (name !== 'title' && CAPO_MENTION.test(value))) return null;
  if ((name === 'time' || name === 'tempo') && value && !/\d/.test(value)) return null;
  return name.endsWith('key') && value && !parseKey(value) ? null : createDirective(name, value);
}

function parseCapoLine(text: string): DirectiveLine[] | null {
  const mention = text.length <= MAX_CAPO_LINE_LENGTH ? CAPO_MENTION.exec(text) : null;
  const fret = mention?.[1] ? parseCapo(mention[1]) : null;
  if (!mention || fret === null || /\bda capo/i.test(text)) return null;
  const capo = createDirective('capo', String(fret));
  const hasOtherWords = /[\p{L}\d]/u.test(text.replace(mention[0], '').replace(KEY_MENTION, ''));
  return hasOtherWords ? [capo, createDirective('comment', text)] : [capo];
}

/** Converts a line of a SongSelect footer, or one of Planning Center's codes, to a directive. */
export function parseServiceLine(line: string): DirectiveLine | null {
  if (!SERVICE_KEYWORD.test(line)) return null;
  const text = line.trim();
  for (const [pattern, name] of DIRECTIVE_BY_SERVICE_LINE) {
    const match = pattern.exec(text);
    if (match) return createDirective(name, match[1]?.trim());
  }
  return null;
}

/** Shows a Planning Center note such as `{Drums in}`, which reads as an unknown directive. */
export function convertBracedNote(line: ChartLine): ChartLine {
  if (line.type !== 'directive' || CHORDPRO_DIRECTIVE.test(line.name)) return line;
  const note = /^\{([^:]+)\}$/.exec(line.text.trim())?.[1];
  return note ? createDirective('comment', note) : line;
}
