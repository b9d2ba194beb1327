import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import {usePractice} from '../../store/hooks';
import type {Theme} from '../../theme';
import {formatShortDay, formatTime, getLocalDate} from '../../utils/dates';
import {formatMinuteOfDay, getMinuteOnDate, getWeekday} from './calendarDates';
import {
  getDrawnEndMinute,
  suggestStartMinute,
  type CalendarItem,
  type DayLayout,
  type HourRange,
} from './dayLayout';
import {EntryCard, type Frame} from './EntryCard';
import {SwipeArea} from './SwipeArea';
import {TravelBand} from './TravelBand';
import {MAX_GUTTER_FONT_SCALE, useGridMetrics} from './useGridMetrics';

interface TimeGridProps {
  days: DayLayout[];
  hourRange: HourRange;
  now: number;
  onSwipe(direction: number): void;
  onSlotPress(date: string, time: string): void;
  onItemPress(item: CalendarItem): void;
  /** Receives the distance of the current time from the top of the grid. */
  onNowLayout(top: number): void;
}

/** The hours down the side, with a column for each of `days`. */
export function TimeGrid({
  days,
  hourRange,
  now,
  onSwipe,
  onSlotPress,
  onItemPress,
  onNowLayout,
}: TimeGridProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {limits, locations} = usePractice();
  const isCompact = days.length > 1;
  const {minuteHeight, gutterWidth} = useGridMetrics(isCompact);
  const {firstHour, endHour} = hourRange;
  const hours = Array.from(
    {length: endHour - firstHour},
    (_, index) => firstHour + index,
  );
  const hourStyle = {height: 60 * minuteHeight};
  const openWeekdays = locations
    .filter(location => location.active)
    .flatMap(location => location.openingHours.map(({weekday}) => weekday));

  function getFrame(startMinute: number, endMinute: number): Frame {
    const [top, bottom] = [startMinute, endMinute].map(
      minute =>
        (Math.min(Math.max(minute, firstHour * 60), endHour * 60) -
          firstHour * 60) *
        minuteHeight,
    );
    return {top, height: bottom - top};
  }

  function renderSlot(day: DayLayout, hour: number) {
    const time = formatMinuteOfDay(
      suggestStartMinute(day, hour, limits.minBreakMin),
    );
    return (
      <Touchable
        key={hour}
        aria-label={t('calendar.emptySlot', {
          day: formatShortDay(day.date),
          time,
        })}
        onPress={() => onSlotPress(day.date, time)}
        style={[styles.slot, hourStyle]}
      />
    );
  }

  function renderNowLine(date: string) {
    const minute = getMinuteOnDate(now, date);
    const isVisible =
      date === getLocalDate(now) &&
      firstHour * 60 <= minute &&
      minute < endHour * 60;
    return (
      isVisible && (
        <View
          accessible
          role="img"
          onLayout={event => onNowLayout(event.nativeEvent.layout.y)}
          aria-label={t('calendar.currentTime', {time: formatTime(now)})}
          style={[styles.nowLine, {top: getFrame(minute, minute).top}]}
        />
      )
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={{width: gutterWidth}}>
        {hours.map(hour => (
          <View key={hour} style={hourStyle}>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              tabular
              maxFontSizeMultiplier={MAX_GUTTER_FONT_SCALE}
              style={styles.hourLabel}>
              {formatMinuteOfDay(hour * 60)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.viewport}>
        <SwipeArea onSwipe={onSwipe} style={styles.columns}>
          {days.map(day => (
            <View
              key={day.date}
              style={[
                styles.column,
                isCompact && styles.compactColumn,
                !openWeekdays.includes(getWeekday(day.date)) &&
                  styles.closedColumn,
              ]}>
              {hours.map(hour => renderSlot(day, hour))}
              <View style={[styles.entries, !isCompact && styles.insetEntries]}>
                {day.travelSpans.map(({startMinute, endMinute}) => (
                  <TravelBand
                    key={startMinute}
                    frame={getFrame(startMinute, endMinute)}
                    minutes={endMinute - startMinute}
                    isCompact={isCompact}
                  />
                ))}
                {day.entries.map(entry => (
                  <EntryCard
                    key={entry.item.id}
                    entry={entry}
                    frame={getFrame(
                      entry.startMinute,
                      getDrawnEndMinute(entry),
                    )}
                    isCompact={isCompact}
                    onPress={onItemPress}
                  />
                ))}
              </View>
              {renderNowLine(day.date)}
            </View>
          ))}
        </SwipeArea>
      </View>
    </View>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', userSelect: 'none'},
    hourLabel: {marginTop: -spacing.sm},
    viewport: {flex: 1, overflow: 'hidden'},
    columns: {flexDirection: 'row'},
    column: {flex: 1, borderBottomWidth: 1, borderColor: colors.border},
    compactColumn: {borderLeftWidth: 1},
    closedColumn: {backgroundColor: colors.background},
    slot: {borderTopWidth: 1, borderTopColor: colors.border},
    entries: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
    insetEntries: {left: spacing.xs, right: spacing.lg},
    nowLine: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: 2,
      backgroundColor: colors.error,
      pointerEvents: 'none',
    },
  });
