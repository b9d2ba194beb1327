import {fillField, getVisibleText, pressButton, signIn} from './support/app';
import {expect, test} from './support/fixtures';
import {createAccount} from './support/practice';

test('the checklist takes an empty practice to a working booking page', async ({
  page,
  request,
}) => {
  const account = await createAccount(request);
  await signIn(page, account);
  await expect(getVisibleText(page, 'No appointments today')).toBeInViewport({
    ratio: 1,
  });

  await pressButton(page, 'Add your location and hours');
  await fillField(page, 'Name', 'Walcot Clinic');
  await pressButton(page, /^Wednesday:/);
  await fillField(page, 'Wednesday until, period 1', '12:00');
  await pressButton(page, 'Add hours');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a treatment and its price');
  await fillField(page, 'Name', 'Swedish massage');
  await fillField(page, 'Price', '42.50');
  await pressButton(page, 'Save');
  await pressButton(page, 'Set your limits (optional)');
  await page.getByRole('switch', {name: /^Appointments a day/}).click();
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, '3 of 4')).toBeVisible();
  await page.goto(account.bookingUrl);
  await pressButton(page, 'Wednesday 13 January');

  await expect(page.getByRole('button', {name: '13:00'})).toBeVisible();
  await expect(page.getByRole('button', {name: '12:00'})).toBeHidden();
});
