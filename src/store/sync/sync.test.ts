import {
  buildAppointment,
  buildClient,
  buildNote,
  CLIENT_ID,
} from '../../../test/factories';
import {createPhoneWithAppointment} from '../../../test/fakePhone';
import {ServerError} from '../../../test/ServerError';
import {
  appointment,
  dispatchAction,
  getStoreState,
  listDraftTexts,
  listStoredKeys,
  restoreSession,
  signIn,
  signInWithUnsentDraft,
} from '../../../test/sessions';
import {saveDraft} from '../draftActions';
import {recordSessionAction} from '../sessionActions';
import {draftOpened, draftUpdated, listDrafts} from '../slices/drafts';
import {openRecord} from './clientRecords';
import {syncPractice} from './syncPractice';

test('a deleted client’s record leaves the phone', async () => {
  const phone = createPhoneWithAppointment();
  const manager = await signIn(phone);
  phone.server.addRoute('GET /changes', () => ({
    items: [{clientId: CLIENT_ID, entry: null, record: null}],
    nextCursor: 2,
    remainingCount: 0,
  }));

  await dispatchAction(manager, syncPractice());

  expect(listStoredKeys(phone)).not.toContain(`cache/record/${CLIENT_ID}`);
});

test.each([
  ['is removed with a deleted client', [], []],
  [
    'follows its visit to a merged client',
    [{...appointment, clientId: 'c2'}],
    ['c2'],
  ],
])(
  'an unfinished addendum %s',
  async (_name, appointments, expectedClientIds) => {
    const phone = createPhoneWithAppointment();
    const manager = await signIn(phone);
    await dispatchAction(manager, draftOpened({appointment, note: null}));
    await dispatchAction(
      manager,
      draftUpdated({appointmentId: appointment.id, addendumText: 'Settled'}),
    );
    phone.server.addRoute('GET /changes', () => ({
      items: [
        {clientId: CLIENT_ID, entry: null, record: null},
        {
          clientId: 'c2',
          entry: buildClient({id: 'c2'}),
          record: {appointments},
        },
      ],
      nextCursor: 2,
      remainingCount: 0,
    }));

    await dispatchAction(manager, syncPractice());

    expect(
      listDrafts(getStoreState(manager).drafts).map(draft => draft.clientId),
    ).toEqual(expectedClientIds);
  },
);

test('a draft in conflict leaves the phone when its client is deleted', async () => {
  const phone = createPhoneWithAppointment();
  const manager = await signInWithUnsentDraft(phone);
  phone.server.data.soapNotes = [buildNote({plan: 'From another phone'})];
  phone.server.isReachable = true;
  await dispatchAction(manager, syncPractice());
  phone.server.data.soapNotes = [];
  phone.server.data.appointments = [];
  phone.server.addRoute('GET /changes', ({params}) => ({
    items: [{clientId: CLIENT_ID, entry: null, record: null}].slice(
      params.cursor - 1,
    ),
    nextCursor: 2,
    remainingCount: 0,
  }));

  await dispatchAction(manager, syncPractice());
  await dispatchAction(manager, syncPractice());

  expect(listDraftTexts(manager)).toEqual([]);
});

test('a draft that the server keeps failing does not hold up another', async () => {
  const phone = createPhoneWithAppointment();
  const manager = await signInWithUnsentDraft(phone);
  const laterAppointment = buildAppointment({id: 'a2'});
  await dispatchAction(
    manager,
    draftOpened({appointment: laterAppointment, note: null}),
  );
  phone.server.addRoute('POST /soap-notes', () => {
    throw new ServerError(500, {code: 'internal_server_error', message: ''});
  });
  phone.server.isReachable = true;

  await dispatchAction(manager, saveDraft('a2', {subjective: 'Sore back'}));

  expect(phone.server.requests.at(-1).body.appointmentId).toBe('a2');
});

test('the refusal of an earlier edit does not hold back a later one', async () => {
  const phone = createPhoneWithAppointment();
  const manager = await signInWithUnsentDraft(phone);
  await dispatchAction(
    manager,
    saveDraft(appointment.id, {subjective: 'Sore back'}),
  );
  phone.server.addRoute('POST /soap-notes', () => {
    throw new ServerError(422, {code: 'invalid_input', message: 'Too long.'});
  });
  phone.server.isReachable = true;

  await dispatchAction(manager, syncPractice());

  expect(
    phone.server
      .listRequests('POST /soap-notes')
      .map(({body}) => body.subjective),
  ).toEqual(['Sore neck', 'Sore back']);
});

test('actions queued offline are sent in order after a restart', async () => {
  const phone = createPhoneWithAppointment();
  const manager = await signIn(phone);
  phone.server.isReachable = false;
  await dispatchAction(manager, recordSessionAction('start', appointment));
  await dispatchAction(manager, recordSessionAction('pause', appointment));
  await dispatchAction(manager, recordSessionAction('complete', appointment));
  phone.server.isReachable = true;

  await dispatchAction(await restoreSession(phone), syncPractice());

  const urls = phone.server.requests
    .map(({url}) => url)
    .filter(url => url.startsWith('/appointments/'));
  expect(urls).toEqual([
    '/appointments/a1/start',
    '/appointments/a1/pause',
    '/appointments/a1/complete',
  ]);
});

test('an action whose response was lost is resent with the same Idempotency-Key', async () => {
  const phone = createPhoneWithAppointment();
  const manager = await signIn(phone);
  phone.server.dropsResponses = true;
  await dispatchAction(manager, recordSessionAction('start', appointment));
  phone.server.dropsResponses = false;

  await dispatchAction(await restoreSession(phone), syncPractice());

  const [first, second] = phone.server.listRequests(
    'POST /appointments/a1/start',
  );
  expect(second.headers['Idempotency-Key']).toBe(
    first.headers['Idempotency-Key'],
  );
});

test('an action that the server keeps failing does not hold up drafts', async () => {
  const phone = createPhoneWithAppointment();
  const manager = await signInWithUnsentDraft(phone);
  await dispatchAction(manager, recordSessionAction('start', appointment));
  phone.server.addRoute('POST /appointments/:id/start', () => {
    throw new ServerError(500, {code: 'internal_server_error', message: ''});
  });
  phone.server.isReachable = true;

  await dispatchAction(manager, syncPractice());

  expect(phone.server.data.soapNotes).toHaveLength(1);
});

test('a repeated failure to sync changes no state, so it re-renders nothing', async () => {
  const phone = createPhoneWithAppointment();
  const manager = await signIn(phone);
  await dispatchAction(manager, openRecord(CLIENT_ID));
  phone.server.isReachable = false;
  await dispatchAction(manager, syncPractice());
  const previousState = getStoreState(manager);

  await dispatchAction(manager, syncPractice());

  expect(getStoreState(manager)).toBe(previousState);
});

test('downloading an unchanged record keeps the open copy', async () => {
  const manager = await signIn(createPhoneWithAppointment());
  await dispatchAction(manager, openRecord(CLIENT_ID));
  const previousRecords = getStoreState(manager).records;

  await dispatchAction(manager, syncPractice());

  expect(getStoreState(manager).records).toBe(previousRecords);
});
