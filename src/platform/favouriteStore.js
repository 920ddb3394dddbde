import { Platform } from 'react-native';
import { CloudKVStorage, CloudStorageProvider } from 'react-native-cloud-storage';
import { createStorage } from './storage';

const DOCUMENT_KEY = 'syncedFavourites';

function createICloudStore() {
  const cloudStorage = new CloudKVStorage(CloudStorageProvider.ICloud);

  async function synchronize() {
    if (!(await cloudStorage.sync())) {
      throw new Error('iCloud key-value storage is unavailable: synchronize returned false');
    }
  }

  return {
    syncMode: 'live',

    async read() {
      await synchronize();
      return (await cloudStorage.getItem(DOCUMENT_KEY)) ?? null;
    },

    async write(text) {
      await cloudStorage.setItem(DOCUMENT_KEY, text);
      await synchronize();
    },

    onChange(listener) {
      const handleChange = ({ changedKeys }) => {
        if (changedKeys.includes(DOCUMENT_KEY)) {
          listener();
        }
      };
      cloudStorage.subscribeToExternalChanges(handleChange);
      return () => cloudStorage.unsubscribeFromExternalChanges(handleChange);
    },
  };
}

/** Android uploads this file on its own schedule and restores it only at install. */
function createAndroidBackupStore() {
  const storage = createStorage('favourites');
  return {
    syncMode: 'backup',
    read: async () => storage.getString(DOCUMENT_KEY) ?? null,
    write: async text => storage.set(DOCUMENT_KEY, text),
    onChange: () => () => {},
  };
}

export function createFavouriteStore() {
  return Platform.OS === 'ios' ? createICloudStore() : createAndroidBackupStore();
}
