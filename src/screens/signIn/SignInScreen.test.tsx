import {fireEvent, screen} from '@testing-library/react-native';
import {createFakePhone} from '../../../test/fakePhone';
import {
  launchApp,
  launchSignedInApp,
  pressControl,
  restartApp,
  setServerReachable,
} from '../../../test/renderApp';
import {ServerError} from '../../../test/ServerError';

async function submitSignIn() {
  fireEvent.changeText(screen.getByLabelText('Email'), 'maya@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  await pressControl('Sign in');
}

test('wrong details show the server’s message', async () => {
  const phone = createFakePhone();
  phone.server.addRoute('POST /auth/sign-in', () => {
    throw new ServerError(401, {
      code: 'invalid_credentials',
      message: 'Email or password incorrect',
    });
  });
  await launchApp(phone);

  await submitSignIn();

  expect(screen.getByText('Email or password incorrect')).toBeVisible();
});

test('an unreachable server leaves the typed email in place', async () => {
  const phone = createFakePhone();
  phone.server.isReachable = false;
  await launchApp(phone);

  await submitSignIn();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});

test('the session survives a restart', async () => {
  const phone = createFakePhone();
  await launchSignedInApp(phone);

  await restartApp(phone);

  expect(screen.getByRole('tab', {name: 'Today'})).toBeVisible();
});

test('a refused token returns to Sign in', async () => {
  const phone = createFakePhone();
  await launchSignedInApp(phone);
  phone.server.sessionError = new ServerError(401, {
    code: 'session_refused',
    message: '',
  });

  await setServerReachable(phone, true);

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('a subscription that lapses offers only sign-out', async () => {
  const phone = createFakePhone();
  await launchSignedInApp(phone);
  phone.server.practice.account.subscriptionStatus = 'inactive';

  await setServerReachable(phone, true);

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', {name: 'Sign out'}),
  ]);
});

test('a reinstalled app ignores the token left in the keychain', async () => {
  const phone = createFakePhone();
  await launchSignedInApp(phone);
  phone.storage.values.clear();

  await restartApp(phone);

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('a reset link is requested for the email typed on Sign in', async () => {
  const phone = createFakePhone();
  phone.server.addRoute('POST /auth/password-reset', () => null);
  await launchApp(phone);
  fireEvent.changeText(screen.getByLabelText('Email'), 'maya@example.com');

  await pressControl('Forgot password?');
  await pressControl('Email me a link');

  expect(phone.server.listRequests('POST /auth/password-reset')).toMatchObject([
    {body: {email: 'maya@example.com'}},
  ]);
});
