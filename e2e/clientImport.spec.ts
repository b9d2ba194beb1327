import {getVisibleText, pressButton, signIn} from './support/app';
import {chooseClientList, CLIENT_LIST_LINES} from './support/clientImport';
import {expect, test} from './support/fixtures';
import {openSetting} from './support/settings';

test('a list is imported with a reassigned column', async ({
  page,
  practice,
}) => {
  await signIn(page, practice);
  await openSetting(page, 'Import clients');
  await chooseClientList(page, CLIENT_LIST_LINES);

  await pressButton(page, /^Contact:/);
  await page.getByRole('radio', {name: 'Email'}).click();
  await expect(getVisibleText(page, '3 clients ready to add')).toBeVisible();
  await pressButton(page, 'Import 3 clients');

  await expect(getVisibleText(page, '3 clients added')).toBeVisible();
  await expect(getVisibleText(page, 'Mobile: “07700 90012”')).toBeVisible();
  await pressButton(page, 'View clients');
  await expect(getVisibleText(page, 'Zoë Brontë')).toBeVisible();
  expect((await practice.get('/clients')).items).toContainEqual(
    expect.objectContaining({name: 'Zoë Brontë', email: 'zoe@example.com'}),
  );
});
