/** The `createStorage` adapter. sessionStorage belongs to one tab and survives a reload. */
export function createTabStorage(id) {
  const prefix = `${id}:`;
  return {
    getString: key => sessionStorage.getItem(prefix + key) ?? undefined,
    set: (key, text) => sessionStorage.setItem(prefix + key, text),
    remove: key => sessionStorage.removeItem(prefix + key),
    clearAll: () =>
      Object.keys(sessionStorage)
        .filter(key => key.startsWith(prefix))
        .forEach(key => sessionStorage.removeItem(key)),
  };
}
