import {
  draftsRemoved,
  draftUpdated,
  isDraftUnsent,
  listDrafts,
} from '../slices/drafts';
import {refusalDismissed} from '../slices/queue';
import type {AppThunk, RootState} from '../types';

/**
 * Removes a deleted client's unfinished addenda, and work refused after the feed's deletion.
 * `initialState` is from before the completed pull, so the directory is later than all its work.
 */
export function removeOrphanedWork(initialState: RootState): AppThunk {
  return (dispatch, getState) => {
    const {directory, drafts} = getState();
    const isOrphaned = ({clientId}: {clientId: string}) =>
      !directory.pages?.some(page => page.some(({id}) => id === clientId));

    const orphanedDrafts = listDrafts(initialState.drafts).filter(
      draft =>
        drafts.byAppointmentId[draft.appointmentId] === draft &&
        isOrphaned(draft),
    );
    for (const draft of orphanedDrafts) {
      const {appointmentId, refusalMessage, conflictingNote} = draft;
      if (refusalMessage !== null || !isDraftUnsent(draft)) {
        dispatch(draftsRemoved([appointmentId]));
      } else if (conflictingNote) {
        // Sending it again tells a deletion, which is refused, from a merge, which conflicts again.
        dispatch(draftUpdated({appointmentId, conflictingNote: null}));
      }
    }
    initialState.queue.refused
      .filter(isOrphaned)
      .forEach(action => dispatch(refusalDismissed(action.id)));
  };
}
