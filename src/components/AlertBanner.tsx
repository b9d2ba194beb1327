import {t} from 'i18next';
import type {AlertLevel, AlertResponse} from '../api/generated';
import {useAdapters} from '../context/AdaptersContext';
import {countDaysBetween} from '../utils/dates';
import {Banner} from './Banner';
import {Text} from './Text';

const LEVELS_BY_URGENCY: AlertLevel[] = [
  'postpone',
  'allergy',
  'check_first',
  'adapt',
];
const PREGNANCY_DAY_COUNT = 280;
const LAST_PREGNANCY_WEEK = 42;

export function listOpenAlerts(alerts: AlertResponse[]): AlertResponse[] {
  return LEVELS_BY_URGENCY.flatMap(level =>
    alerts.filter(alert => alert.level === level && !alert.resolvedAt),
  );
}

/** Returns a function that gives an alert's details, led by the current week for a pregnancy. */
export function useAlertDetails(): (
  alert: Pick<AlertResponse, 'dueDate' | 'details'>,
) => string {
  const {clock} = useAdapters();

  function describePregnancy(dueDate: string) {
    const week = Math.floor(
      (PREGNANCY_DAY_COUNT - countDaysBetween(clock.getNow(), dueDate)) / 7,
    );
    return week > LAST_PREGNANCY_WEEK
      ? t('common.alerts.dueDatePassed')
      : t('common.alerts.pregnancyWeeks', {count: Math.max(week, 0)});
  }

  return ({dueDate, details}) =>
    [dueDate && describePregnancy(dueDate), details].filter(Boolean).join(', ');
}

/** The client's unresolved alerts, most urgent first. It renders nothing if there are none. */
export function AlertBanner({
  alerts,
  onPress,
}: {
  alerts: AlertResponse[];
  onPress?(): void;
}) {
  const getDetails = useAlertDetails();
  const openAlerts = listOpenAlerts(alerts);
  if (openAlerts.length === 0) {
    return null;
  }
  return (
    <Banner tone="error" icon="alert" onPress={onPress}>
      {openAlerts.map(alert => (
        <Text key={alert.id} variant="label" color="error">
          <Text variant="label" weight="semibold" color="error">
            {alert.level === 'postpone'
              ? `${t('common.alerts.levels.postpone')}: ${alert.title}`
              : alert.title}
          </Text>
          {getDetails(alert) && ` (${getDetails(alert)})`}
        </Text>
      ))}
    </Banner>
  );
}
