import type {Page} from '@playwright/test';
import {openTab} from './app';

export function searchForClient(page: Page, text: string) {
  return page.getByRole('searchbox').fill(text);
}

/** Opens a client's record from the Clients tab. */
export async function openClient(page: Page, name: string) {
  await openTab(page, 'Clients');
  await searchForClient(page, name);
  await page.getByRole('button', {name}).first().click();
  await page.getByRole('tab', {name: 'Visits'}).waitFor();
}
