import {
  getVisibleText,
  pressButton,
  setAppStatus,
  signIn,
  submitSignIn,
} from './support/app';
import {expect, test} from './support/fixtures';
import {createAccount} from './support/practice';

test('acceptance check 1: sign-in', async ({page, request}) => {
  await signIn(page, await createAccount(request));

  await expect(getVisibleText(page, 'No appointments today')).toBeVisible();
});

test('acceptance check 2: inactive subscription', async ({page, request}) => {
  const account = await createAccount(request, {
    subscriptionStatus: 'inactive',
  });
  const apiPaths: string[] = [];
  page.on('request', sentRequest =>
    apiPaths.push(...(sentRequest.url().match(/\/api\/.*/) ?? [])),
  );
  await page.goto('/');

  await submitSignIn(page, account);

  await expect(
    getVisibleText(page, 'Your subscription is inactive; manage it on the web'),
  ).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Sign out']);
  expect(apiPaths).toEqual(['/api/auth/sign-in']);
});

test('acceptance check 6: Live Session', async ({page, practice}) => {
  const {id} = await practice.createAppointment();
  await signIn(page, practice);
  await pressButton(page, 'Start session');

  await setAppStatus(page, 'background');
  await page.clock.fastForward('02:00');
  await setAppStatus(page, 'active');

  await expect(page.getByRole('timer')).toContainText(/^02:\d\d/);
  await pressButton(page, 'Complete');
  await expect(page.getByRole('textbox', {name: 'Subjective'})).toBeEditable();
  await expect
    .poll(async () => (await practice.get(`/appointments/${id}`)).status)
    .toBe('completed');
});
