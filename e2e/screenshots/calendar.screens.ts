import type {Page} from '@playwright/test';
import {
  disconnectServer,
  getVisibleText,
  openTab,
  pressButton,
  signIn,
} from '../support/app';
import {addExternalEvent, DEV_CALENDAR_URL} from '../support/calendarSync';
import {test} from '../support/fixtures';
import {createAccount} from '../support/practice';
import {captureScreen, LONG_NAME} from '../support/screenshots';

async function openCalendar(page: Page, account: Parameters<typeof signIn>[1]) {
  await signIn(page, account);
  await openTab(page, 'Calendar');
}

async function chooseAddAction(page: Page, name: string) {
  await pressButton(page, 'Add to your calendar');
  await pressButton(page, name);
}

test('calendar', async ({page, sampleAccount}) => {
  await sampleAccount.post('/busy-blocks', {
    start: '2027-01-12T12:00:00Z',
    end: '2027-01-12T13:00:00Z',
    label: 'Dentist',
  });
  await openCalendar(page, sampleAccount);
  await captureScreen(page, 'calendar-day');
  await openTab(page, 'Week');
  await captureScreen(page, 'calendar-week');
  await pressButton(page, 'January: go to a date');
  await captureScreen(page, 'calendar-month');
  await disconnectServer(page);
  await pressButton(page, 'Previous month');
  await pressButton(page, 'Tuesday 8 December');
  await getVisibleText(page, 'Try again').last().waitFor();
  await captureScreen(page, 'calendar-offline');
});

test('external events and a clash', async ({page, request, sampleAccount}) => {
  const username = sampleAccount.email;
  await sampleAccount.post('/calendar/connect', {
    url: DEV_CALENDAR_URL,
    username,
    password: 'app-password',
    calendarUrl: `${DEV_CALENDAR_URL}/work/`,
  });
  await addExternalEvent(request, username, '10:30', '11:30');
  await addExternalEvent(request, username, '12:00', '13:00');
  await sampleAccount.post('/calendar/sync');
  await openCalendar(page, sampleAccount);
  await getVisibleText(page, 'From your calendar').first().waitFor();
  await captureScreen(page, 'calendar-clash');
  await openTab(page, 'Week');
  await captureScreen(page, 'calendar-clash-week');
  await pressButton(page, /^Busy, Tue 12 Jan, 12:00/);
  await captureScreen(page, 'calendar-external-event');
});

test('appointment form', async ({page, practice}) => {
  const client = await practice.createClient({
    name: LONG_NAME,
    phone: '07700 900123',
    address: '3 Mill Lane, Bath',
  });
  await practice.createAppointment({time: '12:00', clientId: client.id});
  await practice.patch('/limits', {maxMinutesPerDay: 120});
  await openCalendar(page, practice);
  await captureScreen(page, 'calendar-long-name');
  await chooseAddAction(page, 'New appointment');
  await pressButton(page, 'New client');
  await captureScreen(page, 'appointment-form-new-client');
  await pressButton(page, 'Search clients');
  await page.getByRole('textbox', {name: 'Client'}).fill('alex');
  await captureScreen(page, 'appointment-form-search');
  await pressButton(page, /07700 900123/);
  await page.getByRole('radio', {name: '14:00'}).click();
  await captureScreen(page, 'appointment-form-times', {
    scrollTarget: getVisibleText(page, 'Times on Tuesday'),
  });
  await pressButton(page, 'Location: Walcot Clinic');
  await page.getByRole('radio', {name: 'Home visit'}).click();
  await captureScreen(page, 'appointment-form-address');
  await pressButton(page, 'Another time');
  await page.getByLabel('Start time').fill('13:00');
  await captureScreen(page, 'appointment-form-conflict', {
    scrollTarget: getVisibleText(page, 'This goes beyond your limits'),
  });
  await pressButton(page, /^Book /);
  await getVisibleText(page, 'Override your limits?').waitFor();
  await captureScreen(page, 'appointment-form-override');
});

test('moving an appointment', async ({page, sampleAccount}) => {
  await openCalendar(page, sampleAccount);
  await pressButton(page, /^Siobhán O’Neill, Tue 12 Jan/);
  await pressButton(page, /Move or edit/);
  await page.getByRole('radio', {name: '15:00'}).click();
  await captureScreen(page, 'appointment-form-move', {
    scrollTarget: getVisibleText(page, 'the new details'),
  });
});

test('time off', async ({page, sampleAccount}) => {
  await openCalendar(page, sampleAccount);
  await chooseAddAction(page, 'See all time off');
  await captureScreen(page, 'time-off-list');
  await pressButton(page, /^Myofascial release course/);
  await page.getByRole('switch', {name: 'All day'}).click();
  await captureScreen(page, 'time-off-form');
  await pressButton(page, 'Save');
  await page
    .getByRole('heading', {name: 'Edit time off'})
    .waitFor({state: 'hidden'});
  await pressButton(page, 'Add time off');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Move or cancel').waitFor();
  await captureScreen(page, 'time-off-conflict');
});

test('an empty practice', async ({page, request}) => {
  await openCalendar(page, await createAccount(request));
  await chooseAddAction(page, 'New appointment');
  await captureScreen(page, 'appointment-form-setup');
  await pressButton(page, 'Back');
  await chooseAddAction(page, 'See all time off');
  await captureScreen(page, 'time-off-empty');
});
