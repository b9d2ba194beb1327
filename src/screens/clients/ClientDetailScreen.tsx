import {useNavigation} from '@react-navigation/native';
import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClientRecord} from '../../api/generated';
import {AlertBanner, listOpenAlerts} from '../../components/AlertBanner';
import {Banner} from '../../components/Banner';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useAction} from '../../components/useAction';
import type {ClientTab, ScreenProps} from '../../navigation/routes';
import {isPaymentDue} from '../../utils/appointments';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/money';
import {ClientIntakeTab} from '../intake/ClientIntakeTab';
import {ClientNotesTab} from '../notes/ClientNotesTab';
import {ClientPaymentsTab} from '../payments/ClientPaymentsTab';
import {ClientHeader} from './detail/ClientHeader';
import {DetailsTab} from './detail/DetailsTab';
import {QuickActions} from './detail/QuickActions';
import {VisitsTab} from './detail/VisitsTab';
import {RecordGate} from './RecordGate';
import {useRecordActions} from './useRecordActions';

const TAB_COMPONENTS: Record<
  ClientTab,
  ComponentType<{record: ClientRecord}>
> = {
  visits: VisitsTab,
  notes: ClientNotesTab,
  intake: ClientIntakeTab,
  payments: ClientPaymentsTab,
  details: DetailsTab,
};
const TABS = Object.keys(TAB_COMPONENTS) as ClientTab[];

export function ClientDetailScreen({
  route,
  navigation,
}: ScreenProps<'ClientDetail'>) {
  const {t} = useTranslation();
  const {clientId, tab = 'visits'} = route.params;
  const TabContent = TAB_COMPONENTS[tab];
  const selectTab = (value: ClientTab) => navigation.setParams({tab: value});

  return (
    <RecordGate clientId={clientId}>
      {(record, refetch) => (
        <Screen
          header={<ClientHeader record={record} />}
          heroCard={<QuickActions client={record.client} />}
          onRefresh={refetch}>
          {!!record.client.archivedAt && (
            <ArchivedBanner
              record={record}
              archivedAt={record.client.archivedAt}
            />
          )}
          <AlertsSummary record={record} />
          <AmountDueBanner
            record={record}
            onPress={() => selectTab('payments')}
          />
          <SegmentedControl
            options={TABS.map(value => ({
              value,
              label: t(`clients.detail.tabs.${value}`),
            }))}
            value={tab}
            onChange={selectTab}
          />
          <TabContent record={record} />
        </Screen>
      )}
    </RecordGate>
  );
}

function ArchivedBanner({
  record,
  archivedAt,
}: {
  record: ClientRecord;
  archivedAt: string;
}) {
  const {t} = useTranslation();
  const {runAction: restoreClient} = useAction(
    useRecordActions(record).restoreClient,
  );
  return (
    <Banner
      tone="neutral"
      icon="archive-outline"
      title={t('clients.archive.archivedOn', {date: formatDate(archivedAt)})}
      message={t('clients.archive.restoreHint')}
      onPress={restoreClient}
    />
  );
}

function AlertsSummary({record}: {record: ClientRecord}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {client, alerts, intakeForms} = record;
  const hasHealthHistory = intakeForms.some(form => form.completedAt);
  const openAlerts = () =>
    navigation.navigate('ClientAlerts', {clientId: client.id});
  return listOpenAlerts(alerts).length > 0 ? (
    <AlertBanner alerts={alerts} onPress={openAlerts} />
  ) : (
    <Banner
      tone={hasHealthHistory ? 'primary' : 'neutral'}
      icon={hasHealthHistory ? 'shield-check-outline' : 'shield-outline'}
      title={t('clients.alerts.none')}
      message={hasHealthHistory ? undefined : t('clients.alerts.noIntake')}
      onPress={openAlerts}
    />
  );
}

function AmountDueBanner({
  record,
  onPress,
}: {
  record: ClientRecord;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const duePence = record.appointments
    .filter(isPaymentDue)
    .reduce((total, {pricePence}) => total + pricePence, 0);
  return (
    duePence > 0 && (
      <Banner
        tone="warning"
        icon="credit-card-outline"
        title={t('common.chips.due', {amount: formatMoney(duePence)})}
        onPress={onPress}
      />
    )
  );
}
