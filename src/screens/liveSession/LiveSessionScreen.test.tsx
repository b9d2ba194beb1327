import {fireEvent, screen} from '@testing-library/react-native';
import {buildAppointment, buildNote} from '../../../test/factories';
import {createPhoneWithAppointment} from '../../../test/fakePhone';
import {
  advanceTime,
  launchSignedInApp,
  openDeepLink,
  pressControl,
  restartApp,
  setServerReachable,
} from '../../../test/renderApp';
import {ServerError} from '../../../test/ServerError';
import {buildAppointmentUrl} from '../../utils/deepLinks';

const setTime = (time: string) =>
  jest.setSystemTime(Date.parse(`2027-01-12T${time}:00Z`));
const listCueTimes = (cues: {at: number}[]) =>
  cues.map(({at}) => new Date(at).toISOString().slice(11, 16));

async function startSession(phone = createPhoneWithAppointment()) {
  await launchSignedInApp(phone);
  setTime('10:00');
  await pressControl('Start session');
  return phone;
}

async function pauseAfterRestart() {
  const phone = await startSession();
  await restartApp(phone);
  await pressControl('Return to session');
  setTime('10:50');
  await pressControl('Pause');
  await restartApp(phone);
  await pressControl('Return to session');
  return phone;
}

test('a paused timer keeps its time across a restart', async () => {
  await pauseAfterRestart();

  expect(screen.getByRole('timer')).toHaveTextContent('50:00Paused');
});

test('the elapsed time leaves out the pause', async () => {
  const phone = await pauseAfterRestart();

  setTime('10:55');
  await pressControl('Resume');
  setTime('11:05');
  await pressControl('Complete');

  expect(phone.server.data.appointments[0].sessionElapsedSec).toBe(3600);
});

test('the last note’s plan is shown', async () => {
  const phone = createPhoneWithAppointment();
  phone.server.data.appointments.push(
    buildAppointment({
      id: 'a0',
      start: '2026-12-15T10:00:00Z',
      status: 'completed',
    }),
  );
  phone.server.data.soapNotes.push(
    buildNote({appointmentId: 'a0', plan: 'Recheck the shoulder.'}),
  );

  await startSession(phone);

  expect(screen.getByText('Recheck the shoulder.')).toBeVisible();
});

test('a session warns that the client has no completed intake form', async () => {
  await launchSignedInApp(createPhoneWithAppointment({intakeState: 'sent'}));

  await pressControl('Start session');

  expect(screen.getByText('No recent intake form')).toBeVisible();
});

test('a line jotted just before Complete reaches the note', async () => {
  const phone = await startSession();

  fireEvent.changeText(screen.getByLabelText('Jot for the note'), 'Tight');
  fireEvent.changeText(
    screen.getByLabelText('Jot for the note'),
    'Tight left calf',
  );
  await pressControl('Complete');

  expect(phone.server.data.soapNotes[0].objective).toBe('Tight left calf');
});

test('a bar on another tab leads back to the session', async () => {
  await startSession();
  await pressControl('Minimise session');
  await pressControl('Settings', 'tab');

  await pressControl('Return to Tom Whitfield’s session');

  expect(screen.getByRole('button', {name: 'Complete'})).toBeVisible();
});

test('starting another session offers to complete the first', async () => {
  const phone = createPhoneWithAppointment();
  phone.server.data.appointments.push(
    buildAppointment({id: 'a2', start: '2027-01-12T14:00:00Z'}),
  );
  await startSession(phone);
  await openDeepLink(phone, buildAppointmentUrl('c1', 'a2'));

  await pressControl('Start session');
  await pressControl('Complete and start');

  expect(phone.server.data.appointments.map(({status}) => status)).toEqual([
    'completed',
    'in_session',
  ]);
});

test('a refused offline start is shown with the server’s reason', async () => {
  const phone = createPhoneWithAppointment();
  await launchSignedInApp(phone);
  await setServerReachable(phone, false);
  await pressControl('Start session');
  await pressControl('Minimise session');
  phone.server.addRoute('POST /appointments/:id/start', () => {
    throw new ServerError(409, {
      code: 'invalid_transition',
      message: 'It was cancelled.',
    });
  });

  await setServerReachable(phone, true);

  expect(screen.getByText(/It was cancelled\./)).toBeVisible();
});

test('cues are scheduled for halfway, five minutes left and the end', async () => {
  const phone = await startSession();

  await pressControl('Turn on vibration cues');

  expect(listCueTimes(phone.notifications.cues)).toEqual([
    '10:30',
    '10:55',
    '11:00',
  ]);
});

test('a pause postpones the cues that are still ahead', async () => {
  const phone = await startSession();
  await pressControl('Turn on vibration cues');
  setTime('10:40');
  await pressControl('Pause');
  setTime('10:50');

  await pressControl('Resume');

  expect(listCueTimes(phone.notifications.cues)).toEqual(['11:05', '11:10']);
});

test('a timer tick re-renders nothing outside the timer', async () => {
  await startSession();
  const getButtonProps = () => screen.getByText('Pause').props;
  const propsBeforeTicks = getButtonProps();

  await advanceTime(3000);

  expect(getButtonProps()).toBe(propsBeforeTicks);
});
