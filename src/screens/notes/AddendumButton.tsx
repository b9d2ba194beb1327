import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {SoapNoteResponse} from '../../api/generated';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {showToast} from '../../components/toasts';
import {useAppDispatch} from '../../store/hooks';
import {downloadRecord} from '../../store/sync/clientRecords';
import {addAddendum} from './noteActions';

/** Closing its sheet keeps the text, and leaving the screen with text asks first. */
export function AddendumButton({note}: {note: SoapNoteResponse}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isEmpty = text.trim() === '';
  useDiscardGuard(!isEmpty);

  async function saveAddendum() {
    setIsSubmitted(isEmpty);
    if (isEmpty) {
      return;
    }
    await dispatch(addAddendum(note, text));
    await dispatch(downloadRecord(note.clientId));
    setText('');
    setIsOpen(false);
    showToast(t('notes.addendum.done'));
  }

  return (
    <>
      <Button
        fill
        icon="text-box-plus-outline"
        label={t('notes.addendum.add')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={t('notes.addendum.add')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}>
        <TextField
          autoFocus
          multiline
          hidesLabel
          label={t('notes.addendum.label')}
          placeholder={t('notes.addendum.placeholder')}
          hint={t('notes.addendum.hint')}
          error={isSubmitted && isEmpty ? t('notes.addendum.empty') : undefined}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <Button
          needsConnection
          label={t('notes.addendum.save')}
          onPress={saveAddendum}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({input: {minHeight: 116}});
