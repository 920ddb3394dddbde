import { Appearance, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { createSocketPushService } from '../services/socketPushService';
import { createBackgroundFetch } from './backgroundFetch';
import { createConnectivity } from './connectivity';
import { apiUrl } from './environment';
import { createFavouriteStore } from './favouriteStore';
import { createForegroundService } from './foregroundService';
import { createGeofencing } from './geofencing';
import { createLocation } from './location';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { PhoneMapView } from './PhoneMapView';
import { secureStorage } from './secureStorage';
import { createStorage } from './storage';

/**
 * Returns the adapters of docs/adapters.md, and registers their headless tasks. Call it once, while
 * the bundle is evaluated: Android starts a headless task right afterwards, without rendering.
 */
export function createPhoneAdapters() {
  return {
    apiUrl,
    createStorage,
    permissions,
    secureStorage,
    createPushService: createSocketPushService,
    MapView: PhoneMapView,
    connectivity: createConnectivity(),
    location: createLocation(permissions),
    notifications: createNotifications(),
    geofencing: createGeofencing(permissions),
    favouriteStore: createFavouriteStore(),
    backgroundDelivery: { ...createForegroundService(), ...createBackgroundFetch() },
    appearance: Appearance,
    haptics: { tap: () => trigger('impactLight') },
    deviceInfo: { platform: Platform.OS, version: getVersion() },
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
  };
}
