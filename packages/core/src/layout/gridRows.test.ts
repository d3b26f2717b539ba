import { describe, expect, it } from 'vitest';

import { createLayout, listRows } from './test/fixtures';

const createGridLayout = (text) => createLayout(`{start_of_grid}\n${text}\n{end_of_grid}`);
const listGridRows = (text) => listRows(createGridLayout(text), 'grid');
const listCellTexts = (row) => row.cells.map((cell) => cell.text);

describe('grid rows', () => {
  it('divides the width into even bars', () => {
    const [row] = listGridRows('| Am | Dm7 | E | Am |');
    expect(row.shapes.map((shape) => shape.x)).toEqual([0, 89.5, 179, 268.5, 357]);
  });

  it('aligns the bars of consecutive lines', () => {
    const [first, second] = listGridRows('| G | C | D | G |\n| Em | C |');
    expect(second.cells[1].x).toBe(first.cells[1].x);
  });

  it('wraps four bars as two and two', () => {
    const rows = listGridRows('| G D/F# | Em | C | D |');
    expect(rows.map(listCellTexts)).toEqual([
      ['G', 'D/F#', 'Em'],
      ['C', 'D'],
    ]);
  });

  it('draws two dots for each repeat sign', () => {
    const [row] = listGridRows('|: Am | F :|');
    expect(row.shapes.filter((shape) => shape.radius > 0)).toHaveLength(4);
  });

  it('keeps the chord of an ending next to its number', () => {
    const [row] = listGridRows('|1 C | D :|');
    const [number, chord] = row.cells;

    expect(number.text).toBe('1.');
    expect(chord.x - number.x - number.width).toBeCloseTo(chord.width);
  });

  it('puts a repeat count after the last bar line', () => {
    const [row] = listGridRows('| Am | F | x2');

    expect(listCellTexts(row)).toEqual(['Am', 'F', 'x2']);
    expect(row.cells[2].x).toBeGreaterThan(row.shapes.at(-1).x);
  });

  it('puts a long remark on a row of its own', () => {
    const [{ rows }] = createGridLayout('| Am | F | (repeat until the cue)').pages;
    expect(rows).toMatchObject([
      { kind: 'grid' },
      { kind: 'comment', text: '(repeat until the cue)' },
    ]);
  });
});
