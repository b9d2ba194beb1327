import {useMemo, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {BusyBlockResponse} from '../../api/generated';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {FloatingButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryState} from '../../components/QueryState';
import {FLOATING_BUTTON_CLEARANCE, Screen} from '../../components/Screen';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useRefreshControl} from '../../components/useRefreshControl';
import {useIsOffline} from '../../context/OfflineContext';
import {useStyles} from '../../context/ThemeContext';
import {useNow} from '../../context/useNow';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, usePractice} from '../../store/hooks';
import {getVisitIds} from '../../store/queries';
import {refreshPractice} from '../../store/sync/syncPractice';
import type {Theme} from '../../theme';
import {addDays, getLocalDate} from '../../utils/dates';
import {formatInterval} from '../../utils/intervals';
import {AddSheet} from './AddSheet';
import {CalendarHeader, type CalendarView} from './CalendarHeader';
import {listWeekDates} from './calendarDates';
import {
  buildDayLayout,
  getHourRange,
  isAppointment,
  type CalendarItem,
} from './dayLayout';
import {GridSkeleton} from './GridSkeleton';
import {MonthSheet} from './MonthSheet';
import {TimeGrid} from './TimeGrid';
import {useWeekSchedule} from './useWeekSchedule';
import {WeekStrip} from './WeekStrip';

/** How much of the day stays in view above the current time when the calendar opens. */
const NOW_SCROLL_MARGIN = 200;

export function CalendarScreen({navigation}: ScreenProps<'Calendar'>) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const {locations} = usePractice();
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(() => dispatch(refreshPractice()));
  const now = useNow();
  const today = getLocalDate(now);
  // Null follows today, past midnight too.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [view, setView] = useState<CalendarView>('day');
  const [openSheet, setOpenSheet] = useState<'month' | 'add' | 'event'>();
  const [externalBlock, setExternalBlock] = useState<BusyBlockResponse>();

  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledToNow = useRef(false);

  const date = chosenDate ?? today;
  const weekDates = useMemo(() => listWeekDates(date), [date]);
  const visibleDates = view === 'day' ? [date] : weekDates;
  const {data: schedule, ...query} = useWeekSchedule(weekDates, visibleDates);
  const days = useMemo(
    () => schedule && weekDates.map(day => buildDayLayout(schedule, day)),
    [schedule, weekDates],
  );

  const closeSheet = () => setOpenSheet(undefined);
  const selectDate = (newDate: string) =>
    setChosenDate(newDate === today ? null : newDate);

  function scrollToNowOnce(top: number) {
    if (!hasScrolledToNow.current) {
      hasScrolledToNow.current = true;
      scrollRef.current?.scrollTo({
        y: Math.max(top - NOW_SCROLL_MARGIN, 0),
        animated: false,
      });
    }
  }

  function openItem(item: CalendarItem) {
    if (isAppointment(item)) {
      navigation.navigate('AppointmentDetail', getVisitIds(item));
    } else if (item.source === 'manual') {
      navigation.navigate('TimeOffForm', {
        busyBlockId: item.id,
        date: getLocalDate(item.start),
      });
    } else {
      setExternalBlock(item);
      setOpenSheet('event');
    }
  }

  const header = (
    <CalendarHeader
      date={date}
      today={today}
      view={view}
      onViewChange={setView}
      onMonthPress={() => setOpenSheet('month')}>
      <WeekStrip
        dates={weekDates}
        days={days}
        today={today}
        selectedDate={view === 'day' ? date : undefined}
        onSelect={newDate => {
          selectDate(newDate);
          setView('day');
        }}
        onSwipe={direction => selectDate(addDays(date, direction * 7))}
      />
    </CalendarHeader>
  );
  const floatingButtons = (
    <Row gap="md">
      {!visibleDates.includes(today) && (
        <Button
          variant="secondary"
          isPinned
          icon="calendar-today"
          label={t('calendar.returnToToday')}
          onPress={() => selectDate(today)}
          style={styles.todayButton}
        />
      )}
      <FloatingButton
        icon="plus"
        label={t('calendar.addTitle')}
        onPress={() => setOpenSheet('add')}
      />
    </Row>
  );

  return (
    <Screen header={header} scrolls={false} floatingButton={floatingButtons}>
      {isOffline && (
        <View style={styles.banner}>
          <OfflineBanner />
        </View>
      )}
      <ScrollView
        ref={scrollRef}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}>
        <QueryState query={{...query, data: days}} skeleton={<GridSkeleton />}>
          {weekDays => (
            <TimeGrid
              days={weekDays.filter(day => visibleDates.includes(day.date))}
              hourRange={getHourRange(weekDays, locations)}
              now={now}
              onSwipe={direction =>
                selectDate(addDays(date, direction * visibleDates.length))
              }
              onSlotPress={(slotDate, time) =>
                navigation.navigate('AppointmentForm', {date: slotDate, time})
              }
              onItemPress={openItem}
              onNowLayout={scrollToNowOnce}
            />
          )}
        </QueryState>
      </ScrollView>
      <MonthSheet
        isVisible={openSheet === 'month'}
        onClose={closeSheet}
        selectedDate={date}
        today={today}
        onSelect={newDate => {
          selectDate(newDate);
          closeSheet();
        }}
      />
      <AddSheet
        date={date}
        isVisible={openSheet === 'add'}
        onClose={closeSheet}
      />
      <BottomSheet
        title={t('calendar.busy')}
        isVisible={openSheet === 'event'}
        onClose={closeSheet}>
        <Text weight="semibold">
          {externalBlock && formatInterval(externalBlock)}
        </Text>
        <Text color="textSecondary">{t('calendar.externalDetails')}</Text>
      </BottomSheet>
    </Screen>
  );
}

const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    banner: {padding: spacing.sm, backgroundColor: colors.card},
    scrollView: {backgroundColor: colors.card},
    content: {paddingTop: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE},
    todayButton: {
      paddingHorizontal: spacing.lg,
      borderRadius: radii.full,
      backgroundColor: colors.card,
    },
  });
