import type {DateTimeInputProps} from '../../src/adapters/device';
import {Text} from '../../src/components/Text';
import {formatDate, formatShortWeekday} from '../../src/utils/dates';

/** The browser formats an input in its own locale, so a transparent one covers UK-formatted text. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  accessibilityLabel,
}: DateTimeInputProps) {
  return (
    <div className="date-time-input">
      <Text aria-hidden tabular={mode === 'time'}>
        {mode === 'date'
          ? `${formatShortWeekday(value)} ${formatDate(value)}`
          : value}
      </Text>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={value}
        onClick={event => event.currentTarget.showPicker()}
        onChange={event => event.target.value && onChange(event.target.value)}
      />
    </div>
  );
}
