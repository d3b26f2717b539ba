import { compareStrings, createSortKey, normalizeSearchText } from '../library';

interface DatedSetlist {
  name: string;
  /** `yyyy-MM-dd`, which sorts as text. */
  date: string | null;
}

export type SetlistGroupKind = 'upcoming' | 'undated' | 'past';

export interface SetlistGroup<Setlist> {
  kind: SetlistGroupKind;
  setlists: Setlist[];
}

/** Keeps the setlists whose name contains each word of `query`. */
export function filterSetlists<Setlist extends DatedSetlist>(
  setlists: Setlist[],
  query: string,
): Setlist[] {
  const words = normalizeSearchText(query).split(' ');
  return setlists.filter((setlist) => {
    const name = normalizeSearchText(setlist.name);
    return words.every((word) => name.includes(word));
  });
}

/**
 * Returns the non-empty groups: from `today` (`yyyy-MM-dd`) on with the soonest first, undated by
 * name, and past with the latest first.
 */
export function groupSetlists<Setlist extends DatedSetlist>(
  setlists: Setlist[],
  today: string,
): SetlistGroup<Setlist>[] {
  const items = setlists
    .map((setlist) => ({
      setlist,
      date: setlist.date ?? '',
      sortName: createSortKey(setlist.name),
    }))
    .sort((left, right) => compareStrings(left.sortName, right.sortName));
  const itemsByKind: Record<SetlistGroupKind, typeof items> = {
    upcoming: items
      .filter(({ date }) => date >= today)
      .sort((left, right) => compareStrings(left.date, right.date)),
    undated: items.filter(({ date }) => date === ''),
    past: items
      .filter(({ date }) => date !== '' && date < today)
      .sort((left, right) => compareStrings(right.date, left.date)),
  };
  return (['upcoming', 'undated', 'past'] as const)
    .map((kind) => ({ kind, setlists: itemsByKind[kind].map((item) => item.setlist) }))
    .filter((group) => group.setlists.length > 0);
}
