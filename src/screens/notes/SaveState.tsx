import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {MAX_PINNED_TEXT_SCALE, Text} from '../../components/Text';
import {useAppSelector} from '../../store/hooks';
import {isDraftUnsent} from '../../store/slices/drafts';
import type {NoteEditor} from './NoteEditor';

const ICONS = {
  saving: 'dots-horizontal',
  saved: 'cloud-check-outline',
  savedOnPhone: 'cellphone-check',
  notSaved: 'alert-outline',
} as const;

/** Where the draft's content is; null until there is any. */
function useStoredState({appointmentId}: NoteEditor) {
  return useAppSelector(({drafts, status}) => {
    const draft = drafts.byAppointmentId[appointmentId];
    if (draft && isDraftUnsent(draft)) {
      return status.hasWriteFailed ? 'notSaved' : 'savedOnPhone';
    }
    return draft?.baseNote ? 'saved' : null;
  });
}

export function SaveIndicator({editor}: {editor: NoteEditor}) {
  const {t} = useTranslation();
  const hasPendingChanges = useSyncExternalStore(editor.subscribe, () =>
    editor.hasPendingChanges(),
  );
  const storedState = useStoredState(editor);
  const state = hasPendingChanges ? 'saving' : storedState;
  return (
    state && (
      <Row gap="xs" style={styles.indicator}>
        <Icon name={ICONS[state]} size={18} color="onHeader" />
        <Text
          variant="caption"
          color="onHeader"
          maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
          style={styles.label}>
          {t(`notes.saveState.${state}`)}
        </Text>
      </Row>
    )
  );
}

export function SaveFailureBanner({editor}: {editor: NoteEditor}) {
  const {t} = useTranslation();
  const storedState = useStoredState(editor);
  const refusalMessage = useAppSelector(
    state => state.drafts.byAppointmentId[editor.appointmentId]?.refusalMessage,
  );
  if (storedState === 'notSaved') {
    return (
      <Banner
        tone="error"
        title={t('notes.writeFailed.title')}
        message={t('notes.writeFailed.message')}
      />
    );
  }
  return refusalMessage ? (
    <Banner tone="error" title={t('notes.refused')} message={refusalMessage} />
  ) : null;
}

const styles = StyleSheet.create({
  indicator: {maxWidth: '45%'},
  label: {flexShrink: 1},
});
