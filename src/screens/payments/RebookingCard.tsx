import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AppointmentResponse, RebookingOption} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Skeleton} from '../../components/Skeleton';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles, useTheme} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {formatDayAndTime} from '../../utils/dates';
import {getFirstName} from '../../utils/names';
import type {useRebooking} from './useRebooking';

export function RebookingCard({
  appointment,
  rebooking,
}: {
  appointment: AppointmentResponse;
  rebooking: ReturnType<typeof useRebooking>;
}) {
  const {t} = useTranslation();
  const {nextVisit, visitFromForm} = rebooking;
  if (visitFromForm) {
    return (
      <ListCard>
        <ListRow
          icon="calendar-check-outline"
          title={t('payments.done.rebooked')}
          subtitle={formatDayAndTime(visitFromForm.start)}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <Stack gap="none">
        <Text role="heading" variant="title">
          {t('payments.done.rebook', {
            name: getFirstName(appointment.clientName),
          })}
        </Text>
        <Text variant="label" color="textSecondary">
          {t('payments.done.rebookHint')}
        </Text>
      </Stack>
      {nextVisit && (
        <Banner
          tone="success"
          icon="calendar-check-outline"
          title={t('payments.done.alreadyBooked', {
            time: formatDayAndTime(nextVisit.start),
          })}
        />
      )}
      <OptionList rebooking={rebooking} />
      <Button
        needsConnection
        variant="text"
        label={t('payments.done.pickTime')}
        onPress={rebooking.openAppointmentForm}
      />
    </Card>
  );
}

function OptionList({
  rebooking: {options, error, refetch, selectedOption, selectWeekCount},
}: {
  rebooking: ReturnType<typeof useRebooking>;
}) {
  const {t} = useTranslation();
  const {sizes} = useTheme();
  if (!options && error) {
    return (
      <Banner
        tone="warning"
        title={t('common.errors.timesFailed')}
        message={t('common.tapToRetry')}
        onPress={refetch}
      />
    );
  }
  if (!options) {
    return (
      <Stack accessible role="progressbar" aria-label={t('common.loading')}>
        <Skeleton height={sizes.control} />
        <Skeleton height={sizes.control} />
        <Skeleton height={sizes.control} />
      </Stack>
    );
  }
  if (options.length === 0) {
    return <Banner tone="neutral" message={t('payments.done.noOptions')} />;
  }
  return (
    <Stack role="radiogroup">
      {options.map(option => (
        <OptionRow
          key={option.weekCount}
          option={option}
          isSelected={option === selectedOption}
          onSelect={() => selectWeekCount(option.weekCount)}
        />
      ))}
    </Stack>
  );
}

function OptionRow({
  option,
  isSelected,
  onSelect,
}: {
  option: RebookingOption;
  isSelected: boolean;
  onSelect(): void;
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <Row wrap style={styles.optionText}>
        <Text variant="label" weight="semibold" color={color}>
          {t('payments.done.inWeeks', {count: option.weekCount})}
        </Text>
        <Text variant="label" color={color}>
          {formatDayAndTime(option.start)}
        </Text>
      </Row>
    </Touchable>
  );
}

const createStyles = ({colors, spacing, radii, sizes}: Theme) =>
  StyleSheet.create({
    option: {
      justifyContent: 'center',
      minHeight: sizes.control,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
    },
    selectedOption: {
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    optionText: {justifyContent: 'space-between'},
  });
