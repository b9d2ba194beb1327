import type {Page} from '@playwright/test';
import {openTab, pressButton, signIn} from './app';
import type {Practice} from './practice';

/** Completes a visit for a new client, and opens Take payment from their record. */
export async function openTakePayment(
  page: Page,
  practice: Practice,
  name = 'Tom Whitfield',
) {
  const client = await practice.createClient({name, email: 'tom@example.com'});
  const appointment = await practice.createAppointment({clientId: client.id});
  await practice.post(`/appointments/${appointment.id}/start`);
  await practice.post(`/appointments/${appointment.id}/complete`);
  await signIn(page, practice);
  await openClientPayments(page, name);
  await pressButton(page, /Sports massage.*£55 due/);
  return appointment;
}

export async function openClientPayments(page: Page, name: string) {
  await openTab(page, 'Clients');
  await pressButton(page, new RegExp(name));
  await openTab(page, 'Payments');
}

export async function openTakings(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Takings/);
}

export async function submitTestCard(
  page: Page,
  outcome: 'Approved' | 'Declined',
) {
  const sheet = page.getByTitle('Payment sheet').contentFrame();
  await sheet.getByRole('radio', {name: outcome}).check();
  await sheet.getByRole('button', {name: /^Pay/}).click();
}
