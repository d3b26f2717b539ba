import { describe, expect, it } from 'vitest';

import { createLayout, listRows } from './test/fixtures';

const listTabRows = (lines) => listRows(createLayout(`{sot}\n${lines.join('\n')}\n{eot}`), 'tab');

describe('tablature rows', () => {
  it('shrinks a staff to fit instead of splitting it', () => {
    const lines = [`e|${'--0--2\\0--'.repeat(4)}|`, `B|${'--1--3/5--'.repeat(4)}|`];
    const rows = listTabRows(lines);

    expect(rows.map((row) => row.text)).toEqual(lines);
    expect(lines[0].length * 0.6 * rows[0].style.fontSize).toBeCloseTo(rows[0].width);
  });

  it('splits all strings of a long staff at the same bar line', () => {
    const [highBar, lowBar] = ['--0--2--3--2--0--|', '--1--3--5--3--1--|'];
    const rows = listTabRows([`e|${highBar.repeat(4)}`, `B|${lowBar.repeat(4)}`]);

    expect(rows.map((row) => row.text)).toEqual([
      `e|${highBar.repeat(2)}`,
      `B|${lowBar.repeat(2)}`,
      highBar.repeat(2),
      lowBar.repeat(2),
    ]);
  });

  it('does not split a two-digit fret', () => {
    const rows = listTabRows([`e|${'12-'.repeat(60)}`]);
    expect(rows.flatMap((row) => row.text.match(/\d+/g))).toEqual(Array(60).fill('12'));
  });
});
