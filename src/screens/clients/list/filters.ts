import type {DirectoryEntry} from '../../../api/generated';
import {searchClients, type IndexedClient} from '../../../utils/clientSearch';
import {addDays, getInstant} from '../../../utils/dates';

export const CLIENT_FILTERS = [
  'all',
  'bookedIn',
  'notSeenLately',
  'archived',
] as const;

export type ClientFilter = (typeof CLIENT_FILTERS)[number];

const NOT_SEEN_DAY_COUNT = 90;

function createPredicate(
  filter: ClientFilter,
  todayDate: string,
): (entry: DirectoryEntry) => boolean {
  const startOfToday = Date.parse(getInstant(todayDate));
  const notSeenCutoff = Date.parse(
    getInstant(addDays(todayDate, -NOT_SEEN_DAY_COUNT)),
  );
  // A stored entry keeps its `nextVisitAt` until the client's record next changes.
  const isBookedIn = ({nextVisitAt}: DirectoryEntry) =>
    !!nextVisitAt && Date.parse(nextVisitAt) >= startOfToday;

  switch (filter) {
    case 'all':
      return entry => !entry.archivedAt;
    case 'archived':
      return entry => !!entry.archivedAt;
    case 'bookedIn':
      return isBookedIn;
    case 'notSeenLately':
      return entry =>
        !entry.archivedAt &&
        !isBookedIn(entry) &&
        !!entry.lastVisitAt &&
        Date.parse(entry.lastVisitAt) < notSeenCutoff;
  }
}

/** A search under "all" includes archived clients, so that a returning one is not added twice. */
export function selectClients(
  index: IndexedClient[],
  filter: ClientFilter,
  searchText: string,
  todayDate: string,
): IndexedClient[] {
  const matches = searchText ? searchClients(index, searchText) : index;
  if (searchText && filter === 'all') {
    return matches;
  }
  const isIncluded = createPredicate(filter, todayDate);
  return matches.filter(({entry}) => isIncluded(entry));
}
