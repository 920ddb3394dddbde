import { createSocketPushService } from '../../../src/services/socketPushService';
import { createEmitter } from '../../../src/utils/emitter';
import { createFakeAdapters } from '../../fakes/fakeAdapters';
import { LANDMARKS } from '../landmarks';
import { FakeMapView } from '../map/FakeMapView';
import { createCloudFavouriteStore } from './cloudFavouriteStore';
import { createTabStorage } from './storage';

const PERMISSION_NAMES = ['location', 'backgroundLocation', 'notifications'];

function loadSettings(storage) {
  return {
    deviceId: crypto.randomUUID(),
    isOnline: true,
    isCloudAvailable: true,
    position: LANDMARKS[0].position,
    ...JSON.parse(storage.getString('settings') ?? '{}'),
  };
}

/**
 * One tab's simulated phone: the app's adapters, and the controls that the system dialogs, the dev
 * panel and the browser tests operate.
 */
export function createSimulator() {
  const storage = createTabStorage('simulator');
  const changes = createEmitter();
  let state = {
    settings: loadSettings(storage),
    permissions: {},
    prompts: [],
    notifications: [],
    isSystemSettingsOpen: false,
  };

  function updateState(fields) {
    state = { ...state, ...fields };
    storage.set('settings', JSON.stringify(state.settings));
    changes.emit();
  }

  function updateSettings(fields) {
    updateState({ settings: { ...state.settings, ...fields } });
  }

  const fakes = createFakeAdapters({
    createStorage: createTabStorage,
    showPrompt: name =>
      new Promise(resolve => updateState({ prompts: [...state.prompts, { name, resolve }] })),
    openSettings: async () => updateState({ isSystemSettingsOpen: true }),
  });

  async function loadPermissions() {
    const entries = PERMISSION_NAMES.map(async name => [name, await fakes.permissions.check(name)]);
    updateState({ permissions: Object.fromEntries(await Promise.all(entries)) });
  }

  // React Native for Web reports this event as the app's return to the foreground.
  function resumeApp() {
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }

  async function setOnline(isOnline) {
    const path = `/network/${state.settings.deviceId}/${isOnline ? 'online' : 'offline'}`;
    await fetch(path, { method: 'PUT' });
    updateSettings({ isOnline });
    fakes.connectivity.setConnected(isOnline);
  }

  async function setPosition(position) {
    updateSettings({ position });
    await fakes.location.setPosition(position);
  }

  async function setPermission(name, status) {
    fakes.permissions.setStatus(name, status);
    await loadPermissions();
  }

  function excludeNotification(id) {
    return state.notifications.filter(notification => notification.id !== id);
  }

  fakes.notifications.onDisplay(notification =>
    updateState({ notifications: [notification, ...excludeNotification(notification.id)] }),
  );

  return {
    adapters: {
      ...fakes,
      apiUrl: `${location.origin}/api/${state.settings.deviceId}`,
      MapView: FakeMapView,
      createPushService: createSocketPushService,
      favouriteStore: createCloudFavouriteStore(
        () => state.settings.isOnline && state.settings.isCloudAvailable,
      ),
    },
    getState: () => state,
    subscribe: changes.subscribe,
    /** Applies the stored settings to the fakes. Call it before the app launches. */
    async restoreSettings() {
      const { isOnline, position } = state.settings;
      await Promise.all([setOnline(isOnline), setPosition(position), loadPermissions()]);
    },
    setOnline,
    setPosition,
    setPermission,
    setCloudAvailable: isCloudAvailable => updateSettings({ isCloudAvailable }),
    async answerPrompt(status) {
      const [prompt, ...prompts] = state.prompts;
      updateState({ prompts });
      await setPermission(prompt.name, status);
      prompt.resolve(status);
    },
    closeSystemSettings() {
      updateState({ isSystemSettingsOpen: false });
      resumeApp();
    },
    resumeApp,
    async pressNotification(notification) {
      updateState({ notifications: excludeNotification(notification.id) });
      await fakes.notifications.press(notification);
    },
  };
}
