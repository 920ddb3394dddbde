import { launchAdapters } from './support/launchAdapters';

const KEY = 'syncedFavourites';

test.each([
  ['ios', 'live'],
  ['android', 'backup'],
])('on %s has the sync mode %s', async (platform, expectedMode) => {
  const { favouriteStore } = await launchAdapters({ platform });

  expect(favouriteStore.syncMode).toBe(expectedMode);
});

test.each(['ios', 'android'])('reads null from an empty store on %s', async platform => {
  const { favouriteStore } = await launchAdapters({ platform });

  expect(await favouriteStore.read()).toBeNull();
});

test('reads back a write on Android', async () => {
  const { favouriteStore } = await launchAdapters({ platform: 'android' });

  await favouriteStore.write('document');

  expect(await favouriteStore.read()).toBe('document');
});

describe('iCloud', () => {
  test('reads the document', async () => {
    const { favouriteStore, CloudStorageKVStore } = await launchAdapters();
    CloudStorageKVStore.kvGetItem.mockImplementation(async key => ({ [KEY]: 'document' })[key]);

    expect(await favouriteStore.read()).toBe('document');
  });

  test('writes the document', async () => {
    const { favouriteStore, CloudStorageKVStore } = await launchAdapters();

    await favouriteStore.write('document');

    expect(CloudStorageKVStore.kvSetItem).toHaveBeenCalledWith(KEY, 'document');
  });

  test.each(['read', 'write'])('rejects a %s when the store is unavailable', async method => {
    const { favouriteStore, CloudStorageKVStore } = await launchAdapters();
    CloudStorageKVStore.kvSync.mockResolvedValue(false);

    await expect(favouriteStore[method]('document')).rejects.toThrow('unavailable');
  });

  test('reports a write by another device', async () => {
    const { favouriteStore, CloudStorageKVStore } = await launchAdapters();
    const listener = jest.fn();
    favouriteStore.onChange(listener);

    CloudStorageKVStore.emitChange({ reason: 'serverChange', changedKeys: [KEY] });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports nothing to a removed listener', async () => {
    const { favouriteStore, CloudStorageKVStore } = await launchAdapters();
    const listener = jest.fn();
    const removeListener = favouriteStore.onChange(listener);

    removeListener();
    CloudStorageKVStore.emitChange({ reason: 'serverChange', changedKeys: [KEY] });

    expect(listener).not.toHaveBeenCalled();
  });
});
