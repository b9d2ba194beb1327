import {TextInput} from 'react-native';
import {createLockStandIns} from '../dev/adapters/lock';
import {createEmitter, createMemoryStandIns} from '../dev/adapters/memory';
import {createWidgetStandIn} from '../dev/adapters/widget';
import type {Adapters} from '../src/adapters';
import type {DateTimeInputProps} from '../src/adapters/device';
import {buildAppointment, buildClient, NOW} from './factories';
import {createFakePush} from './fakePush';
import {InMemoryServer} from './InMemoryServer';

const ANDROID_MAX_READABLE_LENGTH = 2 * 1024 * 1024;

function createStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: jest.fn(async (key: string) => {
      const value = values.get(key) ?? null;
      if (value && value.length > ANDROID_MAX_READABLE_LENGTH) {
        throw new Error(`The value of ${key} is too large to read`);
      }
      return value;
    }),
    setMany: jest.fn(async (entries: Record<string, string>) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    ),
    removeMany: async (keys: string[]) =>
      keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

function createKeychain() {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async (name: string) => secrets.get(name) ?? null,
    async setSecret(name: string, value: string) {
      secrets.set(name, value);
    },
    async deleteSecret(name: string) {
      secrets.delete(name);
    },
  };
}

function createConnectivity() {
  const {subscribe, emit} = createEmitter<boolean>();
  return {
    setConnected: emit,
    subscribe(listener: (isConnected: boolean) => void) {
      listener(true);
      return subscribe(listener);
    },
  };
}

function DateTimeInput({
  value,
  onChange,
  accessibilityLabel,
}: DateTimeInputProps) {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}

/**
 * A phone's adapters, with the server that it talks to. Its clock is Jest's: advancing the timers
 * moves both of its times, and `jest.setSystemTime` moves only the wall clock.
 */
export function createFakePhone(server = new InMemoryServer()) {
  jest.setSystemTime(Date.parse(NOW));
  const push = createFakePush();
  const adapters = {
    ...createMemoryStandIns(),
    ...createLockStandIns(),
    serverUrl: 'https://handspan.test',
    httpTransport: server.transport,
    createSubscriptionGate: () => ({
      getStatus: async () => server.practice.account.subscriptionStatus,
    }),
    createPushChannel: push.createPushChannel,
    clipboard: {copyText: jest.fn()},
    connectivity: createConnectivity(),
    DateTimeInput,
    files: {pickDocument: jest.fn(), pickPhoto: jest.fn()},
    keychain: createKeychain(),
    paymentSheet: {openSheet: jest.fn(async () => {}), closeSheet: jest.fn()},
    sharing: {
      shareText: jest.fn(async () => {}),
      shareDownload: jest.fn(async () => {}),
    },
    storage: createStorage(),
    widget: createWidgetStandIn(),
  } satisfies Adapters;
  return {...adapters, server, push};
}

export type FakePhone = ReturnType<typeof createFakePhone>;

/** A phone whose server has Tom Whitfield booked for 10:00 today. */
export function createPhoneWithAppointment(
  fields: Parameters<typeof buildAppointment>[0] = {},
): FakePhone {
  const phone = createFakePhone();
  phone.server.clients.push(buildClient());
  phone.server.data.appointments.push(buildAppointment(fields));
  return phone;
}
