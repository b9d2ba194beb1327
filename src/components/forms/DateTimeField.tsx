import type {DateTimeInputProps} from '../../adapters/device';
import {useAdapters} from '../../context/AdaptersContext';
import {Field, type FieldProps} from './Field';

type DateTimeFieldProps = FieldProps &
  Omit<DateTimeInputProps, 'accessibilityLabel'>;

export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const {DateTimeInput} = useAdapters();
  return (
    <Field {...fieldProps}>
      <DateTimeInput
        mode={mode}
        value={value}
        onChange={onChange}
        accessibilityLabel={fieldProps.label}
      />
    </Field>
  );
}
