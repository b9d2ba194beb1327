import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../components/BottomSheet';
import {IconButton} from '../../components/IconButton';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {
  addDays,
  formatDayOfMonth,
  formatLongDay,
  formatMonthAndYear,
  formatWeekday,
} from '../../utils/dates';
import {getMonthStart, listWeekDates} from './calendarDates';
import {MAX_GUTTER_FONT_SCALE} from './useGridMetrics';

const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

interface MonthGridProps {
  selectedDate: string;
  today: string;
  onSelect(date: string): void;
}

export function MonthSheet({
  isVisible,
  onClose,
  ...gridProps
}: MonthGridProps & {isVisible: boolean; onClose(): void}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      title={t('calendar.goToDate')}
      isVisible={isVisible}
      onClose={onClose}>
      <MonthGrid {...gridProps} />
    </BottomSheet>
  );
}

function MonthGrid({selectedDate, today, onSelect}: MonthGridProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const weeks = WEEK_INDEXES.map(index =>
    listWeekDates(addDays(monthStart, index * 7)),
  );

  function renderDate(date: string) {
    if (getMonthStart(date) !== monthStart) {
      return <View key={date} style={styles.cell} />;
    }
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        aria-label={formatLongDay(date)}
        onPress={() => onSelect(date)}
        style={[
          styles.cell,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}>
        <Text
          tabular
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_GUTTER_FONT_SCALE}>
          {formatDayOfMonth(date)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Stack gap="xs" style={styles.grid}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          color="primary"
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Text
          aria-live="polite"
          weight="semibold"
          align="center"
          style={styles.fill}>
          {formatMonthAndYear(monthStart)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          color="primary"
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </Row>
      <Row aria-hidden gap="none">
        {weeks[0].map(date => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.fill}>
            {formatWeekday(date)[0]}
          </Text>
        ))}
      </Row>
      {weeks.map(dates => (
        <Row key={dates[0]} gap="none">
          {dates.map(renderDate)}
        </Row>
      ))}
    </Stack>
  );
}

const createStyles = ({colors, radii, sizes}: Theme) =>
  StyleSheet.create({
    // Seven full touch targets need all but 12 points of the narrowest screen.
    grid: {marginHorizontal: -10},
    fill: {flex: 1},
    cell: {
      flex: 1,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
    },
    today: {backgroundColor: colors.primaryContainer},
    selected: {backgroundColor: colors.primary},
  });
