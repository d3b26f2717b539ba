import { splitChord } from '../chords/chord';
import { isWordLikeChord } from '../chords/tokens';
import type { Segment } from './model';

const MISTYPED_BRACKET =
  /\{([^\s[\]{}]{1,16})\]|\[([^\s[\]{}]{1,16})(?:\}|(?=\[|$|\s[^[\]]{0,200}(?:\[|$)))/g;

export function createTextSegment(lyric: string): Segment {
  return { chord: null, annotation: null, lyric };
}

/** Creates the segment for the content of a bracket; a leading `*` makes it an annotation. */
export function createSegment(content: string, lyric: string): Segment {
  return content[0] === '*'
    ? { chord: null, annotation: content.slice(1), lyric }
    : { chord: content, annotation: null, lyric };
}

/** Parses a line with inline chords. A chord with a mistyped bracket, `[G` or `{G]`, is repaired. */
export function parseSegments(text: string, isRepaired = false): Segment[] {
  const parts = text.split('[');
  const leadingLyric = parts[0] ?? '';
  const segments = leadingLyric === '' ? [] : [createTextSegment(leadingLyric)];
  let hasStrayBracket = false;
  for (let index = 1; index < parts.length; index += 1) {
    const part = parts[index] ?? '';
    const end = part.indexOf(']');
    if (end >= 0) {
      segments.push(createSegment(part.slice(0, end), part.slice(end + 1)));
    } else {
      const segment = segments.pop() ?? createTextSegment('');
      segments.push({ ...segment, lyric: `${segment.lyric}[${part}` });
      hasStrayBracket = true;
    }
  }
  const needsRepair = !isRepaired && (hasStrayBracket || text.includes('{'));
  return needsRepair ? parseSegments(repairBrackets(text), true) : segments;
}

function repairBrackets(text: string): string {
  return text.replace(MISTYPED_BRACKET, (match, afterBrace?: string, afterBracket?: string) => {
    const symbol = afterBrace ?? afterBracket ?? '';
    return splitChord(symbol) && !isWordLikeChord(symbol) ? `[${symbol}]` : match;
  });
}

/** Returns the segment's bracket as ChordPro writes it, or an empty string if it has none. */
export function formatBracket({ chord, annotation }: Segment): string {
  if (chord !== null) return `[${chord}]`;
  return annotation === null ? '' : `[*${annotation}]`;
}

export function formatSegments(segments: Segment[]): string {
  return segments.map((segment) => formatBracket(segment) + segment.lyric).join('');
}

export function joinLyrics(segments: Segment[]): string {
  return segments.map((segment) => segment.lyric).join('');
}
