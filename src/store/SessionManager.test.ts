import {buildPractice} from '../../test/factories';
import {createPhoneWithAppointment} from '../../test/fakePhone';
import {
  awaitWithTimers,
  dispatchAction,
  listDraftTexts,
  listStoredKeys,
  refuseSession,
  restoreSession,
  signIn,
  signInWithUnsentDraft,
} from '../../test/sessions';
import {syncPractice} from './sync/syncPractice';

test.each(['signed_out', 'token_refused', 'subscription_inactive'])(
  '%s wipes the cached records',
  async reason => {
    const phone = createPhoneWithAppointment();
    const manager = await signIn(phone);

    await awaitWithTimers(manager.endSession(reason));

    expect(
      listStoredKeys(phone).filter(key => key.startsWith('cache/')),
    ).toEqual([]);
  },
);

test('deleting the account wipes unsent drafts too', async () => {
  const phone = createPhoneWithAppointment();
  const manager = await signInWithUnsentDraft(phone);

  await awaitWithTimers(manager.endSession('account_deleted'));

  expect(listStoredKeys(phone)).toEqual([]);
});

test('a token refused after an unanswered deletion wipes unsent drafts', async () => {
  const phone = createPhoneWithAppointment();
  const manager = await signInWithUnsentDraft(phone);
  await expect(manager.deleteAccount()).rejects.toMatchObject({
    code: 'unreachable',
  });
  await jest.advanceTimersByTimeAsync(100);

  await refuseSession(
    phone,
    await restoreSession(phone),
    401,
    'session_refused',
  );

  expect(listStoredKeys(phone)).toEqual([]);
});

test('a token refused while a deletion awaits its response wipes unsent drafts', async () => {
  const phone = createPhoneWithAppointment();
  const manager = await signInWithUnsentDraft(phone);
  phone.server.isReachable = true;
  phone.server.dropsResponses = true;
  phone.server.addRoute('DELETE /account', () =>
    manager.endSession('token_refused'),
  );

  await awaitWithTimers(manager.deleteAccount());

  expect(listStoredKeys(phone)).toEqual([]);
});

test('a sync after an unanswered deletion shows that the account still exists', async () => {
  const phone = createPhoneWithAppointment();
  const manager = await signInWithUnsentDraft(phone);
  await expect(manager.deleteAccount()).rejects.toMatchObject({
    code: 'unreachable',
  });
  await jest.advanceTimersByTimeAsync(100);
  phone.server.isReachable = true;
  await dispatchAction(manager, syncPractice());

  await refuseSession(phone, manager, 401, 'session_refused');

  expect(manager.getState().reason).toBe('token_refused');
});

test.each([
  [401, 'session_refused'],
  [403, 'subscription_inactive'],
])(
  'a draft left unsent by a %d syncs after the same therapist signs in',
  async (status, code) => {
    const phone = createPhoneWithAppointment();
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
  const phone = createPhoneWithAppointment();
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
