/** The skeleton and the error of each screen that waits for the server. */
import type {Page} from '@playwright/test';
import {
  getVisibleText,
  openTab,
  pressButton,
  submitSignIn,
} from '../support/app';
import {test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';
import {openSetting} from '../support/settings';

const SCREENS: {name: string; path: string; open(page: Page): Promise<void>}[] =
  [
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
    {name: 'clients', path: 'changes', open: page => openTab(page, 'Clients')},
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
    },
  ];

for (const {name, path, open} of SCREENS) {
  test(`${name} while loading and after an error`, async ({page, practice}) => {
    const urlPattern = `**/api/${path}*`;
    await page.route(urlPattern, () => {});
    await page.goto('/');
    await submitSignIn(page, practice);
    await open(page);
    await captureScreen(page, `${name}-loading`, {
      scrollTarget: page.getByRole('progressbar', {name: 'Loading'}).last(),
    });

    await page.route(urlPattern, route => route.fulfill({status: 500}));
    await page.reload();
    await open(page);
    await captureScreen(page, `${name}-error`, {
      scrollTarget: getVisibleText(page, 'Something went wrong').last(),
    });
  });
}
