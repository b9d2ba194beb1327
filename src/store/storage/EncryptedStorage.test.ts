import {createFakePhone} from '../../../test/fakePhone';
import {EncryptedStorage} from './EncryptedStorage';

const KEY_HEX = '01'.repeat(32);
const FORMAT_1_VALUE =
  '1:1:BwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHzkVLStN3WLXG9h3W9OltVdzvmZ5Q';

function openStorage(values: Record<string, string>) {
  const {storage, keychain} = createFakePhone();
  keychain.secrets.set('storageKey', KEY_HEX);
  Object.entries(values).forEach(([key, value]) =>
    storage.values.set(key, value),
  );
  return EncryptedStorage.open(storage, keychain);
}

test('a value stored in format 1 still decrypts', async () => {
  const storage = await openStorage({name: FORMAT_1_VALUE});

  expect(await storage.getItem('name')).toBe('Siân');
});

test('a value copied to another key fails to decrypt', async () => {
  const storage = await openStorage({copy: FORMAT_1_VALUE});

  await expect(storage.getItem('copy')).rejects.toThrow('invalid tag');
});

test('a closed namespace stores nothing', async () => {
  const cache = (await openStorage({})).createNamespace('cache');
  cache.close();

  await cache.setItem('name', 'Siân');

  expect(await cache.getItem('name')).toBeNull();
});

test('a slow write does not land after a later clear', async () => {
  const {storage, keychain} = createFakePhone();
  const cache = await EncryptedStorage.open(storage, keychain);
  const writeEntries = storage.setMany.getMockImplementation()!;
  storage.setMany.mockImplementationOnce(async entries => {
    await new Promise<void>(resolve => setTimeout(resolve, 100));
    await writeEntries(entries);
  });

  cache.setItem('name', 'Siân');
  cache.clear();
  await jest.advanceTimersByTimeAsync(100);

  expect(await cache.getItem('name')).toBeNull();
});
