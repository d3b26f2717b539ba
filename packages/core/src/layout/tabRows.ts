import { clamp } from 'es-toolkit';

import type { TabLine } from './items';
import type { MeasureText } from './measureText';
import { createTextStyle } from './metrics';
import type { TextRow } from './types';
import { createTextRow } from './wrappedRows';

// Tablature shrinks to fit its widest line, within these shares of the lyric font size.
const MIN_SCALE = 0.55;
const MAX_SCALE = 0.8;
/** Tablature stops growing at this lyric font size, so that a staff fits a phone in landscape. */
const MAX_BASE_FONT_SIZE = 28;
/** The expected share of a row that a system fills, given that it ends at a bar line. */
const SYSTEM_FILL = 0.85;

type Staff = string[][];

function isBarLine(staff: Staff, column: number): boolean {
  return staff.filter((characters) => characters[column] === '|').length * 2 > staff.length;
}

/** Returns whether a cut before `column` keeps every fret number, slide and word whole. */
function isSafeCut(staff: Staff, column: number): boolean {
  const isFiller = (character = ' '): boolean => ' -|'.includes(character);
  return staff.every(
    (characters) => isFiller(characters[column - 1]) || isFiller(characters[column]),
  );
}

/** Returns the best cut in the second half of `start` to `maxEnd`, preferring a bar line. */
function findSystemEnd(staff: Staff, start: number, maxEnd: number): number {
  let safeEnd: number | null = null;
  for (let end = maxEnd; end > (start + maxEnd) / 2; end--) {
    if (!isSafeCut(staff, end)) continue;
    if (isBarLine(staff, end - 1)) return end;
    safeEnd ??= end;
  }
  return safeEnd ?? maxEnd;
}

/** Cuts all `texts` at the same columns into systems of at most `maxWidth` em. */
function splitSystems(texts: string[], maxWidth: number, measureText: MeasureText): string[][] {
  const staff = texts.map((text) => Array.from(text));
  const columnCount = staff.reduce((count, characters) => Math.max(count, characters.length), 0);
  const capacity = Math.max(1, Math.floor(maxWidth / measureText('-', 'monoRegular')));
  const sliceStaff = (start: number, end: number): string[] =>
    staff.map((characters) => characters.slice(start, end).join(''));
  const isTooWide = (text: string): boolean => measureText(text, 'monoRegular') > maxWidth;

  const systems: string[][] = [];
  for (let start = 0; start < columnCount;) {
    let end = Math.min(start + capacity, columnCount);
    // A character from a fallback font can be wider than one column.
    while (end > start + 1 && sliceStaff(start, end).some(isTooWide)) end--;
    if (end < columnCount) end = findSystemEnd(staff, start, end);
    systems.push(sliceStaff(start, end));
    start = end;
  }
  return systems;
}

/** Returns the rows of each system. A staff too wide at the smallest size becomes several. */
export function createTabSystems(
  lines: TabLine[],
  width: number,
  fontSize: number,
  measureText: MeasureText,
): TextRow[][] {
  const texts = lines.map((line) => line.text.trimEnd());
  const staffWidth = texts.reduce(
    (max, text) => Math.max(max, measureText(text, 'monoRegular')),
    0,
  );
  const baseSize = Math.min(fontSize, MAX_BASE_FONT_SIZE);
  const systemCount = Math.ceil((staffWidth * baseSize * MIN_SCALE) / width);
  const totalWidth = systemCount > 1 ? width * systemCount * SYSTEM_FILL : width;
  const tabSize = clamp(totalWidth / staffWidth, baseSize * MIN_SCALE, baseSize * MAX_SCALE);
  const style = createTextStyle('monoRegular', tabSize);

  const systems = systemCount > 1 ? splitSystems(texts, width / tabSize, measureText) : [texts];
  return systems.map((system) =>
    lines.flatMap(({ lineIndex }, index) => {
      const text = system[index]?.trimEnd();
      if (!text) return [];
      return createTextRow({ kind: 'tab', lineIndex, isRightToLeft: false, text, style }, width);
    }),
  );
}
