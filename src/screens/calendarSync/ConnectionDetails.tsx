import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  useDisconnectCalendarMutation,
  type CalendarConnectionKind,
  type CalendarStatus,
} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Card, Divider, ListCard} from '../../components/Card';
import {useConfirm} from '../../components/ConfirmDialog';
import {Footnote} from '../../components/Footnote';
import {IconCircle} from '../../components/IconCircle';
import {ListRow} from '../../components/ListRow';
import {Row, Stack} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {showToast} from '../../components/toasts';
import {formatDayAndTime} from '../../utils/dates';
import {CalendarDisconnectedBanner} from './CalendarDisconnectedBanner';
import {getCalendarName} from './calendarStatus';

const STATE_TONES = {
  connected: 'success',
  failing: 'warning',
  revoked: 'error',
} as const;

interface ConnectionDetailsProps {
  status: CalendarStatus;
  kind: CalendarConnectionKind;
}

export function ConnectionDetails({status, kind}: ConnectionDetailsProps) {
  const {t} = useTranslation();
  const state = getConnectionState(status);
  return (
    <>
      {state === 'revoked' && <CalendarDisconnectedBanner />}
      {state === 'failing' && (
        <Banner
          tone="warning"
          title={t('calendarSync.status.errorTitle')}
          message={`${status.error} ${t('calendarSync.status.errorNote')}`}
        />
      )}
      <Card>
        <Row gap="md">
          <IconCircle icon="calendar-sync-outline" tone={STATE_TONES[state]} />
          <Stack fill gap="none">
            <Text weight="semibold">{getCalendarName(status)}</Text>
            <Text variant="label" color="textSecondary">
              {[t(`calendarSync.status.${kind}`), status.username]
                .filter(Boolean)
                .join('\n')}
            </Text>
          </Stack>
        </Row>
        <Divider />
        <Row wrap style={styles.syncState}>
          <Text variant="label" color="textSecondary">
            {status.lastSyncAt
              ? t('calendarSync.status.lastSync', {
                  time: formatDayAndTime(status.lastSyncAt),
                })
              : t('calendarSync.status.neverSynced')}
          </Text>
          <StatusChip
            tone={STATE_TONES[state]}
            label={t(`calendarSync.status.${state}`)}
          />
        </Row>
      </Card>
      {status.skippedEventCount > 0 && (
        <Banner
          tone="warning"
          title={t('calendarSync.status.skipped', {
            count: status.skippedEventCount,
          })}
          message={status.warnings.join('\n')}
        />
      )}
      {state !== 'revoked' && (
        <Footnote>{t(`calendarSync.status.notes.${kind}`)}</Footnote>
      )}
      <DisconnectCard
        kind={kind}
        title={t(
          `calendarSync.disconnect.${state === 'revoked' ? 'remove' : 'action'}`,
        )}
      />
    </>
  );
}

function DisconnectCard({
  kind,
  title,
}: {
  kind: CalendarConnectionKind;
  title: string;
}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [disconnectCalendar] = useDisconnectCalendarMutation();

  async function confirmDisconnection() {
    const isConfirmed = await confirm({
      title: t('calendarSync.disconnect.title'),
      message: t(`calendarSync.disconnect.messages.${kind}`),
      confirmLabel: t('calendarSync.disconnect.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await disconnectCalendar().unwrap();
      showToast(t('calendarSync.disconnect.done'));
    }
  }

  return (
    <ListCard>
      <ListRow
        needsConnection
        isDestructive
        icon="link-variant-off"
        title={title}
        trailing={null}
        onPress={confirmDisconnection}
      />
    </ListCard>
  );
}

function getConnectionState({needsReconnect, error}: CalendarStatus) {
  if (needsReconnect) {
    return 'revoked';
  }
  return error ? 'failing' : 'connected';
}

const styles = StyleSheet.create({
  syncState: {justifyContent: 'space-between'},
});
