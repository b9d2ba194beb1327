import {screen} from '@testing-library/react-native';
import {createFakePhone, type FakePhone} from '../../../test/fakePhone';
import {launchSignedInApp, pressControl} from '../../../test/renderApp';

const ROW_NAME = /Biometric lock/;

async function openSettings(phone: FakePhone) {
  await launchSignedInApp(phone);
  await pressControl('Settings', 'tab');
}

test('turning the lock on saves it and leaves the app unlocked', async () => {
  const phone = createFakePhone();
  await openSettings(phone);

  await pressControl(ROW_NAME, 'switch');

  expect(phone.server.practice.account.lockEnabled).toBe(true);
  expect(screen.getByRole('switch', {name: ROW_NAME})).toBeChecked();
});

test('the lock stays on if the biometric check fails', async () => {
  const phone = createFakePhone();
  phone.server.practice.account.lockEnabled = true;
  phone.biometrics.biometricResult = 'failed';
  await openSettings(phone);

  await pressControl(ROW_NAME, 'switch');

  expect(phone.server.listRequests('PATCH /account')).toEqual([]);
  expect(screen.getByText(/couldn’t confirm it’s you/)).toBeOnTheScreen();
});

test('with no biometrics enrolled the row is disabled and explains why', async () => {
  const phone = createFakePhone();
  phone.biometrics.biometryType = null;

  await openSettings(phone);

  expect(
    screen.getByRole('switch', {name: /Set up face or fingerprint unlock/}),
  ).toBeDisabled();
});

test('with no biometrics enrolled the passcode turns the lock off', async () => {
  const phone = createFakePhone();
  phone.server.practice.account.lockEnabled = true;
  phone.biometrics.biometryType = null;
  await openSettings(phone);

  await pressControl(ROW_NAME, 'switch');

  expect(phone.biometrics.prompts).toEqual(['passcode']);
  expect(phone.server.practice.account.lockEnabled).toBe(false);
});
