import { BREAK_PRIORITY, type FlowRow } from './flow';

/** A column does not end early with less of its height filled, such as after a one-line intro. */
const MIN_FILLED_RATIO = 1 / 3;

/** Returns the priority of a break before row `index`. The end of the song ends a section. */
function getPriority(rows: FlowRow[], index: number): number {
  return rows[index]?.breakPriority ?? BREAK_PRIORITY.betweenSections;
}

/**
 * Returns the last break after `start` and up to `maxEnd` that reaches `targetPriority`, or else
 * the last one of the highest priority.
 */
function findBreak(rows: FlowRow[], start: number, maxEnd: number, targetPriority: number): number {
  let bestEnd = maxEnd;
  for (let end = maxEnd - 1; end > start && getPriority(rows, bestEnd) < targetPriority; end--) {
    if (getPriority(rows, end) > getPriority(rows, bestEnd)) bestEnd = end;
  }
  return bestEnd;
}

/** Returns, for each row, the end of the fullest column that starts with it. */
function listColumnEnds(rows: FlowRow[], height: number): number[] {
  let maxEnd = 0;
  return rows.map(({ top }, start) => {
    maxEnd = Math.max(maxEnd, start + 1);
    while (maxEnd < rows.length && (rows[maxEnd]?.bottom ?? 0) - top <= height) maxEnd++;
    return findBreak(rows, start, maxEnd, BREAK_PRIORITY.betweenLines);
  });
}

/** Returns, for each row, the least number of columns that hold it and all later rows. */
function listMinColumnCounts(columnEnds: number[]): number[] {
  const counts = new Array<number>(columnEnds.length + 1).fill(0);
  for (let start = columnEnds.length - 1; start >= 0; start--) {
    counts[start] = 1 + (counts[columnEnds[start] ?? 0] ?? 0);
  }
  return counts;
}

/**
 * Splits `rows` into columns of at most `height` that fill the least number of pages. A column ends
 * early, between sections, whenever the rest of the song still fits those pages.
 */
export function splitColumns(rows: FlowRow[], height: number, columnsPerPage: number): FlowRow[][] {
  const columnEnds = listColumnEnds(rows, height);
  const minColumnCounts = listMinColumnCounts(columnEnds);
  const maxColumnCount = Math.ceil((minColumnCounts[0] ?? 0) / columnsPerPage) * columnsPerPage;
  const findSectionEnd = (start: number): number =>
    findBreak(rows, start, columnEnds[start] ?? start, BREAK_PRIORITY.betweenSections);
  const isSectionEnd = (end: number): boolean =>
    getPriority(rows, end) === BREAK_PRIORITY.betweenSections;

  const columns: FlowRow[][] = [];
  for (let start = 0; start < rows.length;) {
    const fullEnd = columnEnds[start] ?? rows.length;
    const sectionEnd = findSectionEnd(start);
    const keepsPageCount =
      columns.length + 1 + (minColumnCounts[sectionEnd] ?? 0) <= maxColumnCount;
    // A section taller than a column is split anyway, so it does not justify a half-empty column.
    const keepsSectionWhole = isSectionEnd(findSectionEnd(sectionEnd));
    const isHalfFull = sectionEnd - start >= (fullEnd - start) / 2;
    const filledHeight = (rows[sectionEnd - 1]?.bottom ?? 0) - (rows[start]?.top ?? 0);
    const canEndEarly = keepsSectionWhole ? filledHeight >= MIN_FILLED_RATIO * height : isHalfFull;
    const end = keepsPageCount && canEndEarly ? sectionEnd : fullEnd;
    columns.push(rows.slice(start, end));
    start = end;
  }
  return columns;
}
