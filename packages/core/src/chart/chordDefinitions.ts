import { takeWhile } from 'es-toolkit';

import type { Chart, ChordDefinition, DirectiveLine } from './model';

const STRING_VALUE = /^(?:-?\d{1,2}|[xXN-])$/;

/** Returns the chart's fingerings. A later definition of a chord replaces an earlier one. */
export function getChordDefinitions(chart: Chart): ChordDefinition[] {
  const definitions = new Map<string, ChordDefinition>();
  for (const line of chart.lines) {
    if (line.type !== 'directive' || (line.name !== 'define' && line.name !== 'chord')) continue;
    const definition = parseDefinition(line);
    const { name, instrument, frets } = definition;
    if (frets.length > 0) definitions.set(`${name} ${instrument} ${frets.length}`, definition);
  }
  return [...definitions.values()];
}

function parseDefinition({ value, text }: DirectiveLine): ChordDefinition {
  const [name = '', ...words] = value.split(/\s+/);
  const readNumbers = (keyword: string, mutedValue: number): number[] => {
    const index = words.indexOf(keyword);
    if (index < 0) return [];
    return takeWhile(words.slice(index + 1), (word) => STRING_VALUE.test(word)).map((word) =>
      /^\d/.test(word) ? Number(word) : mutedValue,
    );
  };
  return {
    name: name.replace(/:$/, ''),
    instrument: /^\{ *\w+-(\w+)[: ]/.exec(text.trim())?.[1]?.toLowerCase() ?? null,
    baseFret: readNumbers('base-fret', 1)[0] || 1,
    frets: readNumbers('frets', -1),
    fingers: readNumbers('fingers', 0),
  };
}
