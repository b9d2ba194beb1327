import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {AppointmentResponse} from '../../api/generated';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import {usePractice} from '../../store/hooks';
import type {Theme} from '../../theme';
import {isOccupying} from '../../utils/appointments';
import {
  formatDayOfMonth,
  formatDuration,
  formatLongDay,
  formatWeekday,
  getLocalDate,
} from '../../utils/dates';
import {isAppointment, type DayLayout} from './dayLayout';
import {SwipeArea} from './SwipeArea';
import {MAX_GUTTER_FONT_SCALE, useGridMetrics} from './useGridMetrics';

/** The length of a full bar when no daily limit is set. */
const UNLIMITED_DAY_MINUTES = 8 * 60;

interface WeekStripProps {
  dates: string[];
  /** Undefined until the week has loaded. */
  days: DayLayout[] | undefined;
  today: string;
  /** Undefined in the week view, where the strip heads the grid's columns. */
  selectedDate: string | undefined;
  onSelect(date: string): void;
  onSwipe(direction: number): void;
}

export function WeekStrip({
  dates,
  days,
  today,
  selectedDate,
  onSelect,
  onSwipe,
}: WeekStripProps) {
  const styles = useStyles(createStyles);
  const {gutterWidth} = useGridMetrics(true);
  const getLoad = useDayLoad();
  return (
    <SwipeArea
      onSwipe={onSwipe}
      style={[
        styles.strip,
        selectedDate ? styles.inset : {paddingLeft: gutterWidth},
      ]}>
      {dates.map((date, index) => {
        const isSelected = date === selectedDate;
        const load = days && getLoad(days[index]);
        const textProps = {
          color: isSelected ? 'header' : 'onHeader',
          maxFontSizeMultiplier: MAX_GUTTER_FONT_SCALE,
        } as const;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={[formatLongDay(date), load?.description]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onSelect(date)}
            style={[
              styles.day,
              date === today && styles.today,
              isSelected && styles.selected,
            ]}>
            <Text variant="caption" {...textProps}>
              {formatWeekday(date)[0]}
            </Text>
            <Text weight="semibold" tabular {...textProps}>
              {formatDayOfMonth(date)}
            </Text>
            <View style={styles.bar}>
              <View style={[styles.track, isSelected && styles.selectedFill]} />
              <View
                style={[
                  styles.fill,
                  isSelected && styles.selectedFill,
                  {width: `${Math.min(load?.fraction ?? 0, 1) * 100}%`},
                ]}
              />
            </View>
          </Touchable>
        );
      })}
    </SwipeArea>
  );
}

/** Returns a function that measures a day against whichever daily limit it is nearer to. */
function useDayLoad() {
  const {t} = useTranslation();
  const {maxMinutesPerDay, maxAppointmentsPerDay} = usePractice().limits;

  return ({date, entries}: DayLayout) => {
    const appointments = entries
      .map(entry => entry.item)
      .filter<AppointmentResponse>(isAppointment)
      .filter(item => isOccupying(item) && getLocalDate(item.start) === date);
    const minutes = appointments.reduce(
      (sum, item) => sum + item.durationMin,
      0,
    );
    const booked = formatDuration(minutes);
    const minuteFraction = maxMinutesPerDay ? minutes / maxMinutesPerDay : 0;
    const countFraction = maxAppointmentsPerDay
      ? appointments.length / maxAppointmentsPerDay
      : 0;
    if (minutes === 0) {
      return {fraction: 0, description: t('calendar.load.none')};
    }
    if (maxAppointmentsPerDay && countFraction > minuteFraction) {
      return {
        fraction: countFraction,
        description: t('calendar.load.countOfLimit', {
          booked: appointments.length,
          limit: maxAppointmentsPerDay,
        }),
      };
    }
    if (maxMinutesPerDay) {
      const limit = formatDuration(maxMinutesPerDay);
      return {
        fraction: minuteFraction,
        description: t('calendar.load.minutesOfLimit', {booked, limit}),
      };
    }
    return {
      fraction: minutes / UNLIMITED_DAY_MINUTES,
      description: t('calendar.load.minutes', {booked}),
    };
  };
}

const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      paddingBottom: spacing.md,
      userSelect: 'none',
    },
    inset: {paddingHorizontal: 6},
    day: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: spacing.xs,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.header,
    },
    today: {borderColor: colors.onHeader},
    selected: {backgroundColor: colors.onHeader},
    bar: {
      width: 28,
      height: 4,
      marginTop: 2,
      marginBottom: 2,
      borderRadius: 2,
      overflow: 'hidden',
    },
    track: {
      ...StyleSheet.absoluteFill,
      opacity: 0.22,
      backgroundColor: colors.onHeader,
    },
    fill: {height: 4, borderRadius: 2, backgroundColor: colors.onHeader},
    selectedFill: {backgroundColor: colors.header},
  });
