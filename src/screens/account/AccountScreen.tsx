import {useTranslation} from 'react-i18next';
import {Card, Divider, ListCard} from '../../components/Card';
import {useConfirm} from '../../components/ConfirmDialog';
import {Header} from '../../components/Header';
import {DetailRow, ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Row, Stack} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {useSessionManager} from '../../context/SessionContext';
import type {ScreenProps} from '../../navigation/routes';
import {useAppStore, usePractice} from '../../store/hooks';
import {isDraftUnsent, listDrafts} from '../../store/slices/drafts';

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

function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const sessionManager = useSessionManager();

  return async () => {
    const {drafts, queue} = store.getState();
    const unsentNoteCount = listDrafts(drafts).filter(isDraftUnsent).length;
    const paragraphs = [
      t('account.signOut.message'),
      unsentNoteCount > 0 &&
        t('account.signOut.unsentNotes', {count: unsentNoteCount}),
      queue.pending.length > 0 && t('account.signOut.unsentSessions'),
    ];
    const isConfirmed = await confirm({
      title: t('account.signOut.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('account.signOut.action'),
    });
    if (isConfirmed) {
      await sessionManager.endSession('signed_out');
    }
  };
}
