import { describe, expect, it } from 'vitest';

import { extractSearchLyrics, formatLyricsOnly } from './lyricsOnly';
import { parseSegments } from './segments';

describe('formatLyricsOnly', () => {
  it.each([
    ['[G]Wan - [D]dering    [Em]half-awake', 'Wandering half-awake'],
    ['[G]re  -  [C]lieved', 'relieved'],
    ['glo[G] - [C]ry', 'glory'],
    ['half-[G]awake', 'half-awake'],
    ['[G]Row on - and on', 'Row on - and on'],
    ['[G] [C]', ''],
  ])('shows "%s" as "%s"', (source, expectedText) => {
    expect(formatLyricsOnly(parseSegments(source))).toBe(expectedText);
  });
});

describe('extractSearchLyrics', () => {
  it('returns normalized words without chords, directives or tablature', () => {
    const body = '{title: Tin Roof}\n[G]Don’t close the ca[C]fé, friend\n{sot}\ne|-0-|\n{eot}';
    expect(extractSearchLyrics(body)).toBe('dont close the cafe friend');
  });
});
