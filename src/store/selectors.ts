import {createSelector} from '@reduxjs/toolkit';
import {compareByStart} from '../utils/appointments';
import {buildClientIndex} from '../utils/clientSearch';
import {applyPendingActions} from './slices/queue';
import type {RootState} from './types';

export const selectIsOffline = ({status}: RootState) =>
  !status.isNetworkConnected || !status.isServerReachable;

const selectSortedAppointments = createSelector(
  [(state: RootState) => state.schedule.appointments],
  appointments => Object.values(appointments).sort(compareByStart),
);

/** The stored appointments in time order, with the queued Live Session actions applied. */
export const selectAppointments = createSelector(
  [selectSortedAppointments, (state: RootState) => state.queue.pending],
  (appointments, pendingActions) =>
    appointments.map(appointment =>
      applyPendingActions(appointment, pendingActions),
    ),
);

export const selectSessionAppointment = (state: RootState) =>
  selectAppointments(state).find(({status}) => status === 'in_session');

/** Every client, in alphabetical order; undefined until the directory has been read or downloaded. */
export const selectClientIndex = createSelector(
  [(state: RootState) => state.directory.pages],
  pages => (pages ? buildClientIndex(pages.flat()) : undefined),
);
