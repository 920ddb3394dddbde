import { parseStoredJson } from '../utils/json';

// Increment when the shape of a cached response changes; the old entries are then discarded.
const FORMAT_VERSION = '1';
const VERSION_KEY = 'version';

const getDataKey = queryKey => `data:${queryKey.join('/')}`;
const getUpdatedAtKey = queryKey => `updatedAt:${queryKey.join('/')}`;

/**
 * Stores the last successful response of each query under its own key, so that start-up and
 * background tasks parse only what they read, and a failed request cannot erase anything.
 */
export function createResponseCache(storage) {
  function clear() {
    storage.clearAll();
    storage.set(VERSION_KEY, FORMAT_VERSION);
  }

  if (storage.getString(VERSION_KEY) !== FORMAT_VERSION) {
    clear();
  }

  return {
    read: queryKey => parseStoredJson(storage.getString(getDataKey(queryKey))),
    readUpdatedAt: queryKey => Number(storage.getString(getUpdatedAtKey(queryKey)) ?? 0),
    write(queryKey, data) {
      storage.set(getDataKey(queryKey), JSON.stringify(data));
      storage.set(getUpdatedAtKey(queryKey), String(Date.now()));
    },
    clear,
  };
}
