import {readFile} from 'node:fs/promises';
import {
  fillField,
  getVisibleText,
  pressButton,
  signIn,
  submitSignIn,
} from './support/app';
import {expect, test} from './support/fixtures';
import {createDraftNote} from './support/notes';
import {openSetting} from './support/settings';

test('acceptance check 12: account deletion', async ({page, practice}) => {
  await createDraftNote(practice);
  await signIn(page, practice);
  await openSetting(page, 'Account');
  await pressButton(page, /^Delete account/);

  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete my account');

  await expect(
    getVisibleText(page, 'Your account has been deleted.'),
  ).toBeVisible();
  await submitSignIn(page, practice);
  await expect(
    getVisibleText(page, 'Email or password incorrect'),
  ).toBeVisible();
});

test('the worker builds an export that the phone can share', async ({
  page,
  practice,
}) => {
  await practice.createAppointment();
  await signIn(page, practice);
  await openSetting(page, 'Account');
  await pressButton(page, /^Export your practice/);

  await pressButton(page, 'Prepare export');
  await getVisibleText(page, 'Your export is ready').waitFor({timeout: 60_000});
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save or share');

  const archive = await readFile(await (await download).path(), 'latin1');
  expect(archive).toContain('clients.csv');
});
