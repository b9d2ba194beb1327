import type {Page} from '@playwright/test';
import {openTab, pressButton, signIn} from './app';
import {openClient} from './clients';
import type {Practice} from './practice';
import {openSetting} from './settings';

/** Completes a visit for a new client, and opens Take payment from their record. */
export async function openTakePayment(
  page: Page,
  practice: Practice,
  name = 'Tom Whitfield',
) {
  const client = await practice.createClient({name, email: 'tom@example.com'});
  const appointment = await practice.createCompletedAppointment({
    clientId: client.id,
  });
  await signIn(page, practice);
  await openClientPayments(page, name);
  await pressButton(page, /Sports massage.*£55 due/);
  return appointment;
}

export async function openClientPayments(page: Page, name: string) {
  await openClient(page, name);
  await openTab(page, 'Payments');
}

export function openTakings(page: Page) {
  return openSetting(page, 'Takings');
}

export async function submitTestCard(
  page: Page,
  outcome: 'Approved' | 'Declined',
) {
  const sheet = page.getByTitle('Payment sheet').contentFrame();
  await sheet.getByRole('radio', {name: outcome}).check();
  await sheet.getByRole('button', {name: /^Pay/}).click();
}
