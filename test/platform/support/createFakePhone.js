import { createFakeNativeModules } from './fakeNativeModules';

/** Runs the promise callbacks that a native event has queued. */
export function flushPromises() {
  return new Promise(jest.requireActual('timers').setImmediate);
}

/**
 * Puts fake native modules under the libraries' real JavaScript. The libraries read the platform
 * when they load, so call this before requiring them.
 */
export function createFakePhone({ platform = 'ios', apiLevel = 34, appState = 'active' } = {}) {
  const reactNative = require('react-native');
  const { AppRegistry, AppState, DeviceEventEmitter, Linking, NativeModules, Platform } =
    reactNative;

  const nativeModules = createFakeNativeModules();
  Object.assign(NativeModules, nativeModules);
  // MMKV switches to its own in-memory store under Jest, but still imports this native binding.
  jest.doMock('react-native-nitro-modules', () => ({}));

  Platform.OS = platform;
  Platform.select = options => options[platform] ?? options.native ?? options.default;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(platform === 'ios' ? '18.0' : apiLevel);

  AppState.currentState = appState;
  AppState.addEventListener.mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(`appState.${type}`, listener),
  );

  Linking.addEventListener.mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(type, listener),
  );

  const headlessTaskProviders = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => headlessTaskProviders.set(name, provider));

  async function emitEvent(name, payload) {
    DeviceEventEmitter.emit(name, payload);
    await flushPromises();
  }

  return {
    nativeModules,
    emitEvent,
    setAppState(state) {
      AppState.currentState = state;
      return emitEvent('appState.change', state);
    },
    listHeadlessTasks: () => [...headlessTaskProviders.keys()],
    runHeadlessTask: (name, payload) => headlessTaskProviders.get(name)()(payload),
  };
}
