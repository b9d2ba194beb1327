import {buildNote, CLIENT_ID} from '../../../test/factories';
import {createPhoneWithAppointment} from '../../../test/fakePhone';
import {
  appointment,
  awaitWithTimers,
  dispatchAction,
  getStoreState,
  listDraftTexts,
  restoreSession,
  signIn,
  signInWithUnsentDraft,
} from '../../../test/sessions';
import {saveDraft} from '../draftActions';
import {openRecord} from '../sync/clientRecords';

test('nothing is stored as plain text', async () => {
  const phone = createPhoneWithAppointment();
  await signInWithUnsentDraft(phone);

  const storedBytes = [...phone.storage.values.values()].map(value =>
    Buffer.from(value.split(':').at(-1), 'base64'),
  );

  expect(Buffer.concat(storedBytes).toString()).not.toMatch(
    /Whitfield|Sore neck|maya@/,
  );
});

test('a record of 5 MB that was never opened opens offline', async () => {
  const phone = createPhoneWithAppointment();
  phone.server.data.soapNotes = Array.from({length: 260}, (_, index) =>
    buildNote({id: `n${index}`, plan: 'x'.repeat(20_000)}),
  );
  await signIn(phone);
  phone.server.isReachable = false;
  const manager = await restoreSession(phone);

  await dispatchAction(manager, openRecord(CLIENT_ID));

  expect(
    getStoreState(manager).records[CLIENT_ID].record.soapNotes,
  ).toHaveLength(260);
});

test('a failed read at launch does not overwrite saved drafts', async () => {
  const phone = createPhoneWithAppointment();
  await signInWithUnsentDraft(phone);
  const readItem = phone.storage.getItem.getMockImplementation();
  phone.storage.getItem.mockImplementation(key =>
    key.endsWith('/drafts')
      ? Promise.reject(new Error('read failed'))
      : readItem(key),
  );
  const manager = await restoreSession(phone);
  phone.storage.getItem.mockImplementation(readItem);

  await awaitWithTimers(manager.restoreSession());

  expect(listDraftTexts(manager)).toEqual(['Sore neck']);
});

test('a failed read at launch is reported', async () => {
  const phone = createPhoneWithAppointment();
  await signIn(phone);
  phone.storage.getItem.mockRejectedValueOnce(new Error('read failed'));

  const manager = await restoreSession(phone);

  expect(manager.getState().status).toBe('storage_error');
});

test('a draft is stored although writes to the cache fail', async () => {
  const phone = createPhoneWithAppointment();
  const writeEntries = phone.storage.setMany.getMockImplementation();
  const isRecordWrite = entries =>
    Object.keys(entries).some(key => /^cache\/(?!session)/.test(key));
  phone.storage.setMany.mockImplementation(entries =>
    isRecordWrite(entries)
      ? Promise.reject(new Error('disk full'))
      : writeEntries(entries),
  );
  await signInWithUnsentDraft(phone);

  const manager = await restoreSession(phone);

  expect(listDraftTexts(manager)).toEqual(['Sore neck']);
});

test('a failed write of a draft is repeated', async () => {
  const phone = createPhoneWithAppointment();
  const manager = await signInWithUnsentDraft(phone);
  const writeEntries = phone.storage.setMany.getMockImplementation();
  phone.storage.setMany.mockRejectedValue(new Error('disk full'));
  await dispatchAction(
    manager,
    saveDraft(appointment.id, {subjective: 'Sore back'}),
  );
  phone.storage.setMany.mockImplementation(writeEntries);

  await jest.advanceTimersByTimeAsync(5000);

  expect(listDraftTexts(await restoreSession(phone))).toEqual(['Sore back']);
});

test('a corrupt cache is replaced by signing in, which keeps unsent drafts', async () => {
  const phone = createPhoneWithAppointment();
  await signInWithUnsentDraft(phone);
  phone.storage.values.set('cache/schedule', '1:1:AAAA');

  const {status} = (await restoreSession(phone)).getState();
  await signIn(phone);

  expect(status).toBe('signed_out');
  expect(phone.server.data.soapNotes[0].subjective).toBe('Sore neck');
});

test('a launch rewrites nothing that is unchanged', async () => {
  const phone = createPhoneWithAppointment();
  await signInWithUnsentDraft(phone);
  phone.storage.setMany.mockClear();

  await restoreSession(phone);

  expect(phone.storage.setMany).not.toHaveBeenCalled();
});
