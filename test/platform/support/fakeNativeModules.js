const resolveWith = value => jest.fn(async () => value);
const createEventMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

function createFakePermissionsModule() {
  const statuses = {};
  const answers = {};
  return {
    statuses,
    answers,
    check: jest.fn(async permission => statuses[permission] ?? 'denied'),
    request: jest.fn(async permission => answers[permission] ?? statuses[permission] ?? 'denied'),
    checkLocationAccuracy: resolveWith('full'),
    openSettings: resolveWith(),
  };
}

function createFakeICloudModule() {
  const listeners = new Set();
  return {
    kvGetItem: resolveWith(null),
    kvGetAllItems: resolveWith([]),
    kvSetItem: resolveWith(),
    kvSync: resolveWith(true),
    onKVStoreChangedExternally(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitChange: event => listeners.forEach(listener => listener(event)),
  };
}

/** The native halves of the libraries in src/platform, by registered name, on a fresh install. */
export function createFakeNativeModules() {
  return {
    CloudStorageKVStore: createFakeICloudModule(),
    NotifeeApiModule: {
      ...createEventMethods(),
      ANDROID_API_LEVEL: 34,
      createChannel: resolveWith(),
      displayNotification: resolveWith(),
      getInitialNotification: resolveWith(null),
      getNotificationSettings: resolveWith({ authorizationStatus: -1 }),
      requestPermission: resolveWith({ authorizationStatus: 1 }),
      stopForegroundService: resolveWith(),
    },
    RNBackgroundFetch: {
      ...createEventMethods(),
      configure: resolveWith(2),
      finish: jest.fn(),
      status: resolveWith(2),
      stop: resolveWith(true),
    },
    RNBackgroundGeolocation: {
      ...createEventMethods(),
      addGeofences: resolveWith(true),
      finishHeadlessTask: resolveWith(),
      getGeofences: resolveWith([]),
      getState: resolveWith({ enabled: false }),
      ready: resolveWith({ enabled: false }),
      removeGeofences: resolveWith(true),
      startGeofences: resolveWith({ enabled: true }),
      stop: resolveWith({ enabled: false }),
    },
    RNBootSplash: { hide: resolveWith() },
    RNCGeolocation: {
      ...createEventMethods(),
      getCurrentPosition: jest.fn(),
      setConfiguration: jest.fn(),
    },
    RNCNetInfo: {
      ...createEventMethods(),
      configure: jest.fn(),
      getCurrentState: resolveWith({ type: 'wifi', isConnected: true }),
    },
    RNDeviceInfo: { ...createEventMethods(), appVersion: '1.2.3' },
    RNGetRandomValues: {},
    RNHapticFeedback: { trigger: jest.fn() },
    RNKeychainManager: {
      getGenericPasswordForOptions: resolveWith(false),
      resetGenericPasswordForOptions: resolveWith(true),
      setGenericPasswordForOptions: resolveWith({ service: 'service', storage: 'keychain' }),
    },
    RNMapsAirModule: {},
    RNPermissions: createFakePermissionsModule(),
  };
}
