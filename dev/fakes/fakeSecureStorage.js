const ITEM_KEY = 'item';

export function createFakeSecureStorage(storage) {
  return {
    read: async () => storage.getString(ITEM_KEY) ?? null,
    write: async text => storage.set(ITEM_KEY, text),
    clear: async () => storage.remove(ITEM_KEY),
  };
}
