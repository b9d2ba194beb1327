import {original, type Draft, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

/** A reducer whose unchanged parts keep their identity, so a sync re-renders only what changed. */
export function replaceState<State>(
  state: Draft<State>,
  action: PayloadAction<State>,
): State {
  return copyWithStructuralSharing(original(state), action.payload);
}

/** Returns `state` with `changes` applied. Unchanged parts keep their identity here too. */
export function mergeChanges<State extends object>(
  state: Draft<State>,
  changes: Partial<State>,
): State {
  const previousState = original(state);
  return copyWithStructuralSharing(previousState, {
    ...previousState,
    ...changes,
  } as State);
}
