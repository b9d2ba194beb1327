import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildAllergyAlert,
  chooseClientAction,
  createPhoneWithClients,
  openClientsTab,
  openDefaultClient,
} from '../../../test/clients';
import {buildAppointment, buildNote, NOW} from '../../../test/factories';
import type {FakePhone} from '../../../test/fakePhone';
import {
  advanceTime,
  pressControl,
  setServerReachable,
} from '../../../test/renderApp';
import {ServerError} from '../../../test/ServerError';
import type {ClientDeletionSummary} from '../../api/generated';

const RESPONSE_DELAY_MS = 5000;
const PRIYA = {id: 'c2', name: 'Priya Nair'};

async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

function addScoredVisit({server}: FakePhone, date: string, painScore: number) {
  const start = `${date}T10:00:00Z`;
  server.data.appointments.unshift(
    buildAppointment({id: date, start, status: 'completed'}),
  );
  server.data.soapNotes.unshift(buildNote({appointmentId: date, painScore}));
}

describe('the list', () => {
  test('an empty practice is offered its booking link', async () => {
    const phone = createPhoneWithClients();
    await openClientsTab(phone);

    await pressControl('Share booking link');

    expect(screen.getByText(/^No clients yet — add one/)).toBeVisible();
    expect(phone.sharing.shareText).toHaveBeenCalledWith(
      phone.server.practice.account.bookingUrl,
    );
  });

  test('search narrows the list while offline', async () => {
    const phone = createPhoneWithClients({}, PRIYA);
    await openClientsTab(phone);
    await setServerReachable(phone, false);

    await enterText('Search name, phone or email', 'nair');

    expect(screen.getByText('Priya Nair')).toBeVisible();
    expect(screen.queryByText('Tom Whitfield')).toBeNull();
  });

  test('a filtered search with no match can be widened', async () => {
    await openClientsTab(createPhoneWithClients(PRIYA));
    await pressControl('Archived', 'radio');
    await enterText('Search name, phone or email', 'priya');

    await pressControl('Search all clients');

    expect(screen.getByText('Priya Nair')).toBeVisible();
  });
});

describe('the form', () => {
  test('a second client with the same name needs confirmation', async () => {
    const phone = createPhoneWithClients({});
    await openClientsTab(phone);
    await pressControl('Add client');
    await enterText('Name', 'tom whitfield');

    await pressControl('Save client');

    expect(screen.getByText('Add another tom whitfield?')).toBeVisible();
    expect(phone.server.listRequests('POST /clients')).toEqual([]);
  });

  test('an edit sends only the changed fields', async () => {
    const phone = createPhoneWithClients({phone: '+447700900123'});
    await openDefaultClient(phone);
    await pressControl('Edit client');
    await enterText('Name', 'Tom Hale');

    await pressControl('Save client');

    const [request] = phone.server.listRequests('PATCH /clients/c1');
    expect(request.body).toEqual({name: 'Tom Hale'});
  });

  test('a save that finishes after Back leaves the record open', async () => {
    const phone = createPhoneWithClients({});
    phone.server.addRoute(
      'PATCH /clients/c1',
      () =>
        new Promise(resolve =>
          setTimeout(resolve, RESPONSE_DELAY_MS, phone.server.clients[0]),
        ),
    );
    await openDefaultClient(phone);
    await pressControl('Edit client');
    await enterText('Name', 'Tom Hale');
    await pressControl('Save client');

    await pressControl('Back');
    await pressControl('Discard');
    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByRole('button', {name: 'Edit client'})).toBeVisible();
  });

  test('a field that the server refuses keeps its text and shows why', async () => {
    const phone = createPhoneWithClients();
    phone.server.addRoute('POST /clients', () => {
      throw new ServerError(422, {
        code: 'invalid_input',
        message: 'Check this address.',
        fields: {email: 'Check this address.'},
      });
    });
    await openClientsTab(phone);
    await pressControl('Add client');
    await enterText('Name', 'Tom');
    await enterText('Email', 'tom@a..b');

    await pressControl('Save client');

    expect(screen.getByText('Check this address.')).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('tom@a..b');
  });
});

describe('the record', () => {
  test('offline, calling and intake work, and booking needs a connection', async () => {
    const phone = createPhoneWithClients({phone: '+447700900123'});
    await openDefaultClient(phone);
    await setServerReachable(phone, false);

    await pressControl('Call');

    expect(phone.links.openedUrls).toEqual(['tel:+447700900123']);
    expect(screen.getByLabelText('Book: Needs connection')).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Intake'})).toBeEnabled();
  });

  test('a client without a phone number leads to the form that adds one', async () => {
    await openDefaultClient(createPhoneWithClients({phone: null}));

    await pressControl('Add phone');

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('');
  });

  test('the pain chart reads out its scores, oldest first', async () => {
    const phone = createPhoneWithClients({});
    addScoredVisit(phone, '2026-12-01', 8);
    addScoredVisit(phone, '2027-01-05', 0);

    await openDefaultClient(phone);

    expect(screen.getByLabelText(/1 Dec 2026: 8, 5 Jan 2027: 0/)).toBeVisible();
  });

  test('the amount due totals the unpaid visits', async () => {
    const phone = createPhoneWithClients({});
    addScoredVisit(phone, '2026-12-01', 8);
    addScoredVisit(phone, '2027-01-05', 3);

    await openDefaultClient(phone);

    expect(screen.getByRole('button', {name: '£110 due'})).toBeVisible();
  });

  test('a resolved alert can be reopened', async () => {
    const phone = createPhoneWithClients({});
    const alert = buildAllergyAlert();
    phone.server.data.alerts.push(alert);
    phone.server.addRoute('POST /alerts/alert-1/resolve', () =>
      Object.assign(alert, {resolvedAt: NOW}),
    );
    await openDefaultClient(phone);
    await pressControl(/Nut oils/);

    await pressControl('Resolve');
    await pressControl('Resolve alert');

    expect(screen.getByRole('button', {name: 'Reopen'})).toBeEnabled();
  });

  test('archiving a client who is booked in needs confirmation', async () => {
    const phone = createPhoneWithClients({});
    phone.server.data.appointments.push(buildAppointment());
    await openDefaultClient(phone);

    await chooseClientAction(/^Archive/);
    await pressControl('Archive anyway');

    expect(screen.getByText('Archived on 12 Jan 2027')).toBeVisible();
  });

  test('a merge keeps the record that was chosen', async () => {
    const phone = createPhoneWithClients({}, PRIYA);
    phone.server.addRoute('POST /clients/c2/merge', () => null);
    await openDefaultClient(phone);
    await chooseClientAction(/^Merge/);
    await pressControl(/Priya Nair/);

    await pressControl(/Priya Nair/, 'radio');
    await pressControl('Merge records');

    const [request] = phone.server.listRequests('POST /clients/c2/merge');
    expect(request.body).toEqual({duplicateId: 'c1'});
  });

  test('deleting first shows the retention date and the alternatives', async () => {
    const phone = createPhoneWithClients({});
    phone.server.addRoute(
      'GET /clients/c1/deletion-summary',
      (): ClientDeletionSummary => ({
        lastTreatmentDate: '2027-01-05',
        retentionEndDate: '2035-01-05',
        wasTreatedAsChild: false,
        appointmentCount: 6,
        upcomingAppointmentCount: 0,
        soapNoteCount: 5,
        intakeFormCount: 0,
        alertCount: 0,
        paymentCount: 0,
        fileCount: 0,
      }),
    );
    await openDefaultClient(phone);

    await chooseClientAction(/^Delete client/);

    expect(screen.getByText('Usually kept until 5 Jan 2035')).toBeVisible();
    expect(screen.getByText('5 SOAP notes')).toBeVisible();
    expect(screen.getByRole('button', {name: /^Export record/})).toBeEnabled();
    expect(
      screen.getByRole('button', {name: /^Archive instead/}),
    ).toBeEnabled();
  });
});
