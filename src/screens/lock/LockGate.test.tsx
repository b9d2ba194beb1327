import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createPhoneWithAppointment,
  type FakePhone,
} from '../../../test/fakePhone';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  openDeepLink,
  pressControl,
  restartApp,
} from '../../../test/renderApp';
import type {AppStatus} from '../../adapters/device';

const MINUTE_MS = 60_000;

/** Signs in with the lock on. Every later biometric prompt is cancelled. */
async function launchWithLock(phone = createPhoneWithAppointment()) {
  phone.server.practice.account.lockEnabled = true;
  phone.biometrics.biometricResult = 'cancelled';
  const sessionManager = await launchSignedInApp(phone);
  return {phone, sessionManager};
}

async function setStatus(phone: FakePhone, status: AppStatus) {
  await act(async () => phone.appState.setStatus(status));
}

async function returnAfter(phone: FakePhone, durationMs: number) {
  await setStatus(phone, 'background');
  await advanceTime(durationMs);
  await setStatus(phone, 'active');
  await advanceTime();
}

async function unlock(phone: FakePhone) {
  phone.biometrics.biometricResult = 'verified';
  await pressControl('Unlock with Face ID');
}

async function typeNewClientName() {
  await pressControl('Clients', 'tab');
  await pressControl('Add client');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Priya Nair');
}

const queryLockTitle = () => screen.queryByText('Handspan is locked');

describe('locking', () => {
  test('signing in with the password does not prompt', async () => {
    const {phone} = await launchWithLock();

    expect(phone.biometrics.prompts).toEqual([]);
  });

  test('a launch shows the Lock screen and prompts once', async () => {
    const {phone} = await launchWithLock();

    await restartApp(phone);
    await setStatus(phone, 'inactive');
    await setStatus(phone, 'active');

    expect(queryLockTitle()).toBeVisible();
    expect(phone.biometrics.prompts).toEqual(['biometrics']);
  });

  test.each([
    [5 * MINUTE_MS - 1, false],
    [5 * MINUTE_MS, true],
  ])(
    'after %i ms in the background, locked is %s',
    async (durationMs, isLocked) => {
      const {phone} = await launchWithLock();

      await returnAfter(phone, durationMs);

      expect(queryLockTitle() !== null).toBe(isLocked);
    },
  );

  test('with the lock off, time in the background changes nothing', async () => {
    const phone = createPhoneWithAppointment();
    await launchSignedInApp(phone);

    await returnAfter(phone, 6 * MINUTE_MS);

    expect(screen.getByRole('tab', {name: 'Today'})).toBeVisible();
  });

  test('setting the clock back during 6 background minutes still locks', async () => {
    const {phone} = await launchWithLock();
    await setStatus(phone, 'background');
    await advanceTime(6 * MINUTE_MS);
    jest.setSystemTime(Date.now() - 60 * MINUTE_MS);

    await setStatus(phone, 'active');

    expect(queryLockTitle()).toBeVisible();
  });

  test('the timeout applies when the React tree is recreated in a live process', async () => {
    const {phone, sessionManager} = await launchWithLock();
    await setStatus(phone, 'background');
    screen.unmount();
    await advanceTime(6 * MINUTE_MS);
    await setStatus(phone, 'active');

    await launchApp(phone, sessionManager);

    expect(queryLockTitle()).toBeVisible();
  });
});

describe('beneath the lock', () => {
  test('with a dialog open and the prompt cancelled, only the Lock screen is operable', async () => {
    const {phone} = await launchWithLock();
    await typeNewClientName();
    await pressControl(/^(Back|Close)$/);
    screen.getByText('Discard your changes?');

    await returnAfter(phone, 6 * MINUTE_MS);

    expect(screen.queryByDisplayValue('Priya Nair')).toBeNull();
    expect(
      screen.queryByText('Discard your changes?', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
    expect(
      screen
        .getAllByRole('button')
        .map(button => button.props.accessibilityLabel),
    ).toEqual(['Unlock with Face ID', 'Use device passcode', 'Sign out']);
  });

  test('typed text survives', async () => {
    const {phone} = await launchWithLock();
    await typeNewClientName();
    await returnAfter(phone, 6 * MINUTE_MS);

    await unlock(phone);

    expect(screen.getByDisplayValue('Priya Nair')).toBeVisible();
  });

  test('a screen opened from a notification stays covered', async () => {
    const {phone} = await launchWithLock();
    await restartApp(phone);

    await openDeepLink(phone, 'handspan://clients/c1/appointments/a1');

    expect(screen.queryByText(/Tom/)).toBeNull();
  });

  test('the platform’s sheets close and the back button is intercepted', async () => {
    const {phone} = await launchWithLock();

    await returnAfter(phone, 6 * MINUTE_MS);

    expect(phone.paymentSheet.closeSheet).toHaveBeenCalled();
    expect(phone.screenPrivacy).toMatchObject({
      shareSheetDismissalCount: 1,
      isBackButtonIntercepted: true,
    });
  });

  test('the app switcher shows no client data', async () => {
    const {phone} = await launchWithLock();

    await setStatus(phone, 'inactive');

    expect(screen.queryByText(/Tom/)).toBeNull();
    expect(phone.screenPrivacy.isHiddenFromAppSwitcher).toBe(true);
  });
});

describe('unlocking', () => {
  test('3 failures leave only the device passcode', async () => {
    const {phone} = await launchWithLock();
    phone.biometrics.biometricResult = 'failed';
    await restartApp(phone);

    await pressControl('Unlock with Face ID');
    await pressControl('Unlock with Face ID');

    expect(
      screen.getByText('Too many attempts. Use your device passcode.'),
    ).toBeVisible();
    expect(
      screen.queryByRole('button', {name: 'Unlock with Face ID'}),
    ).toBeNull();
  });

  test('the device passcode unlocks', async () => {
    const {phone} = await launchWithLock();
    await restartApp(phone);

    await pressControl('Use device passcode');

    expect(screen.getByRole('tab', {name: 'Today'})).toBeVisible();
  });

  test('a phone with no passcode stays locked and says what to do', async () => {
    const {phone} = await launchWithLock();
    phone.biometrics.biometryType = null;
    phone.biometrics.passcodeResult = 'unavailable';

    await restartApp(phone);

    expect(screen.getByText(/This phone has no passcode/)).toBeVisible();
  });

  test('signing out returns to Sign in and clears the widget', async () => {
    const {phone} = await launchWithLock();
    await restartApp(phone);

    await pressControl('Sign out');
    await pressControl('Sign out');

    expect(screen.getByRole('button', {name: 'Sign in'})).toBeVisible();
    expect(phone.widget.timeline).toEqual([]);
  });
});

describe('the widget', () => {
  test('shows names until the fifth background minute', async () => {
    const {phone} = await launchWithLock();
    await advanceTime(2 * MINUTE_MS);

    await setStatus(phone, 'background');

    expect(phone.widget.timeline.slice(0, 2)).toMatchObject([
      {rows: [{firstName: 'Tom'}]},
      {startsAt: Date.now() + 5 * MINUTE_MS, rows: []},
    ]);
  });

  test('hides names at once where a redraw cannot be guaranteed', async () => {
    const phone = createPhoneWithAppointment();
    phone.widget.redrawsOnSchedule = false;
    await launchWithLock(phone);

    await setStatus(phone, 'background');

    expect(JSON.stringify(phone.widget.timeline)).not.toContain('Tom');
  });
});
