import type {Adapters} from '../adapters';
import {selectAppointments} from '../store/selectors';
import {LOCK_TIMEOUT_MS} from '../store/slices/lock';
import type {AppThunk, RootState} from '../store/types';
import {buildTimeline} from './buildTimeline';

export function updateWidget(): AppThunk<Promise<void>> {
  return (_dispatch, getState, {adapters}) => {
    const state = getState();
    const now = adapters.clock.getNow();
    return adapters.widget.setTimeline(
      buildTimeline({
        appointments: selectAppointments(state),
        lastStoredDate: state.schedule.window?.endDate ?? null,
        now,
        namesHiddenFrom: now + getNamesVisibleMs(state, adapters),
      }),
    );
  };
}

/** In the foreground it is the whole timeout, in case the app is killed without backgrounding. */
function getNamesVisibleMs(
  {practice, lock}: RootState,
  {clock, widget}: Adapters,
): number {
  if (!practice.account.lockEnabled) {
    return Infinity;
  }
  if (!lock.isVerified || !widget.redrawsOnSchedule) {
    return 0;
  }
  return lock.backgroundedAtMs === null
    ? LOCK_TIMEOUT_MS
    : lock.backgroundedAtMs + LOCK_TIMEOUT_MS - clock.getElapsedRealtimeMs();
}
