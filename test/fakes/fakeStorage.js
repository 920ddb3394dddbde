/** Returns the `createStorage` adapter of one phone. Its data lasts across restarts of the app. */
export function createFakeStorageFactory() {
  const entriesById = new Map();
  return function createStorage(id) {
    if (!entriesById.has(id)) {
      entriesById.set(id, new Map());
    }
    const entries = entriesById.get(id);
    return {
      getString: key => entries.get(key),
      set: (key, text) => entries.set(key, text),
      remove: key => entries.delete(key),
      clearAll: () => entries.clear(),
    };
  };
}
