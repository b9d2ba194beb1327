import {getVisibleText, submitSignIn} from '../support/app';
import {test} from '../support/fixtures';
import {createAccount} from '../support/practice';
import {captureScreen} from '../support/screenshots';

test('sign in', async ({page, request}) => {
  await page.goto('/');
  await page.getByLabel('Email').waitFor();
  await captureScreen(page, 'sign-in');

  await submitSignIn(page, {
    email: 'maya@example.com',
    password: 'not her password',
  });
  await getVisibleText(page, 'Email or password incorrect').waitFor();
  await captureScreen(page, 'sign-in-error');

  await submitSignIn(
    page,
    await createAccount(request, {subscriptionStatus: 'inactive'}),
  );
  await getVisibleText(page, 'Your subscription is inactive').waitFor();
  await captureScreen(page, 'sign-in-inactive');
});
