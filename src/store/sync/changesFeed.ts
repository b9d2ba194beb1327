import {t} from 'i18next';
import {isApiError} from '../../api/errors';
import type {
  ChangedClient,
  ChangesPage,
  DirectoryEntry,
  ListClientsApiResponse,
} from '../../api/generated';
import {createLocalError} from '../../api/localError';
import {directoryReceived} from '../slices/directory';
import {statusChanged} from '../slices/status';
import type {AppThunk} from '../types';
import {getRecordKey} from './clientRecords';
import {applyDirectoryChanges} from './directoryPages';
import {
  reassignMergedDrafts,
  removeObsoleteDrafts,
  removeOrphanedWork,
} from './workReconciliation';

// A page is too large to cross a weak connection within the usual timeout, and no screen waits for it.
const PAGE_TIMEOUT_MS = 120_000;
const FEED_KEY = 'feed';
const getPageKey = (index: number) => `directory/${index}`;

interface FeedPosition {
  cursor: number;
  pageCount: number;
}

/** Brings the stored directory and records up to date. After a failure, the next sync resumes. */
export function pullChanges(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {runSerially}) => runSerially(runPull);
}

export function loadDirectory(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {runSerially}) => runSerially(readDirectory);
}

const readDirectory: AppThunk<Promise<void>> = async (
  dispatch,
  getState,
  {cache},
) => {
  if (!getState().directory.isReadingStorage) {
    return;
  }
  try {
    const position = await cache.getJson<FeedPosition>(FEED_KEY);
    const pages: DirectoryEntry[][] = [];
    // One page at a time, so that the screen stays responsive between decryptions.
    for (let index = 0; index < (position?.pageCount ?? 0); index++) {
      pages.push(
        (await cache.getJson<DirectoryEntry[]>(getPageKey(index))) ?? [],
      );
    }
    dispatch(directoryReceived(position && pages));
  } catch {
    // An unreadable directory counts as none, and the next pull downloads it again.
    dispatch(directoryReceived(null));
  }
};

const runPull: AppThunk<Promise<void>> = async (
  dispatch,
  getState,
  {cache, sendRequest},
) => {
  const initialState = getState();
  try {
    await dispatch(loadDirectory());
    if (getState().directory.pages === null) {
      await dispatch(downloadDirectory);
    }
    let cursor = (await cache.getJson<FeedPosition>(FEED_KEY))?.cursor ?? 0;
    let doneCount = 0;
    for (;;) {
      const page = await sendRequest<ChangesPage>({
        url: '/changes',
        params: {cursor},
        timeout: PAGE_TIMEOUT_MS,
      });
      cursor = page.nextCursor;
      doneCount += page.items.length;
      if (page.items.length > 0) {
        await dispatch(storeChanges(page.items, cursor));
      }
      if (page.remainingCount === 0) {
        break;
      }
      dispatch(
        statusChanged({
          downloadProgress: {
            doneCount,
            totalCount: doneCount + page.remainingCount,
          },
        }),
      );
    }
  } catch (error) {
    const downloadError = isApiError(error)
      ? error
      : createLocalError('storage_failed', t('today.download.storageFailed'));
    dispatch(statusChanged({downloadError, downloadProgress: null}));
    return;
  }
  dispatch(statusChanged({downloadError: null, downloadProgress: null}));
  dispatch(removeOrphanedWork(initialState));
  dispatch(removeObsoleteDrafts(initialState));
};

/** The directory arrives far sooner than the records, so the list is usable during the download. */
const downloadDirectory: AppThunk<Promise<void>> = async (
  dispatch,
  _getState,
  {sendRequest},
) => {
  const entries: DirectoryEntry[] = [];
  let cursor: ListClientsApiResponse['nextCursor'] = null;
  do {
    const page: ListClientsApiResponse = await sendRequest({
      url: '/clients',
      params: {cursor},
      timeout: PAGE_TIMEOUT_MS,
    });
    entries.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  await dispatch(
    storeChanges(
      entries.map(entry => ({clientId: entry.id, entry, record: null})),
      0,
    ),
  );
};

/** Stores the records, the changed directory pages and the cursor in one write. */
function storeChanges(
  changes: ChangedClient[],
  cursor: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {cache}) => {
    const previousPages = getState().directory.pages ?? [];
    const pages = applyDirectoryChanges(previousPages, changes);
    const values: Record<string, unknown> = {
      [FEED_KEY]: {cursor, pageCount: pages.length} satisfies FeedPosition,
    };
    pages.forEach((page, index) => {
      if (page !== previousPages[index]) {
        values[getPageKey(index)] = page;
      }
    });
    dispatch(reassignMergedDrafts(changes));
    for (const {clientId, entry, record} of changes) {
      if (record) {
        values[getRecordKey(clientId)] = record;
      } else if (!entry) {
        await cache.removeItem(getRecordKey(clientId));
      }
    }
    await cache.setJson(values);
    dispatch(directoryReceived(pages));
  };
}
