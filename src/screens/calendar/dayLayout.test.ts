import {
  buildAppointment,
  buildBusyBlock,
  buildPractice,
} from '../../../test/factories';
import type {Schedule} from '../../api/generated';
import {setTimeZone} from '../../utils/dates';
import {buildDayLayout, getHourRange, suggestStartMinute} from './dayLayout';

const HOME_VISIT = {locationType: 'home', travelBufferMin: 30} as const;

function buildDay(schedule: Partial<Schedule>, date = '2027-01-12') {
  return buildDayLayout({appointments: [], busyBlocks: [], ...schedule}, date);
}

beforeAll(() => setTimeZone('Europe/London'));

test('a cancelled appointment is left out', () => {
  const day = buildDay({
    appointments: [buildAppointment({status: 'cancelled'})],
  });

  expect(day.entries).toEqual([]);
});

test('only overlapping entries share the width', () => {
  const day = buildDay({
    appointments: [
      buildAppointment(),
      buildAppointment({start: '2027-01-12T12:30:00Z'}),
    ],
    busyBlocks: [buildBusyBlock()],
  });

  expect(day.entries).toMatchObject([
    {columnIndex: 0, columnCount: 1},
    {columnIndex: 0, columnCount: 2},
    {columnIndex: 1, columnCount: 2},
  ]);
});

test('positions are wall-clock minutes on the day that the clocks change', () => {
  const appointments = [buildAppointment({start: '2027-03-28T09:00:00Z'})];

  const day = buildDay({appointments}, '2027-03-28');

  expect(day.entries).toMatchObject([{startMinute: 600, endMinute: 660}]);
});

test('a block of several days fills a day without widening the hours', () => {
  const block = buildBusyBlock({
    start: '2027-01-11T12:00:00Z',
    end: '2027-01-14T12:00:00Z',
  });

  const day = buildDay({busyBlocks: [block]});

  expect(day.entries).toMatchObject([{startMinute: 0, endMinute: 1440}]);
  expect(getHourRange([day], buildPractice().locations)).toEqual({
    firstHour: 8,
    endHour: 19,
  });
});

test('an appointment outside the usual hours widens them', () => {
  const day = buildDay({
    appointments: [buildAppointment({start: '2027-01-12T21:30:00Z'})],
  });

  expect(getHourRange([day], []).endHour).toBe(23);
});

test('travel between two home visits is drawn once', () => {
  const day = buildDay({
    appointments: [
      buildAppointment(HOME_VISIT),
      buildAppointment({...HOME_VISIT, start: '2027-01-12T11:30:00Z'}),
    ],
  });

  expect(day.travelSpans).toEqual([
    {startMinute: 570, endMinute: 600},
    {startMinute: 660, endMinute: 690},
    {startMinute: 750, endMinute: 780},
  ]);
});

test.each([
  ['break', {}, 11 * 60 + 15],
  ['travel', HOME_VISIT, 11 * 60 + 30],
])('a suggested start follows the %s', (_name, fields, expectedMinute) => {
  const day = buildDay({appointments: [buildAppointment(fields)]});

  expect(suggestStartMinute(day, 11, 15)).toBe(expectedMinute);
});
