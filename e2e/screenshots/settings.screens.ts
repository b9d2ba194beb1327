import {
  disconnectServer,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  signIn,
} from '../support/app';
import {test} from '../support/fixtures';
import {createAccount} from '../support/practice';
import {captureScreen, LONG_NAME} from '../support/screenshots';
import {openSetting} from '../support/settings';

test('settings', async ({page, sampleAccount}) => {
  await signIn(page, sampleAccount);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await captureScreen(page, 'settings-end', {
    scrollTarget: getVisibleText(page, 'Notifications and privacy'),
  });

  for (const [title, name] of [
    ['Edit profile', 'profile'],
    ['Booking link', 'booking-link'],
    ['Wellbeing limits', 'limits'],
    ['Services', 'services'],
  ]) {
    await openSetting(page, title);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }

  await openSetting(page, 'Booking link');
  await pressButton(page, /^Change your link/);
  await captureScreen(page, 'settings-change-link');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openSetting(page, 'Locations');
  await captureScreen(page, 'settings-locations');
  await pressButton(page, /^Home visit/);
  await pressButton(page, /^Tuesday:/);
  await pressButton(page, 'Add hours');
  await captureScreen(page, 'settings-location-form');
  await captureScreen(page, 'settings-hours', {
    scrollTarget: page.getByRole('heading', {name: 'Opening hours'}),
  });
  await pressButton(page, 'Copy to…');
  await captureScreen(page, 'settings-copy-hours');
});

test('settings of an empty practice, and offline', async ({page, request}) => {
  const account = await createAccount(request);
  await account.patch('/account', {displayName: LONG_NAME});
  await signIn(page, account);
  await getVisibleText(page, 'Set up your practice').waitFor();
  await captureScreen(page, 'settings-checklist');

  for (const [title, name] of [
    ['Booking link', 'booking-link'],
    ['Locations', 'locations'],
  ]) {
    await openSetting(page, title);
    await captureScreen(page, `settings-${name}-empty`);
    await pressButton(page, 'Back');
  }

  await openSetting(page, 'Services');
  await captureScreen(page, 'settings-services-empty');
  await pressButton(page, 'Add service');
  await fillField(page, 'Name', LONG_NAME);
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings-service-form');
  await fillField(page, 'Price', '55');
  await pressButton(page, 'Save');
  await getVisibleText(page, '60 min · £55').waitFor();
  await pressButton(page, 'Back');

  await disconnectServer(page);
  await getVisibleText(page, 'Offline').waitFor();
  await captureScreen(page, 'settings-offline');
  for (const [title, name] of [
    ['Account', 'account'],
    ['Calendar sync', 'calendar-sync'],
    ['Edit profile', 'settings-profile'],
    ['Takings', 'takings'],
  ]) {
    await openSetting(page, title);
    await captureScreen(page, `${name}-offline`);
    await pressButton(page, 'Back');
  }
});
