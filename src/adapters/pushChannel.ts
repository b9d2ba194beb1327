import type {Unsubscribe} from './device';

/**
 * A prompt to ask the server what is new. It holds no client data. Events may have been missed
 * before `connected`, and `refused` may mean that the session has ended.
 */
export type PushMessage =
  {type: 'event'; eventId: string} | {type: 'connected'} | {type: 'refused'};

export interface PushChannel {
  /** Resolves to the device token to post to /device-tokens. */
  registerDevice(): Promise<string>;
  /** Keeps a connection open until the returned function is called. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface PushSession {
  serverUrl: string;
  token: string;
}

export type CreatePushChannel = (session: PushSession) => PushChannel;
