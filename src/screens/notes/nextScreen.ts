import type {AppointmentResponse} from '../../api/generated';
import {isPaymentDue} from '../../utils/appointments';

/** How long after a session its client is taken to be still in the room. */
const CHECKOUT_WINDOW_MS = 30 * 60_000;

/** Where a note leads: to a payment that is due, to rebooking straight after a visit, or nowhere. */
export function getNextScreen(
  appointment: AppointmentResponse,
  now: number,
): 'TakePayment' | 'VisitDone' | null {
  if (isPaymentDue(appointment)) {
    return 'TakePayment';
  }
  const {status, sessionStartedAt, sessionElapsedSec} = appointment;
  if (status !== 'completed' || sessionStartedAt === null) {
    return null;
  }
  const sessionEnd = Date.parse(sessionStartedAt) + sessionElapsedSec * 1000;
  return now - sessionEnd < CHECKOUT_WINDOW_MS ? 'VisitDone' : null;
}
