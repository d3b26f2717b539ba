import type { ChartLine, DirectiveLine } from './model';

// prettier-ignore
const LONG_NAMES = new Map(Object.entries({
  t: 'title', st: 'subtitle', su: 'subtitle', a: 'artist', k: 'key', ns: 'new_song',
  c: 'comment', ci: 'comment', cb: 'comment', gc: 'comment', highlight: 'comment',
  comment_italic: 'comment', comment_box: 'comment', comment_bold: 'comment',
  guitar_comment: 'comment',
  soc: 'start_of_chorus', eoc: 'end_of_chorus', sov: 'start_of_verse', eov: 'end_of_verse',
  sob: 'start_of_bridge', eob: 'end_of_bridge', sop: 'start_of_part', eop: 'end_of_part',
  sot: 'start_of_tab', eot: 'end_of_tab', sog: 'start_of_grid', eog: 'end_of_grid',
}));

const DIRECTIVE_HEAD = /^\{ *(\+?[A-Za-z][\w.]*)(?:-[\w-]+!?)?(?: *[:;]| |(?=\}))/;
const META_FIELD = /^(\w+)[: ]/;
const BLOCK_START = 'start_of_';
const BLOCK_END = 'end_of_';

/** Parses a line that is one directive. `{meta: key G}` gets the name and value of `{key: G}`. */
export function parseDirective(text: string): DirectiveLine | null {
  const source = text.trim();
  const head = source.startsWith('{') ? DIRECTIVE_HEAD.exec(source) : null;
  if (!head?.[1]) return null;

  let end = source.length;
  while (source[end - 1] === '}') end -= 1;
  const isClosed = end < source.length;
  const content = source.slice(head[0].length, end);
  const hasVariables = content.includes('%{');
  if (content.includes('}') && !hasVariables) return null;
  if (!isClosed && !head[0].endsWith(':')) return null;

  const writtenName = head[1].toLowerCase();
  const value = (hasVariables ? source.slice(head[0].length, -1) : content).trim();
  const field = writtenName === 'meta' ? META_FIELD.exec(value) : null;
  if (field?.[1]) {
    const name = field[1].toLowerCase();
    return { type: 'directive', name, value: value.slice(field[0].length).trim(), text };
  }
  return { type: 'directive', name: LONG_NAMES.get(writtenName) ?? writtenName, value, text };
}

export function createDirective(name: string, rawValue = ''): DirectiveLine {
  const value = rawValue.replaceAll('{', '(').replaceAll('}', ')');
  // ChordPro has no directive for a CCLI number, so other programs accept it only as `{meta}`.
  const head = name === 'ccli' ? 'meta: ccli' : `${name}:`;
  return { type: 'directive', name, value, text: value ? `{${head} ${value}}` : `{${name}}` };
}

export function isDirective(line: ChartLine, name: string): boolean {
  return line.type === 'directive' && line.name === name;
}

/** Returns the non-empty values of the directives called `name`, in order. */
export function getDirectiveValues(lines: ChartLine[], name: string): string[] {
  const values: string[] = [];
  for (const line of lines) {
    if (line.type === 'directive' && line.name === name && line.value) values.push(line.value);
  }
  return values;
}

/** Returns `chorus` for `{start_of_chorus}`, and null for a directive that starts no block. */
export function getStartedBlock({ name }: DirectiveLine): string | null {
  return name.startsWith(BLOCK_START) ? name.slice(BLOCK_START.length) : null;
}

export function getEndedBlock({ name }: DirectiveLine): string | null {
  return name.startsWith(BLOCK_END) ? name.slice(BLOCK_END.length) : null;
}

/** Tells whether the block that starts at `startIndex` ends before any but `nestedBlocks` starts. */
export function isBlockClosed(
  lines: (ChartLine | null)[],
  startIndex: number,
  nestedBlocks?: Set<string>,
): boolean {
  for (let index = startIndex + 1; index < lines.length; index += 1) {
    const line = lines[index];
    if (line?.type !== 'directive') continue;
    const block = getStartedBlock(line) ?? getEndedBlock(line);
    if (block !== null && !nestedBlocks?.has(block)) return getEndedBlock(line) !== null;
  }
  return false;
}

/** Returns the label of `{start_of_verse: Verse 1}` or `{start_of_verse label="Verse 1"}`. */
export function getBlockLabel({ name, value }: DirectiveLine): string {
  if (/^\w+=["']/.test(value)) return /\blabel=(["'])(.{0,200}?)\1/.exec(value)?.[2] ?? '';
  // The value of a grid starts with its shape, such as 1+4x4+2.
  return name === 'start_of_grid' ? value.replace(/^\d[\dx+]*(?: |$)/, '') : value;
}
