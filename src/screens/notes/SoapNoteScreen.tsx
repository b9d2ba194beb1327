import {useTranslation} from 'react-i18next';
import {PendingScreen} from '../../components/PendingScreen';
import type {ScreenProps} from '../../navigation/routes';
import {useVisit, type Visit} from '../../store/queries';
import {ConflictView} from './ConflictView';
import {EditorView} from './EditorView';
import {getVersions} from './noteContent';
import {SignedNoteView} from './SignedNoteView';
import {useNoteDraft} from './useNoteDraft';

export function SoapNoteScreen({route}: ScreenProps<'SoapNote'>) {
  const {t} = useTranslation();
  const query = useVisit(route.params);
  const visit = query.data;
  // A note can be written without the client's record, but a signed one cannot be shown.
  if (visit && (visit.record || visit.appointment.noteState !== 'signed')) {
    return <OpenNote key={visit.appointment.id} visit={visit} />;
  }
  return (
    <PendingScreen
      title={t('notes.title')}
      query={{...query, data: undefined}}
    />
  );
}

function OpenNote({visit}: {visit: Visit}) {
  const {editor, draft, note} = useNoteDraft(visit);
  if (!draft) {
    return null;
  }
  if (note?.signedAt) {
    return (
      <SignedNoteView
        visit={visit}
        note={note}
        signedAt={note.signedAt}
        draft={draft}
        editor={editor}
      />
    );
  }
  if (note && draft.conflictingNote) {
    return (
      <ConflictView
        visit={visit}
        note={note}
        versions={getVersions(draft, note)}
      />
    );
  }
  return <EditorView visit={visit} editor={editor} />;
}
