import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildAppointment, CLIENT_ID} from '../../test/factories';
import {createPhoneWithAppointment, type FakePhone} from '../../test/fakePhone';
import {
  advanceTime,
  launchSignedInApp,
  pressControl,
  restartApp,
  setServerReachable,
} from '../../test/renderApp';
import {ServerError} from '../../test/ServerError';
import {addDefaultRoutes} from '../../test/serverRoutes';

const DOWNLOAD_FAILURE = 'Some records aren’t up to date for offline use';

async function launchWithFailingFeed(): Promise<FakePhone> {
  const phone = createPhoneWithAppointment();
  phone.server.addRoute('GET /changes', () => {
    throw new ServerError(500, {code: 'internal_server_error', message: ''});
  });
  await launchSignedInApp(phone);
  return phone;
}

async function restartWithUnavailableKeychain(): Promise<FakePhone> {
  const phone = createPhoneWithAppointment();
  await launchSignedInApp(phone);
  jest
    .spyOn(phone.keychain, 'getSecret')
    .mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));
  await restartApp(phone);
  return phone;
}

test('a failed download of records is shown', async () => {
  await launchWithFailingFeed();

  expect(screen.getByText(DOWNLOAD_FAILURE)).toBeVisible();
});

test('a failed download of records is repeated within 30 seconds', async () => {
  const phone = await launchWithFailingFeed();
  addDefaultRoutes(phone.server);

  await advanceTime(30_000);

  expect(phone.storage.values.has(`cache/record/${CLIENT_ID}`)).toBe(true);
  expect(screen.queryByText(DOWNLOAD_FAILURE)).toBeNull();
});

test('a launch before the keychain is available recovers on activation', async () => {
  const phone = await restartWithUnavailableKeychain();

  await act(async () => phone.appState.setStatus('active'));
  await advanceTime();

  expect(screen.getByRole('button', {name: 'Start session'})).toBeVisible();
});

test('storage that stays unreadable can be erased', async () => {
  const phone = await restartWithUnavailableKeychain();

  await pressControl('Erase this phone’s copy');
  await pressControl('Erase');

  expect(screen.getByLabelText('Password')).toBeVisible();
  expect(phone.storage.values.size).toBe(0);
});

test('an unsent note is the last note at the client’s next visit', async () => {
  const phone = createPhoneWithAppointment();
  phone.server.data.appointments.push(
    buildAppointment({
      id: 'a2',
      start: '2027-01-12T15:00:00Z',
      end: '2027-01-12T16:00:00Z',
    }),
  );
  await launchSignedInApp(phone);
  await setServerReachable(phone, false);
  await pressControl('Start session');
  await pressControl(/^Complete/);
  fireEvent.changeText(screen.getByLabelText('Plan'), 'Recheck the shoulder.');
  await pressControl('Finish later');

  await pressControl('Start session');

  expect(screen.getByText('Recheck the shoulder.')).toBeVisible();
});
