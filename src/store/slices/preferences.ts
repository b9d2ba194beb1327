import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PaymentMethod} from '../../api/generated';

/** What this phone remembers for a therapist. It holds no client data and survives sign-out. */
export interface Preferences {
  vibrationCuesEnabled: boolean;
  lastPaymentMethod: PaymentMethod | null;
  isPermissionBannerDismissed: boolean;
  isSetupChecklistDismissed: boolean;
  hasSharedBookingLink: boolean;
  /** The latest event that this phone has handled; null before its first catch-up. */
  lastEventSequenceNumber: number | null;
}

const initialState: Preferences = {
  vibrationCuesEnabled: false,
  lastPaymentMethod: null,
  isPermissionBannerDismissed: false,
  isSetupChecklistDismissed: false,
  hasSharedBookingLink: false,
  lastEventSequenceNumber: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
