/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/**
 * Arranges the entries that `orderedIds` names in that order. Other entries, such as a hidden one
 * or one that arrived during a drag, keep their index. Ids without an entry are ignored.
 */
export function applyEntryOrder<Entry extends { id: string }>(
  entries: readonly Entry[],
  orderedIds: readonly string[],
): Entry[] {
  const entryById = new Map(entries.map((entry) => [entry.id, entry]));
  const orderedEntries = new Set(orderedIds.flatMap((id) => entryById.get(id) ?? []));
  const iterator = orderedEntries.values();
  return entries.map((entry) => (orderedEntries.has(entry) && iterator.next().value) || entry);
}
