import {isApiError, isRefusal} from '../../api/errors';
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
import type {AppThunk, RootState} from '../types';

/** Saves every unsent draft as its unsigned note. Rejects if the server gives no decision. */
export function sendDrafts(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {runSerially}) => runSerially(sendAllDrafts);
}

const sendAllDrafts: AppThunk<Promise<void>> = async (
  dispatch,
  getState,
  {sendRequest},
) => {
  for (
    let draft = findSendableDraft(getState());
    draft;
    draft = findSendableDraft(getState())
  ) {
    const {appointmentId} = draft;
    const content = draft.unacknowledgedContent ?? draft.content;
    dispatch(draftUpdated({appointmentId, unacknowledgedContent: content}));
    const outcome = await saveContent(sendRequest, draft, content);
    dispatch(
      draftUpdated({appointmentId, unacknowledgedContent: null, ...outcome}),
    );
  }
};

function findSendableDraft(state: RootState): Draft | undefined {
  return listDrafts(state.drafts).find(
    draft =>
      isDraftUnsent(draft) && !draft.conflictingNote && !draft.refusalMessage,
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
