import {createServerSubscriptionGate} from '../../api/serverSubscriptionGate';
import {createSocketPushChannel} from '../../push/socketPushChannel';
import type {Adapters} from '..';
import {DateTimeInput} from './DateTimeInput';
import {appState, clipboard, clock, connectivity} from './device';
import {files} from './files';
import {keychain} from './keychain';
import {links} from './links';
import {biometrics, screenPrivacy} from './lock';
import {notifications} from './notifications';
import {paymentSheet} from './paymentSheet';
import {sharing} from './sharing';
import NativeHandspan from './specs/NativeHandspan';
import {storage} from './storage';
import {widget} from './widget';

export const nativeAdapters: Adapters = {
  serverUrl: NativeHandspan.getServerUrl().replace(/\/$/, ''),
  createSubscriptionGate: createServerSubscriptionGate,
  createPushChannel: createSocketPushChannel,
  appState,
  biometrics,
  clipboard,
  clock,
  connectivity,
  DateTimeInput,
  files,
  keychain,
  links,
  notifications,
  paymentSheet,
  screenPrivacy,
  sharing,
  storage,
  widget,
};
