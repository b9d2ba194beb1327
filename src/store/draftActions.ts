import {isApiError} from '../api/errors';
import {draftEdited, type NoteContent} from './slices/drafts';
import {sendDrafts} from './sync/sendDrafts';
import type {AppThunk} from './types';

/** Saves an edit of an opened draft to the phone, then to the server if it can be reached. */
export function saveDraft(
  appointmentId: string,
  changes: Partial<NoteContent>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {flushStorage}) => {
    dispatch(draftEdited({appointmentId, changes}));
    await flushStorage();
    try {
      await dispatch(sendDrafts());
    } catch (error) {
      // The draft stays unsent, and the next sync sends it.
      if (!isApiError(error)) {
        throw error;
      }
    }
  };
}
