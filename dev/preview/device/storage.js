/** The `createStorage` adapter. sessionStorage belongs to one tab and survives a reload. */
export function createTabStorage(id) {
  const prefix = `${id}:`;
  const remove = key => sessionStorage.removeItem(prefix + key);
  const getAllKeys = () =>
    Object.keys(sessionStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  return {
    getString: key => sessionStorage.getItem(prefix + key) ?? undefined,
    set: (key, text) => sessionStorage.setItem(prefix + key, text),
    remove,
    getAllKeys,
    clearAll: () => getAllKeys().forEach(remove),
  };
}
