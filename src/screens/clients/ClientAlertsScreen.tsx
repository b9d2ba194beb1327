import {useTranslation} from 'react-i18next';
import type {AlertResponse} from '../../api/generated';
import {listOpenAlerts} from '../../components/AlertBanner';
import {Button} from '../../components/Button';
import {SectionTitle} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {AlertCard} from './alerts/AlertCard';
import {RecordGate} from './RecordGate';

export function ClientAlertsScreen({
  route,
  navigation,
}: ScreenProps<'ClientAlerts'>) {
  const {t} = useTranslation();
  const {clientId} = route.params;
  const title = t('clients.alerts.title');
  const openForm = (alertId?: string) =>
    navigation.navigate('AlertForm', {clientId, alertId});
  const renderCard = (alert: AlertResponse) => (
    <AlertCard key={alert.id} alert={alert} onEdit={() => openForm(alert.id)} />
  );

  return (
    <RecordGate clientId={clientId} title={title}>
      {({client, alerts}, refetch) => {
        const openAlerts = listOpenAlerts(alerts);
        const resolvedAlerts = alerts.filter(alert => alert.resolvedAt);
        return (
          <Screen
            header={<Header title={title} subtitle={client.name} />}
            onRefresh={refetch}
            footer={
              <Button
                fill
                needsConnection
                icon="plus"
                label={t('clients.alerts.add')}
                onPress={() => openForm()}
              />
            }>
            {openAlerts.length === 0 && (
              <EmptyState
                icon="shield-outline"
                title={t('clients.alerts.none')}
                message={t('clients.alerts.noneMessage')}
              />
            )}
            {openAlerts.map(renderCard)}
            {resolvedAlerts.length > 0 && (
              <SectionTitle>{t('clients.alerts.resolvedTitle')}</SectionTitle>
            )}
            {resolvedAlerts.map(renderCard)}
          </Screen>
        );
      }}
    </RecordGate>
  );
}
