import type {AppointmentResponse} from '../api/generated';
import {countDaysBetween} from './dates';

/** Whether the appointment takes up time and counts towards the limits. */
export function isOccupying({status}: AppointmentResponse): boolean {
  return status !== 'cancelled' && status !== 'no_show';
}

/** Whether the appointment is still booked although its day has passed. */
export function isOverdue(
  {status, start}: AppointmentResponse,
  now: number,
): boolean {
  return (
    status === 'booked' &&
    Date.parse(start) < now &&
    countDaysBetween(start, now) > 0
  );
}

export function isNoteDue({status, noteState}: AppointmentResponse): boolean {
  return status === 'completed' && noteState !== 'signed';
}

export function isPaymentDue({
  status,
  paymentState,
}: AppointmentResponse): boolean {
  return status === 'completed' && paymentState === 'unpaid';
}

/** The part of the price that the payments do not cover; 0 if there are none, or they are a fee. */
export function getShortfallPence(appointment: AppointmentResponse): number {
  const {paidPence, pricePence} = appointment;
  return paidPence > 0 && isOccupying(appointment)
    ? Math.max(0, pricePence - paidPence)
    : 0;
}

/** The travel time on each side of the appointment, in minutes. */
export function getTravelMinutes(appointment: AppointmentResponse): number {
  const isAway =
    appointment.locationType !== 'clinic' && isOccupying(appointment);
  return isAway ? appointment.travelBufferMin : 0;
}

export function compareByStart(
  first: {start: string},
  second: {start: string},
): number {
  return Date.parse(first.start) - Date.parse(second.start);
}

/** Derived from stored timestamps, so it is right after backgrounding or a restart. */
export function getElapsedSeconds(
  appointment: AppointmentResponse,
  now: number,
): number {
  const {sessionElapsedSec, sessionResumedAt} = appointment;
  const runningMs = sessionResumedAt
    ? Math.max(0, now - Date.parse(sessionResumedAt))
    : 0;
  return sessionElapsedSec + Math.floor(runningMs / 1000);
}
