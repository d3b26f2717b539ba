import { draftGridRows, type GridRowDraft } from './gridRows';
import type { LayoutItem } from './items';
import type { MeasureText } from './measureText';
import {
  BLOCK_PADDING,
  createCommentStyle,
  createLabelStyle,
  LINE_GAP,
  SECTION_GAP,
} from './metrics';
import { createTabSystems } from './tabRows';
import { createLyricMeasurer } from './tokens';
import type { TextRow } from './types';
import { createTextRows, draftLyricRows, type LyricRowDraft } from './wrappedRows';

/** How suitable the top of a row is for a column break; higher is better. */
export const BREAK_PRIORITY = {
  afterLabel: 0,
  insideLine: 1,
  afterComment: 2,
  betweenLines: 3,
  betweenSections: 4,
};

export type RowDraft = LyricRowDraft | TextRow | GridRowDraft;

/** A row in a single column of unlimited height. */
export interface FlowRow {
  row: RowDraft;
  /** The vertical extent of the row if a column starts or ends with it, chorus padding included. */
  top: number;
  bottom: number;
  breakPriority: number;
  chorusIndex: number | null;
}

/** Returns the item's rows, in groups that a column break should not divide. */
function createRowGroups(
  { content }: LayoutItem,
  width: number,
  fontSize: number,
  measureText: MeasureText,
): RowDraft[][] {
  switch (content.type) {
    case 'lyric':
      return [draftLyricRows(content.line, width, fontSize)];
    case 'label':
      return [createTextRows('label', content.line, width, createLabelStyle(fontSize))];
    case 'comment':
      return [createTextRows('comment', content.line, width, createCommentStyle(fontSize))];
    case 'grid':
      return draftGridRows(content.lines, width, fontSize, createLyricMeasurer(measureText));
    case 'tab':
      return createTabSystems(content.lines, width, fontSize, measureText);
  }
}

function getPadding(item: LayoutItem): number {
  return item.chorusIndex === null ? 0 : BLOCK_PADDING;
}

/** Returns the space above `item`, in em. */
function getItemGap(previous: LayoutItem | undefined, item: LayoutItem): number {
  if (!previous) return getPadding(item);
  if (previous.chorusIndex !== item.chorusIndex) {
    return getPadding(previous) + SECTION_GAP + getPadding(item);
  }
  const followsItsLabel = previous.content.type === 'label' && item.content.type !== 'label';
  return item.startsParagraph && !followsItsLabel ? SECTION_GAP : LINE_GAP;
}

function getBreakPriority(previous: LayoutItem | undefined, item: LayoutItem): number {
  if (previous?.content.type === 'label') return BREAK_PRIORITY.afterLabel;
  if (item.startsParagraph) return BREAK_PRIORITY.betweenSections;
  if (previous?.content.type === 'comment') return BREAK_PRIORITY.afterComment;
  return BREAK_PRIORITY.betweenLines;
}

/** Wraps `items` to `width` and stacks their rows from y = 0. */
export function createFlow(
  items: LayoutItem[],
  width: number,
  fontSize: number,
  measureText: MeasureText,
): FlowRow[] {
  const rows: FlowRow[] = [];
  let y = 0;
  items.forEach((item, index) => {
    const { chorusIndex, content } = item;
    const padding = getPadding(item) * fontSize;
    let gap = getItemGap(items[index - 1], item);
    let breakPriority = getBreakPriority(items[index - 1], item);
    for (const group of createRowGroups(item, width, fontSize, measureText)) {
      for (const row of group) {
        row.y = y + gap * fontSize;
        y = row.y + row.height;
        rows.push({ row, top: row.y - padding, bottom: y + padding, breakPriority, chorusIndex });
        gap = content.type === 'grid' ? LINE_GAP : 0;
        breakPriority =
          row.kind === 'label' ? BREAK_PRIORITY.afterLabel : BREAK_PRIORITY.insideLine;
      }
      gap = content.type === 'tab' ? SECTION_GAP : LINE_GAP;
      breakPriority = BREAK_PRIORITY.betweenLines;
    }
  });
  return rows;
}
