import {buildAppointment, buildClient, CLIENT_ID} from '../test/factories';
import {createFakePhone, type FakePhone} from '../test/fakePhone';
import {ServerError} from '../test/ServerError';
import {redrawWidget, refreshInBackground} from './backgroundTasks';
import {SessionManager} from './store/SessionManager';

async function createSignedInPhone() {
  const phone = createFakePhone();
  phone.server.data.appointments.push(buildAppointment());
  await new SessionManager(phone).signIn({
    email: 'maya@example.com',
    password: 'password',
  });
  // Lets that session finish its writes, as if its process had then ended.
  await jest.advanceTimersByTimeAsync(500);
  return phone;
}

/** Runs `task` as a new process would, from what the phone has stored. */
async function runHeadless(task: typeof redrawWidget, phone: FakePhone) {
  const result = task(new SessionManager(phone), phone.widget);
  await jest.advanceTimersByTimeAsync(500);
  await result;
}

test('a background refresh puts new appointments on the widget', async () => {
  const phone = await createSignedInPhone();

  await runHeadless(refreshInBackground, phone);

  expect(phone.widget.getVisibleEntry()?.rows).toMatchObject([
    {firstName: 'Tom'},
  ]);
});

test('a background refresh ends only after new records are stored', async () => {
  const phone = await createSignedInPhone();
  phone.server.addRoute('GET /clients', async () => {
    await new Promise<void>(resolve => setTimeout(resolve, 200));
    return {items: [], nextCursor: null};
  });
  phone.server.clients.push(buildClient());

  const keysAtEnd = refreshInBackground(
    new SessionManager(phone),
    phone.widget,
  ).then(phone.storage.getAllKeys);
  await jest.advanceTimersByTimeAsync(500);

  expect(await keysAtEnd).toContain(`cache/record/${CLIENT_ID}`);
});

test('a background refresh with the lock on gives counts only', async () => {
  const phone = await createSignedInPhone();
  phone.server.practice.account.lockEnabled = true;

  await runHeadless(refreshInBackground, phone);

  expect(phone.widget.getVisibleEntry()).toMatchObject({
    rows: [],
    notice: {title: '1 appointment to go'},
  });
});

test('a token refused in the background leaves the widget signed out', async () => {
  const phone = await createSignedInPhone();
  await runHeadless(refreshInBackground, phone);
  phone.server.sessionError = new ServerError(401, {
    code: 'session_refused',
    message: '',
  });

  await runHeadless(refreshInBackground, phone);

  expect(phone.widget.timeline).toEqual([]);
});

test('the widget is redrawn from storage without a connection', async () => {
  const phone = await createSignedInPhone();
  await runHeadless(refreshInBackground, phone);
  await phone.widget.clearData();
  phone.server.isReachable = false;

  await runHeadless(redrawWidget, phone);

  expect(phone.widget.getVisibleEntry()?.rows).toMatchObject([
    {firstName: 'Tom'},
  ]);
});
