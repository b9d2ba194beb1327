import {configureStore, isFulfilled, type Middleware} from '@reduxjs/toolkit';
import {persistStore, type Persistor} from 'redux-persist';
import {baseApi} from '../api/baseApi';
import {isApiError, isUnreachableError} from '../api/errors';
import type {Practice} from '../api/generated';
import {createRequestSender, type SendRequest} from '../api/http';
import {createSerialTask} from '../utils/serialTask';
import {calendarSyncSlice} from './slices/calendarSync';
import {directorySlice} from './slices/directory';
import {draftsSlice} from './slices/drafts';
import {lockSlice} from './slices/lock';
import {practiceSlice} from './slices/practice';
import {preferencesSlice} from './slices/preferences';
import {queueSlice} from './slices/queue';
import {recordsSlice} from './slices/records';
import {scheduleSlice} from './slices/schedule';
import {statusChanged, statusSlice} from './slices/status';
import type {EncryptedStorage} from './storage/EncryptedStorage';
import {loadPersistedReducer} from './storage/persistence';
import {syncPractice} from './sync/syncPractice';
import type {AppDispatch, AppThunk, RootState, Services} from './types';

interface StoreOptions extends Pick<
  Services,
  'adapters' | 'token' | 'cache' | 'endSession'
> {
  /** The practice as it was at sign-in. A later stored copy replaces it. */
  practice: Practice;
  /** The therapist's own unsent work and preferences. It survives the session. */
  retained: EncryptedStorage;
}

/** Creates one session's store, filled from the phone. Rejects if a read fails. */
export async function createStore({
  practice,
  retained,
  ...baseServices
}: StoreOptions) {
  const {adapters, token, cache, endSession} = baseServices;
  const setStatus = (changes: Partial<RootState['status']>): void => {
    store.dispatch(statusChanged(changes));
  };
  const hasFailedBySlice: Record<string, boolean> = {};
  const onWriteResult = (sliceName: string, hasFailed: boolean) => {
    hasFailedBySlice[sliceName] = hasFailed;
    setStatus({hasWriteFailed: Object.values(hasFailedBySlice).includes(true)});
  };

  const [
    persistedPractice,
    schedule,
    calendarSync,
    drafts,
    queue,
    preferences,
  ] = await Promise.all([
    loadPersistedReducer(practiceSlice, cache),
    loadPersistedReducer(scheduleSlice, cache),
    loadPersistedReducer(calendarSyncSlice, cache),
    loadPersistedReducer(draftsSlice, retained, onWriteResult),
    loadPersistedReducer(queueSlice, retained, onWriteResult),
    loadPersistedReducer(preferencesSlice, retained),
  ]);

  const services: Services = {
    ...baseServices,
    sendRequest: observeResponses(
      createRequestSender(adapters, token),
      endSession,
      isServerReachable => setStatus({isServerReachable}),
    ),
    flushStorage: async () => {
      await persistor.flush();
    },
    runSerially: createSerialRunner(thunk => store.dispatch(thunk)),
  };

  const store = configureStore({
    reducer: {
      api: baseApi.reducer,
      calendarSync,
      directory: directorySlice.reducer,
      drafts,
      lock: lockSlice.reducer,
      practice: persistedPractice,
      preferences,
      queue,
      records: recordsSlice.reducer,
      schedule,
      status: statusSlice.reducer,
    },
    preloadedState: {practice},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks walk the whole state on every action, which a large directory makes slow.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, syncAfterMutation),
  });

  let persistor!: Persistor;
  await new Promise<void>(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return {store, persistor};
}

export type SessionStore = Awaited<ReturnType<typeof createStore>>;

const syncAfterMutation: Middleware<object, RootState, AppDispatch> =
  store => next => action => {
    const result = next(action);
    if (isFulfilled(action) && action.type.startsWith('api/executeMutation')) {
      store.dispatch(syncPractice());
    }
    return result;
  };

function observeResponses(
  sendRequest: SendRequest,
  endSession: Services['endSession'],
  setReachable: (isReachable: boolean) => void,
): SendRequest {
  return async <Result>(request: Parameters<SendRequest>[0]) => {
    try {
      const result = await sendRequest<Result>(request);
      setReachable(true);
      return result;
    } catch (error) {
      setReachable(!isUnreachableError(error));
      if (isApiError(error, 'session_refused')) {
        endSession('token_refused');
      } else if (isApiError(error, 'subscription_inactive')) {
        endSession('subscription_inactive');
      }
      throw error;
    }
  };
}

function createSerialRunner(
  dispatch: (thunk: AppThunk<Promise<void>>) => Promise<void>,
): Services['runSerially'] {
  const tasksByThunk = new Map<AppThunk<Promise<void>>, () => Promise<void>>();
  return thunk => {
    const runTask =
      tasksByThunk.get(thunk) ?? createSerialTask(() => dispatch(thunk));
    tasksByThunk.set(thunk, runTask);
    return runTask();
  };
}
