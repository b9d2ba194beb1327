import {createSelector} from '@reduxjs/toolkit';
import {compareByStart} from '../utils/appointments';
import {applyPendingActions} from './slices/queue';
import type {RootState} from './types';

export const selectIsOffline = ({status}: RootState) =>
  !status.isNetworkConnected || !status.isServerReachable;

/** The stored appointments in time order, with the queued Live Session actions applied. */
export const selectAppointments = createSelector(
  [
    (state: RootState) => state.schedule.appointments,
    (state: RootState) => state.queue.pending,
  ],
  (appointments, pendingActions) =>
    Object.values(appointments)
      .map(appointment => applyPendingActions(appointment, pendingActions))
      .sort(compareByStart),
);

export const selectSessionAppointment = (state: RootState) =>
  selectAppointments(state).find(({status}) => status === 'in_session');

/** Every client, unordered; undefined until the directory has been read or downloaded. */
export const selectDirectoryEntries = createSelector(
  [(state: RootState) => state.directory.pages],
  pages => pages?.flat(),
);
