/**
 * Keeps drafts and refused actions in step with the changes feed. `initialState` is the state from
 * before a completed pull, so the stored records are later than all the work in it.
 */
import type {ChangedClient} from '../../api/generated';
import {
  draftsRemoved,
  draftUpdated,
  isDraftRemovable,
  isDraftUnsent,
  listDrafts,
  type Draft,
} from '../slices/drafts';
import {refusalDismissed} from '../slices/queue';
import type {AppThunk, RootState} from '../types';

/** Points each draft at the client who now has its visit, which a merge changes. */
export function reassignMergedDrafts(changes: ChangedClient[]): AppThunk {
  return (dispatch, getState) => {
    const {byAppointmentId} = getState().drafts;
    const visits = changes.flatMap(({record}) => record?.appointments ?? []);
    for (const {id: appointmentId, clientId, clientName} of visits) {
      const draft = byAppointmentId[appointmentId];
      if (draft && draft.clientId !== clientId) {
        dispatch(draftUpdated({appointmentId, clientId, clientName}));
      }
    }
  };
}

/** Removes the work of deleted clients. Unsent text stays until the server has refused it. */
export function removeOrphanedWork(initialState: RootState): AppThunk {
  return (dispatch, getState) => {
    const {pages} = getState().directory;
    const isOrphaned = ({clientId}: {clientId: string}) =>
      !pages?.some(page => page.some(({id}) => id === clientId));

    const drafts = listUnchangedDrafts(initialState, getState());
    for (const draft of drafts.filter(isOrphaned)) {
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

/** Removes the drafts whose notes the stored records now hold. */
export function removeObsoleteDrafts(initialState: RootState): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    // An open record may have an editor that needs its draft.
    const drafts = listUnchangedDrafts(initialState, state).filter(
      draft => isDraftRemovable(draft) && !(draft.clientId in state.records),
    );
    dispatch(draftsRemoved(drafts.map(draft => draft.appointmentId)));
  };
}

function listUnchangedDrafts(
  initialState: RootState,
  state: RootState,
): Draft[] {
  return listDrafts(initialState.drafts).filter(
    draft => state.drafts.byAppointmentId[draft.appointmentId] === draft,
  );
}
