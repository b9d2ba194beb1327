import {getVisibleText, pressButton, setAppStatus, signIn} from './support/app';
import {expect, test} from './support/fixtures';

test('acceptance check 11: biometric lock', async ({page, practice}) => {
  const getWidgetEntry = () =>
    page.evaluate(() => window.handspan.widget.getVisibleEntry());
  await practice.createAppointment();
  await practice.patch('/account', {lockEnabled: true});
  await signIn(page, practice);
  await expect.poll(getWidgetEntry).toMatchObject({rows: [{firstName: 'Tom'}]});
  await page.evaluate(() => {
    window.handspan.biometrics.biometricResult = 'cancelled';
  });

  await setAppStatus(page, 'background');
  await page.clock.fastForward('06:00');
  await setAppStatus(page, 'active');

  await expect(
    page.getByRole('heading', {name: 'Handspan is locked'}),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Tom Whitfield')).toHaveCount(0);
  expect(await getWidgetEntry()).toMatchObject({
    rows: [],
    notice: {title: '1 appointment to go'},
  });

  await page.keyboard.press('Tab');
  await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);

  await pressButton(page, 'Use device passcode');
  await expect(getVisibleText(page, 'Tom Whitfield').first()).toBeVisible();
});
