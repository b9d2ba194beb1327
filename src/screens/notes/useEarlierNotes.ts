import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import type {AppointmentResponse} from '../../api/generated';
import {useAppSelector} from '../../store/hooks';
import type {Visit} from '../../store/queries';
import {isDraftUnsent, type NoteContent} from '../../store/slices/drafts';
import {compareByStart} from '../../utils/appointments';
import {findLatestNote} from './noteHistory';

export interface VisitNote {
  appointment: AppointmentResponse;
  note: NoteContent;
}

/** The notes of the client's earlier visits, latest first, including text that is still unsent. */
export function useEarlierNotes({
  appointment: current,
  record,
}: Visit): VisitNote[] {
  const appointments = useMemo(
    () =>
      (record?.appointments ?? [])
        .filter(appointment => compareByStart(appointment, current) < 0)
        .sort((first, second) => compareByStart(second, first)),
    [record, current],
  );
  // Only these visits' drafts, so that an autosave of the current note re-renders nothing.
  const drafts = useAppSelector(
    state => appointments.map(({id}) => state.drafts.byAppointmentId[id]),
    shallowEqual,
  );
  return useMemo(
    () =>
      appointments.flatMap((appointment, index) => {
        const draft = drafts[index];
        const note =
          draft && isDraftUnsent(draft)
            ? draft.content
            : findLatestNote(appointment.id, record, draft);
        return note ? [{appointment, note}] : [];
      }),
    [appointments, drafts, record],
  );
}
