import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {storage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () => {
  const database = {removeMany: jest.fn()};
  return {createAsyncStorage: () => database};
});

test('a large practice is removed in batches within SQLite’s parameter limit', async () => {
  const keys = Array.from({length: 1200}, (_, index) => `record/${index}`);

  await storage.removeMany(keys);

  const {calls} = jest.mocked(createAsyncStorage('handspan').removeMany).mock;
  expect(calls.map(([batch]) => batch.length)).toEqual([500, 500, 200]);
  expect(calls.flat(2)).toEqual(keys);
});
