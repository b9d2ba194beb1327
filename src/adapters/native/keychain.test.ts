import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keychain} from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
}));

test('a secret stays on this device and is readable after the first unlock', async () => {
  await keychain.setSecret('storageKey', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('storageKey', 'secret', {
    service: 'uk.handspan.app.storageKey',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a write that the keychain declines rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(keychain.setSecret('storageKey', 'secret')).rejects.toThrow(
    'storageKey',
  );
});

test('a missing secret is null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await keychain.getSecret('storageKey')).toBeNull();
});

test('a failed read rejects', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(new Error('not available'));

  await expect(keychain.getSecret('storageKey')).rejects.toThrow(
    'not available',
  );
});
