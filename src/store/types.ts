import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Adapters} from '../adapters';
import type {baseApi} from '../api/baseApi';
import type {SendRequest} from '../api/http';
import type {calendarSyncSlice} from './slices/calendarSync';
import type {directorySlice} from './slices/directory';
import type {draftsSlice} from './slices/drafts';
import type {lockSlice} from './slices/lock';
import type {practiceSlice} from './slices/practice';
import type {preferencesSlice} from './slices/preferences';
import type {queueSlice} from './slices/queue';
import type {recordsSlice} from './slices/records';
import type {scheduleSlice} from './slices/schedule';
import type {statusSlice} from './slices/status';
import type {EncryptedStorage} from './storage/EncryptedStorage';

export interface RootState {
  api: ReturnType<typeof baseApi.reducer>;
  calendarSync: ReturnType<typeof calendarSyncSlice.reducer>;
  directory: ReturnType<typeof directorySlice.reducer>;
  drafts: ReturnType<typeof draftsSlice.reducer>;
  lock: ReturnType<typeof lockSlice.reducer>;
  practice: ReturnType<typeof practiceSlice.reducer>;
  preferences: ReturnType<typeof preferencesSlice.reducer>;
  queue: ReturnType<typeof queueSlice.reducer>;
  records: ReturnType<typeof recordsSlice.reducer>;
  schedule: ReturnType<typeof scheduleSlice.reducer>;
  status: ReturnType<typeof statusSlice.reducer>;
}

export type SessionEndReason =
  'signed_out' | 'token_refused' | 'subscription_inactive' | 'account_deleted';

/** What thunks receive as their third argument. */
export interface Services {
  adapters: Adapters;
  token: string;
  sendRequest: SendRequest;
  /** Copies of the server's data. Ending the session wipes it. */
  cache: EncryptedStorage;
  endSession(reason: SessionEndReason): Promise<void>;
  /** Resolves once the persisted slices' current state has been written to the phone. */
  flushStorage(): Promise<void>;
  /** Runs `thunk` after any run of it in progress. Calls that are waiting share one run. */
  runSerially(thunk: AppThunk<Promise<void>>): Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
