import { isNashvilleNumber } from '../chords/chord';
import type { Token } from '../chords/tokens';
import { tokenizeWithGroups } from './chordRow';
import type { Grid, GridBar } from './model';

const CHORD_BRACKET = /\[(?!\*)([^[\]]*)\]/g;

export function isChordToken({ kind, text }: Token): boolean {
  return kind === 'chord' || kind === 'noChord' || isNashvilleNumber(text);
}

/** Splits a line such as `|: Am . | F . :| x2` into bars. */
export function parseGrid(text: string): Grid {
  const barLines: string[] = [];
  const groups: Token[][] = [[]];
  for (const token of tokenizeWithGroups(text.replace(CHORD_BRACKET, ' $1 '))) {
    if (token.kind === 'bar') {
      barLines.push(token.text);
      groups.push([]);
    } else {
      const isAnnotation = token.text.startsWith('[*');
      groups.at(-1)?.push(isAnnotation ? { ...token, text: token.text.slice(2, -1) } : token);
    }
  }

  const grid: Grid = { prefix: '', bars: [], suffix: '' };
  groups.forEach((tokens, index) => {
    const openingBarLine = barLines[index - 1];
    const closingBarLine = barLines[index];
    if (tokens.length === 0) return;
    if ((openingBarLine && closingBarLine) || barLines.length === 0 || isOpenBar(tokens)) {
      grid.bars.push(createBar(tokens, openingBarLine, closingBarLine));
    } else {
      grid[openingBarLine ? 'suffix' : 'prefix'] = tokens.map((token) => token.text).join(' ');
    }
  });
  return grid;
}

/** Tells a first or last bar without its outer bar line from a remark in the margin. */
function isOpenBar(tokens: Token[]): boolean {
  const hasWords = tokens.some((token) => token.kind === 'word' && !isChordToken(token));
  return hasWords ? tokens[0]?.kind === 'chord' : tokens.some(isChordToken);
}

function createBar(tokens: Token[], openingBarLine = '', closingBarLine = ''): GridBar {
  return {
    cells: tokens.map((token) => ({ text: token.text, isChord: isChordToken(token) })),
    startsRepeat: openingBarLine.endsWith(':') || openingBarLine.includes('𝄆'),
    endsRepeat: closingBarLine.startsWith(':') || closingBarLine.includes('𝄇'),
    volta: /\d/.exec(openingBarLine)?.[0] ?? null,
  };
}
