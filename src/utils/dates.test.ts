import {getInstant, parseDate, setTimeZone} from './dates';

test.each([
  ['2027-07-01T09:30:00Z', '2027-07-01T10:30:00+01:00'],
  ['2027-07-01T09:30:00.123456+00:00', '2027-07-01T10:30:00+01:00'],
  ['2027-07-01T09:30:00-04:00', '2027-07-01T14:30:00+01:00'],
  ['2027-07-01', '2027-07-01T00:00:00+01:00'],
  ['2027-01-12T14:00', '2027-01-12T14:00:00Z'],
  [Date.UTC(2027, 6, 1), '2027-07-01T01:00:00+01:00'],
])('%p is the London time %p', (value, expectedTime) => {
  expect(parseDate(value).format()).toBe(expectedTime);
});

test('a wall-clock time is read in the therapist’s zone, not the phone’s', () => {
  setTimeZone('Asia/Tokyo');

  expect(getInstant('2027-01-12', '09:00')).toBe('2027-01-12T00:00:00.000Z');
});

test('a time that the spring clock change skips moves forward an hour', () => {
  expect(getInstant('2027-03-28', '01:30')).toBe('2027-03-28T01:30:00.000Z');
});
