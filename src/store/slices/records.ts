import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ApiError} from '../../api/errors';
import type {ClientRecord} from '../../api/generated';
import {mergeChanges} from './replaceState';

/** A client's record, held in memory while a screen shows it. */
export interface OpenRecord {
  subscriberCount: number;
  isReadingStorage: boolean;
  record?: ClientRecord;
  error?: ApiError;
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState: {} as Record<string, OpenRecord | undefined>,
  reducers: {
    recordOpened(state, {payload: clientId}: PayloadAction<string>) {
      state[clientId] ??= {subscriberCount: 0, isReadingStorage: true};
      state[clientId].subscriberCount++;
    },
    recordClosed(state, {payload: clientId}: PayloadAction<string>) {
      const openRecord = state[clientId];
      if (openRecord && --openRecord.subscriberCount === 0) {
        delete state[clientId];
      }
    },
    recordUpdated(
      state,
      {
        payload,
      }: PayloadAction<{clientId: string; changes: Partial<OpenRecord>}>,
    ) {
      const openRecord = state[payload.clientId];
      if (openRecord) {
        state[payload.clientId] = mergeChanges(openRecord, payload.changes);
      }
    },
  },
});

export const {recordOpened, recordClosed, recordUpdated} = recordsSlice.actions;
