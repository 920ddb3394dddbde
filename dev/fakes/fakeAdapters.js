import { createFakeBackgroundDelivery } from './fakeBackgroundDelivery';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeGeofencing } from './fakeGeofencing';
import { createFakeLocation } from './fakeLocation';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePermissions } from './fakePermissions';
import { createFakeSecureStorage } from './fakeSecureStorage';

/** The fakes that the preview and the Jest tests share. The caller adds the remaining adapters. */
export function createFakeAdapters({ createStorage, showPrompt, openSettings }) {
  const location = createFakeLocation();
  return {
    createStorage,
    location,
    connectivity: createFakeConnectivity(),
    permissions: createFakePermissions({
      storage: createStorage('permissions'),
      showPrompt,
      openSettings,
    }),
    notifications: createFakeNotifications(),
    geofencing: createFakeGeofencing(location),
    secureStorage: createFakeSecureStorage(createStorage('keychain')),
    backgroundDelivery: createFakeBackgroundDelivery(),
    appearance: { setColorScheme() {} },
    haptics: { tap() {} },
    deviceInfo: { platform: 'android', version: '1.0.0' },
    splashScreen: { hide() {} },
  };
}
