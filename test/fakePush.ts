import {createEmitter} from '../dev/adapters/memory';
import type {PushChannel, PushMessage} from '../src/adapters/pushChannel';

export const DEVICE_TOKEN = 'device-token';

export function createFakePush() {
  const {subscribe, emit} = createEmitter<PushMessage>();
  const channel: PushChannel = {
    registerDevice: async () => DEVICE_TOKEN,
    onMessage: subscribe,
  };
  return {createPushChannel: () => channel, emitMessage: emit};
}
