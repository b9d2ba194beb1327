import type {Adapters} from '../../src/adapters';
import {storage} from '../../src/adapters/native/storage';
import {createServerSubscriptionGate} from '../../src/api/serverSubscriptionGate';
import {clipboard, connectivity, keychain} from './browser';
import {DateTimeInput} from './DateTimeInput';
import {files, sharing} from './files';
import {createLockStandIns} from './lock';
import {createMemoryStandIns} from './memory';
import {paymentSheet} from './paymentSheet';
import {createPushStandIn} from './push';
import {createWidgetStandIn} from './widget';

const memoryStandIns = createMemoryStandIns();
const lockStandIns = createLockStandIns();
const push = createPushStandIn();
const widget = createWidgetStandIn();

export const previewAdapters: Adapters = {
  ...memoryStandIns,
  ...lockStandIns,
  // Vite forwards this path to the server.
  serverUrl: `${window.location.origin}/api`,
  createSubscriptionGate: createServerSubscriptionGate,
  createPushChannel: push.createPushChannel,
  clipboard,
  connectivity,
  DateTimeInput,
  files,
  keychain,
  paymentSheet,
  sharing,
  // AsyncStorage's own browser build keeps its data in IndexedDB.
  storage,
  widget,
};

export const previewControls = {
  ...memoryStandIns,
  ...lockStandIns,
  push,
  sharing,
  storage,
  widget,
};

document.addEventListener('visibilitychange', () =>
  memoryStandIns.appState.setStatus(document.hidden ? 'background' : 'active'),
);
