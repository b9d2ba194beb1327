import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClientRecord} from '../../../api/generated';
import {Button} from '../../../components/Button';
import {SectionTitle} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {useNow} from '../../../context/useNow';
import {PainChart} from './PainChart';
import {VisitCard} from './VisitCard';
import {isUpcoming, listPainScores} from './visits';

/** As many as fit on the screen. The others follow once it has been drawn. */
const FIRST_FRAME_VISIT_COUNT = 3;
const INITIAL_VISIT_COUNT = 6;
const VISITS_PER_PAGE = 20;

export function VisitsTab({record}: {record: ClientRecord}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIT_COUNT);
  const renderedCount = useDeferredValue(visibleCount, FIRST_FRAME_VISIT_COUNT);
  const {client, appointments} = record;

  if (appointments.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('clients.visits.emptyTitle')}
        message={t('clients.visits.emptyMessage')}>
        <Button
          needsConnection
          variant="secondary"
          label={t('clients.visits.book')}
          onPress={() =>
            navigation.navigate('AppointmentForm', {clientId: client.id})
          }
        />
      </EmptyState>
    );
  }

  const upcoming = appointments.filter(item => isUpcoming(item, now)).reverse();
  const past = appointments.filter(item => !isUpcoming(item, now));
  const noShowCount = past.filter(({status}) => status === 'no_show').length;
  const lateCount = past.filter(item => item.lateCancellation).length;
  const historyTitle = [
    t('clients.visits.past'),
    noShowCount > 0 && t('clients.visits.noShows', {count: noShowCount}),
    lateCount > 0 && t('clients.visits.lateCancellations', {count: lateCount}),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <PainChart scores={listPainScores(record)} />
      {upcoming.length > 0 && (
        <SectionTitle>{t('clients.visits.upcoming')}</SectionTitle>
      )}
      {upcoming.map(appointment => (
        <VisitCard key={appointment.id} appointment={appointment} />
      ))}
      {past.length > 0 && <SectionTitle>{historyTitle}</SectionTitle>}
      {past.slice(0, renderedCount).map(appointment => (
        <VisitCard key={appointment.id} appointment={appointment} />
      ))}
      {past.length > visibleCount && (
        <Button
          variant="text"
          label={t('clients.visits.showMore')}
          onPress={() => setVisibleCount(visibleCount + VISITS_PER_PAGE)}
        />
      )}
    </>
  );
}
