import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {
  api,
  type AppointmentResponse,
  type BusyBlockResponse,
} from '../../api/generated';
import {replaceState} from './replaceState';

export interface ScheduleState {
  /** Those in the stored window, and outstanding ones from before it. */
  appointments: Record<string, AppointmentResponse>;
  busyBlocks: BusyBlockResponse[];
  /** The stored window's first and last local dates; null before the first sync. */
  window: {startDate: string; endDate: string} | null;
  /** Outstanding visits that are too many to hold here. Their clients' records still list them. */
  omittedOutstandingCount: number;
  /** Epoch milliseconds. */
  updatedAt: number | null;
}

const initialState: ScheduleState = {
  appointments: {},
  busyBlocks: [],
  window: null,
  omittedOutstandingCount: 0,
  updatedAt: null,
};

const {createAppointment, updateAppointment, cancelAppointment, markNoShow} =
  api.endpoints;

function storeAppointment(
  state: ScheduleState,
  {payload}: PayloadAction<AppointmentResponse>,
) {
  state.appointments[payload.id] = payload;
}

export const scheduleSlice = createSlice({
  name: 'schedule',
  initialState,
  reducers: {
    scheduleReceived: replaceState<ScheduleState>,
    appointmentReceived: storeAppointment,
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(
        createAppointment.matchFulfilled,
        updateAppointment.matchFulfilled,
        cancelAppointment.matchFulfilled,
        markNoShow.matchFulfilled,
      ),
      storeAppointment,
    ),
});

export const {scheduleReceived, appointmentReceived} = scheduleSlice.actions;
