import {expect, type APIRequestContext, type Page} from '@playwright/test';
import {pressButton} from './app';
import {SERVER_URL} from './environment';
import type {Practice} from './practice';

export async function createIntakeForm(practice: Practice) {
  const client = await practice.createClient();
  return practice.post('/intake-forms', {clientId: client.id});
}

/** Waits for the worker to deliver, then returns the first link in the recipient's newest email. */
export async function waitForEmailedLink(
  request: APIRequestContext,
  recipient: string,
): Promise<string> {
  async function findLink() {
    const response = await request.get(`${SERVER_URL}/dev/mail`, {
      params: {recipient},
      headers: {Accept: 'application/json'},
    });
    return (await response.json()).items[0]?.links[0];
  }
  await expect.poll(findLink, {timeout: 45_000}).toBeDefined();
  return findLink();
}

export function getOption(page: Page, question: string, option: string) {
  return page.getByRole('radiogroup', {name: question}).getByLabel(option);
}

export async function completeAboutStep(page: Page, birthYear = '1972') {
  await page.getByLabel('Day', {exact: true}).fill('27');
  await page.getByLabel('Month', {exact: true}).fill('3');
  await page.getByLabel('Year', {exact: true}).fill(birthYear);
  await page.getByLabel('What brings you in?').fill('Stiff shoulder');
  await pressButton(page, 'Continue');
}

/** Reports a nut allergy and apixaban. */
async function answerHealthQuestions(page: Page) {
  await getOption(page, 'blood thinners', 'Yes').check();
  await page.getByLabel('Which medicine?').fill('apixaban');
  await getOption(page, 'nuts or nut oils', 'Yes').check();
  for (const button of await page.locator('[data-answer-no]').all()) {
    await button.click();
  }
}

async function completeTreatmentStep(page: Page) {
  await getOption(page, 'face down', 'Yes').check();
  await pressButton(page, 'Continue');
}

export async function fillInUntilConsent(page: Page, birthYear?: string) {
  await completeAboutStep(page, birthYear);
  await answerHealthQuestions(page);
  await pressButton(page, 'Continue');
  await completeTreatmentStep(page);
}

export async function giveConsent(page: Page) {
  await page.getByLabel('I consent to massage').check();
  await page.getByLabel('I give my explicit consent').check();
  await page.getByLabel('Type your full name').fill('Tom Whitfield');
}

export async function sendForm(page: Page) {
  await pressButton(page, 'Send form');
  await expect(page.getByRole('heading', {name: 'Thank you'})).toBeVisible();
}

export async function completeIntakeForm(page: Page, url: string) {
  await page.goto(url);
  await fillInUntilConsent(page);
  await giveConsent(page);
  await sendForm(page);
}

/** Walks through every state of the client's pages, calling `inspectPage` on each. */
export async function visitIntakePages(
  page: Page,
  practice: Practice,
  inspectPage: (name: string) => Promise<void>,
) {
  const replacedForm = await createIntakeForm(practice);
  const {url} = await practice.post('/intake-forms', {
    clientId: replacedForm.clientId,
  });
  await page.goto(replacedForm.url);
  await inspectPage('expired');
  await page.goto(url);
  await pressButton(page, 'Continue');
  await inspectPage('about');
  await completeAboutStep(page, '2012');
  await answerHealthQuestions(page);
  await inspectPage('health');
  await pressButton(page, 'Continue');
  await inspectPage('treatment');
  await completeTreatmentStep(page);
  await giveConsent(page);
  await page.getByLabel('guardian’s full name').fill('Ann Whitfield');
  await page.getByLabel('Relationship').fill('Mother');
  await inspectPage('consent');
  await sendForm(page);
  await inspectPage('thanks');
  await page.goto(url);
  await inspectPage('completed');
}
