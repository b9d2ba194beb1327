import {act} from '@testing-library/react-native';
import type {PushMessage} from '../src/adapters/pushChannel';
import type {
  EventList,
  EventResponse,
  ReadPosition,
} from '../src/api/generated';
import {APPOINTMENT_ID, CLIENT_ID, NOW} from './factories';
import {createPhoneWithAppointment, type FakePhone} from './fakePhone';
import {advanceTime} from './renderApp';

/** A phone whose server has the event routes, and `addEvent` to store an event without a push. */
export function createPhoneWithEvents(pageSize = 50) {
  const phone = createPhoneWithAppointment();
  const events: EventResponse[] = [];

  phone.server.addRoute('GET /events', ({params}): EventList => {
    const matches = events.filter(
      ({sequenceNumber}) =>
        sequenceNumber > Number(params.after ?? 0) &&
        sequenceNumber < Number(params.cursor ?? Infinity),
    );
    const items = matches.slice(0, pageSize);
    return {
      items,
      nextCursor:
        matches.length > pageSize ? items[pageSize - 1]!.sequenceNumber : null,
      unreadCount: events.filter(event => !event.readAt).length,
    };
  });
  phone.server.addRoute<ReadPosition>('POST /events/read', ({body}) => {
    events
      .filter(event => event.sequenceNumber <= body.throughSequenceNumber)
      .forEach(event => (event.readAt ??= NOW));
    return null;
  });
  phone.server.addRoute('POST /device-tokens', () => null);

  function addEvent(fields: Partial<EventResponse> = {}): EventResponse {
    const sequenceNumber = events.length + 1;
    const event: EventResponse = {
      id: `event-${sequenceNumber}`,
      sequenceNumber,
      type: 'booking_created',
      clientId: CLIENT_ID,
      clientName: 'Tom Whitfield',
      appointmentId: APPOINTMENT_ID,
      intakeFormId: null,
      serviceName: 'Sports massage',
      start: '2027-01-12T10:00:00Z',
      previousStart: null,
      createdAt: NOW,
      readAt: null,
      ...fields,
    };
    events.unshift(event);
    return event;
  }
  return {...phone, addEvent};
}

export async function receivePush(phone: FakePhone, message: PushMessage) {
  await act(() => phone.push.emitMessage(message));
  await advanceTime();
}

export function announceEvent(phone: FakePhone, {id}: EventResponse) {
  return receivePush(phone, {type: 'event', eventId: id});
}
