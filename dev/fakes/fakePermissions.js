/**
 * `showPrompt(name)` resolves to the user's answer: `granted`, `denied` or `blocked`.
 * Statuses are kept in `storage`, so that they survive a restart.
 */
export function createFakePermissions({ storage, showPrompt, openSettings }) {
  const getStatus = name => storage.getString(name) ?? 'denied';
  return {
    check: async name => getStatus(name),
    async request(name) {
      if (getStatus(name) === 'denied') {
        storage.set(name, await showPrompt(name));
      }
      return getStatus(name);
    },
    openSettings,
    setStatus: (name, status) => storage.set(name, status),
  };
}
