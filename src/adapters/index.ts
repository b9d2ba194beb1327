import type {AxiosAdapter} from 'axios';
import type {SendRequest} from '../api/http';
import type {
  AppStateMonitor,
  Clipboard,
  Clock,
  Connectivity,
  DateTimeInput,
  Keychain,
  KeyValueStorage,
  Links,
} from './device';
import type {Files, Sharing} from './files';
import type {Biometrics, ScreenPrivacy} from './lock';
import type {Notifications} from './notifications';
import type {PaymentSheet} from './paymentSheet';
import type {CreatePushChannel} from './pushChannel';
import type {SubscriptionGate} from './subscriptionGate';
import type {Widget} from './widget';

/** Everything outside the app's own code. An entry point builds these and passes them in. */
export interface Adapters {
  serverUrl: string;
  /** Replaces axios's network transport. */
  httpTransport?: AxiosAdapter;
  createSubscriptionGate(sendRequest: SendRequest): SubscriptionGate;
  createPushChannel: CreatePushChannel;
  appState: AppStateMonitor;
  biometrics: Biometrics;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  DateTimeInput: DateTimeInput;
  files: Files;
  keychain: Keychain;
  links: Links;
  notifications: Notifications;
  paymentSheet: PaymentSheet;
  screenPrivacy: ScreenPrivacy;
  sharing: Sharing;
  storage: KeyValueStorage;
  widget: Widget;
}
