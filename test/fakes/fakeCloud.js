import { createEmitter } from '../../src/utils/emitter';

/** One cloud account, in memory. Each device gets its own FavouriteStore on it. */
export function createFakeCloud(initialText = null) {
  const writes = createEmitter();
  const cloud = {
    text: initialText,
    createFavouriteStore() {
      const favouriteStore = {
        syncMode: 'live',
        isAvailable: true,
        async read() {
          assertAvailable();
          return cloud.text;
        },
        async write(text) {
          assertAvailable();
          cloud.text = text;
          writes.emit(favouriteStore);
        },
        onChange: listener => writes.subscribe(writer => writer !== favouriteStore && listener()),
      };
      function assertAvailable() {
        if (!favouriteStore.isAvailable) {
          throw new Error('The cloud store is unavailable');
        }
      }
      return favouriteStore;
    },
  };
  return cloud;
}
