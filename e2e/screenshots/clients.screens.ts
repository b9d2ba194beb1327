import type {Page} from '@playwright/test';
import {
  disconnectServer,
  getVisibleText,
  openTab,
  pressButton,
  signIn,
} from '../support/app';
import {openClient, searchForClient} from '../support/clients';
import {test} from '../support/fixtures';
import {captureScreen, LONG_NAME} from '../support/screenshots';

async function chooseMenuAction(page: Page, name: RegExp) {
  await pressButton(page, 'More');
  await pressButton(page, name);
}

test('client list', async ({page, sampleAccount}) => {
  await sampleAccount.post('/clients', {name: LONG_NAME});
  await signIn(page, sampleAccount);
  await openTab(page, 'Clients');
  await getVisibleText(page, 'Adaeze Okafor').waitFor();
  await captureScreen(page, 'clients');

  await searchForClient(page, 'zzz');
  await captureScreen(page, 'clients-no-match');

  await searchForClient(page, '');
  await pressButton(page, 'Add client');
  await page.getByLabel('Name', {exact: true}).fill('siobhan o’neill');
  await page.getByLabel('Phone', {exact: true}).fill('07700 90012');
  await page.getByLabel('Email', {exact: true}).focus();
  await captureScreen(page, 'client-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await disconnectServer(page);
  await getVisibleText(page, /^Offline$/).waitFor();
  await captureScreen(page, 'clients-offline');
  await openClient(page, LONG_NAME);
  await captureScreen(page, 'client-long-name-offline');
  for (const tab of ['Notes', 'Payments', 'Details']) {
    await openTab(page, tab);
    await captureScreen(page, `client-${tab.toLowerCase()}-empty`, {
      scrollTarget: page.getByRole('tab', {name: tab}),
    });
  }
  await pressButton(page, /^No open alerts/);
  await captureScreen(page, 'client-alerts-empty');
});

test('empty client list', async ({page, practice}) => {
  await signIn(page, practice);
  await openTab(page, 'Clients');
  await getVisibleText(page, 'No clients yet').waitFor();
  await captureScreen(page, 'clients-empty');
});

test('client record', async ({page, sampleAccount}) => {
  await sampleAccount.post('/clients', {
    name: 'Thomas Whitfield',
    email: 'tom.whitfield@example.com',
    dob: '1972-04-03',
  });
  await signIn(page, sampleAccount);
  await openClient(page, 'Tom Whitfield');
  await captureScreen(page, 'client-visits');
  await captureScreen(page, 'client-history', {
    scrollTarget: getVisibleText(page, /^History/),
  });
  await openTab(page, 'Details');
  await captureScreen(page, 'client-details', {
    scrollTarget: getVisibleText(page, 'Home visits'),
  });

  await pressButton(page, 'More');
  await captureScreen(page, 'client-menu');
  await pressButton(page, /^Alerts/);
  await getVisibleText(page, 'Bruised left shin').waitFor();
  await captureScreen(page, 'client-alerts');
  await pressButton(page, 'Add alert');
  await page.getByRole('switch', {name: 'Pregnancy'}).click();
  await captureScreen(page, 'alert-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await page
    .getByRole('heading', {name: 'New alert'})
    .waitFor({state: 'hidden'});
  await pressButton(page, 'Back');

  await chooseMenuAction(page, /^Delete client/);
  await getVisibleText(page, 'This permanently deletes').waitFor();
  await captureScreen(page, 'client-delete');
  await pressButton(page, 'Back');

  await chooseMenuAction(page, /^Merge/);
  await getVisibleText(page, 'Likely duplicates').waitFor();
  await captureScreen(page, 'client-merge');
  await pressButton(page, /Thomas Whitfield/);
  await getVisibleText(page, 'Merge records').waitFor();
  await captureScreen(page, 'client-merge-review');
});
