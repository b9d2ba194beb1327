import {expect, type Page} from '@playwright/test';

interface Credentials {
  email: string;
  password: string;
}

export async function submitSignIn(page: Page, {email, password}: Credentials) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await pressButton(page, 'Sign in');
}

/** Opens the app and signs in, ending on Today with the practice downloaded. */
export async function signIn(page: Page, credentials: Credentials) {
  await page.goto('/');
  const changesResponse = page.waitForResponse(/\/api\/changes/, {
    timeout: 60_000,
  });
  await submitSignIn(page, credentials);
  await changesResponse;
  await expect(page.getByRole('tab', {name: 'Today'})).toBeVisible();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, {exact: true}).fill(text);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name, exact: true}).click();
}

/** Text on the current screen. Screens beneath it stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .filter({visible: true})
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export function openDeepLink(page: Page, url: string) {
  return page.evaluate(link => window.handspan.links.receiveUrl(link), url);
}

export function openAppointment(
  page: Page,
  {id, clientId}: {id: string; clientId: string},
) {
  return openDeepLink(
    page,
    `handspan://clients/${clientId}/appointments/${id}`,
  );
}

export function setAppStatus(
  page: Page,
  status: 'active' | 'inactive' | 'background',
) {
  return page.evaluate(
    newStatus => window.handspan.appState.setStatus(newStatus),
    status,
  );
}

/** Makes the server unreachable while the app itself still loads. */
export async function disconnectServer(page: Page) {
  await page.route('**/api/**', route => route.abort());
  await setAppStatus(page, 'active');
}

export async function reconnectServer(page: Page) {
  await page.unroute('**/api/**');
  await setAppStatus(page, 'active');
}

export async function waitUntilStored(page: Page, key: string) {
  await expect
    .poll(() => page.evaluate(() => window.handspan.storage.getAllKeys()))
    .toContain(key);
}
