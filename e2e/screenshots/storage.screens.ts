import {
  getVisibleText,
  pressButton,
  signIn,
  submitSignIn,
} from '../support/app';
import {test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';

test('storage failures', async ({page, practice}) => {
  await signIn(page, practice);
  await page.evaluate(() => {
    const {storage, appState} = window.handspan;
    storage.getItem = () => Promise.reject(new Error('read failed'));
    appState.setStatus('active');
  });
  await getVisibleText(page, 'Some records aren’t up to date').waitFor();
  await captureScreen(page, 'today-download-failed');

  await page.addInitScript(() => {
    localStorage.setItem('storageKey', 'not hexadecimal');
  });
  await page.reload();
  await getVisibleText(page, 'can’t read this phone’s storage').waitFor();
  await captureScreen(page, 'storage-error');

  await pressButton(page, 'Erase this phone’s copy');
  await captureScreen(page, 'storage-erase');

  await page.getByRole('button', {name: 'Erase', exact: true}).click();
  await page.getByLabel('Password', {exact: true}).waitFor();
});

test('a screen that fails to render', async ({browser, practice}) => {
  // Not the fixture's page, which fails the test on the error that this causes.
  const page = await browser.newPage();
  await page.route('**/api/practice', async route => {
    const json = await (await route.fetch()).json();
    json.account.displayName = null;
    await route.fulfill({json});
  });
  await page.goto('/');
  await submitSignIn(page, practice);
  await getVisibleText(page, 'Your records and notes are safe.').waitFor();
  await captureScreen(page, 'crash');
  await page.close();
});
