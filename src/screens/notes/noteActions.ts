import {isApiError} from '../../api/errors';
import {api, type SoapNoteResponse} from '../../api/generated';
import {saveDraft} from '../../store/draftActions';
import {
  draftUpdated,
  getNoteContent,
  isDraftUnsent,
  isSameContent,
  type NoteContent,
} from '../../store/slices/drafts';
import {sendDrafts} from '../../store/sync/sendDrafts';
import type {AppThunk} from '../../store/types';
import {MAX_TEXT_LENGTH} from './noteContent';

/** Continues the draft from the server's `note`, with `content` as the decided text. */
export function rebaseDraft(
  note: SoapNoteResponse,
  content: NoteContent = getNoteContent(note),
): AppThunk {
  return dispatch => {
    const {appointmentId} = note;
    dispatch(
      draftUpdated({
        appointmentId,
        content,
        baseNote: note,
        conflictingNote: null,
        unacknowledgedContent: null,
      }),
    );
    dispatch(saveDraft(appointmentId, {}));
  };
}

/** Sends the draft, then signs it. Resolves to false if a conflict or a refusal holds it back. */
export function signDraft(appointmentId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(sendDrafts());
    const draft = getState().drafts.byAppointmentId[appointmentId];
    if (!draft?.baseNote || isDraftUnsent(draft)) {
      return false;
    }
    const {id: noteId, version} = draft.baseNote;
    try {
      const request = api.endpoints.signSoapNote.initiate(
        {noteId, soapNoteSignature: {version}},
        {track: false},
      );
      dispatch(
        draftUpdated({
          appointmentId,
          baseNote: await dispatch(request).unwrap(),
        }),
      );
      return true;
    } catch (error) {
      if (
        !isApiError<{note: SoapNoteResponse}>(error, 'note_conflict') ||
        !error.body
      ) {
        throw error;
      }
      const {note} = error.body;
      dispatch(draftUpdated({appointmentId, conflictingNote: note}));
      if (note.signedAt && isSameContent(note, draft.content)) {
        return true;
      }
      throw error;
    }
  };
}

/** Text over the limit of one addendum, which several fields together can be, becomes several. */
export function addAddendum(
  note: SoapNoteResponse,
  text: string,
): AppThunk<Promise<SoapNoteResponse>> {
  return async dispatch => {
    const characters = Array.from(text.trim());
    let latestNote = note;
    while (characters.length > 0) {
      const newAddendum = {
        text: characters.splice(0, MAX_TEXT_LENGTH).join(''),
      };
      const request = api.endpoints.addAddendum.initiate(
        {noteId: note.id, newAddendum},
        {track: false},
      );
      latestNote = await dispatch(request).unwrap();
    }
    return latestNote;
  };
}
