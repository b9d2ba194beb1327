import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AppointmentResponse, SoapNoteResponse} from '../../api/generated';

export type NoteContent = Pick<
  SoapNoteResponse,
  | 'subjective'
  | 'objective'
  | 'assessment'
  | 'plan'
  | 'bodyAreas'
  | 'painScore'
  | 'painScoreAfter'
>;

export const EMPTY_NOTE_CONTENT: NoteContent = {
  subjective: '',
  objective: '',
  assessment: '',
  plan: '',
  bodyAreas: [],
  painScore: null,
  painScoreAfter: null,
};

export interface Draft {
  appointmentId: string;
  clientId: string;
  clientName: string;
  content: NoteContent;
  /** The server's note that `content` was edited from; null if it has none yet. */
  baseNote: SoapNoteResponse | null;
  /** Content whose save has had no response. It is sent again, unchanged, until it has one. */
  unacknowledgedContent: NoteContent | null;
  /** The server's note, if it was edited or signed elsewhere. Saving waits for a decision. */
  conflictingNote: SoapNoteResponse | null;
  /** Why the server refused `content`. Saving resumes after the next edit. */
  refusalMessage: string | null;
  /** Text for the signed note. An addendum is permanent, so only the therapist sends it. */
  addendumText: string;
}

type DraftAction<Payload = unknown> = PayloadAction<
  {appointmentId: string} & Payload
>;

export function getNoteContent(note: NoteContent | null): NoteContent {
  const {
    subjective,
    objective,
    assessment,
    plan,
    bodyAreas,
    painScore,
    painScoreAfter,
  } = note ?? EMPTY_NOTE_CONTENT;
  return {
    subjective,
    objective,
    assessment,
    plan,
    bodyAreas,
    painScore,
    painScoreAfter,
  };
}

export function isSameContent(
  first: NoteContent | null,
  second: NoteContent | null,
): boolean {
  const serialize = (note: NoteContent | null) => {
    const content = getNoteContent(note);
    return JSON.stringify({
      ...content,
      bodyAreas: [...content.bodyAreas].sort(),
    });
  };
  return serialize(first) === serialize(second);
}

export function isDraftUnsent(draft: Draft): boolean {
  return (
    draft.unacknowledgedContent !== null ||
    !isSameContent(draft.content, draft.baseNote)
  );
}

/** True if removing `draft` would lose no text. */
export function isDraftRemovable(draft: Draft): boolean {
  return !isDraftUnsent(draft) && draft.addendumText.trim() === '';
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {byAppointmentId: {} as Record<string, Draft | undefined>},
  reducers: {
    /** Starts a draft from `note`, unless the phone holds unsent text or a later version. */
    draftOpened(
      {byAppointmentId},
      {
        payload: {appointment, note},
      }: PayloadAction<{
        appointment: AppointmentResponse;
        note: SoapNoteResponse | null;
      }>,
    ) {
      const draft = byAppointmentId[appointment.id];
      if (
        draft &&
        (isDraftUnsent(draft) ||
          (draft.baseNote?.version ?? 0) > (note?.version ?? 0))
      ) {
        return;
      }
      byAppointmentId[appointment.id] = {
        appointmentId: appointment.id,
        clientId: appointment.clientId,
        clientName: appointment.clientName,
        content: getNoteContent(note),
        baseNote: note,
        unacknowledgedContent: null,
        conflictingNote: null,
        refusalMessage: null,
        addendumText: draft?.addendumText ?? '',
      };
    },
    draftEdited(
      {byAppointmentId},
      {payload}: DraftAction<{changes: Partial<NoteContent>}>,
    ) {
      const draft = byAppointmentId[payload.appointmentId];
      if (draft) {
        Object.assign(draft.content, payload.changes);
        draft.refusalMessage = null;
      }
    },
    /** Records the server's copy, a conflict's resolution or the addendum's text. */
    draftUpdated({byAppointmentId}, {payload}: DraftAction<Partial<Draft>>) {
      const draft = byAppointmentId[payload.appointmentId];
      if (draft) {
        Object.assign(draft, payload);
      }
    },
    draftsRemoved({byAppointmentId}, {payload}: PayloadAction<string[]>) {
      payload.forEach(appointmentId => delete byAppointmentId[appointmentId]);
    },
  },
});

export const {draftOpened, draftEdited, draftUpdated, draftsRemoved} =
  draftsSlice.actions;

export function listDrafts(
  state: ReturnType<typeof draftsSlice.reducer>,
): Draft[] {
  return Object.values(state.byAppointmentId).filter(
    draft => draft !== undefined,
  );
}
