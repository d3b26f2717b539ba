import { capitalize, isEqual } from 'es-toolkit';

import { buildReadingLines, parseChordPro } from '../chart';

/** A paragraph that is exactly one verse, chorus or bridge block. */
const SECTION_BLOCK =
  /^\{start_of_(verse|chorus|bridge)(?:: *([^{}\n]+))?\}\n(.+)\n\{end_of_\1\}(\n?)$/s;

/**
 * Rewrites the section blocks of `body` as headings, which chords over lyrics shows as `[Verse 1]`.
 * Returns `body` itself if the song would then read differently.
 */
export function replaceBlocksWithHeadings(body: string): string {
  const rewrittenBody = body.split('\n\n').map(replaceBlockWithHeading).join('\n\n');
  if (rewrittenBody === body) return body;
  const readsAlike = isEqual(
    buildReadingLines(parseChordPro(rewrittenBody)),
    buildReadingLines(parseChordPro(body)),
  );
  return readsAlike ? rewrittenBody : body;
}

function replaceBlockWithHeading(paragraph: string): string {
  const [, kind, label, content, lineEnding] = SECTION_BLOCK.exec(paragraph) ?? [];
  return kind ? `{comment: ${label ?? capitalize(kind)}}\n${content}${lineEnding}` : paragraph;
}
