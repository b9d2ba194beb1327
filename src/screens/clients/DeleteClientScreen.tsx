import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  useDeleteClientMutation,
  useGetClientDeletionSummaryQuery,
  type ClientDeletionSummary,
  type ClientRecord,
} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, ListCard, SectionTitle} from '../../components/Card';
import {useConfirm} from '../../components/ConfirmDialog';
import {Header} from '../../components/Header';
import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {showToast} from '../../components/toasts';
import {useAdapters} from '../../context/AdaptersContext';
import {closeScreen} from '../../utils/closeScreen';
import type {ScreenProps} from '../../navigation/routes';
import {formatDate, getLocalDate} from '../../utils/dates';
import {RecordGate} from './RecordGate';
import {createResetToClientsAction} from './resetToClients';
import {useRecordActions} from './useRecordActions';

const COUNTED_PARTS = [
  ['appointmentCount', 'calendar-outline'],
  ['soapNoteCount', 'note-text-outline'],
  ['intakeFormCount', 'clipboard-text-outline'],
  ['alertCount', 'alert-outline'],
  ['paymentCount', 'currency-gbp'],
  ['fileCount', 'paperclip'],
] as const;

export function DeleteClientScreen({route}: ScreenProps<'DeleteClient'>) {
  const {t} = useTranslation();
  return (
    <RecordGate
      clientId={route.params.clientId}
      title={t('clients.deletion.title')}>
      {record => <DeletionReview record={record} />}
    </RecordGate>
  );
}

function DeletionReview({record}: {record: ClientRecord}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {id, name} = record.client;
  const summaryQuery = useGetClientDeletionSummaryQuery(id);
  const [deleteClient] = useDeleteClientMutation();

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('clients.deletion.confirmTitle', {name}),
      message: t('clients.deletion.confirmMessage'),
      confirmLabel: t('clients.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteClient(id).unwrap();
      navigation.dispatch(createResetToClientsAction());
      showToast(t('clients.deletion.deleted'));
    }
  }

  return (
    <Screen
      header={<Header title={t('clients.deletion.title')} subtitle={name} />}
      footer={
        <Button
          fill
          needsConnection
          variant="danger"
          icon="trash-can-outline"
          label={t('clients.actions.delete')}
          disabled={!summaryQuery.data}
          onPress={confirmAndDelete}
        />
      }>
      <QueryState query={summaryQuery}>
        {summary => (
          <>
            <RetentionBanner summary={summary} />
            <DeletedParts summary={summary} />
            <Alternatives record={record} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function RetentionBanner({summary}: {summary: ClientDeletionSummary}) {
  const {t} = useTranslation();
  const {clock} = useAdapters();
  const {retentionEndDate, lastTreatmentDate, wasTreatedAsChild} = summary;
  if (!retentionEndDate || !lastTreatmentDate) {
    return (
      <Banner tone="neutral" message={t('clients.deletion.neverTreated')} />
    );
  }
  const hasEnded = retentionEndDate < getLocalDate(clock.getNow());
  return (
    <Banner
      tone={hasEnded ? 'neutral' : 'warning'}
      icon="calendar-lock-outline"
      title={t(
        `clients.deletion.${hasEnded ? 'retentionEnded' : 'keepUntil'}`,
        {
          date: formatDate(retentionEndDate),
        },
      )}
      message={
        wasTreatedAsChild
          ? t('clients.deletion.childRule')
          : t('clients.deletion.adultRule', {
              date: formatDate(lastTreatmentDate),
            })
      }
    />
  );
}

function DeletedParts({summary}: {summary: ClientDeletionSummary}) {
  const {t} = useTranslation();
  const renderPart = (icon: IconName, label: string) => (
    <Row key={icon} gap="md">
      <Icon name={icon} size={20} />
      <Stack fill>
        <Text>{label}</Text>
      </Stack>
    </Row>
  );
  return (
    <Card title={t('clients.deletion.listTitle')}>
      {renderPart('account-outline', t('clients.deletion.details'))}
      {COUNTED_PARTS.filter(([part]) => summary[part] > 0).map(([part, icon]) =>
        renderPart(icon, t(`clients.deletion.${part}`, {count: summary[part]})),
      )}
      {summary.upcomingAppointmentCount > 0 && (
        <Banner
          tone="warning"
          message={t('clients.deletion.upcoming', {
            count: summary.upcomingAppointmentCount,
          })}
        />
      )}
    </Card>
  );
}

function Alternatives({record}: {record: ClientRecord}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {exportRecord, archiveClient} = useRecordActions(record);

  async function archiveAndLeave() {
    if (await archiveClient()) {
      closeScreen(navigation);
    }
  }

  return (
    <>
      <SectionTitle>{t('clients.deletion.alternatives')}</SectionTitle>
      <ListCard>
        <ListRow
          needsConnection
          icon="file-export-outline"
          title={t('clients.actions.export')}
          subtitle={t('clients.actions.exportHint')}
          onPress={exportRecord}
        />
        {!record.client.archivedAt && (
          <ListRow
            needsConnection
            icon="archive-outline"
            title={t('clients.deletion.archiveInstead')}
            subtitle={t('clients.actions.archiveHint')}
            onPress={archiveAndLeave}
          />
        )}
      </ListCard>
    </>
  );
}
