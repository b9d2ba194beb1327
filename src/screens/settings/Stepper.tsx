import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';

export interface StepperRange {
  min: number;
  max: number;
  step: number;
}

interface StepperProps extends StepperRange {
  /** Names the value for screen readers. */
  label: string;
  caption: string;
  value: number;
  formatValue(value: number): string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  caption,
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
}: StepperProps) {
  const {t} = useTranslation();
  return (
    <Row wrap style={styles.row}>
      <Text variant="label" color="textSecondary">
        {caption}
      </Text>
      <Row gap="xs">
        <IconButton
          icon="minus"
          label={t('settings.decrease', {label})}
          color="onPrimaryContainer"
          backgroundColor="primaryContainer"
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text
          aria-live="polite"
          variant="title"
          align="center"
          tabular
          style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon="plus"
          label={t('settings.increase', {label})}
          color="onPrimaryContainer"
          backgroundColor="primaryContainer"
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'space-between'},
  value: {minWidth: 76, paddingHorizontal: 4},
});
