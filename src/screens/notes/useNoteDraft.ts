import {useNavigation} from '@react-navigation/native';
import {useEffect, useLayoutEffect, useMemo} from 'react';
import {useAdapters} from '../../context/AdaptersContext';
import {useSessionManager} from '../../context/SessionContext';
import {useAppSelector, useAppStore} from '../../store/hooks';
import type {Visit} from '../../store/queries';
import {draftOpened} from '../../store/slices/drafts';
import {syncPractice} from '../../store/sync/syncPractice';
import type {AppDispatch} from '../../store/types';
import {NoteEditor} from './NoteEditor';
import {findLatestNote} from './noteHistory';

/** Opens the visit's draft, follows the server's note, and saves on leaving and on backgrounding. */
export function useNoteDraft({appointment, record}: Visit) {
  const store = useAppStore();
  const dispatch = store.dispatch as AppDispatch;
  const navigation = useNavigation();
  const {appState} = useAdapters();
  const sessionManager = useSessionManager();
  const editor = useMemo(
    () => new NoteEditor({...store, dispatch}, appointment.id),
    [store, dispatch, appointment.id],
  );
  const draft = useAppSelector(
    state => state.drafts.byAppointmentId[appointment.id],
  );
  const note = findLatestNote(appointment.id, record, draft);
  const isDraftOutdated =
    !draft || (note?.version ?? 0) > (draft.baseNote?.version ?? 0);

  useLayoutEffect(() => {
    if (isDraftOutdated) {
      // Saving first ties pending edits to the version that they were made on, so they conflict
      // with the later note instead of overwriting it.
      editor.save();
      dispatch(draftOpened({appointment, note}));
    }
  }, [dispatch, editor, appointment, note, isDraftOutdated]);

  useEffect(() => {
    const saveEdits = () => editor.save();
    const subscriptions = [
      appState.subscribe(saveEdits),
      // An ending session closes its storage without waiting for this screen to unmount.
      sessionManager.subscribe(saveEdits),
      navigation.addListener('blur', saveEdits),
      navigation.addListener('beforeRemove', () => {
        saveEdits();
        dispatch(syncPractice());
      }),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      saveEdits();
    };
  }, [appState, dispatch, editor, navigation, sessionManager]);

  return {editor, draft, note};
}
