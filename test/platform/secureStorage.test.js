import { launchAdapters } from './support/launchAdapters';

const service = 'sg.kosong.app.install';

test.each([
  [false, null],
  [{ username: 'install', password: 'secret' }, 'secret'],
])('reads the keychain result %j as %p', async (item, expectedText) => {
  const { secureStorage, RNKeychainManager } = await launchAdapters();
  RNKeychainManager.getGenericPasswordForOptions.mockResolvedValue(item);

  expect(await secureStorage.read()).toBe(expectedText);
});

test('writes an item for this device only, readable while locked', async () => {
  const { secureStorage, RNKeychainManager } = await launchAdapters();

  await secureStorage.write('secret');

  expect(RNKeychainManager.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({ service, accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
    'install',
    'secret',
  );
});

test('rejects a write that the keychain did not store', async () => {
  const { secureStorage, RNKeychainManager } = await launchAdapters();
  RNKeychainManager.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(secureStorage.write('secret')).rejects.toThrow('did not store');
});

test('clears the item', async () => {
  const { secureStorage, RNKeychainManager } = await launchAdapters();

  await secureStorage.clear();

  expect(RNKeychainManager.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service });
});
