import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ApiError} from '../../api/errors';
import {mergeChanges} from './replaceState';

interface StatusState {
  isNetworkConnected: boolean;
  isServerReachable: boolean;
  /** Why the latest sync failed; null if it succeeded. */
  syncError: ApiError | null;
  /** Why the latest download of client records failed; null if it succeeded. */
  downloadError: ApiError | null;
  /** Set while client records are being downloaded. */
  downloadProgress: {doneCount: number; totalCount: number} | null;
  /** Set when the latest write of drafts or queued actions to the phone failed. */
  hasWriteFailed: boolean;
}

const initialState: StatusState = {
  isNetworkConnected: true,
  isServerReachable: true,
  syncError: null,
  downloadError: null,
  downloadProgress: null,
  hasWriteFailed: false,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged: (state, action: PayloadAction<Partial<StatusState>>) =>
      mergeChanges(state, action.payload),
  },
});

export const {statusChanged} = statusSlice.actions;
