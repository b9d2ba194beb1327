import {buildAppointment} from '../../../test/factories';
import {getNextScreen} from './nextScreen';

test.each([
  ['completed', 'unpaid', '2027-01-20T11:05:00Z', 'TakePayment'],
  ['completed', 'paid', '2027-01-12T11:05:00Z', 'VisitDone'],
  ['completed', 'free', '2027-01-12T15:00:00Z', null],
  ['in_session', 'unpaid', '2027-01-12T11:05:00Z', null],
] as const)(
  'a %s and %s visit that ended at 11:00 leads at %s to %s',
  (status, paymentState, now, expectedScreen) => {
    const appointment = buildAppointment({
      status,
      paymentState,
      sessionStartedAt: '2027-01-12T10:00:00Z',
      sessionElapsedSec: 3600,
    });

    expect(getNextScreen(appointment, Date.parse(now))).toBe(expectedScreen);
  },
);
