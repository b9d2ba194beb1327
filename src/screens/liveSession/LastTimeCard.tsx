import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import type {Visit} from '../../store/queries';
import {formatDayMonth} from '../../utils/dates';
import {useEarlierNotes} from '../notes/useEarlierNotes';

export function LastTimeCard({visit}: {visit: Visit}) {
  const {t} = useTranslation();
  const lastVisit = useEarlierNotes(visit).at(0);
  if (!lastVisit) {
    return null;
  }
  const {painScore, plan} = lastVisit.note;
  const details = [
    formatDayMonth(lastVisit.appointment.start),
    painScore !== null && t('liveSession.pain', {score: painScore}),
  ];
  return (
    <Card
      title={t('liveSession.lastTime')}
      accessory={
        <Text variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      }>
      <Text variant="label" color="textSecondary">
        {plan || t('liveSession.noPlan')}
      </Text>
    </Card>
  );
}
