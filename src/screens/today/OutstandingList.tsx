import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentResponse} from '../../api/generated';
import {Button} from '../../components/Button';
import {SectionTitle} from '../../components/Card';
import {Text} from '../../components/Text';
import {useAppSelector} from '../../store/hooks';
import {AppointmentCard} from './AppointmentCard';

const COLLAPSED_COUNT = 3;

/** Visits from other days that still need an outcome, a note or a payment, latest first. */
export function OutstandingList({
  appointments,
}: {
  appointments: AppointmentResponse[];
}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const omittedCount = useAppSelector(
    state => state.schedule.omittedOutstandingCount,
  );
  if (appointments.length === 0) {
    return null;
  }
  const shownAppointments = [...appointments]
    .reverse()
    .slice(0, isExpanded ? undefined : COLLAPSED_COUNT);
  return (
    <>
      <SectionTitle>{t('today.outstanding.title')}</SectionTitle>
      {shownAppointments.map(appointment => (
        <AppointmentCard
          key={appointment.id}
          appointment={appointment}
          showsDate
        />
      ))}
      {shownAppointments.length < appointments.length && (
        <Button
          variant="text"
          label={t('today.outstanding.showAll', {count: appointments.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && omittedCount > 0 && (
        <Text variant="label" color="textSecondary" align="center">
          {t('today.outstanding.more', {count: omittedCount})}
        </Text>
      )}
    </>
  );
}
