import {
  findDayError,
  replaceDayTimes,
  suggestNextTimes,
  summarizeHours,
} from './openingHours';

const MORNING = {start: '09:00', end: '12:00'};
const AFTERNOON = {start: '13:00', end: '17:00'};

test('consecutive days with the same hours are summarised together', () => {
  const hours = replaceDayTimes(
    replaceDayTimes([], [1, 2, 3, 5], [AFTERNOON, MORNING]),
    [6],
    [MORNING],
  );

  expect(summarizeHours(hours)).toEqual([
    {days: 'Mon–Wed', times: '09:00–12:00, 13:00–17:00'},
    {days: 'Fri', times: '09:00–12:00, 13:00–17:00'},
    {days: 'Sat', times: '09:00–12:00'},
  ]);
});

test.each([
  [[MORNING, {start: '12:00', end: '13:00'}], undefined],
  [[AFTERNOON, {start: '09:00', end: '13:15'}], 'These hours overlap.'],
  [
    [{start: '09:00', end: '09:00'}],
    'The closing time must be after the opening time.',
  ],
])('the error for %j is %s', (dayTimes, expectedError) => {
  expect(findDayError(dayTimes)).toBe(expectedError);
});

test.each([
  ['12:00', {start: '13:00', end: '16:00'}],
  ['21:00', {start: '22:00', end: '23:59'}],
  ['23:30', null],
])('the interval suggested after %s is %j', (end, expectedTimes) => {
  expect(suggestNextTimes([{start: '09:00', end}])).toEqual(expectedTimes);
});
