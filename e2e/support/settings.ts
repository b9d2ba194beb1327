import {expect, type APIRequestContext, type Page} from '@playwright/test';
import {getVisibleText, openTab, pressButton} from './app';
import {SERVER_URL} from './environment';
import {TODAY} from './practice';

/** The dev server answers for this address itself. Each user name is a separate account. */
export const DEV_CALENDAR_URL = 'https://calendar.example';

export async function openSetting(page: Page, title: string) {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, {exact: true}).fill(text);
}

export async function submitCalendarAccount(
  page: Page,
  username: string,
  password: string,
) {
  await fillField(page, 'Server address', DEV_CALENDAR_URL);
  await fillField(page, 'User name', username);
  await fillField(page, 'App password', password);
  await pressButton(page, 'Continue');
}

export async function connectWorkCalendar(page: Page) {
  await page.getByRole('radio', {name: 'Work'}).click();
  await pressButton(page, 'Connect');
  await expect(getVisibleText(page, 'Calendar connected')).toBeVisible();
}

export function addExternalEvent(
  request: APIRequestContext,
  username: string,
  startTime: string,
  endTime: string,
) {
  return request.post(`${SERVER_URL}/dev/calendar/events`, {
    data: {
      username,
      start: `${TODAY}T${startTime}:00Z`,
      end: `${TODAY}T${endTime}:00Z`,
    },
  });
}

export function revokeCalendar(request: APIRequestContext, username: string) {
  return request.post(`${SERVER_URL}/dev/calendar/revoke`, {data: {username}});
}

export const CLIENT_LIST_LINES = [
  'First name,Surname,Mobile,Contact,Date of birth,Loyalty points,Fax',
  'Zoë,Brontë,07700 900107,zoe@example.com,03/04/1985,120,',
  'Priya,Nair,07700 90012,priya@example.com,31/02/1990,40,',
  'Ben,Hartley,07700 900104,ben@example.com,,0,',
  'Ben,Hartley,07700 900104,ben@example.com,,0,',
  ',,07700 900109,,,15,',
];

export async function chooseClientList(page: Page, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file$/);
  await (
    await fileChooser
  ).setFiles({
    name: 'clients.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}
