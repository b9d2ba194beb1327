import {
  buildAppointment,
  buildClient,
  buildNote,
  buildPractice,
  CLIENT_ID,
} from '../../test/factories';
import {createFakePhone} from '../../test/fakePhone';
import {ServerError} from '../../test/ServerError';
import {saveDraft} from './draftActions';
import {recordSessionAction} from './sessionActions';
import {SessionManager} from './SessionManager';
import {draftOpened, draftUpdated, listDrafts} from './slices/drafts';
import {openRecord} from './sync/clientRecords';
import {syncPractice} from './sync/syncPractice';

const appointment = buildAppointment();

async function settle(promise) {
  await jest.advanceTimersByTimeAsync(100);
  await promise;
  await jest.advanceTimersByTimeAsync(100);
}

function createPhone() {
  const phone = createFakePhone();
  phone.server.clients.push(buildClient());
  phone.server.data.appointments.push(buildAppointment());
  return phone;
}

async function launch(phone) {
  const manager = new SessionManager(phone);
  await settle(manager.restoreSession());
  return manager;
}

async function signIn(phone) {
  phone.server.isReachable = true;
  phone.server.sessionError = null;
  const manager = await launch(phone);
  await settle(
    manager.signIn({email: 'maya@example.com', password: 'password'}),
  );
  await dispatch(manager, syncPractice());
  return manager;
}

const dispatch = (manager, action) =>
  settle(manager.getState().store.dispatch(action));
const getStoreState = manager => manager.getState().store.getState();
const listDraftTexts = manager =>
  listDrafts(getStoreState(manager).drafts).map(
    draft => draft.content.subjective,
  );
const listStoredKeys = phone => [...phone.storage.values.keys()];

async function signInWithUnsentDraft(phone) {
  const manager = await signIn(phone);
  phone.server.isReachable = false;
  await dispatch(manager, draftOpened({appointment, note: null}));
  await dispatch(manager, saveDraft(appointment.id, {subjective: 'Sore neck'}));
  return manager;
}

async function refuseSession(phone, manager, status, code) {
  phone.server.isReachable = true;
  phone.server.sessionError = new ServerError(status, {code, message: ''});
  await dispatch(manager, syncPractice());
}

test('nothing is stored as plain text', async () => {
  const phone = createPhone();
  await signInWithUnsentDraft(phone);

  const storedBytes = [...phone.storage.values.values()].map(value =>
    Buffer.from(value.split(':').at(-1), 'base64'),
  );

  expect(Buffer.concat(storedBytes).toString()).not.toMatch(
    /Whitfield|Sore neck|maya@/,
  );
});

test('a record of 5 MB that was never opened opens offline', async () => {
  const phone = createPhone();
  phone.server.data.soapNotes = Array.from({length: 260}, (_, index) =>
    buildNote({id: `n${index}`, plan: 'x'.repeat(20_000)}),
  );
  await signIn(phone);
  phone.server.isReachable = false;
  const manager = await launch(phone);

  await dispatch(manager, openRecord(CLIENT_ID));

  expect(
    getStoreState(manager).records[CLIENT_ID].record.soapNotes,
  ).toHaveLength(260);
});

test('a deleted client’s record leaves the phone', async () => {
  const phone = createPhone();
  const manager = await signIn(phone);
  phone.server.addRoute('GET /changes', () => ({
    items: [{clientId: CLIENT_ID, entry: null, record: null}],
    nextCursor: 2,
    remainingCount: 0,
  }));

  await dispatch(manager, syncPractice());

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
    const phone = createPhone();
    const manager = await signIn(phone);
    await dispatch(manager, draftOpened({appointment, note: null}));
    await dispatch(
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

    await dispatch(manager, syncPractice());

    expect(
      listDrafts(getStoreState(manager).drafts).map(draft => draft.clientId),
    ).toEqual(expectedClientIds);
  },
);

test.each(['signed_out', 'token_refused', 'subscription_inactive'])(
  '%s wipes the cached records',
  async reason => {
    const phone = createPhone();
    const manager = await signIn(phone);

    await settle(manager.endSession(reason));

    expect(
      listStoredKeys(phone).filter(key => key.startsWith('cache/')),
    ).toEqual([]);
  },
);

test('deleting the account wipes unsent drafts too', async () => {
  const phone = createPhone();
  const manager = await signInWithUnsentDraft(phone);

  await settle(manager.endSession('account_deleted'));

  expect(listStoredKeys(phone)).toEqual([]);
});

test('a token refused after an unanswered deletion wipes unsent drafts', async () => {
  const phone = createPhone();
  const manager = await signInWithUnsentDraft(phone);
  await expect(manager.deleteAccount()).rejects.toMatchObject({
    code: 'unreachable',
  });
  await jest.advanceTimersByTimeAsync(100);

  await refuseSession(phone, await launch(phone), 401, 'session_refused');

  expect(listStoredKeys(phone)).toEqual([]);
});

test('a token refused while a deletion awaits its response wipes unsent drafts', async () => {
  const phone = createPhone();
  const manager = await signInWithUnsentDraft(phone);
  phone.server.isReachable = true;
  phone.server.dropsResponses = true;
  phone.server.addRoute('DELETE /account', () =>
    manager.endSession('token_refused'),
  );

  await settle(manager.deleteAccount());

  expect(listStoredKeys(phone)).toEqual([]);
});

test('a sync after an unanswered deletion shows that the account still exists', async () => {
  const phone = createPhone();
  const manager = await signInWithUnsentDraft(phone);
  await expect(manager.deleteAccount()).rejects.toMatchObject({
    code: 'unreachable',
  });
  await jest.advanceTimersByTimeAsync(100);
  phone.server.isReachable = true;
  await dispatch(manager, syncPractice());

  await refuseSession(phone, manager, 401, 'session_refused');

  expect(manager.getState().reason).toBe('token_refused');
});

test.each([
  [401, 'session_refused'],
  [403, 'subscription_inactive'],
])(
  'a draft left unsent by a %d syncs after the same therapist signs in',
  async (status, code) => {
    const phone = createPhone();
    await refuseSession(
      phone,
      await signInWithUnsentDraft(phone),
      status,
      code,
    );

    await signIn(phone);

    expect(phone.server.data.soapNotes[0].subjective).toBe('Sore neck');
  },
);

test('another therapist does not see an unsent draft', async () => {
  const phone = createPhone();
  await refuseSession(
    phone,
    await signInWithUnsentDraft(phone),
    401,
    'session_refused',
  );
  phone.server.practice = buildPractice({id: 'therapist-2'});

  const manager = await signIn(phone);

  expect(listDraftTexts(manager)).toEqual([]);
});

test('a failed read at launch does not overwrite saved drafts', async () => {
  const phone = createPhone();
  await signInWithUnsentDraft(phone);
  const readItem = phone.storage.getItem.getMockImplementation();
  phone.storage.getItem.mockImplementation(key =>
    key.endsWith('/drafts')
      ? Promise.reject(new Error('read failed'))
      : readItem(key),
  );
  const manager = await launch(phone);
  phone.storage.getItem.mockImplementation(readItem);

  await settle(manager.restoreSession());

  expect(listDraftTexts(manager)).toEqual(['Sore neck']);
});

test('a failed read at launch is reported', async () => {
  const phone = createPhone();
  await signIn(phone);
  phone.storage.getItem.mockRejectedValueOnce(new Error('read failed'));

  const manager = await launch(phone);

  expect(manager.getState().status).toBe('storage_error');
});

test('a draft is stored although writes to the cache fail', async () => {
  const phone = createPhone();
  const writeEntries = phone.storage.setMany.getMockImplementation();
  const isRecordWrite = entries =>
    Object.keys(entries).some(key => /^cache\/(?!session)/.test(key));
  phone.storage.setMany.mockImplementation(entries =>
    isRecordWrite(entries)
      ? Promise.reject(new Error('disk full'))
      : writeEntries(entries),
  );
  await signInWithUnsentDraft(phone);

  const manager = await launch(phone);

  expect(listDraftTexts(manager)).toEqual(['Sore neck']);
});

test('a failed write of a draft is repeated', async () => {
  const phone = createPhone();
  const manager = await signInWithUnsentDraft(phone);
  const writeEntries = phone.storage.setMany.getMockImplementation();
  phone.storage.setMany.mockRejectedValue(new Error('disk full'));
  await dispatch(manager, saveDraft(appointment.id, {subjective: 'Sore back'}));
  phone.storage.setMany.mockImplementation(writeEntries);

  await jest.advanceTimersByTimeAsync(5000);

  expect(listDraftTexts(await launch(phone))).toEqual(['Sore back']);
});

test('a corrupt cache is replaced by signing in, which keeps unsent drafts', async () => {
  const phone = createPhone();
  await signInWithUnsentDraft(phone);
  phone.storage.values.set('cache/schedule', '1:1:AAAA');

  const {status} = (await launch(phone)).getState();
  await signIn(phone);

  expect(status).toBe('signed_out');
  expect(phone.server.data.soapNotes[0].subjective).toBe('Sore neck');
});

test('a draft in conflict leaves the phone when its client is deleted', async () => {
  const phone = createPhone();
  const manager = await signInWithUnsentDraft(phone);
  phone.server.data.soapNotes = [buildNote({plan: 'From another phone'})];
  phone.server.isReachable = true;
  await dispatch(manager, syncPractice());
  phone.server.data.soapNotes = [];
  phone.server.data.appointments = [];
  phone.server.addRoute('GET /changes', ({params}) => ({
    items: [{clientId: CLIENT_ID, entry: null, record: null}].slice(
      params.cursor - 1,
    ),
    nextCursor: 2,
    remainingCount: 0,
  }));

  await dispatch(manager, syncPractice());
  await dispatch(manager, syncPractice());

  expect(listDraftTexts(manager)).toEqual([]);
});

test('a draft that the server keeps failing does not hold up another', async () => {
  const phone = createPhone();
  const manager = await signInWithUnsentDraft(phone);
  const laterAppointment = buildAppointment({id: 'a2'});
  await dispatch(
    manager,
    draftOpened({appointment: laterAppointment, note: null}),
  );
  phone.server.addRoute('POST /soap-notes', () => {
    throw new ServerError(500, {code: 'internal_server_error', message: ''});
  });
  phone.server.isReachable = true;

  await dispatch(manager, saveDraft('a2', {subjective: 'Sore back'}));

  expect(phone.server.requests.at(-1).body.appointmentId).toBe('a2');
});

test('the refusal of an earlier edit does not hold back a later one', async () => {
  const phone = createPhone();
  const manager = await signInWithUnsentDraft(phone);
  await dispatch(manager, saveDraft(appointment.id, {subjective: 'Sore back'}));
  phone.server.addRoute('POST /soap-notes', () => {
    throw new ServerError(422, {code: 'invalid_input', message: 'Too long.'});
  });
  phone.server.isReachable = true;

  await dispatch(manager, syncPractice());

  expect(
    phone.server
      .listRequests('POST /soap-notes')
      .map(({body}) => body.subjective),
  ).toEqual(['Sore neck', 'Sore back']);
});

test('actions queued offline are sent in order after a restart', async () => {
  const phone = createPhone();
  const manager = await signIn(phone);
  phone.server.isReachable = false;
  await dispatch(manager, recordSessionAction('start', appointment));
  await dispatch(manager, recordSessionAction('pause', appointment));
  await dispatch(manager, recordSessionAction('complete', appointment));
  phone.server.isReachable = true;

  await dispatch(await launch(phone), syncPractice());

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
  const phone = createPhone();
  const manager = await signIn(phone);
  phone.server.dropsResponses = true;
  await dispatch(manager, recordSessionAction('start', appointment));
  phone.server.dropsResponses = false;

  await dispatch(await launch(phone), syncPractice());

  const [first, second] = phone.server.listRequests(
    'POST /appointments/a1/start',
  );
  expect(second.headers['Idempotency-Key']).toBe(
    first.headers['Idempotency-Key'],
  );
});

test('an action that the server keeps failing does not hold up drafts', async () => {
  const phone = createPhone();
  const manager = await signInWithUnsentDraft(phone);
  await dispatch(manager, recordSessionAction('start', appointment));
  phone.server.addRoute('POST /appointments/:id/start', () => {
    throw new ServerError(500, {code: 'internal_server_error', message: ''});
  });
  phone.server.isReachable = true;

  await dispatch(manager, syncPractice());

  expect(phone.server.data.soapNotes).toHaveLength(1);
});
