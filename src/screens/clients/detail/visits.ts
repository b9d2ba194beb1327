import type {AppointmentResponse, ClientRecord} from '../../../api/generated';

export function isUpcoming(
  {status, end}: AppointmentResponse,
  now: number,
): boolean {
  return (
    status === 'in_session' || (status === 'booked' && Date.parse(end) > now)
  );
}

export function countVisits({appointments}: ClientRecord): number {
  return appointments.filter(({status}) => status === 'completed').length;
}

export interface PainScore {
  visitStart: string;
  before: number;
  after: number | null;
}

/** The scores of the visits that have one, oldest first. */
export function listPainScores(record: ClientRecord): PainScore[] {
  const notesByAppointmentId = new Map(
    record.soapNotes.map(note => [note.appointmentId, note]),
  );
  return record.appointments
    .flatMap(({id, start}) => {
      const note = notesByAppointmentId.get(id);
      return !note || note.painScore === null
        ? []
        : {
            visitStart: start,
            before: note.painScore,
            after: note.painScoreAfter,
          };
    })
    .reverse();
}
