import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/ConfirmDialog';
import {useSessionManager} from '../../context/SessionContext';
import {useAppStore} from '../../store/hooks';
import {isDraftUnsent, listDrafts} from '../../store/slices/drafts';

export function useSignOut(): () => Promise<void> {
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
