import type {DateTimeInputProps} from '../../src/adapters/device';
import {useTheme} from '../../src/context/ThemeContext';

const LAYOUT = {
  flex: 1,
  minWidth: 0,
  padding: 14,
  border: 0,
  outline: 0,
  background: 'none',
};

export function DateTimeInput({
  mode,
  value,
  onChange,
  accessibilityLabel,
}: DateTimeInputProps) {
  const {colors, typography} = useTheme();
  const {fontFamily, fontSize} = typography.body;
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={value}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={{...LAYOUT, fontFamily, fontSize, color: colors.text}}
    />
  );
}
