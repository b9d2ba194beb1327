import {useEffect, useState} from 'react';
import {useListEventsQuery, type EventList} from '../../api/generated';
import {useAppDispatch} from '../../store/hooks';
import type {Query} from '../../store/queries';
import type {AppThunk} from '../../store/types';

const STORAGE_KEY = 'events';

/** The newest page of events: the server's or, until that arrives, the phone's copy. */
export function useLatestEvents(): Query<EventList> {
  const dispatch = useAppDispatch();
  const {data, error, refetch} = useListEventsQuery({});
  const [storedPage, setStoredPage] = useState<EventList>();

  useEffect(() => {
    const storageAccess = data
      ? dispatch(writePage(data))
      : dispatch(readPage).then(page => setStoredPage(page ?? undefined));
    // Without the copy, the list only needs a connection.
    storageAccess.catch(() => undefined);
  }, [dispatch, data]);

  return {data: data ?? storedPage, error, refetch};
}

const readPage: AppThunk<Promise<EventList | null>> = (
  _dispatch,
  _getState,
  {cache},
) => cache.getJson<EventList>(STORAGE_KEY);

function writePage(page: EventList): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {cache}) =>
    cache.setJson({[STORAGE_KEY]: page});
}
