import {StackActions, useNavigation} from '@react-navigation/native';
import {memo, useRef, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, type ScrollView} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmDialog';
import {DeferredContent} from '../../components/DeferredContent';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toasts';
import {useAdapters} from '../../context/AdaptersContext';
import {useIsOffline} from '../../context/OfflineContext';
import {useAppDispatch} from '../../store/hooks';
import {getVisitIds, type Visit} from '../../store/queries';
import {FilesCard} from '../files/FilesCard';
import {BodyAreasCard} from './BodyAreasCard';
import {LastNoteButton} from './LastNoteButton';
import {getNextScreen} from './nextScreen';
import {signDraft} from './noteActions';
import {hasText, TEXT_FIELDS} from './noteContent';
import type {NoteEditor} from './NoteEditor';
import {NoteHeader} from './NoteHeader';
import {NoteTextCard} from './NoteTextCard';
import {PainCard} from './PainCard';
import {SaveFailureBanner, SaveIndicator} from './SaveState';
import {useEarlierNotes} from './useEarlierNotes';

/** Memoised, so that an autosave re-renders none of the cards. */
export const EditorView = memo(function EditorViewContent({
  visit,
  editor,
}: {
  visit: Visit;
  editor: NoteEditor;
}) {
  const {appointment, record} = visit;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {clock} = useAdapters();
  const isOffline = useIsOffline();
  const scrollRef = useRef<ScrollView>(null);
  const [showsEmptyError, setShowsEmptyError] = useState(false);
  const earlierNotes = useEarlierNotes(visit);
  const lastNote = earlierNotes.find(({note}) => hasText(note));

  const scrollToBanners = () => scrollRef.current?.scrollTo({y: 0});

  function leaveNote() {
    // Both next steps need a connection. Today keeps an unpaid visit in view until there is one.
    const nextScreen = isOffline
      ? null
      : getNextScreen(appointment, clock.getNow());
    navigation.dispatch(
      nextScreen
        ? StackActions.replace(nextScreen, getVisitIds(appointment))
        : StackActions.pop(),
    );
  }

  async function signNote() {
    Keyboard.dismiss();
    if (!hasText(editor.getContent())) {
      setShowsEmptyError(true);
      scrollToBanners();
      return;
    }
    const isConfirmed = await confirm({
      title: t('notes.sign.title'),
      message: t('notes.sign.message'),
      confirmLabel: t('notes.sign.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    editor.save();
    if (!(await dispatch(signDraft(appointment.id)))) {
      scrollToBanners();
      return;
    }
    showToast(t('notes.sign.done'));
    if (navigation.isFocused()) {
      leaveNote();
    }
  }

  return (
    <Screen
      header={
        <NoteHeader visit={visit} actions={<SaveIndicator editor={editor} />} />
      }
      scrollRef={scrollRef}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={t('notes.finishLater')}
            onPress={leaveNote}
          />
          <Button
            fill
            needsConnection
            icon="draw-pen"
            label={t('notes.sign.action')}
            onPress={signNote}
          />
        </>
      }>
      <SaveFailureBanner editor={editor} />
      {showsEmptyError && <EmptyNoteBanner editor={editor} />}
      {lastNote && <LastNoteButton editor={editor} lastNote={lastNote} />}
      {TEXT_FIELDS.map(field => (
        <NoteTextCard key={field} editor={editor} field={field} />
      ))}
      <DeferredContent>
        <BodyAreasCard editor={editor} />
        <PainCard
          editor={editor}
          lastNote={
            earlierNotes.find(({note}) => note.painScore !== null)?.note
          }
        />
        {record && <FilesCard record={record} appointmentId={appointment.id} />}
      </DeferredContent>
    </Screen>
  );
});

function EmptyNoteBanner({editor}: {editor: NoteEditor}) {
  const {t} = useTranslation();
  const isEmpty = useSyncExternalStore(
    editor.subscribe,
    () => !hasText(editor.getContent()),
  );
  return isEmpty ? (
    <Banner tone="error" message={t('notes.sign.empty')} />
  ) : null;
}
