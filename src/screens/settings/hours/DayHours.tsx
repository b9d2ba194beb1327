import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {DateTimeField} from '../../../components/forms/DateTimeField';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Row, Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useStyles} from '../../../context/ThemeContext';
import type {Theme} from '../../../theme';
import {
  DEFAULT_TIMES,
  findDayError,
  formatDayTimes,
  getWeekdayName,
  suggestNextTimes,
  type Times,
} from './openingHours';

interface DayHoursProps {
  weekday: number;
  dayTimes: Times[];
  isExpanded: boolean;
  onToggle(): void;
  onChange(dayTimes: Times[]): void;
  onCopy(): void;
}

export function DayHours({
  weekday,
  dayTimes,
  isExpanded,
  onToggle,
  onChange,
  onCopy,
}: DayHoursProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const day = getWeekdayName(weekday);
  const isOpen = dayTimes.length > 0;
  const summary = formatDayTimes(dayTimes) || t('settings.hours.closed');
  const error = findDayError(dayTimes);
  const nextTimes = isOpen ? suggestNextTimes(dayTimes) : DEFAULT_TIMES;

  const replaceInterval = (index: number, replacement: Times[]) =>
    onChange(
      dayTimes.flatMap((times, otherIndex) =>
        otherIndex === index ? replacement : times,
      ),
    );

  return (
    <View>
      <Touchable
        aria-label={`${day}: ${summary}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.summary}>
        <Row fill wrap style={styles.labels}>
          <Text weight="semibold">{day}</Text>
          <Text
            variant="label"
            tabular
            color={isOpen ? 'text' : 'textSecondary'}>
            {summary.replaceAll(', ', '\n')}
          </Text>
        </Row>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {!!error && (
        <Text role="alert" variant="label" color="error" style={styles.error}>
          {error}
        </Text>
      )}
      {isExpanded && (
        <Stack gap="sm">
          {dayTimes.map((times, index) => (
            <Row key={index} gap="xs">
              <Stack fill>
                <DateTimeField
                  hidesLabel
                  mode="time"
                  label={t('settings.hours.from', {day, number: index + 1})}
                  value={times.start}
                  onChange={start =>
                    replaceInterval(index, [{...times, start}])
                  }
                />
              </Stack>
              <Text aria-hidden color="textSecondary">
                –
              </Text>
              <Stack fill>
                <DateTimeField
                  hidesLabel
                  mode="time"
                  label={t('settings.hours.until', {day, number: index + 1})}
                  value={times.end}
                  onChange={end => replaceInterval(index, [{...times, end}])}
                />
              </Stack>
              <IconButton
                icon="trash-can-outline"
                label={t('settings.hours.remove', {
                  interval: formatDayTimes([times]),
                })}
                onPress={() => replaceInterval(index, [])}
                style={styles.removeButton}
              />
            </Row>
          ))}
          <Row wrap gap="none" style={styles.actions}>
            {nextTimes && (
              <Button
                variant="text"
                icon="plus"
                label={t('settings.hours.add')}
                onPress={() => onChange([...dayTimes, nextTimes])}
              />
            )}
            {isOpen && (
              <Button
                variant="text"
                icon="content-copy"
                label={t('settings.hours.copy')}
                disabled={!!error}
                onPress={onCopy}
              />
            )}
          </Row>
        </Stack>
      )}
    </View>
  );
}

const createStyles = ({spacing, sizes}: Theme) =>
  StyleSheet.create({
    summary: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
    },
    labels: {justifyContent: 'space-between', rowGap: 0},
    error: {paddingBottom: spacing.sm},
    removeButton: {marginRight: -spacing.md},
    actions: {justifyContent: 'space-between'},
  });
