import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AppointmentResponse} from '../../api/generated';
import {getElapsedSeconds} from '../../utils/appointments';

export type SessionActionType = 'start' | 'pause' | 'resume' | 'complete';

/** A Live Session action that the server has not yet acknowledged. */
export interface QueuedAction {
  /** Also its Idempotency-Key. */
  id: string;
  type: SessionActionType;
  appointmentId: string;
  clientId: string;
  clientName: string;
  occurredAt: string;
}

export interface RefusedAction extends QueuedAction {
  message: string;
}

const initialState = {
  pending: [] as QueuedAction[],
  refused: [] as RefusedAction[],
};

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    actionQueued(state, action: PayloadAction<QueuedAction>) {
      state.pending.push(action.payload);
    },
    actionSettled(state, action: PayloadAction<string>) {
      state.pending = state.pending.filter(({id}) => id !== action.payload);
    },
    /** A visit's later actions fail for the same reason as its first, so only that one is kept. */
    actionRefused(state, {payload}: PayloadAction<RefusedAction>) {
      if (
        !state.refused.some(
          ({appointmentId}) => appointmentId === payload.appointmentId,
        )
      ) {
        state.refused.push(payload);
      }
    },
    refusalDismissed(state, action: PayloadAction<string>) {
      state.refused = state.refused.filter(({id}) => id !== action.payload);
    },
  },
});

export const {actionQueued, actionSettled, actionRefused, refusalDismissed} =
  queueSlice.actions;

/** The appointment as it will be once the server has received the pending actions. */
export function applyPendingActions(
  appointment: AppointmentResponse,
  actions: QueuedAction[],
): AppointmentResponse {
  return actions
    .filter(({appointmentId}) => appointmentId === appointment.id)
    .reduce(applyAction, appointment);
}

function applyAction(
  appointment: AppointmentResponse,
  {type, occurredAt}: QueuedAction,
): AppointmentResponse {
  if (appointment.status !== (type === 'start' ? 'booked' : 'in_session')) {
    return appointment;
  }
  const stopped = {
    ...appointment,
    sessionElapsedSec: getElapsedSeconds(appointment, Date.parse(occurredAt)),
    sessionResumedAt: null,
  };
  switch (type) {
    case 'start':
      return {
        ...appointment,
        status: 'in_session',
        sessionStartedAt: occurredAt,
        sessionResumedAt: occurredAt,
      };
    case 'pause':
      return stopped;
    case 'resume':
      return {...stopped, sessionResumedAt: occurredAt};
    case 'complete':
      return {...stopped, status: 'completed'};
  }
}
