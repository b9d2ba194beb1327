import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PaymentMethod} from '../../api/generated';
import {practiceReceived} from './practice';

/** What this phone remembers for a therapist. It holds no client data and survives sign-out. */
export interface Preferences {
  vibrationCuesEnabled: boolean;
  lastPaymentMethod: PaymentMethod | null;
  isPermissionBannerDismissed: boolean;
  isSetupChecklistDismissed: boolean;
  hasSharedBookingLink: boolean;
  /** The latest event that this phone has handled; null before its first catch-up. */
  lastEventSequenceNumber: number | null;
  /** DELETE /account got no response, and no sync has succeeded since. */
  isDeletionUnconfirmed: boolean;
}

const initialState: Preferences = {
  vibrationCuesEnabled: false,
  lastPaymentMethod: null,
  isPermissionBannerDismissed: false,
  isSetupChecklistDismissed: false,
  hasSharedBookingLink: false,
  lastEventSequenceNumber: null,
  isDeletionUnconfirmed: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(practiceReceived, state => {
      state.isDeletionUnconfirmed = false;
    }),
});

export const {preferencesChanged} = preferencesSlice.actions;
