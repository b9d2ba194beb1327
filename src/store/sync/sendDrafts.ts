import {isApiError, isRefusal, isUnreachableError} from '../../api/errors';
import type {SoapNoteResponse} from '../../api/generated';
import type {SendRequest} from '../../api/http';
import {
  draftUpdated,
  isDraftUnsent,
  isSameContent,
  listDrafts,
  type Draft,
  type NoteContent,
} from '../slices/drafts';
import type {AppThunk} from '../types';

/** Saves every unsent draft as its unsigned note. Rejects if the server gives no decision. */
export function sendDrafts(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {runSerially}) => runSerially(sendAllDrafts);
}

const sendAllDrafts: AppThunk<Promise<void>> = async (dispatch, getState) => {
  const serverErrors: unknown[] = [];
  for (const {appointmentId} of listDrafts(getState().drafts)) {
    try {
      await dispatch(sendDraft(appointmentId));
    } catch (error) {
      if (isUnreachableError(error)) {
        throw error;
      }
      // A draft that the server keeps failing must not hold up the others.
      serverErrors.push(error);
    }
  }
  if (serverErrors.length > 0) {
    throw serverErrors[0];
  }
};

/** Saves until the server has the latest edit, or until a conflict or a refusal. */
function sendDraft(appointmentId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {sendRequest}) => {
    const getDraft = () => getState().drafts.byAppointmentId[appointmentId];
    for (
      let draft = getDraft();
      draft && isSendable(draft);
      draft = getDraft()
    ) {
      const content = draft.unacknowledgedContent ?? draft.content;
      dispatch(draftUpdated({appointmentId, unacknowledgedContent: content}));
      const outcome = await saveContent(sendRequest, draft, content);
      // The refusal of an earlier edit does not apply to a later one.
      if (!isSameContent(content, getDraft()?.content ?? null)) {
        delete outcome.refusalMessage;
      }
      dispatch(
        draftUpdated({appointmentId, unacknowledgedContent: null, ...outcome}),
      );
    }
  };
}

function isSendable(draft: Draft): boolean {
  return (
    isDraftUnsent(draft) && !draft.conflictingNote && !draft.refusalMessage
  );
}

async function saveContent(
  sendRequest: SendRequest,
  {appointmentId, baseNote}: Draft,
  content: NoteContent,
): Promise<Partial<Draft>> {
  const request = baseNote
    ? {
        method: 'PATCH',
        url: `/soap-notes/${baseNote.id}`,
        data: {...content, version: baseNote.version},
      }
    : {method: 'POST', url: '/soap-notes', data: {...content, appointmentId}};
  try {
    // The server may tidy the text. The base keeps what was sent, so the draft counts as saved.
    return {
      baseNote: {...(await sendRequest<SoapNoteResponse>(request)), ...content},
    };
  } catch (error) {
    if (
      isApiError<{note: SoapNoteResponse}>(error, 'note_conflict') &&
      error.body
    ) {
      const {note} = error.body;
      // Equal content means that an earlier save arrived and only its response was lost.
      return isSameContent(note, content)
        ? {baseNote: note}
        : {conflictingNote: note};
    }
    if (isRefusal(error)) {
      return {refusalMessage: error.message};
    }
    throw error;
  }
}
