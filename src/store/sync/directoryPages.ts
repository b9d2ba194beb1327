import type {DirectoryEntry} from '../../api/generated';

const PAGE_SIZE = 250;

interface DirectoryChange {
  clientId: string;
  /** Null removes the client. */
  entry: DirectoryEntry | null;
}

/** Returns the new pages. An unchanged page keeps its identity, so it need not be stored again. */
export function applyDirectoryChanges(
  pages: DirectoryEntry[][],
  changes: DirectoryChange[],
): DirectoryEntry[][] {
  const unappliedChanges = new Map(
    changes.map(({clientId, entry}) => [clientId, entry]),
  );
  const updatedPages = pages.map(page => {
    if (!page.some(({id}) => unappliedChanges.has(id))) {
      return page;
    }
    const updatedPage = page.flatMap(entry => {
      const updatedEntry = unappliedChanges.get(entry.id);
      unappliedChanges.delete(entry.id);
      return updatedEntry === undefined ? [entry] : (updatedEntry ?? []);
    });
    const isUnchanged =
      updatedPage.length === page.length &&
      updatedPage.every((entry, index) => isSameEntry(entry, page[index]));
    return isUnchanged ? page : updatedPage;
  });

  let newEntries = [...unappliedChanges.values()].filter(
    entry => entry !== null,
  );
  if (newEntries.length > 0) {
    newEntries = [...(updatedPages.pop() ?? []), ...newEntries];
  }
  for (let index = 0; index < newEntries.length; index += PAGE_SIZE) {
    updatedPages.push(newEntries.slice(index, index + PAGE_SIZE));
  }
  return updatedPages;
}

function isSameEntry(first: DirectoryEntry, second: DirectoryEntry): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
