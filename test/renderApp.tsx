import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {App} from '../App';
import {SessionManager} from '../src/store/SessionManager';
import type {FakePhone} from './fakePhone';
import {assertNoRawText} from './rawText';

const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, left: 0, right: 0, bottom: 34},
};
const SETTLE_MS = 500;

/** Runs timers and promises, so that syncs, storage writes and modal animations finish. */
export async function advanceTime(durationMs = SETTLE_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  assertNoRawText(screen.toJSON());
}

/** Starts the app with whatever the phone has stored. */
export async function launchApp(
  phone: FakePhone,
  sessionManager = new SessionManager(phone),
): Promise<SessionManager> {
  render(
    <App
      adapters={phone}
      sessionManager={sessionManager}
      initialMetrics={METRICS}
    />,
  );
  await advanceTime();
  return sessionManager;
}

export async function launchSignedInApp(
  phone: FakePhone,
): Promise<SessionManager> {
  const sessionManager = new SessionManager(phone);
  await sessionManager.restoreSession();
  await sessionManager.signIn({
    email: phone.server.practice.account.email,
    password: 'password',
  });
  return launchApp(phone, sessionManager);
}

export function restartApp(phone: FakePhone): Promise<SessionManager> {
  screen.unmount();
  return launchApp(phone);
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' = 'button',
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, {name}));
  await advanceTime();
}

export function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function openDeepLink(
  phone: FakePhone,
  url: string,
): Promise<void> {
  await act(() => phone.links.receiveUrl(url));
  await advanceTime();
}

/** Makes the server unreachable or reachable, and lets the app find out. */
export async function setServerReachable(
  phone: FakePhone,
  isReachable: boolean,
): Promise<void> {
  phone.server.isReachable = isReachable;
  await act(() => phone.connectivity.setConnected(isReachable));
  await advanceTime();
}
