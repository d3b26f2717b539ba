import { getEndedBlock, getStartedBlock, isBlockClosed, parseDirective } from './directives';
import type { ChartLine } from './model';

type VerbatimLine = Exclude<ChartLine, { type: 'lyric' }>;
type VerbatimType = 'tab' | 'chords' | 'hidden';

const UNUSUAL_LINE_BREAKS = ['\r\n', '\r', '\u2028', '\u2029', '\u0085', '\v', '\f'];
/** A sung line ends a block that is never closed. */
const INLINE_CHORD = /\[[A-H][^\s\]]{0,12}\]\p{L}{2}/u;
const LINE_TYPE_BY_BLOCK = new Map<string, VerbatimType>([
  ['tab', 'tab'],
  ['grid', 'chords'],
  ['abc', 'hidden'],
  ['ly', 'hidden'],
  ['svg', 'hidden'],
]);

export function splitLines(text: string): string[] {
  let normalizedText = text;
  for (const lineBreak of UNUSUAL_LINE_BREAKS) {
    normalizedText = normalizedText.replaceAll(lineBreak, '\n');
  }
  return normalizedText.split('\n');
}

/**
 * Parses the lines that mean the same in both chart formats: directives, blank lines, `#` comments
 * and the content of tab and grid blocks. Each other line is passed to `parseContent`.
 */
export function parseSourceLines<Content>(
  texts: string[],
  parseContent: (text: string) => Content,
): (VerbatimLine | Content)[] {
  const directives = texts.map((text) => (text.includes('{') ? parseDirective(text) : null));
  let blockType: VerbatimType | undefined;
  let endsAtBlankLine = false;

  return texts.map((text, index): VerbatimLine | Content => {
    const directive = directives[index];
    if (directive) {
      const block = getStartedBlock(directive);
      if (block !== null) {
        blockType = LINE_TYPE_BY_BLOCK.get(block);
        endsAtBlankLine = blockType !== undefined && !isBlockClosed(directives, index);
      } else if (getEndedBlock(directive) !== null) {
        blockType = undefined;
      }
      return directive;
    }
    if (text.trim() === '') {
      if (endsAtBlankLine && !directives[index - 1]) blockType = undefined;
      return { type: 'blank', text };
    }
    if (endsAtBlankLine && INLINE_CHORD.test(text)) blockType = undefined;
    if (text[0] === '#' && blockType !== 'tab') return { type: 'hidden', text };
    return blockType ? { type: blockType, text } : parseContent(text);
  });
}
