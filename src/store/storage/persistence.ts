import type {Reducer} from '@reduxjs/toolkit';
import {
  getStoredState,
  persistReducer,
  type PersistedState,
} from 'redux-persist';
import type {EncryptedStorage} from './EncryptedStorage';

const WRITE_RETRY_DELAY_MS = 5_000;

type WriteListener = (sliceName: string, hasFailed: boolean) => void;

/**
 * Reads a slice's stored state, then wraps its reducer so that changes are written back.
 *
 * The read comes first, and may reject, because redux-persist would answer a failed read of its
 * own by overwriting the stored state with an empty one.
 */
export async function loadPersistedReducer<State extends object>(
  slice: {name: string; reducer: Reducer<State>},
  encryptedStorage: EncryptedStorage,
  onWriteResult?: WriteListener,
): Promise<Reducer<State>> {
  const storage = {
    getItem: (key: string) => encryptedStorage.getItem(key),
    removeItem: (key: string) => encryptedStorage.removeItem(key),
    setItem: createRetryingWriter(encryptedStorage, onWriteResult),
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

/** redux-persist would not write again after a failure until the slice next changes. */
function createRetryingWriter(
  encryptedStorage: EncryptedStorage,
  onWriteResult?: WriteListener,
) {
  let latestValue: string;
  return async function writeValue(key: string, value: string): Promise<void> {
    latestValue = value;
    try {
      await encryptedStorage.setItem(key, value);
    } catch {
      setTimeout(
        () => value === latestValue && writeValue(key, value),
        WRITE_RETRY_DELAY_MS,
      );
      onWriteResult?.(key, true);
      return;
    }
    onWriteResult?.(key, false);
  };
}
