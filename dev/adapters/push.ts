import type {
  CreatePushChannel,
  PushSession,
} from '../../src/adapters/pushChannel';
import type {
  BookingConfirmation,
  Practice,
  PublicBooking,
  PublicSlots,
} from '../../src/api/generated';
import {createRequestSender} from '../../src/api/http';
import {createSocketPushChannel} from '../../src/push/socketPushChannel';

const SAMPLE_CLIENT = {
  name: 'Nia Bevan',
  email: 'nia.bevan@example.com',
  phone: '07700 900456',
  address: '8 Sydney Place, Bath BA2 6NF',
};

/** The real Socket.IO channel, with a control that causes a booking event on demand. */
export function createPushStandIn() {
  let currentSession: PushSession | undefined;
  const createPushChannel: CreatePushChannel = session => {
    currentSession = session;
    return createSocketPushChannel(session);
  };
  return {
    createPushChannel,
    /** Books the signed-in practice's next free time, as a client would. */
    async emitBooking(): Promise<BookingConfirmation> {
      if (!currentSession) {
        throw new Error('emitBooking requires a signed-in session');
      }
      return bookNextFreeTime(currentSession);
    },
  };
}

async function bookNextFreeTime(session: PushSession) {
  const sendRequest = createRequestSender(session, session.token);
  const {account, services, locations} = await sendRequest<Practice>({
    url: '/practice',
  });
  const serviceId = services.find(({active}) => active)?.id;
  const locationId = locations.find(({active}) => active)?.id;
  if (!serviceId || !locationId) {
    throw new Error('emitBooking requires an active service and location');
  }
  const {days} = await sendRequest<PublicSlots>({
    url: `/book/${account.bookingSlug}/slots`,
    params: {serviceId, locationId},
  });
  const start = days[0]?.startTimes[0];
  if (!start) {
    throw new Error('emitBooking found no free time in the booking window');
  }
  const data: PublicBooking = {...SAMPLE_CLIENT, serviceId, locationId, start};
  return sendRequest<BookingConfirmation>({
    method: 'POST',
    url: `/book/${account.bookingSlug}/appointments`,
    data,
  });
}
