import type {DirectoryEntry} from '../../../api/generated';
import type {IndexedClient} from '../../../utils/clientSearch';

export interface ClientSection {
  title?: string;
  entries: DirectoryEntry[];
}

const OTHER_INITIALS_TITLE = '#';

/** Groups sorted clients under A to Z, followed by every other initial under "#". */
export function groupByInitial(clients: IndexedClient[]): ClientSection[] {
  const entriesByInitial = new Map<string, DirectoryEntry[]>();
  const otherEntries: DirectoryEntry[] = [];
  for (const {entry, normalizedName} of clients) {
    const initial = normalizedName.charAt(0);
    if (initial >= 'a' && initial <= 'z') {
      const entries = entriesByInitial.get(initial) ?? [];
      entries.push(entry);
      entriesByInitial.set(initial, entries);
    } else {
      otherEntries.push(entry);
    }
  }
  return [
    ...Array.from(entriesByInitial, ([initial, entries]) => ({
      title: initial.toUpperCase(),
      entries,
    })),
    {title: OTHER_INITIALS_TITLE, entries: otherEntries},
  ];
}
