import {useController, useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  useUpdateLimitsMutation,
  type LimitsResponse,
} from '../../api/generated';
import {Card} from '../../components/Card';
import {Footnote} from '../../components/Footnote';
import {FormScreen} from '../../components/forms/FormScreen';
import type {IconName} from '../../components/Icon';
import {ListRow, SwitchRow} from '../../components/ListRow';
import {useStyles} from '../../context/ThemeContext';
import {usePractice} from '../../store/hooks';
import type {Theme} from '../../theme';
import {formatDuration} from '../../utils/dates';
import {Stepper, type StepperRange} from './Stepper';

interface OptionalLimit {
  name: Exclude<keyof LimitsResponse, 'minBreakMin'>;
  icon: IconName;
  range: StepperRange;
  initialValue: number;
  formatValue(value: number): string;
}

const OPTIONAL_LIMITS: OptionalLimit[] = [
  {
    name: 'maxMinutesPerDay',
    icon: 'hand-back-right-outline',
    range: {min: 30, max: 24 * 60, step: 30},
    initialValue: 300,
    formatValue: formatDuration,
  },
  {
    name: 'maxAppointmentsPerDay',
    icon: 'account-multiple-outline',
    range: {min: 1, max: 96, step: 1},
    initialValue: 5,
    formatValue: String,
  },
  {
    name: 'maxDaysPerWeek',
    icon: 'calendar-week-outline',
    range: {min: 1, max: 7, step: 1},
    initialValue: 5,
    formatValue: String,
  },
];
const BREAK_RANGE = {min: 0, max: 240, step: 5};

export function WellbeingLimitsScreen() {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [updateLimits] = useUpdateLimitsMutation();
  const form = useForm<LimitsResponse>({defaultValues: usePractice().limits});
  const minBreak = useController({
    control: form.control,
    name: 'minBreakMin',
  }).field;

  return (
    <FormScreen
      title={t('settings.limits.title')}
      form={form}
      savedMessage={t('settings.limits.saved')}
      onSave={limits => updateLimits(limits).unwrap()}>
      <Footnote>{t('settings.limits.intro')}</Footnote>
      {OPTIONAL_LIMITS.map(limit => (
        <LimitCard key={limit.name} control={form.control} {...limit} />
      ))}
      <Card style={[styles.card, styles.cardWithStepper]}>
        <ListRow
          icon="coffee-outline"
          title={t('settings.limits.minBreakMin')}
          subtitle={t('settings.limits.minBreakDetail')}
        />
        <Stepper
          {...BREAK_RANGE}
          label={t('settings.limits.minBreakMin')}
          caption={t('settings.limits.atLeast')}
          value={minBreak.value}
          formatValue={count => t('common.minutes', {count})}
          onChange={minBreak.onChange}
        />
      </Card>
    </FormScreen>
  );
}

function LimitCard({
  control,
  name,
  icon,
  range,
  initialValue,
  formatValue,
}: OptionalLimit & {control: Control<LimitsResponse>}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {value, onChange} = useController({control, name}).field;
  const label = t(`settings.limits.${name}`);
  const isEnabled = value !== null;
  return (
    <Card style={[styles.card, isEnabled && styles.cardWithStepper]}>
      <SwitchRow
        icon={icon}
        title={label}
        subtitle={isEnabled ? null : t('settings.limits.noLimit')}
        value={isEnabled}
        onChange={() => onChange(isEnabled ? null : initialValue)}
      />
      {isEnabled && (
        <Stepper
          {...range}
          label={label}
          caption={t('settings.limits.atMost')}
          value={value}
          formatValue={formatValue}
          onChange={onChange}
        />
      )}
    </Card>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    card: {gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.xs},
    cardWithStepper: {paddingBottom: spacing.lg},
  });
