import {t} from 'i18next';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BottomSheet} from '../BottomSheet';
import {Icon, type IconName} from '../Icon';
import {RadioRow} from '../ListRow';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Field, FIELD_PADDING, type FieldProps} from './Field';

interface PressableFieldProps extends FieldProps {
  valueText?: string;
  placeholder?: string;
  onPress(): void;
}

/** A field that shows a value and opens something to change it. */
function PressableField({
  valueText,
  placeholder,
  onPress,
  ...fieldProps
}: PressableFieldProps) {
  const text = valueText ?? placeholder ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={styles.control}>
        <Text color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
          {text}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
    </Field>
  );
}

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly {
    value: Value;
    label: string;
    description?: string;
    icon?: IconName;
  }[];
  value: Value | undefined;
  onChange(value: Value): void;
  placeholder?: string;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  function selectValue(selectedValue: Value) {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <View>
      <PressableField
        {...fieldProps}
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={fieldProps.label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}>
        <View role="radiogroup">
          {options.map(option => (
            <RadioRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              isSelected={option === selectedOption}
              onSelect={() => selectValue(option.value)}
            />
          ))}
        </View>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: FIELD_PADDING,
  },
  value: {flex: 1},
});
