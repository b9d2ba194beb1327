/** The skeleton and the error of each screen that waits for the server. */
import type {Page} from '@playwright/test';
import {
  disconnectServer,
  getVisibleText,
  openTab,
  pressButton,
  submitSignIn,
} from '../support/app';
import {test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';
import {openSetting} from '../support/settings';

interface LoadedScreen {
  name: string;
  /** The API path that the screen waits for. */
  path: string;
  open(page: Page): Promise<void>;
  /** Text to scroll to, if the state is not at the top of the screen. */
  heading?: string;
}

const SCREENS: LoadedScreen[] = [
  {
    name: 'takings',
    path: 'takings',
    open: page => openSetting(page, 'Takings'),
  },
  {
    name: 'calendar-sync',
    path: 'calendar/status',
    open: page => openSetting(page, 'Calendar sync'),
  },
  {
    name: 'intake-questions',
    path: 'intake-questions',
    open: page => openSetting(page, 'Intake questions'),
  },
  {
    name: 'notifications',
    path: 'events',
    open: page => pressButton(page, 'Notifications'),
  },
  {name: 'clients', path: 'clients', open: page => openTab(page, 'Clients')},
  {
    name: 'calendar',
    path: '{today,schedule}',
    open: page => openTab(page, 'Calendar'),
  },
  {
    name: 'account-export',
    path: 'account/export',
    async open(page) {
      await openSetting(page, 'Account');
      await pressButton(page, /^Export your practice/);
    },
  },
  {
    name: 'appointment-form',
    path: 'free-times',
    open: page => pressButton(page, 'New appointment'),
    heading: 'Times on Tuesday',
  },
];

for (const {name, path, open, heading} of SCREENS) {
  test(`${name} while loading and after an error`, async ({page, practice}) => {
    const urlPattern = `**/api/${path}*`;
    const scrollTarget = heading ? getVisibleText(page, heading) : undefined;
    await page.route(urlPattern, () => {});
    await page.goto('/');
    await submitSignIn(page, practice);
    await open(page);
    await page.getByRole('progressbar', {name: 'Loading'}).last().waitFor();
    await captureScreen(page, `${name}-loading`, {scrollTarget});

    await page.route(urlPattern, route => route.fulfill({status: 500}));
    await page.reload();
    await open(page);
    await getVisibleText(page, 'didn’t load').last().waitFor();
    await captureScreen(page, `${name}-error`, {scrollTarget});
  });
}

test('a record that was never downloaded', async ({page, practice}) => {
  await practice.createClient();
  await page.route('**/api/{changes*,clients/*/record}', () => {});
  await page.goto('/');
  await submitSignIn(page, practice);
  await openTab(page, 'Clients');
  await pressButton(page, /Tom Whitfield/);
  await captureScreen(page, 'client-loading');

  await pressButton(page, 'Back');
  await disconnectServer(page);
  await pressButton(page, /Tom Whitfield/);
  await getVisibleText(page, 'Needs connection').waitFor();
  await captureScreen(page, 'client-unavailable');
});
