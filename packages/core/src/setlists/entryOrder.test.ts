import { describe, expect, it } from 'vitest';

import { applyEntryOrder, moveItem } from './entryOrder';

/** Each character is one id. */
function reorderIds(storedIds: string, orderedIds: string) {
  const entries = [...storedIds].map((id) => ({ id }));
  return applyEntryOrder(entries, [...orderedIds])
    .map((entry) => entry.id)
    .join('');
}

describe('moveItem', () => {
  it('moves an item up', () => {
    expect(moveItem([1, 2, 3, 4], 3, 0)).toEqual([4, 1, 2, 3]);
  });

  it('moves an item down', () => {
    expect(moveItem([1, 2, 3, 4], 0, 2)).toEqual([2, 3, 1, 4]);
  });
});

describe('applyEntryOrder', () => {
  it('arranges the entries in the given order', () => {
    expect(reorderIds('abc', 'cab')).toBe('cab');
  });

  it('keeps the index of an entry that the order does not name', () => {
    expect(reorderIds('abcd', 'dca')).toBe('dbca');
  });

  it('ignores unknown and repeated ids', () => {
    expect(reorderIds('abc', 'cxcba')).toBe('cba');
  });
});
