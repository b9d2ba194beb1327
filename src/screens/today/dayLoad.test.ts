import {buildAppointment, buildPractice} from '../../../test/factories';
import {describeDayLoad} from './dayLoad';

const TWO_HOURS = [buildAppointment(), buildAppointment()];

test.each([
  [
    {maxMinutesPerDay: 210},
    '2 h of 3 h 30 booked',
    'Room for 1 h 30 more today',
  ],
  [{maxMinutesPerDay: 120}, '2 h of 2 h booked', 'Your day is full'],
  [
    {maxMinutesPerDay: 90},
    '2 h of 1 h 30 booked',
    'Over your limit, so go gently',
  ],
  [
    {maxMinutesPerDay: 300, maxAppointmentsPerDay: 2},
    '2 h of 5 h booked',
    'Your day is full',
  ],
  [
    {maxMinutesPerDay: null, maxAppointmentsPerDay: 3},
    '2 of 3 appointments',
    'Room for one more today',
  ],
  [{maxMinutesPerDay: null}, '2 h booked', 'No daily limit set'],
])('two hours against %j read "%s"', (limits, title, subtitle) => {
  expect(
    describeDayLoad(TWO_HOURS, {...buildPractice().limits, ...limits}),
  ).toMatchObject({title, subtitle});
});

test('a cancelled appointment adds no load', () => {
  const load = describeDayLoad(
    [buildAppointment({status: 'cancelled'})],
    buildPractice().limits,
  );

  expect(load.fraction).toBe(0);
});
