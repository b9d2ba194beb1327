import {act, screen} from '@testing-library/react-native';
import {buildAppointment, NOW} from '../../../test/factories';
import {
  createFakePhone,
  createPhoneWithAppointment,
  type FakePhone,
} from '../../../test/fakePhone';
import {
  advanceTime,
  fillField,
  launchSignedInApp,
  pressControl,
} from '../../../test/renderApp';
import {ServerError} from '../../../test/ServerError';
import {openSetting, refuseField} from '../../../test/settings';
import type {PracticeExportResponse} from '../../api/generated';
import {saveDraft} from '../../store/draftActions';
import type {SessionState} from '../../store/SessionManager';
import {draftOpened} from '../../store/slices/drafts';

async function openAccountWithUnsentNote(phone: FakePhone) {
  refuseField(phone, 'POST /soap-notes', 'subjective', 'Refused.');
  const sessionManager = await launchSignedInApp(phone);
  const {store} = sessionManager.getState() as Extract<
    SessionState,
    {status: 'signed_in'}
  >;
  const appointment = buildAppointment();
  await act(() => {
    store.dispatch(draftOpened({appointment, note: null}));
    store.dispatch(saveDraft(appointment.id, {subjective: 'Sore neck'}));
  });
  await pressControl('Settings', 'tab');
  await pressControl(/^Account/);
  return sessionManager;
}

async function submitDeletion() {
  await pressControl(/^Delete account/);
  fillField('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete my account');
}

test('signing out says that an unsent note is kept', async () => {
  await openAccountWithUnsentNote(createPhoneWithAppointment());

  await pressControl('Sign out');

  expect(screen.getByText(/1 note hasn’t been sent yet/)).toBeVisible();
});

test('the account cannot be deleted until DELETE is typed', async () => {
  await openSetting(createFakePhone(), 'Account');
  await pressControl(/^Delete account/);

  fillField('Type DELETE to confirm', 'delete');

  expect(
    screen.getByRole('button', {name: 'Delete my account'}),
  ).toBeDisabled();
});

test('deletion warns of upcoming appointments', async () => {
  const phone = createFakePhone();
  phone.server.addRoute('GET /account/deletion-preview', () => ({
    upcomingAppointmentCount: 14,
  }));
  await openSetting(phone, 'Account');

  await pressControl(/^Delete account/);

  expect(screen.getByText('You have 14 upcoming appointments')).toBeVisible();
});

test('deletion wipes unsent notes even if the token is refused first', async () => {
  const phone = createPhoneWithAppointment();
  const sessionManager = await openAccountWithUnsentNote(phone);
  phone.server.addRoute('DELETE /account', () =>
    sessionManager.endSession('token_refused'),
  );

  await submitDeletion();

  expect(screen.getByText('Your account has been deleted.')).toBeVisible();
  expect([...phone.storage.values.keys()]).toEqual([]);
});

test('a failed deletion is shown and keeps the session', async () => {
  const phone = createFakePhone();
  phone.server.addRoute('DELETE /account', () => {
    throw new ServerError(500, {code: 'internal', message: 'Try later.'});
  });
  await openSetting(phone, 'Account');

  await submitDeletion();

  expect(screen.getByText('Try later.')).toBeOnTheScreen();
  expect(phone.keychain.secrets.has('sessionToken')).toBe(true);
});

test('a wrong current password is explained', async () => {
  const phone = createFakePhone();
  refuseField(
    phone,
    'POST /account/password',
    'currentPassword',
    'That isn’t it.',
  );
  await openSetting(phone, 'Account');
  await pressControl('Change password');

  fillField('Current password', 'incorrect');
  fillField('New password', 'three long words');
  await pressControl('Save new password');

  expect(screen.getByText('That isn’t it.')).toBeVisible();
});

test('an export that is being built is polled until it can be shared', async () => {
  const phone = createFakePhone();
  const practiceExport: PracticeExportResponse = {
    id: 'e1',
    status: 'building',
    progressPercent: 40,
    filename: 'export.zip',
    byteCount: null,
    createdAt: NOW,
    expiresAt: NOW,
  };
  phone.server.addRoute('GET /account/export', () => ({
    export: practiceExport,
  }));
  await openSetting(phone, 'Account');
  await pressControl(/^Export your practice/);
  await screen.findByText('40%');

  practiceExport.status = 'ready';
  await advanceTime(2000);
  await pressControl('Save or share');

  expect(phone.sharing.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'https://handspan.test/account/export/download',
    }),
  );
});
