import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../device';

// Android's SQLite allows 999 parameters in a statement before Android 12, and each key is one.
const REMOVAL_BATCH_SIZE = 500;

const database = createAsyncStorage('handspan');

export const storage: KeyValueStorage = {
  getItem: key => database.getItem(key),
  getAllKeys: () => database.getAllKeys(),
  setMany: entries => database.setMany(entries),
  async removeMany(keys) {
    for (let index = 0; index < keys.length; index += REMOVAL_BATCH_SIZE) {
      await database.removeMany(keys.slice(index, index + REMOVAL_BATCH_SIZE));
    }
  },
};
