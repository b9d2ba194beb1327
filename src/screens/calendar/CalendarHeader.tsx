import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/Icon';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {formatMonth, formatMonthAndYear} from '../../utils/dates';

export type CalendarView = 'day' | 'week';

interface CalendarHeaderProps extends PropsWithChildren {
  date: string;
  today: string;
  view: CalendarView;
  onViewChange(view: CalendarView): void;
  onMonthPress(): void;
}

export function CalendarHeader({
  date,
  today,
  view,
  onViewChange,
  onMonthPress,
  children,
}: CalendarHeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const month = isThisYear ? formatMonth(date) : formatMonthAndYear(date);
  return (
    <View style={styles.header}>
      <Row wrap style={styles.titleRow}>
        <Touchable
          aria-label={t('calendar.jumpToDate', {month})}
          onPress={onMonthPress}
          style={styles.month}>
          <Text variant="headline" color="onHeader">
            {month}
          </Text>
          <Icon name="chevron-down" color="onHeader" />
        </Touchable>
        <View style={styles.viewControl}>
          <SegmentedControl
            isOnHeader
            options={[
              {value: 'day', label: t('calendar.day')},
              {value: 'week', label: t('calendar.week')},
            ]}
            value={view}
            onChange={onViewChange}
          />
        </View>
      </Row>
      {children}
    </View>
  );
}

const createStyles = ({spacing, sizes}: Theme) =>
  StyleSheet.create({
    header: {gap: spacing.sm, paddingTop: spacing.md, overflow: 'hidden'},
    titleRow: {paddingHorizontal: spacing.lg, justifyContent: 'space-between'},
    month: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
    },
    viewControl: {minWidth: 108, maxWidth: 140, flexGrow: 1},
  });
