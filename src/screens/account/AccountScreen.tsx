import {useTranslation} from 'react-i18next';
import {Card, Divider, ListCard} from '../../components/Card';
import {Header} from '../../components/Header';
import {DetailRow, ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Row, Stack} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import type {ScreenProps} from '../../navigation/routes';
import {usePractice} from '../../store/hooks';
import {useSignOut} from './useSignOut';

export function AccountScreen({navigation}: ScreenProps<'Account'>) {
  const {t} = useTranslation();
  const {email, subscriptionStatus} = usePractice().account;
  const signOut = useSignOut();
  return (
    <Screen header={<Header title={t('account.title')} />}>
      <Card>
        <DetailRow label={t('account.signedInAs')} value={email} />
        <Divider />
        <Row>
          <Stack fill>
            <DetailRow
              label={t('account.subscription')}
              value={t('account.subscriptionNote')}
            />
          </Stack>
          <StatusChip
            tone={subscriptionStatus === 'active' ? 'success' : 'warning'}
            label={t(`account.subscriptionStatuses.${subscriptionStatus}`)}
          />
        </Row>
      </Card>
      <ListCard>
        <ListRow
          needsConnection
          icon="key-outline"
          title={t('account.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          needsConnection
          icon="folder-download-outline"
          title={t('account.export.title')}
          subtitle={t('account.export.detail')}
          onPress={() => navigation.navigate('ExportPractice')}
        />
        <ListRow
          icon="logout"
          title={t('account.signOut.action')}
          trailing={null}
          onPress={signOut}
        />
      </ListCard>
      <ListCard>
        <ListRow
          needsConnection
          isDestructive
          icon="trash-can-outline"
          title={t('account.delete.title')}
          subtitle={t('account.delete.detail')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </Screen>
  );
}
