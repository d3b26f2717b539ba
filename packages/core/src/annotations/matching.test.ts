import { describe, expect, it } from 'vitest';

import { identifyLines, matchAnnotations } from './matching';

/** Returns the index in `editedBody` of a mark on a line of `body`, or null for an orphan. */
function rematchLine(body, lineIndex, editedBody) {
  const annotation = identifyLines({ body, notation: 'letter' })[lineIndex];
  const lines = identifyLines({ body: editedBody, notation: 'letter' });
  const { matched, orphaned } = matchAnnotations([annotation], lines);
  return orphaned.length > 0 ? null : matched[0].lineIndex;
}

describe('matchAnnotations', () => {
  it('follows a line that moved', () => {
    expect(rematchLine('First mile\nRow on', 1, 'Row on\nFirst mile')).toBe(0);
  });

  it('ignores changed chords and the hyphens around them', () => {
    expect(rematchLine('[G]Wandering on', 0, '[A]Wan - [D]dering on')).toBe(0);
  });

  it('orphans a mark whose lyric changed', () => {
    expect(rematchLine('Row on', 0, 'Sail on')).toBeNull();
  });

  it('stays on the second chorus when a long verse is inserted above both', () => {
    const body = 'Row on\nSecond mile\nRow on';

    expect(rematchLine(body, 2, `One\nTwo\nThree\n${body}`)).toBe(5);
  });

  it('takes the nearest identical line when its own was reworded', () => {
    const body = 'Row on\nOne\nTwo\nRow on\nRow on';

    expect(rematchLine(body, 3, 'Row on\nOne\nTwo\nSail on\nRow on')).toBe(4);
  });

  it('tells lines without a lyric apart by their chords', () => {
    expect(rematchLine('[G] [C]\n[Am] [D]', 0, '[Am] [D]\n[G] [C]')).toBe(1);
  });
});
