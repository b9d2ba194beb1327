import {isApiError} from '../../api/errors';
import type {ClientRecord} from '../../api/generated';
import {recordOpened, recordUpdated} from '../slices/records';
import type {AppThunk} from '../types';

export function getRecordKey(clientId: string): string {
  return `record/${clientId}`;
}

/** Shows the phone's copy of a record at once, then the server's. */
export function openRecord(clientId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {cache}) => {
    const isAlreadyOpen = clientId in getState().records;
    dispatch(recordOpened(clientId));
    if (isAlreadyOpen) {
      return;
    }
    // An unreadable copy counts as none, and the download below replaces it.
    const storedRecord = await cache
      .getJson<ClientRecord>(getRecordKey(clientId))
      .catch(() => null);
    const record =
      getState().records[clientId]?.record ?? storedRecord ?? undefined;
    dispatch(
      recordUpdated({clientId, changes: {record, isReadingStorage: false}}),
    );
    await dispatch(downloadRecord(clientId));
  };
}

/** Updates an open record. The changes feed, not this, keeps the stored copy current. */
export function downloadRecord(clientId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {sendRequest}) => {
    try {
      const record = await sendRequest<ClientRecord>({
        url: `/clients/${clientId}/record`,
      });
      dispatch(recordUpdated({clientId, changes: {record, error: undefined}}));
    } catch (error) {
      if (!isApiError(error)) {
        throw error;
      }
      const changes =
        error.code === 'not_found' ? {error, record: undefined} : {error};
      dispatch(recordUpdated({clientId, changes}));
    }
  };
}

export function refreshOpenRecords(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    Promise.all(
      Object.keys(getState().records).map(clientId =>
        dispatch(downloadRecord(clientId)),
      ),
    );
}
