import {useTranslation} from 'react-i18next';
import {useUpdateAccountMutation} from '../../api/generated';
import {ListCard, SectionTitle} from '../../components/Card';
import {Footnote} from '../../components/Footnote';
import {Header} from '../../components/Header';
import {ListRow, SwitchRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {StatusChip} from '../../components/StatusChip';
import {useAdapters} from '../../context/AdaptersContext';
import {usePractice} from '../../store/hooks';
import {usePermission} from './usePermission';

export function NotificationSettingsScreen() {
  const {t} = useTranslation();
  const {account} = usePractice();
  const [updateAccount] = useUpdateAccountMutation();
  return (
    <Screen header={<Header title={t('notifications.settings.label')} />}>
      <SectionTitle>{t('notifications.settings.forYou')}</SectionTitle>
      <ListCard>
        <PermissionRow />
        <SwitchRow
          icon="email-outline"
          title={t('notifications.settings.emails')}
          subtitle={t('notifications.settings.emailsDetail', {
            email: account.email,
          })}
          needsConnection
          value={account.activityEmailsEnabled}
          onChange={activityEmailsEnabled =>
            updateAccount({activityEmailsEnabled}).unwrap()
          }
        />
      </ListCard>
      <Footnote>{t('notifications.settings.delayNote')}</Footnote>
      {account.lockEnabled && (
        <Footnote>{t('notifications.settings.lockNote')}</Footnote>
      )}

      <SectionTitle>{t('notifications.settings.forClients')}</SectionTitle>
      <ListCard>
        <SwitchRow
          icon="clock-outline"
          title={t('notifications.settings.reminders')}
          subtitle={t('notifications.settings.remindersDetail')}
          needsConnection
          value={account.clientRemindersEnabled}
          onChange={clientRemindersEnabled =>
            updateAccount({clientRemindersEnabled}).unwrap()
          }
        />
      </ListCard>
      <Footnote>{t('notifications.settings.clientsNote')}</Footnote>
    </Screen>
  );
}

function PermissionRow() {
  const {t} = useTranslation();
  const {links} = useAdapters();
  const {permission, requestPermission} = usePermission();
  const isGranted = permission === 'granted';
  return (
    <ListRow
      icon={permission === 'denied' ? 'bell-off-outline' : 'bell-outline'}
      title={t('notifications.settings.phone')}
      subtitle={
        permission &&
        t(`notifications.settings.permissionDetails.${permission}`)
      }
      trailing={
        permission && (
          <StatusChip
            tone={isGranted ? 'success' : 'warning'}
            label={t(`notifications.settings.${isGranted ? 'on' : 'off'}`)}
          />
        )
      }
      onPress={() =>
        permission === 'undetermined'
          ? requestPermission()
          : links.openAppSettings()
      }
    />
  );
}
