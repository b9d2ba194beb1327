import {isApiError, isUnreachableError, type ApiError} from '../../api/errors';
import {
  addTagTypes,
  api,
  type Practice,
  type Schedule,
  type Today,
} from '../../api/generated';
import {addDays, getLocalDate, parseDate, setTimeZone} from '../../utils/dates';
import {practiceReceived, subscriptionStatusReceived} from '../slices/practice';
import {scheduleReceived} from '../slices/schedule';
import {statusChanged} from '../slices/status';
import type {AppThunk} from '../types';
import {loadDirectory, pullChanges} from './changesFeed';
import {refreshOpenRecords} from './clientRecords';
import {sendQueuedActions} from './sendActions';
import {sendDrafts} from './sendDrafts';

const STORED_PAST_DAY_COUNT = 7;
const STORED_FUTURE_DAY_COUNT = 60;

/**
 * Sends unsent work, then refreshes everything that a screen can show. It never rejects: a failure
 * shows as the offline banner or in `status.syncError`. It runs after every mutation.
 */
export function syncPractice(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {runSerially}) => runSerially(runSync);
}

/** For pull-to-refresh and the 5-minute timer: syncs the external calendar as well. */
export function refreshPractice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {sendRequest}) => {
    // The server records a calendar failure, and the calendar's status shows it.
    await sendRequest({method: 'POST', url: '/calendar/sync', data: {}}).catch(
      () => undefined,
    );
    await dispatch(syncPractice());
  };
}

export function checkSubscription(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {adapters, sendRequest, endSession}) => {
    const status = await adapters
      .createSubscriptionGate(sendRequest)
      .getStatus();
    if (status === 'inactive') {
      await endSession('subscription_inactive');
    } else {
      dispatch(subscriptionStatusReceived(status));
    }
  };
}

const runSync: AppThunk<Promise<void>> = async dispatch => {
  let syncError: ApiError | null = null;
  // A step that the server keeps failing must not hold up the steps after it.
  for (const runStep of [sendQueuedActions(), sendDrafts(), pullLatestData]) {
    try {
      await dispatch(runStep);
    } catch (error) {
      if (!isApiError(error)) {
        throw error;
      }
      syncError = error;
      if (isUnreachableError(error)) {
        break;
      }
    }
  }
  dispatch(statusChanged({syncError}));
  // With or without a connection, the client list is then ready before it is opened.
  dispatch(loadDirectory());
};

const pullLatestData: AppThunk<Promise<void>> = async dispatch => {
  await Promise.all([dispatch(pullWorkingSet), dispatch(refreshOpenRecords())]);
  dispatch(api.util.invalidateTags([...addTagTypes]));
  // A first download can take minutes, so it must not hold up the next sync.
  dispatch(pullChanges());
};

const pullWorkingSet: AppThunk<Promise<void>> = async (
  dispatch,
  _getState,
  {adapters, sendRequest},
) => {
  const todayDate = getLocalDate(adapters.clock.getNow());
  const window = {
    startDate: addDays(todayDate, -STORED_PAST_DAY_COUNT),
    endDate: addDays(todayDate, STORED_FUTURE_DAY_COUNT),
  };
  const [practice, today, schedule] = await Promise.all([
    sendRequest<Practice>({url: '/practice'}),
    sendRequest<Today>({url: '/today'}),
    sendRequest<Schedule>({url: '/schedule', params: window}),
  ]);
  const appointments = [
    ...schedule.appointments,
    ...today.appointments,
    ...today.outstanding,
  ];
  setTimeZone(practice.account.timezone);
  dispatch(practiceReceived(practice));
  dispatch(
    scheduleReceived({
      appointments: Object.fromEntries(
        appointments.map(appointment => [appointment.id, appointment]),
      ),
      busyBlocks: schedule.busyBlocks,
      window,
      omittedOutstandingCount:
        today.outstandingCount - today.outstanding.length,
      // To the minute, so that a run of syncs that change nothing rewrites nothing.
      updatedAt: +parseDate(adapters.clock.getNow()).startOf('minute'),
    }),
  );
};
