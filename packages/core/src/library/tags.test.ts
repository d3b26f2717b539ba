import { describe, expect, it } from 'vitest';

import { applyTagEdit, countTags } from './tags';

describe('countTags', () => {
  it('merges spellings that differ in case, and lists the most used first', () => {
    expect(countTags([{ tags: ['ballad', 'Folk'] }, { tags: ['folk'] }])).toEqual([
      { tag: 'Folk', songCount: 2 },
      { tag: 'ballad', songCount: 1 },
    ]);
  });
});

describe('applyTagEdit', () => {
  it('does not add a tag that the song has in another case', () => {
    expect(applyTagEdit(['Folk'], { addedTags: ['folk', 'slow'], removedTags: [] })).toEqual([
      'Folk',
      'slow',
    ]);
  });

  it('removes a tag in any case', () => {
    expect(applyTagEdit(['Folk', 'slow'], { addedTags: [], removedTags: ['folk'] })).toEqual([
      'slow',
    ]);
  });
});
