import type {Reducer} from '@reduxjs/toolkit';
import {
  getStoredState,
  persistReducer,
  type PersistedState,
} from 'redux-persist';
import type {EncryptedStorage} from './EncryptedStorage';

/**
 * Reads a slice's stored state, then wraps its reducer so that changes are written back.
 *
 * The read comes first, and may reject, because redux-persist would answer a failed read of its
 * own by overwriting the stored state with an empty one.
 */
export async function loadPersistedReducer<State extends object>(
  slice: {name: string; reducer: Reducer<State>},
  encryptedStorage: EncryptedStorage,
  onWriteResult?: (hasFailed: boolean) => void,
): Promise<Reducer<State>> {
  const storage = {
    getItem: (key: string) => encryptedStorage.getItem(key),
    removeItem: (key: string) => encryptedStorage.removeItem(key),
    setItem: (key: string, value: string) =>
      encryptedStorage.setItem(key, value).then(
        () => onWriteResult?.(false),
        () => onWriteResult?.(true),
      ),
  };
  const config = {
    key: slice.name,
    keyPrefix: '',
    version: 1,
    storage,
    timeout: 0,
  };
  const storedState = (await getStoredState(config)) as PersistedState;
  const reducer = persistReducer(
    {...config, getStoredState: async () => storedState},
    slice.reducer,
  );
  return reducer as unknown as Reducer<State>;
}
