import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DirectoryEntry} from '../../api/generated';

interface DirectoryState {
  /** As stored, one key a page. Null until read from storage or, the first time, downloaded. */
  pages: DirectoryEntry[][] | null;
  isReadingStorage: boolean;
}

const initialState: DirectoryState = {pages: null, isReadingStorage: true};

export const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    directoryReceived: (
      _state,
      action: PayloadAction<DirectoryState['pages']>,
    ) => ({pages: action.payload, isReadingStorage: false}),
  },
});

export const {directoryReceived} = directorySlice.actions;
