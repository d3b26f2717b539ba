import { describe, expect, it } from 'vitest';

import { filterSetlists, groupSetlists } from './setlistGroups';

const TODAY = '2027-01-09';

function groupDates(dates: (string | null)[]) {
  const setlists = dates.map((date) => ({ name: 'Gig', date }));
  return groupSetlists(setlists, TODAY).map((group) => [
    group.kind,
    ...group.setlists.map((setlist) => setlist.date),
  ]);
}

const createUndated = (...names: string[]) => names.map((name) => ({ name, date: null }));

describe('groupSetlists', () => {
  it('orders the groups as upcoming, undated, past, and counts today as upcoming', () => {
    expect(groupDates(['2027-01-08', null, TODAY])).toEqual([
      ['upcoming', TODAY],
      ['undated', null],
      ['past', '2027-01-08'],
    ]);
  });

  it('starts each dated group with the date nearest to today', () => {
    expect(groupDates(['2026-12-12', '2027-02-06', '2026-12-31', '2027-01-16'])).toEqual([
      ['upcoming', '2027-01-16', '2027-02-06'],
      ['past', '2026-12-31', '2026-12-12'],
    ]);
  });

  it('sorts undated setlists by name, with numbers by value', () => {
    const [group] = groupSetlists(createUndated('Set 10', 'set 2', 'Évensong'), TODAY);

    expect(group?.setlists).toEqual(createUndated('Évensong', 'set 2', 'Set 10'));
  });
});

describe('filterSetlists', () => {
  const setlists = createUndated("New Year's Eve", 'Café night');

  it.each([
    ['CAFE', 'Café night'],
    ['eve years', "New Year's Eve"],
  ])('matches "%s" to "%s"', (query, name) => {
    expect(filterSetlists(setlists, query)).toEqual(createUndated(name));
  });

  it('keeps every setlist for a blank query', () => {
    expect(filterSetlists(setlists, ' ')).toEqual(setlists);
  });
});
