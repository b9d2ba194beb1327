import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {api, type Practice, type SubscriptionStatus} from '../../api/generated';
import {replaceState} from './replaceState';

export const practiceSlice = createSlice({
  name: 'practice',
  // createStore preloads the real value, so no screen ever sees this one.
  initialState: {} as Practice,
  reducers: {
    practiceReceived: replaceState<Practice>,
    subscriptionStatusReceived(
      state,
      action: PayloadAction<SubscriptionStatus>,
    ) {
      state.account.subscriptionStatus = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      api.endpoints.updateAccount.matchFulfilled,
      (state, action) => {
        state.account = action.payload;
      },
    ),
});

export const {practiceReceived, subscriptionStatusReceived} =
  practiceSlice.actions;
