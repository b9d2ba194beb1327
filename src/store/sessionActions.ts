import type {AppointmentResponse} from '../api/generated';
import {generateId} from '../utils/ids';
import {actionQueued, type SessionActionType} from './slices/queue';
import {appointmentReceived} from './slices/schedule';
import {syncPractice} from './sync/syncPractice';
import type {AppThunk} from './types';

/** Applies a Live Session action at once, and sends it when the server can be reached. */
export function recordSessionAction(
  type: SessionActionType,
  appointment: AppointmentResponse,
): AppThunk {
  return (dispatch, getState, {adapters, flushStorage}) => {
    const {id: appointmentId, clientId, clientName} = appointment;
    if (!(appointmentId in getState().schedule.appointments)) {
      dispatch(appointmentReceived(appointment));
    }
    const occurredAt = new Date(adapters.clock.getNow()).toISOString();
    dispatch(
      actionQueued({
        id: generateId(),
        type,
        appointmentId,
        clientId,
        clientName,
        occurredAt,
      }),
    );
    flushStorage();
    dispatch(syncPractice());
  };
}
