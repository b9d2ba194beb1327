import {
  disconnectServer,
  getVisibleText,
  openAppointment,
  pressButton,
  signIn,
  submitSignIn,
} from '../support/app';
import {test} from '../support/fixtures';
import {captureScreen, LONG_NAME} from '../support/screenshots';

test('the day', async ({page, sampleAccount}) => {
  await signIn(page, sampleAccount);
  await captureScreen(page, 'today');
  await page
    .getByRole('button', {name: /Siobhán O’Neill/})
    .first()
    .click();
  await captureScreen(page, 'appointment-home-visit');
  await pressButton(page, 'Cancel appointment');
  await captureScreen(page, 'appointment-cancel');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Back');
  await page
    .getByRole('button', {name: /Priya Nair/})
    .first()
    .click();
  await captureScreen(page, 'appointment-completed');
  await pressButton(page, 'Back');

  await pressButton(page, 'Start session');
  await page.clock.fastForward('34:12');
  await captureScreen(page, 'live-session');
  await pressButton(page, 'Minimise session');
  await captureScreen(page, 'today-in-session');
});

test('a long name, an overdue subscription and a session that overruns', async ({
  page,
  practice,
}) => {
  const client = await practice.createClient({name: LONG_NAME});
  await practice.createAppointment({clientId: client.id});
  const cancelled = await practice.createAppointment({time: '14:00'});
  await practice.post(`/appointments/${cancelled.id}/cancel`);
  await practice.setSubscriptionStatus('past_due');
  await signIn(page, practice);
  await captureScreen(page, 'today-long-name');
  await pressButton(page, /Tom Whitfield.*Cancelled/);
  await captureScreen(page, 'appointment-cancelled');
  await pressButton(page, 'Back');

  await pressButton(page, 'Start session');
  await page.clock.fastForward('01:04:30');
  await captureScreen(page, 'live-session-overrun');
  await pressButton(page, 'Pause');
  await disconnectServer(page);
  await captureScreen(page, 'live-session-paused-offline');
});

test('a booking that was never started', async ({page, practice}) => {
  await practice.createAppointment({date: '2027-01-11'});
  await signIn(page, practice);
  await pressButton(page, /Never started/);
  await captureScreen(page, 'appointment-never-started');
});

test('Today’s states', async ({page, practice}) => {
  const client = await practice.createClient({name: LONG_NAME});
  const appointment = await practice.createAppointment({
    date: '2027-01-13',
    clientId: client.id,
  });
  await page.route('**/api/today', () => {});
  await page.goto('/');
  await submitSignIn(page, practice);
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await captureScreen(page, 'today-loading');

  await page.route('**/api/today', route => route.fulfill({status: 500}));
  await page.reload();
  await getVisibleText(page, 'This didn’t load').waitFor();
  await captureScreen(page, 'today-error');

  await page.unroute('**/api/today');
  await getVisibleText(page, 'No appointments today').waitFor();
  await disconnectServer(page);
  await getVisibleText(page, /^Offline$/).waitFor();
  await captureScreen(page, 'today-empty-offline');
  await openAppointment(page, appointment);
  await captureScreen(page, 'appointment-offline-long-name');
});
