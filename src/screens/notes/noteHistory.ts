import type {
  AppointmentResponse,
  ClientRecord,
  SoapNoteResponse,
} from '../../api/generated';
import type {Draft} from '../../store/slices/drafts';
import {compareByStart} from '../../utils/appointments';

export interface VisitNote {
  appointment: AppointmentResponse;
  note: SoapNoteResponse;
}

/** The latest version of a visit's note that the phone has received from the server. */
export function findLatestNote(
  appointmentId: string,
  record: ClientRecord | undefined,
  draft: Draft | undefined,
): SoapNoteResponse | null {
  const recordNote = record?.soapNotes.find(
    note => note.appointmentId === appointmentId,
  );
  return [
    recordNote,
    draft?.conflictingNote,
    draft?.baseNote,
  ].reduce<SoapNoteResponse | null>(
    (latest, note) =>
      note && note.version > (latest?.version ?? 0) ? note : latest,
    null,
  );
}

/** The notes of the visits before `current`, latest first. */
export function listEarlierNotes(
  record: ClientRecord | undefined,
  current: AppointmentResponse,
): VisitNote[] {
  const notesByVisitId = new Map(
    record?.soapNotes.map(note => [note.appointmentId, note]),
  );
  return (record?.appointments ?? [])
    .filter(appointment => compareByStart(appointment, current) < 0)
    .sort((first, second) => compareByStart(second, first))
    .flatMap(appointment => {
      const note = notesByVisitId.get(appointment.id);
      return note ? [{appointment, note}] : [];
    });
}
