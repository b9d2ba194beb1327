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
  const storedValue = await encryptedStorage.getItem(slice.name);
  const storage = {
    getItem: async () => storedValue,
    removeItem: (key: string) => encryptedStorage.removeItem(key),
    setItem: createWriter(encryptedStorage, storedValue, onWriteResult),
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

function createWriter(
  encryptedStorage: EncryptedStorage,
  storedValue: string | null,
  onWriteResult?: WriteListener,
) {
  let latestValue = storedValue;
  let latestWrite = Promise.resolve();

  /** redux-persist would not write again after a failure until the slice next changes. */
  async function writeWithRetry(key: string, value: string): Promise<void> {
    try {
      await encryptedStorage.setItem(key, value);
    } catch {
      setTimeout(
        () => value === latestValue && writeWithRetry(key, value),
        WRITE_RETRY_DELAY_MS,
      );
      onWriteResult?.(key, true);
      return;
    }
    onWriteResult?.(key, false);
  }

  // At each launch, redux-persist writes back the value that it has just read.
  return (key: string, value: string): Promise<void> => {
    if (value !== latestValue) {
      latestValue = value;
      latestWrite = writeWithRetry(key, value);
    }
    return latestWrite;
  };
}
