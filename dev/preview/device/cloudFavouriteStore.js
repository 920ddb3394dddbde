const STORAGE_KEY = 'cloud:favourites';

/** The `favouriteStore` adapter. All tabs share localStorage, and see each other's writes as events. */
export function createCloudFavouriteStore(isReachable) {
  function assertReachable() {
    if (!isReachable()) {
      throw new Error('The cloud favourite store is unavailable');
    }
  }

  return {
    syncMode: 'live',
    async read() {
      assertReachable();
      return localStorage.getItem(STORAGE_KEY);
    },
    async write(text) {
      assertReachable();
      localStorage.setItem(STORAGE_KEY, text);
    },
    onChange(listener) {
      function handleStorageEvent({ key }) {
        if (key === STORAGE_KEY && isReachable()) {
          listener();
        }
      }
      window.addEventListener('storage', handleStorageEvent);
      return () => window.removeEventListener('storage', handleStorageEvent);
    },
  };
}
