import {isRefusal} from '../../api/errors';
import type {AppointmentResponse} from '../../api/generated';
import {actionRefused, actionSettled} from '../slices/queue';
import {appointmentReceived} from '../slices/schedule';
import type {AppThunk} from '../types';

/** Replays the queue in order. Rejects, and keeps the rest, if the server gives no decision. */
export function sendQueuedActions(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {sendRequest}) => {
    while (getState().queue.pending.length > 0) {
      const [action] = getState().queue.pending;
      try {
        const appointment = await sendRequest<AppointmentResponse>({
          method: 'POST',
          url: `/appointments/${action.appointmentId}/${action.type}`,
          data: {occurredAt: action.occurredAt},
          headers: {'Idempotency-Key': action.id},
        });
        dispatch(appointmentReceived(appointment));
      } catch (error) {
        if (!isRefusal(error)) {
          throw error;
        }
        dispatch(actionRefused({...action, message: error.message}));
      }
      dispatch(actionSettled(action.id));
    }
  };
}
