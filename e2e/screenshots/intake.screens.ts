import type {Page} from '@playwright/test';
import {
  disconnectServer,
  getVisibleText,
  openTab,
  pressButton,
  signIn,
} from '../support/app';
import {openClient} from '../support/clients';
import {test} from '../support/fixtures';
import {completeIntakeForm, visitIntakePages} from '../support/intake';
import {captureScreen, LONG_NAME} from '../support/screenshots';

async function openIntakeTab(page: Page, clientName: string) {
  await openClient(page, clientName);
  await openTab(page, 'Intake');
}

test('the client’s pages', async ({page, practice}) => {
  await visitIntakePages(page, practice, name =>
    captureScreen(page, `intake-page-${name}`, {isFullPage: true}),
  );
});

test('a completed form, and the therapist’s own questions', async ({
  page,
  sampleAccount,
}) => {
  await signIn(page, sampleAccount);
  await openIntakeTab(page, 'Tom Whitfield');
  await captureScreen(page, 'intake-tab');
  await pressButton(page, /Completed 9 Jan 2027/);
  await captureScreen(page, 'intake-form');
  await captureScreen(page, 'intake-form-health', {
    scrollTarget: page.getByRole('heading', {name: 'At the moment'}),
  });
  await captureScreen(page, 'intake-form-consent', {
    scrollTarget: page.getByRole('heading', {name: 'Your consent'}),
  });
  await pressButton(page, 'Send a new form');
  await captureScreen(page, 'intake-send');
  await pressButton(page, /Your own questions/);
  await pressButton(page, 'Add a question');
  await page
    .getByRole('textbox', {name: 'Question'})
    .fill('Music during your massage?');
  await page.getByRole('radio', {name: 'Choice'}).click();
  await page.getByLabel('Choice 1').fill('Piano');
  await pressButton(page, 'Save');
  await captureScreen(page, 'intake-question-form');
  await page.getByLabel('Choice 2').fill('Silence');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Piano, Silence').waitFor();
  await captureScreen(page, 'intake-questions');
});

test('a client with a long name, no email address and no form', async ({
  page,
  context,
  practice,
}) => {
  await practice.createClient({name: LONG_NAME});
  await signIn(page, practice);
  await openIntakeTab(page, LONG_NAME);
  await captureScreen(page, 'intake-tab-empty');
  await pressButton(page, 'Send intake form');
  await pressButton(page, /Show QR code/);
  await page.getByRole('img', {name: 'QR code'}).waitFor();
  await captureScreen(page, 'intake-qr-code');
  const clientPage = await context.newPage();
  await completeIntakeForm(
    clientPage,
    (await practice.get('/intake-forms')).items[0].url,
  );
  await clientPage.close();
  await getVisibleText(page, 'has finished').waitFor();
  await captureScreen(page, 'intake-qr-code-finished');
  await pressButton(page, 'Close');
  await pressButton(page, /Copy link/);
  await getVisibleText(page, 'Waiting for').waitFor();
  await disconnectServer(page);
  await captureScreen(page, 'intake-send-offline');
  await pressButton(page, /Your own questions/);
  await captureScreen(page, 'intake-questions-offline');
});
