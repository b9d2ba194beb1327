import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {api, type CalendarStatus} from '../../api/generated';

const initialState: {status: CalendarStatus | null} = {status: null};

/** The external calendar's last known status, stored so that a disconnection shows offline. */
export const calendarSyncSlice = createSlice({
  name: 'calendarSync',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(
        api.endpoints.getCalendarStatus.matchFulfilled,
        api.endpoints.connectCalendar.matchFulfilled,
        api.endpoints.syncCalendar.matchFulfilled,
        api.endpoints.disconnectCalendar.matchFulfilled,
        api.endpoints.createCalendarFeed.matchFulfilled,
        api.endpoints.revokeCalendarFeed.matchFulfilled,
      ),
      (state, action) => {
        state.status = action.payload;
      },
    ),
});
