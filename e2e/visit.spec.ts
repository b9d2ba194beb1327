import {
  disconnectServer,
  getVisibleText,
  pressButton,
  reconnectServer,
  signIn,
  waitUntilStored,
} from './support/app';
import {expect, test} from './support/fixtures';

test('a routine visit runs from Start to paid and rebooked in nine taps', async ({
  page,
  sampleAccount,
}) => {
  const {clientId, id} = (await sampleAccount.get('/today')).appointments[1];
  await signIn(page, sampleAccount);
  const taps = [
    page.getByRole('button', {name: 'Start session'}),
    page.getByRole('button', {name: 'Complete', exact: true}),
    page.getByRole('button', {name: 'Start from last note'}),
    page.getByRole('button', {name: 'Sign', exact: true}),
    page.getByRole('button', {name: 'Sign note'}),
    page.getByRole('radio', {name: 'Cash'}),
    page.getByRole('button', {name: 'Record £55.00 as paid'}),
    page.getByRole('radio', {name: 'In 6 weeks'}),
    page.getByRole('button', {name: 'Book 23 Feb'}),
  ];

  for (const control of taps) {
    await control.click();
  }

  await expect(
    getVisibleText(page, /Tom is booked for Tue 23 Feb/),
  ).toBeVisible();
  const {appointments} = await sampleAccount.get(`/clients/${clientId}/record`);
  expect(appointments[0]).toMatchObject({
    status: 'booked',
    start: expect.stringContaining('2027-02-23'),
  });
  expect(appointments).toContainEqual(
    expect.objectContaining({
      id,
      status: 'completed',
      noteState: 'signed',
      paymentState: 'paid',
    }),
  );
});

test('a visit done offline, with a restart midway, arrives intact', async ({
  page,
  practice,
}) => {
  const {id, clientId} = await practice.createAppointment();
  await practice.post('/alerts', {
    clientId,
    level: 'allergy',
    title: 'Allergy: latex',
  });
  await signIn(page, practice);
  await waitUntilStored(page, `cache/record/${clientId}`);
  await disconnectServer(page);

  await pressButton(page, 'Start session');
  await page
    .getByRole('textbox', {name: 'Jot for the note'})
    .fill('Tight left calf');
  await page.clock.fastForward('30:00');
  await pressButton(page, 'Minimise session');
  await page.getByRole('button', {name: 'Return to session'}).waitFor();
  await page.clock.runFor(1000);
  await page.reload();
  await pressButton(page, 'Return to session');
  await expect(getVisibleText(page, 'Allergy: latex').first()).toBeVisible();
  await page.clock.fastForward('30:00');
  await pressButton(page, 'Complete');
  await page.getByRole('textbox', {name: 'Plan'}).fill('Heat at home');
  await pressButton(page, 'Finish later');
  await reconnectServer(page);

  await expect
    .poll(() => practice.get(`/clients/${clientId}/record`))
    .toMatchObject({
      appointments: [{id, status: 'completed'}],
      soapNotes: [{objective: 'Tight left calf', plan: 'Heat at home'}],
    });
  const {sessionElapsedSec} = await practice.get(`/appointments/${id}`);
  expect(Math.floor(sessionElapsedSec / 60)).toBe(60);
});
