import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../components/AlertBanner';
import {Banner} from '../../components/Banner';
import type {Visit} from '../../store/queries';

/** The client's alerts or, if their record is not on the phone yet, a warning that some exist. */
export function VisitAlerts({
  visit: {appointment, record},
  onPress,
}: {
  visit: Visit;
  onPress?(): void;
}) {
  const {t} = useTranslation();
  if (record) {
    return <AlertBanner alerts={record.alerts} onPress={onPress} />;
  }
  return (
    appointment.alertCount > 0 && (
      <Banner
        tone="error"
        icon="alert"
        title={t('liveSession.alertsUnavailable', {
          count: appointment.alertCount,
        })}
      />
    )
  );
}
