import {Platform} from 'react-native';
import type {Unsubscribe} from '../adapters/device';
import type {PushChannel} from '../adapters/pushChannel';
import {isApiError} from '../api/errors';
import type {DeviceRegistration, EventList} from '../api/generated';
import {preferencesChanged} from '../store/slices/preferences';
import {syncPractice} from '../store/sync/syncPractice';
import type {AppThunk} from '../store/types';
import {buildNotification, buildSummaryNotification} from './eventContent';

const MAX_SEPARATE_NOTIFICATION_COUNT = 3;

/** Opens the session's push channel. Every message leads to a catch-up. */
export function subscribeToEvents(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {adapters, token}) => {
    const {serverUrl} = adapters;
    const channel = adapters.createPushChannel({serverUrl, token});
    return channel.onMessage(message => {
      dispatch(catchUpEvents());
      if (message.type === 'connected') {
        dispatch(sendDeviceToken(channel)).catch(ignoreApiError);
      }
    });
  };
}

/**
 * Shows the events that this phone has not handled, and refreshes the practice if there are any.
 * Runs are serial and each starts after the last event handled, so none is shown twice.
 */
export function catchUpEvents(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {runSerially, flushStorage}) => {
    const getSequenceNumber = () =>
      getState().preferences.lastEventSequenceNumber;
    const previousSequenceNumber = getSequenceNumber();
    await runSerially(notifyOfNewEvents).catch(ignoreApiError);
    if (getSequenceNumber() !== previousSequenceNumber) {
      // A background task may be ended as soon as this resolves.
      await Promise.all([flushStorage(), dispatch(syncPractice())]);
    }
  };
}

const notifyOfNewEvents: AppThunk<Promise<void>> = async (
  dispatch,
  getState,
  {adapters, sendRequest, token},
) => {
  const handledSequenceNumber = getState().preferences.lastEventSequenceNumber;
  const after = handledSequenceNumber ?? 0;
  const page = await sendRequest<EventList>({url: '/events', params: {after}});
  // Events from before this phone's first catch-up show only in the bell's list.
  const hasNewEvents = handledSequenceNumber !== null && page.items.length > 0;
  // A response that arrives after sign-out must not put a client's name on the screen.
  if (
    hasNewEvents &&
    (await adapters.keychain.getSecret('sessionToken')) === token
  ) {
    const notifications = buildNotifications(
      page,
      getState().practice.account.lockEnabled,
    );
    // A notification that the platform refuses must not hold back the refresh.
    await Promise.allSettled(
      notifications.map(item => adapters.notifications.showNotification(item)),
    );
  }
  const lastEventSequenceNumber = page.items[0]?.sequenceNumber ?? after;
  dispatch(preferencesChanged({lastEventSequenceNumber}));
};

function buildNotifications(page: EventList, hidesClientNames: boolean) {
  const events = page.items.filter(event => !event.readAt).reverse();
  return events.length > MAX_SEPARATE_NOTIFICATION_COUNT
    ? [buildSummaryNotification(page.unreadCount)]
    : events.map(event => buildNotification(event, hidesClientNames));
}

function sendDeviceToken(channel: PushChannel): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {sendRequest}) => {
    const data: DeviceRegistration = {
      token: await channel.registerDevice(),
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
    };
    await sendRequest({method: 'POST', url: '/device-tokens', data});
  };
}

/** A failed request is repeated at the next message, and the store handles a refused session. */
function ignoreApiError(error: unknown): void {
  if (!isApiError(error)) {
    throw error;
  }
}
