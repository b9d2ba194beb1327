/** An event's wording and destination, for a notification and for the bell's list. */
import {t} from 'i18next';
import type {LocalNotification} from '../adapters/notifications';
import type {EventResponse} from '../api/generated';
import {formatDayAndTime} from '../utils/dates';
import {
  buildAppointmentUrl,
  buildIntakeFormUrl,
  NOTIFICATIONS_URL,
} from '../utils/deepLinks';

export function formatEventTitle({type}: EventResponse): string {
  return t(`notifications.titles.${type}`);
}

/** What the event concerns, without the client's name. */
export function formatEventDetail(event: EventResponse): string {
  const {type, serviceName, start, previousStart} = event;
  if (type === 'intake_completed' || !start || !serviceName) {
    return t('notifications.readyToReview');
  }
  const time = formatDayAndTime(start);
  return previousStart
    ? t('notifications.moved', {
        time,
        previousTime: formatDayAndTime(previousStart),
      })
    : t('notifications.appointment', {serviceName, time});
}

export function buildNotification(
  event: EventResponse,
  hidesClientName: boolean,
): LocalNotification {
  const {id, clientId, clientName, appointmentId, intakeFormId} = event;
  const detail = formatEventDetail(event);
  return {
    id,
    title: formatEventTitle(event),
    body: hidesClientName ? detail : `${clientName} · ${detail}`,
    url: intakeFormId
      ? buildIntakeFormUrl(clientId, intakeFormId)
      : buildAppointmentUrl(clientId, appointmentId!),
  };
}

export function buildSummaryNotification(count: number): LocalNotification {
  return {
    id: 'event-summary',
    title: t('notifications.summary.title', {count}),
    body: t('notifications.summary.body'),
    url: NOTIFICATIONS_URL,
  };
}
