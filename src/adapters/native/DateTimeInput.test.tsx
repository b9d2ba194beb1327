import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DateTimeInput} from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

test.each([
  ['date', '2027-03-28', '2027-03-28T12:00:00Z'],
  ['time', '01:30', '2000-01-01T01:30:00Z'],
] as const)(
  'a %s passes through the iOS picker unshifted',
  (mode, value, instant) => {
    const onChange = jest.fn();
    render(
      <DateTimeInput
        mode={mode}
        value={value}
        onChange={onChange}
        accessibilityLabel="Start"
      />,
    );
    const picker = screen.getByLabelText('Start');

    fireEvent(picker, 'valueChange', {}, picker.props.value);

    expect(picker.props).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date(instant),
    });
    expect(onChange).toHaveBeenCalledWith(value);
  },
);

test('a press on Android opens a 24-hour dialog in UTC', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(
    <DateTimeInput
      mode="time"
      value="14:00"
      onChange={jest.fn()}
      accessibilityLabel="Start"
    />,
  );

  fireEvent.press(screen.getByRole('button', {name: 'Start, 14:00'}));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({
      timeZoneName: 'UTC',
      is24Hour: true,
      value: new Date('2000-01-01T14:00:00Z'),
    }),
  );
});
