import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {t} from 'i18next';
import {useRef} from 'react';
import {useConfirm} from '../ConfirmDialog';

/** Asks before leaving a form with changes. After saving, call the result, then navigate. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
