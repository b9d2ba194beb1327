import {expect, type APIRequestContext, type Page} from '@playwright/test';
import {fillField, getVisibleText, pressButton} from './app';
import {SERVER_URL} from './environment';
import {TODAY} from './practice';

/** The dev server answers for this address itself. Each user name is a separate account. */
export const DEV_CALENDAR_URL = 'https://calendar.example';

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
