import {getVisibleText, pressButton, signIn} from '../support/app';
import {test} from '../support/fixtures';
import {waitForEmailedLink} from '../support/intake';
import {captureScreen} from '../support/screenshots';
import {openSetting} from '../support/settings';

test('account', async ({page, practice}) => {
  await practice.createAppointment();
  await signIn(page, practice);
  await openSetting(page, 'Account');
  await captureScreen(page, 'account');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'account-password');
  await pressButton(page, 'Back');

  await pressButton(page, /^Delete account/);
  await getVisibleText(page, '1 upcoming appointment').waitFor();
  await captureScreen(page, 'account-delete');
  await pressButton(page, 'Export your practice');
  await getVisibleText(page, 'What’s in it').waitFor();
  await captureScreen(page, 'account-export-start');
  await pressButton(page, 'Prepare export');
  await getVisibleText(page, 'Your export is ready').waitFor({timeout: 60_000});
  await captureScreen(page, 'account-export');
});

test('forgotten password', async ({page, request, practice}) => {
  await page.goto('/');
  await page.getByLabel('Email').fill(practice.email);
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'account-reset');
  await pressButton(page, 'Email me a link');
  await getVisibleText(page, 'Check your email').waitFor();
  await captureScreen(page, 'account-reset-sent');

  const resetUrl = await waitForEmailedLink(request, practice.email);
  await page.goto(resetUrl);
  await captureScreen(page, 'account-reset-page');
  await page.getByLabel('New password').fill('three random words');
  await pressButton(page, 'Save new password');
  await getVisibleText(page, 'Your password has been changed').waitFor();
  await captureScreen(page, 'account-reset-done');
  await page.goto(resetUrl);
  await captureScreen(page, 'account-reset-expired');
});
