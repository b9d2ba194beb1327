import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {formatDate} from '../../utils/dates';
import type {DateTimeInputProps} from '../device';

export function DateTimeInput(props: DateTimeInputProps) {
  return Platform.OS === 'ios' ? (
    <CompactPicker {...props} />
  ) : (
    <DialogButton {...props} />
  );
}

/** The picker works in UTC, so neither the phone's time zone nor a clock change shifts the value. */
function buildPickerProps({mode, value, onChange}: DateTimeInputProps) {
  const isDate = mode === 'date';
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange(_event: unknown, date: Date) {
      const instant = date.toISOString();
      onChange(isDate ? instant.slice(0, 10) : instant.slice(11, 16));
    },
  };
}

function CompactPicker(props: DateTimeInputProps) {
  const {colors} = useTheme();
  return (
    <View style={styles.input}>
      <DateTimePicker
        {...buildPickerProps(props)}
        display="compact"
        locale="en-GB"
        accentColor={colors.primary}
        accessibilityLabel={props.accessibilityLabel}
      />
    </View>
  );
}

function DialogButton(props: DateTimeInputProps) {
  const {mode, value, accessibilityLabel} = props;
  const text = mode === 'date' ? formatDate(value) : value;
  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${text}`}
      onPress={() =>
        DateTimePickerAndroid.open({...buildPickerProps(props), is24Hour: true})
      }
      style={[styles.input, styles.button]}>
      <Text style={styles.text}>{text}</Text>
      <Icon name={mode === 'date' ? 'calendar-outline' : 'clock-outline'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
  },
  button: {paddingHorizontal: 14},
  text: {flex: 1},
});
