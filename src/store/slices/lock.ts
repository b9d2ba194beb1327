import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const LOCK_TIMEOUT_MS = 5 * 60_000;

interface LockState {
  /** Whether the therapist has proved who they are since launch or the latest timeout. */
  isVerified: boolean;
  /** `getElapsedRealtimeMs()` when the app entered the background; null in the foreground. */
  backgroundedAtMs: number | null;
  failedAttemptCount: number;
}

const initialState: LockState = {
  isVerified: false,
  backgroundedAtMs: null,
  failedAttemptCount: 0,
};

/** In the store, because Android can recreate the React tree while the session lives on. */
export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    ownerVerified(state) {
      state.isVerified = true;
      state.failedAttemptCount = 0;
      // A passcode prompt can itself background the app, and that time must not count.
      state.backgroundedAtMs = null;
    },
    biometricAttemptFailed(state) {
      state.failedAttemptCount += 1;
    },
    appBackgrounded(
      state,
      {payload: elapsedRealtimeMs}: PayloadAction<number>,
    ) {
      state.backgroundedAtMs ??= elapsedRealtimeMs;
    },
    appActivated(state, {payload: elapsedRealtimeMs}: PayloadAction<number>) {
      const backgroundMs =
        elapsedRealtimeMs - (state.backgroundedAtMs ?? elapsedRealtimeMs);
      state.isVerified &&= backgroundMs < LOCK_TIMEOUT_MS;
      state.backgroundedAtMs = null;
    },
  },
});

export const {
  ownerVerified,
  biometricAttemptFailed,
  appBackgrounded,
  appActivated,
} = lockSlice.actions;
