/** Searches the client directory on the phone, ignoring case, accents and apostrophes. */
import type {DirectoryEntry} from '../api/generated';

export interface IndexedClient {
  entry: DirectoryEntry;
  normalizedName: string;
  /** The name and the part of the email address before the @. */
  searchText: string;
  /** The phone's digits in international form and, for a UK number, in national form too. */
  phoneDigits: string;
}

const IGNORED_CHARACTERS = /[\u0300-\u036f'\u2018\u2019\u02bc\u00b4`]/g;
// These letters have no Unicode decomposition into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = {ł: 'l', ø: 'o', đ: 'd', ß: 'ss'};
const PHONE_QUERY = /^[\s()+-]*\d[\d\s()+-]*$/;

export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[łøđß]/g, letter => BASE_LETTERS[letter])
    .replace(/[\s-]+/g, ' ')
    .trim();
}

// A first download replaces the directory once per page, but keeps most entry objects.
const indexedClientsByEntry = new WeakMap<DirectoryEntry, IndexedClient>();

/** Returns the clients in alphabetical order, ready for `searchClients`. */
export function buildClientIndex(entries: DirectoryEntry[]): IndexedClient[] {
  return entries.map(indexClient).sort(compareNames);
}

function indexClient(entry: DirectoryEntry): IndexedClient {
  let client = indexedClientsByEntry.get(entry);
  if (!client) {
    const normalizedName = normalizeSearchText(entry.name);
    const mailboxName = entry.email?.split('@')[0] ?? '';
    client = {
      entry,
      normalizedName,
      searchText: `${normalizedName} ${mailboxName}`,
      phoneDigits: entry.phone
        ? `${entry.phone} ${entry.phone.replace('+44', '0')}`
        : '',
    };
    indexedClientsByEntry.set(entry, client);
  }
  return client;
}

function compareNames(first: IndexedClient, second: IndexedClient): number {
  if (first.normalizedName === second.normalizedName) {
    return 0;
  }
  return first.normalizedName < second.normalizedName ? -1 : 1;
}

export function findEntry(
  index: IndexedClient[],
  clientId: string,
): DirectoryEntry | undefined {
  return index.find(({entry}) => entry.id === clientId)?.entry;
}

/** Returns the matches: first those with a name that starts with the query's first word. */
export function searchClients(
  index: IndexedClient[],
  query: string,
): IndexedClient[] {
  if (PHONE_QUERY.test(query)) {
    const digits = query
      .replace(/\(0\)|\D/g, '')
      .replace(/^00(?=[1-9]\d{2})/, '');
    return index.filter(({phoneDigits}) => phoneDigits.includes(digits));
  }
  const terms = normalizeSearchText(query).split(' ');
  // Domains are searched only on request, or "ma" would match everyone at gmail.com.
  const emailQuery = /[@.]/.test(query) && query.trim().toLowerCase();
  const wordStart = ` ${terms[0]}`;
  const prefixMatches: IndexedClient[] = [];
  const otherMatches: IndexedClient[] = [];
  for (const client of index) {
    const {entry, normalizedName, searchText} = client;
    if (
      terms.every(term => searchText.includes(term)) ||
      (emailQuery && entry.email?.includes(emailQuery))
    ) {
      const isPrefixMatch =
        normalizedName.startsWith(terms[0]) ||
        normalizedName.includes(wordStart);
      (isPrefixMatch ? prefixMatches : otherMatches).push(client);
    }
  }
  return prefixMatches.concat(otherMatches);
}

interface LikelyDuplicate {
  entry: DirectoryEntry;
  sharedDetail: 'name' | 'phone' | 'email';
}

/** Returns the other clients who share the name, then those who share the E.164 phone or email. */
export function findLikelyDuplicates(
  index: IndexedClient[],
  client: Pick<DirectoryEntry, 'name' | 'phone' | 'email'> & {id?: string},
): LikelyDuplicate[] {
  const name = normalizeSearchText(client.name);
  const namesakes: LikelyDuplicate[] = [];
  const sharedContacts: LikelyDuplicate[] = [];
  for (const {entry, normalizedName} of index) {
    if (entry.id === client.id) {
      continue;
    }
    if (name && normalizedName === name) {
      namesakes.push({entry, sharedDetail: 'name'});
    } else if (client.phone && entry.phone === client.phone) {
      sharedContacts.push({entry, sharedDetail: 'phone'});
    } else if (client.email && entry.email === client.email) {
      sharedContacts.push({entry, sharedDetail: 'email'});
    }
  }
  return namesakes.concat(sharedContacts);
}
