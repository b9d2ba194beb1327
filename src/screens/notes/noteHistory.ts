import type {ClientRecord, SoapNoteResponse} from '../../api/generated';
import type {Draft} from '../../store/slices/drafts';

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
