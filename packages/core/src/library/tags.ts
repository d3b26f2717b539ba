import { orderBy } from 'es-toolkit';

export interface TagCount {
  tag: string;
  songCount: number;
}

/** Tags that differ only in case are one tag. */
export function isSameTag(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

export function hasTag(tags: readonly string[], tag: string): boolean {
  return tags.some((candidate) => isSameTag(candidate, tag));
}

export function toggleTag(tags: readonly string[], tag: string): string[] {
  return hasTag(tags, tag) ? tags.filter((other) => !isSameTag(other, tag)) : [...tags, tag];
}

/** Returns the tags of `songs` in their first spelling, the most used first. */
export function countTags(songs: readonly { tags: readonly string[] }[]): TagCount[] {
  const countByKey = new Map<string, TagCount>();
  for (const { tags } of songs) {
    for (const tag of tags) {
      const key = tag.toLowerCase();
      const count = countByKey.get(key) ?? { tag, songCount: 0 };
      count.songCount += 1;
      countByKey.set(key, count);
    }
  }
  const counts = [...countByKey.values()];
  return orderBy(counts, ['songCount', ({ tag }) => tag.toLowerCase()], ['desc', 'asc']);
}

export interface TagEdit {
  addedTags: string[];
  removedTags: string[];
}

export function applyTagEdit(
  tags: readonly string[],
  { addedTags, removedTags }: TagEdit,
): string[] {
  return [
    ...tags.filter((tag) => !hasTag(removedTags, tag)),
    ...addedTags.filter((tag) => !hasTag(tags, tag)),
  ];
}
