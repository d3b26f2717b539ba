import { capitalize } from 'es-toolkit';

import { formatChordProLine, splitInlineDirectives } from './chordPro';
import {
  getBlockLabel,
  getEndedBlock,
  getStartedBlock,
  isBlockClosed,
  isDirective,
} from './directives';
import { removeMarkup } from './markup';
import type { ChartLine, DirectiveLine, SectionKind } from './model';
import {
  getSectionKind,
  isSectionName,
  parseCommentLabel,
  parseLeadingKeyword,
  parseLeadingLabel,
  parseSectionLabel,
} from './sectionLabel';
import { parseSegments } from './segments';

/** A block, the lines under a heading, or an unlabeled paragraph. */
export interface Section {
  kind: SectionKind;
  /** Empty if the section has no heading. */
  label: string;
  lines: ChartLine[];
}

/** Blocks that format lines within a section, instead of being one. */
const FORMAT_BLOCKS = new Set(['tab', 'grid', 'abc', 'ly', 'svg', 'textblock']);
const RECALL_DIRECTIVES = new Set(['chorus', 'verse', 'bridge', 'interlude']);
/** In characters. Past it a recall shows only its heading, so that expansion stays linear. */
const MAX_RECALLED_LENGTH = 200_000;

/** Groups `sourceLines` into sections, with a copy of the chorus for each `{chorus}`. */
export function splitSections(sourceLines: ChartLine[]): Section[] {
  const lines = sourceLines.flatMap(splitInlineDirectives);
  const builder = new SectionBuilder(lines);
  lines.forEach((line, index) => {
    if (line.type === 'directive') builder.addDirective(line, index);
    else if (line.type === 'blank') builder.addBlank(line);
    else if (line.type !== 'hidden') builder.addContent(line);
  });
  return builder.sections;
}

class SectionBuilder {
  private current: Section = { kind: 'other', label: '', lines: [] };
  readonly sections = [this.current];
  private hasContent = false;
  /** Inside a block with an end directive, a blank line does not end the section. */
  private isInClosedBlock = false;
  /** The latest section with content, by its kind and by its kind and label. */
  private readonly recallTargets = new Map<string, Section>();
  private recalledLength = 0;

  constructor(private readonly lines: ChartLine[]) {}

  addBlank(line: ChartLine): void {
    if (this.hasContent && !this.isInClosedBlock) this.startSection('other', '');
    this.current.lines.push(line);
  }

  addContent(line: ChartLine): void {
    const heading = line.type === 'tab' ? null : splitHeading(line);
    if (heading) this.addHeading(heading.label);
    const content = heading ? heading.remainder : line;
    if (!content) return;

    this.current.lines.push(content);
    if (this.hasContent) return;
    this.hasContent = true;
    const { kind, label } = this.current;
    this.recallTargets.set(kind, this.current).set(`${kind} ${label}`, this.current);
  }

  addDirective(line: DirectiveLine, index: number): void {
    const block = getStartedBlock(line);
    const endedBlock = getEndedBlock(line);
    const commentLabel =
      line.name === 'comment' ? parseCommentLabel(removeMarkup(line.value)) : null;
    if (commentLabel !== null) {
      this.addHeading(commentLabel);
    } else if (block !== null && !FORMAT_BLOCKS.has(block)) {
      this.startBlock(block, removeMarkup(getBlockLabel(line)));
      this.isInClosedBlock = isBlockClosed(this.lines, index, FORMAT_BLOCKS);
    } else if (endedBlock !== null && !FORMAT_BLOCKS.has(endedBlock)) {
      this.isInClosedBlock = false;
      this.startSection('other', '');
    } else if (RECALL_DIRECTIVES.has(line.name)) {
      this.recallSection(line);
    } else {
      const label = block === null ? '' : removeMarkup(getBlockLabel(line));
      if (label) this.addHeading(label);
      this.current.lines.push(line);
    }
  }

  private startSection(kind: SectionKind, label: string): void {
    this.current = { kind, label, lines: [] };
    this.sections.push(this.current);
    this.hasContent = false;
  }

  private addHeading(label: string): void {
    const kind = getSectionKind(label) ?? (this.isInClosedBlock ? this.current.kind : 'other');
    // `{soc}` followed by `{comment: Chorus 2}` is one section with one heading.
    if (this.isInClosedBlock && this.isEmptySection(kind)) this.current.label = label;
    else this.startSection(kind, label);
  }

  private startBlock(block: string, label: string): void {
    const name = capitalize(block.replaceAll('_', '-'));
    const blockKind = getSectionKind(name);
    const kind = (blockKind === 'chorus' ? null : getSectionKind(label)) ?? blockKind ?? 'other';
    const defaultLabel = kind === 'verse' || kind === 'other' ? '' : name;
    // So is `{comment: Chorus 2}` followed by `{soc}`.
    if (!label && this.current.label && this.isEmptySection(kind)) return;
    this.startSection(kind, label || defaultLabel);
  }

  private recallSection(line: DirectiveLine): void {
    const value = removeMarkup(getBlockLabel(line));
    const label = /^\d+$/.test(value) ? `${capitalize(line.name)} ${value}` : value;
    const kind = getSectionKind(line.name) ?? 'other';
    const target =
      this.recallTargets.get(`${kind} ${value}`) ??
      this.recallTargets.get(`${kind} ${label}`) ??
      this.recallTargets.get(kind);
    if (label || !this.isEmptySection(kind)) {
      this.startSection(kind, label || target?.label || capitalize(line.name));
    }
    if (target && this.recalledLength < MAX_RECALLED_LENGTH) {
      const lines = target.lines.filter((recalledLine) => !isKeyChange(recalledLine));
      this.current.lines = this.current.lines.concat(lines);
      this.recalledLength += target.lines.map(formatChordProLine).join('\n').length;
    }
    this.isInClosedBlock = false;
    this.startSection('other', '');
  }

  private isEmptySection(kind: SectionKind): boolean {
    return !this.hasContent && this.current.kind === kind;
  }
}

function isKeyChange(line: ChartLine): boolean {
  return isDirective(line, 'key') || isDirective(line, 'transpose');
}

/** Splits `Chorus:` or `Intro: [G] [C]` into its heading and the rest of the line, if any. */
function splitHeading(line: ChartLine): { label: string; remainder: ChartLine | null } | null {
  const text = removeMarkup(formatChordProLine(line));
  const label = line.type === 'lyric' ? parseSectionLabel(text) : null;
  if (label !== null) return { label, remainder: null };

  const isChordRow = line.type === 'chords';
  const heading = parseLeadingLabel(text) ?? (isChordRow ? parseLeadingKeyword(text) : null);
  if (!heading || (!isChordRow && !isSectionName(heading.label))) return null;
  const remainder = text.slice(heading.end);
  return {
    label: heading.label,
    remainder: isChordRow
      ? { type: 'chords', text: remainder.padStart(text.length) }
      : { type: 'lyric', segments: parseSegments(remainder) },
  };
}
