import { compact } from 'es-toolkit';

import type { Grid, GridBar } from '../chart';

/** A longer bar, such as one with a remark, does not widen the others. */
const MAX_PADDED_BAR_LENGTH = 14;

function formatBarContent({ volta, cells }: GridBar): string {
  return compact([volta && `${volta}.`, ...cells.map((cell) => cell.text)]).join(' ');
}

function formatBarLine(previousBar?: GridBar, nextBar?: GridBar): string {
  return `${previousBar?.endsRepeat ? ':' : ''}|${nextBar?.startsRepeat ? ':' : ''}`;
}

/** Returns the length in characters that aligns the bar lines of `grids`. */
export function getBarLength(grids: Grid[]): number {
  return grids
    .flatMap((grid) => grid.bars.map((bar) => formatBarContent(bar).length + countRepeatSigns(bar)))
    .filter((length) => length <= MAX_PADDED_BAR_LENGTH)
    .reduce((maxLength, length) => Math.max(maxLength, length), 0);
}

/** Formats a grid for a monospace font, with each bar padded to `barLength`. */
export function formatGrid({ prefix, bars, suffix }: Grid, barLength: number): string {
  const parts = bars.flatMap((bar, index) => [
    formatBarLine(bars[index - 1], bar),
    formatBarContent(bar).padEnd(barLength - countRepeatSigns(bar)),
  ]);
  return compact([prefix, ...parts, bars.length > 0 && formatBarLine(bars.at(-1)), suffix]).join(
    ' ',
  );
}

function countRepeatSigns({ startsRepeat, endsRepeat }: GridBar): number {
  return Number(startsRepeat) + Number(endsRepeat);
}
