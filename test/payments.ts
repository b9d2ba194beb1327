import type {
  CreatedPayment,
  NewPayment,
  PaymentResponse,
  RebookingOptionList,
} from '../src/api/generated';
import {buildAppointmentUrl} from '../src/utils/deepLinks';
import {openDefaultClient} from './clients';
import {APPOINTMENT_ID, buildAppointment, CLIENT_ID, NOW} from './factories';
import {createPhoneWithAppointment, type FakePhone} from './fakePhone';
import {launchSignedInApp, openDeepLink, pressControl} from './renderApp';
import {findById} from './serverRoutes';

export const SHEET_URL = 'https://processor.test/sheet';

export function buildPayment(
  fields: Partial<PaymentResponse> = {},
): PaymentResponse {
  return {
    id: 'p1',
    appointmentId: APPOINTMENT_ID,
    clientId: CLIENT_ID,
    amountPence: 5500,
    currency: 'GBP',
    method: 'cash',
    status: 'paid',
    processorRef: null,
    failureReason: null,
    receiptNumber: 7,
    receiptSentAt: null,
    createdAt: NOW,
    paidAt: NOW,
    refundedAt: null,
    ...fields,
  };
}

/** A phone whose server has Tom's completed, unpaid visit, and the payment routes. */
export function createPhoneWithUnpaidVisit(
  fields: Parameters<typeof buildAppointment>[0] = {},
): FakePhone {
  const phone = createPhoneWithAppointment({
    status: 'completed',
    start: '2027-01-12T08:30:00Z',
    ...fields,
  });
  const {server} = phone;
  const {payments} = server.data;
  const addUpdateRoute = (route: string, changes: Partial<PaymentResponse>) =>
    server.addRoute(route, ({params}) =>
      Object.assign(findById(payments, params.id), changes),
    );

  server.addRoute<NewPayment>('POST /payments', ({body}): CreatedPayment => {
    const isCard = body.method === 'card';
    const payment = buildPayment({
      id: `p${payments.length + 1}`,
      amountPence: body.amountPence,
      method: body.method,
      status: isCard ? 'pending' : 'paid',
    });
    payments.unshift(payment);
    return {
      ...payment,
      clientSecret: null,
      sheetUrl: isCard ? SHEET_URL : null,
    };
  });
  addUpdateRoute('GET /payments/:id', {});
  addUpdateRoute('POST /payments/:id/refund', {status: 'refunded'});
  addUpdateRoute('POST /payments/:id/void', {status: 'cancelled'});
  addUpdateRoute('POST /payments/:id/receipt/send', {receiptSentAt: NOW});
  server.addRoute(
    'GET /appointments/:id/rebooking-options',
    (): RebookingOptionList => ({
      items: [
        {weekCount: 2, start: '2027-01-26T10:00:00Z'},
        {weekCount: 4, start: '2027-02-09T10:00:00Z'},
        {weekCount: 6, start: '2027-02-23T10:15:00Z'},
      ],
      nextCursor: null,
    }),
  );
  server.addRoute('POST /appointments', ({body}) =>
    buildAppointment({...body, id: 'a2'}),
  );
  return phone;
}

export async function openPaymentsTab(phone: FakePhone): Promise<void> {
  await openDefaultClient(phone);
  await pressControl('Payments', 'tab');
}

export async function openTakePayment(phone: FakePhone): Promise<void> {
  await launchSignedInApp(phone);
  await openDeepLink(phone, buildAppointmentUrl(CLIENT_ID, APPOINTMENT_ID));
  await pressControl(/^Take payment/);
}
