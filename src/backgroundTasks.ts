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
  await sessionManager.restoreSession();
  const session = sessionManager.getState();
  if (session.status === 'signed_in') {
    await session.store.dispatch(syncAndFlush);
  }
  // It reads the session again, because the server may just have ended it.
  await redrawWidget(sessionManager, widget);
  if (session.status === 'signed_in') {
    // The process is suspended once this resolves, and a new booking's alerts are needed offline.
    await session.store.dispatch(pullChanges());
  }
}

/** Rebuilds the widget from what the phone has stored. */
export async function redrawWidget(
  sessionManager: SessionManager,
  widget: Widget,
): Promise<void> {
  await sessionManager.restoreSession();
  const session = sessionManager.getState();
  if (session.status === 'signed_in') {
    await session.store.dispatch(updateWidget());
  } else if (session.status === 'signed_out') {
    await widget.clearData();
  }
}

const syncAndFlush: AppThunk<Promise<void>> = async (
  dispatch,
  _getState,
  {flushStorage},
) => {
  await Promise.all([dispatch(catchUpEvents()), dispatch(syncPractice())]);
  await flushStorage();
};
