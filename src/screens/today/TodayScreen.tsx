import {useTranslation} from 'react-i18next';
import type {AppointmentResponse} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {TabHeader} from '../../components/Header';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {useNow} from '../../context/useNow';
import {useAppDispatch, useAppSelector, usePractice} from '../../store/hooks';
import {selectAppointments} from '../../store/selectors';
import {refreshPractice} from '../../store/sync/syncPractice';
import {isNoteDue, isOverdue, isPaymentDue} from '../../utils/appointments';
import {
  addDays,
  countDaysBetween,
  formatLongDay,
  formatShortDay,
  formatTime,
  formatWeekday,
  getInstant,
  getLocalDate,
  getLocalHour,
} from '../../utils/dates';
import {getFirstName} from '../../utils/names';
import {CalendarDisconnectedBanner} from '../calendarSync/CalendarDisconnectedBanner';
import {BellButton} from '../notifications/BellButton';
import {PermissionBanner} from '../notifications/PermissionBanner';
import {SetupChecklist} from '../settings/SetupChecklist';
import {DayList} from './DayList';
import {OutstandingList} from './OutstandingList';
import {SyncBanners} from './SyncBanners';
import {WellbeingCard} from './WellbeingCard';

export function TodayScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const {account} = usePractice();
  const appointments = useAppSelector(selectAppointments);
  const hasSchedule = useAppSelector(
    state => state.schedule.updatedAt !== null,
  );
  const syncError = useAppSelector(state =>
    hasSchedule ? null : state.status.syncError,
  );
  const day = hasSchedule ? groupAppointments(appointments, now) : undefined;
  const refresh = () => dispatch(refreshPractice());

  return (
    <Screen
      header={
        <TabHeader
          subtitle={formatLongDay(now)}
          title={t(`today.greeting.${getDayPeriod(now)}`, {
            name: getFirstName(account.displayName),
          })}
          actions={<BellButton />}
        />
      }
      heroCard={
        <WellbeingCard
          appointments={day?.today}
          isLoading={!day && !syncError}
        />
      }
      onRefresh={refresh}>
      {account.subscriptionStatus === 'past_due' && (
        <Banner
          tone="warning"
          title={t('today.pastDue.title')}
          message={t('today.pastDue.message')}
        />
      )}
      <SyncBanners />
      <CalendarDisconnectedBanner />
      <PermissionBanner />
      <SetupChecklist />
      <QueryState query={{data: day, error: syncError, refetch: refresh}}>
        {({today, outstanding, nextBooking}) => (
          <>
            {today.length > 0 ? (
              <DayList appointments={today} now={now} />
            ) : (
              <EmptyDay nextBooking={nextBooking} now={now} />
            )}
            <OutstandingList appointments={outstanding} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function EmptyDay({
  nextBooking,
  now,
}: {
  nextBooking?: AppointmentResponse;
  now: number;
}) {
  const {t} = useTranslation();

  function formatDay(start: string) {
    const dayCount = countDaysBetween(now, start);
    if (dayCount === 1) {
      return t('today.empty.tomorrow');
    }
    return dayCount < 7 ? formatWeekday(start) : formatShortDay(start);
  }

  const message = nextBooking
    ? t('today.empty.nextUp', {
        day: formatDay(nextBooking.start),
        time: formatTime(nextBooking.start),
      })
    : t('today.empty.shareHint');
  return (
    <EmptyState
      icon="spa-outline"
      title={t('today.empty.title')}
      message={message}
    />
  );
}

/** The date comes from the phone's clock, so a morning with no signal shows that day's list. */
function groupAppointments(appointments: AppointmentResponse[], now: number) {
  const date = getLocalDate(now);
  const [dayStart, dayEnd] = [date, addDays(date, 1)].map(localDate =>
    Date.parse(getInstant(localDate)),
  );
  const isToday = ({start}: AppointmentResponse) =>
    Date.parse(start) >= dayStart && Date.parse(start) < dayEnd;
  return {
    today: appointments.filter(isToday),
    outstanding: appointments.filter(
      appointment =>
        !isToday(appointment) &&
        (isNoteDue(appointment) ||
          isPaymentDue(appointment) ||
          isOverdue(appointment, now)),
    ),
    nextBooking: appointments.find(
      ({status, start}) => status === 'booked' && Date.parse(start) >= dayEnd,
    ),
  };
}

function getDayPeriod(now: number) {
  const hour = getLocalHour(now);
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}
