/** Work that the platform starts with no screen. It uses the same session as the app. */
import type {Widget} from './adapters/widget';
import {catchUpEvents} from './push/events';
import type {SessionManager} from './store/SessionManager';
import {pullChanges} from './store/sync/changesFeed';
import {syncPractice} from './store/sync/syncPractice';
import type {AppThunk} from './store/types';
import {updateWidget} from './widget/updateWidget';

/** Shows new events, sends unsent work, and updates the schedule, the widget and the records. */
export async function refreshInBackground(
  sessionManager: SessionManager,
  widget: Widget,
): Promise<void> {
  const store = await restoreStore(sessionManager);
  await store?.dispatch(syncAndFlush);
  // It reads the session again, because the server may just have ended it.
  await redrawWidget(sessionManager, widget);
  // The process is suspended once this resolves, and a new booking's alerts are needed offline.
  await store?.dispatch(pullChanges());
}

/** Rebuilds the widget from what the phone has stored. */
export async function redrawWidget(
  sessionManager: SessionManager,
  widget: Widget,
): Promise<void> {
  const store = await restoreStore(sessionManager);
  if (store) {
    await store.dispatch(updateWidget());
  } else if (sessionManager.getState().status === 'signed_out') {
    await widget.clearData();
  }
}

/** Resolves to null unless a therapist is signed in. */
async function restoreStore(sessionManager: SessionManager) {
  await sessionManager.restoreSession();
  const session = sessionManager.getState();
  return session.status === 'signed_in' ? session.store : null;
}

const syncAndFlush: AppThunk<Promise<void>> = async (
  dispatch,
  _getState,
  {flushStorage},
) => {
  await Promise.all([dispatch(catchUpEvents()), dispatch(syncPractice())]);
  await flushStorage();
};
