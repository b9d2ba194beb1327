import {useTranslation} from 'react-i18next';
import type {SoapNoteResponse} from '../../api/generated';
import {useConfirm} from '../../components/ConfirmDialog';
import {useAppDispatch} from '../../store/hooks';
import {rebaseDraft} from './noteActions';
import type {Versions} from './noteContent';

/** Returns a function that resolves a conflict with one version, once discarding the other is confirmed. */
export function useKeepVersion(note: SoapNoteResponse, versions: Versions) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return async (keptVersion: 'local' | 'remote') => {
    const isConfirmed = await confirm({
      title: t(
        keptVersion === 'local'
          ? 'notes.conflict.discardRemote'
          : 'notes.conflict.discardLocal',
      ),
      message: t('notes.conflict.irreversible'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(rebaseDraft(note, versions[keptVersion]));
    }
  };
}
