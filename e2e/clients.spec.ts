import {getVisibleText, openTab, pressButton, signIn} from './support/app';
import {openClient, searchForClient} from './support/clients';
import {expect, test} from './support/fixtures';

test('a client is added, given an alert, and found without accents', async ({
  page,
  practice,
}) => {
  await signIn(page, practice);
  await openTab(page, 'Clients');

  await pressButton(page, 'Add client');
  await page.getByLabel('Name', {exact: true}).fill('Siân O’Dwyer-Rees');
  await page.getByLabel('Phone', {exact: true}).fill('+44 (0)7700 900123');
  await page.getByLabel('Date of birth').pressSequentially('24031985');
  await pressButton(page, 'Save client');
  await pressButton(page, /^No open alerts/);
  await pressButton(page, 'Add alert');
  await page.getByLabel('Alert', {exact: true}).fill('Nut oils');
  await pressButton(page, 'Save alert');
  await getVisibleText(page, 'Added by you').waitFor();
  await page.reload();
  await openTab(page, 'Clients');
  await searchForClient(page, "sian o'dwyer");

  const row = page.getByRole('button', {name: 'Siân O’Dwyer-Rees'});
  await expect(row).toContainText('Alert');
  const [{id}] = (await practice.get('/clients')).items;
  expect(await practice.get(`/clients/${id}`)).toMatchObject({
    phone: '+447700900123',
    dob: '1985-03-24',
  });
});

test('a duplicate is merged, and the merged record is exported and deleted', async ({
  page,
  practice,
}) => {
  const email = 'tom@example.com';
  await practice.createClient({email});
  const duplicate = await practice.createClient({name: 'Thomas W', email});
  await practice.createAppointment({clientId: duplicate.id});
  await signIn(page, practice);
  await openClient(page, 'Tom Whitfield');

  await pressButton(page, 'More');
  await pressButton(page, /^Merge/);
  await pressButton(page, /^Thomas W/);
  await pressButton(page, 'Merge records');
  await getVisibleText(page, 'Coming up').waitFor();
  await pressButton(page, 'More');
  await pressButton(page, /^Delete client/);
  await getVisibleText(page, /^1 appointment$/).waitFor();
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export record/);
  expect((await download).suggestedFilename()).toBe(
    'Client record - Tom Whitfield.pdf',
  );
  await pressButton(page, 'Delete client');
  await pressButton(page, 'Delete permanently');

  await expect(getVisibleText(page, 'No clients yet')).toBeVisible();
  expect((await practice.get('/clients')).items).toEqual([]);
});
