import { buildReadingLines, parseChordPro } from '../../chart';
import { layoutChart } from '../layoutChart';
import type { MeasureText } from '../measureText';
import { CHORD_SCALE } from '../metrics';
import type { ChartLayout, LayoutOptions, LayoutRow, LayoutSegment } from '../types';

export const PHONE = { width: 390, height: 670 };
export const TABLET = { width: 1180, height: 660 };

export const WAYFARING_STRANGER = `{start_of_grid: Intro}
| Am | Dm | E7 | Am |
{end_of_grid}
{start_of_verse: Verse 1}
I am a [Am]poor wayfaring stranger
Traveling [Dm]through this world be[Am]low
There is no [Am]sickness, toil or danger
In that bright [Dm]land to [E7]which I [Am]go
{end_of_verse}
{start_of_chorus: Chorus}
I'm going [F]there to see my [C]father
I'm going [F]there no more to [E7]roam
I'm only [Am]going over Jordan
I'm only [Dm]going [E7]over [Am]home
{end_of_chorus}
{start_of_verse: Verse 2}
I know dark [Am]clouds will gather round me
I know my [Dm]way is rough and [Am]steep
But golden [Am]fields lie out before me
Where weary [Dm]eyes no [E7]more shall [Am]weep
{end_of_verse}
{chorus}`;

export function createLayout(source: string, options: Partial<LayoutOptions> = {}): ChartLayout {
  const lines = buildReadingLines(parseChordPro(source));
  return layoutChart(lines, { viewport: PHONE, fontSize: 22, ...options });
}

export function listRows<Kind extends LayoutRow['kind']>(
  layout: ChartLayout,
  kind: Kind,
): (LayoutRow & { kind: Kind })[] {
  const rows = layout.pages.flatMap((page) => page.rows);
  return rows.filter((row): row is LayoutRow & { kind: Kind } => row.kind === kind);
}

/** Makes every lyric and chord character 1 point wide at font size 1. */
const measureMonospace: MeasureText = (text, font) =>
  font === 'monoBold' ? text.length / CHORD_SCALE : text.length;

/** Prints the lyric rows of `source` as monospace text, without the indent of wrapped rows. */
export function renderText(source: string, columnCount = 80, lyricsOnly = false): string[] {
  const layout = createLayout(source, {
    viewport: { width: columnCount, height: 0 },
    fontSize: 1,
    margin: 0,
    measureText: measureMonospace,
    lyricsOnly,
  });
  return listRows(layout, 'lyric').flatMap(({ segments, chordHeight, lyricHeight }) => {
    const printRow = (getText: (segment: LayoutSegment) => string): string =>
      segments.reduce((text, segment) => text.padEnd(Math.round(segment.x)) + getText(segment), '');
    return [
      ...(chordHeight > 0 ? [printRow(({ symbol }) => symbol?.text ?? '')] : []),
      ...(lyricHeight > 0 ? [printRow(({ text }) => text).trimEnd()] : []),
    ];
  });
}
