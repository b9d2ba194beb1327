import {io} from 'socket.io-client';
import type {CreatePushChannel} from '../adapters/pushChannel';
import {generateId} from '../utils/ids';

const URL_ORIGIN = /^\w+:\/\/[^/]+/;
const MAX_RECONNECTION_DELAY_MS = 15_000;

export const createSocketPushChannel: CreatePushChannel = ({
  serverUrl,
  token,
}) => {
  // No push vendor issues a token, so a random ID names this phone.
  const deviceToken = generateId();
  // Socket.IO would read a path in its URL as a namespace.
  const basePath = serverUrl.replace(URL_ORIGIN, '');
  const origin = serverUrl.slice(0, serverUrl.length - basePath.length);

  return {
    registerDevice: async () => deviceToken,

    onMessage(listener) {
      const socket = io(origin, {
        path: `${basePath}/socket.io`,
        transports: ['websocket'],
        auth: {token},
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      });
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      // Socket.IO reconnects by itself unless the server refused it, which a database outage causes too.
      const handleConnectionLoss = () => {
        if (!socket.active) {
          retryTimer = setTimeout(
            () => socket.connect(),
            MAX_RECONNECTION_DELAY_MS,
          );
          listener({type: 'refused'});
        }
      };
      socket
        .on('connect', () => listener({type: 'connected'}))
        .on('event', ({id}: {id: string}) =>
          listener({type: 'event', eventId: id}),
        )
        .on('connect_error', handleConnectionLoss)
        .on('disconnect', handleConnectionLoss);

      return () => {
        clearTimeout(retryTimer);
        socket.off().disconnect();
      };
    },
  };
};
