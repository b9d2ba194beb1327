import {buildAppointment, NOW} from '../../test/factories';
import {buildTimeline, type TimelineInput} from './buildTimeline';

function buildVisit(
  clientName: string,
  start: string,
  fields: Parameters<typeof buildAppointment>[0] = {},
) {
  return buildAppointment({
    id: clientName,
    clientName,
    start: `${start}:00Z`,
    ...fields,
  });
}

const DAY = [
  buildVisit('Tom Whitfield', '2027-01-12T10:00'),
  buildVisit('Priya Nair', '2027-01-12T12:00'),
  buildVisit('Siobhán O’Neill', '2027-01-12T14:00'),
  buildVisit('Colin Ellwood', '2027-01-12T16:00'),
  buildVisit('Margaret Ellwood', '2027-01-13T09:00'),
];

function buildTestTimeline(input: Partial<TimelineInput>) {
  return buildTimeline({
    appointments: DAY,
    lastStoredDate: '2027-03-13',
    now: Date.parse(NOW),
    namesHiddenFrom: Infinity,
    ...input,
  });
}

function getEntryAt(instant: string, input: Partial<TimelineInput> = {}) {
  return buildTestTimeline(input).findLast(
    entry => entry.startsAt <= Date.parse(instant),
  )!;
}

const listNamesAt = (instant: string, input?: Partial<TimelineInput>) =>
  getEntryAt(instant, input).rows.map(row => row.firstName);

test('a row holds the time, first name, location and link only', () => {
  expect(getEntryAt(NOW, {appointments: [buildAppointment()]}).rows).toEqual([
    {
      time: '10:00',
      firstName: 'Tom',
      location: 'Walcot Clinic',
      url: 'handspan://clients/c1/appointments/a1',
    },
  ]);
});

test.each([
  [NOW, ['Tom', 'Priya', 'Siobhán']],
  ['2027-01-12T10:59:00Z', ['Tom', 'Priya', 'Siobhán']],
  ['2027-01-12T11:00:00Z', ['Priya', 'Siobhán', 'Colin']],
  ['2027-01-12T23:59:00Z', []],
  ['2027-01-13T00:00:00Z', ['Margaret']],
])('at %s the rows are %j', (instant, expectedNames) => {
  expect(listNamesAt(instant)).toEqual(expectedNames);
});

test('the count includes appointments beyond the third', () => {
  expect(getEntryAt(NOW).countLabel).toBe('4 to go');
});

test.each(['cancelled', 'no_show', 'completed'] as const)(
  'a %s appointment has no row',
  status => {
    expect(
      listNamesAt(NOW, {appointments: [buildAppointment({status})]}),
    ).toEqual([]);
  },
);

test('a session that overruns keeps its row', () => {
  const appointments = [buildAppointment({status: 'in_session'})];

  expect(listNamesAt('2027-01-12T11:10:00Z', {appointments})).toEqual(['Tom']);
});

test('the day rolls over at local midnight in summer time', () => {
  const input = {
    appointments: [buildVisit('Tom Whitfield', '2027-03-29T08:00')],
    lastStoredDate: '2027-05-27',
    now: Date.parse('2027-03-28T00:30:00Z'),
  };

  expect(getEntryAt('2027-03-28T23:00:00Z', input)).toMatchObject({
    heading: 'Monday 29 March',
    rows: [{time: '09:00'}],
  });
});

test('names give way to a count at the time that they are hidden from', () => {
  const namesHiddenFrom = Date.parse('2027-01-12T09:46:00Z');

  expect(buildTestTimeline({namesHiddenFrom}).slice(0, 2)).toMatchObject([
    {rows: {length: 3}},
    {
      startsAt: namesHiddenFrom,
      rows: [],
      notice: {title: '4 appointments to go'},
    },
  ]);
});

test('a locked timeline holds no name, time, location or ID', () => {
  const timeline = buildTestTimeline({namesHiddenFrom: Date.parse(NOW)});

  expect(JSON.stringify(timeline)).not.toMatch(
    /Tom|Margaret|10:00|Walcot|handspan:/,
  );
});

test('a day with nothing booked shows the empty state', () => {
  expect(getEntryAt(NOW, {appointments: []}).notice).toEqual({
    title: 'No appointments today',
    message: 'Nothing booked tomorrow',
  });
});

test('a finished day counts tomorrow’s appointments', () => {
  expect(getEntryAt('2027-01-12T17:00:00Z').notice).toEqual({
    title: 'No more appointments today',
    message: '1 booked tomorrow',
  });
});

test.each([
  ['before the first sync', NOW, null],
  ['beyond the stored schedule', NOW, '2027-01-05'],
  ['a week after the latest update', '2027-01-19T00:00:00Z', '2027-03-13'],
])('%s it asks for the app to be opened', (_name, instant, lastStoredDate) => {
  expect(getEntryAt(instant, {lastStoredDate}).notice?.title).toBe(
    'Open Handspan',
  );
});
