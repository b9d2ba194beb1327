import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain, SecretName} from '../device';

const getService = (name: SecretName) => `uk.handspan.app.${name}`;

export const keychain: Keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({service: getService(name)});
    return credentials ? credentials.password : null;
  },
  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getService(name),
      // Background tasks read the secrets while the phone is locked. No backup carries them.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store ${name}`);
    }
  },
  async deleteSecret(name) {
    await resetGenericPassword({service: getService(name)});
  },
};
