import {useTranslation} from 'react-i18next';
import {TextField} from '../../components/forms/TextField';
import type {Visit} from '../../store/queries';
import {useNoteField} from '../notes/NoteEditor';
import {useNoteDraft} from '../notes/useNoteDraft';

/** Edits the draft's Objective field, so that a jotted line is autosaved like any other text. */
export function JotField({visit}: {visit: Visit}) {
  const {t} = useTranslation();
  const {editor, note} = useNoteDraft(visit);
  const text = useNoteField(editor, 'objective');
  if (note?.signedAt) {
    return null;
  }
  return (
    <TextField
      multiline
      hidesLabel
      icon="pencil-outline"
      label={t('liveSession.jotLabel')}
      placeholder={t('liveSession.jotPlaceholder')}
      hint={text ? t('liveSession.jotHint') : undefined}
      value={text}
      onChangeText={objective => editor.edit({objective})}
    />
  );
}
