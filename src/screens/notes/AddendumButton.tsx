import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {SoapNoteResponse} from '../../api/generated';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {TextField} from '../../components/forms/TextField';
import {showToast} from '../../components/toasts';
import {useAppDispatch} from '../../store/hooks';
import {downloadRecord} from '../../store/sync/clientRecords';
import {addAddendum} from './noteActions';
import {useAddendumText, type NoteEditor} from './NoteEditor';

/** The text is kept with the draft until the therapist saves or discards it. */
export function AddendumButton({
  note,
  editor,
}: {
  note: SoapNoteResponse;
  editor: NoteEditor;
}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const text = useAddendumText(editor);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isEmpty = text.trim() === '';

  async function saveAddendum() {
    setIsSubmitted(isEmpty);
    if (isEmpty) {
      return;
    }
    await dispatch(addAddendum(note, text));
    setIsOpen(false);
    editor.clearAddendum();
    await dispatch(downloadRecord(note.clientId));
    showToast(t('notes.addendum.done'));
  }

  return (
    <>
      <Button
        fill
        icon="text-box-plus-outline"
        label={t(isEmpty ? 'notes.addendum.add' : 'notes.addendum.continue')}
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
          onChangeText={newText => editor.editAddendum(newText)}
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
