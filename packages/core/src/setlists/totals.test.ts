import { describe, expect, it } from 'vitest';

import { calculateSetlistTotals, formatDuration, formatSetlistTotals } from './totals';

describe('formatDuration', () => {
  it.each([
    [0, '0 min'],
    [10, '1 min'],
    [2880, '48 min'],
    [3590, '1 h'],
    [6900, '1 h 55 min'],
  ])('formats %i seconds as %s', (durationSeconds, expected) => {
    expect(formatDuration(durationSeconds)).toBe(expected);
  });
});

describe('formatSetlistTotals', () => {
  it.each([
    [[], '0 songs'],
    [[null], '1 song'],
    [[180, 240], '2 songs · 7 min'],
    [[180, null], '2 songs · over 3 min'],
  ])('formats the durations %j as %s', (durations, expected) => {
    expect(formatSetlistTotals(calculateSetlistTotals(durations))).toBe(expected);
  });
});
