import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeAdapters } from '../../dev/fakes/fakeAdapters';
import { MINUTE_MS } from '../../src/config/constants';
import { createRuntime } from '../../src/services/runtime';
import { createEmitter } from '../../src/utils/emitter';
import { createFakeCloud } from '../fakes/fakeCloud';
import { FakeMapView } from '../fakes/FakeMapView';
import { createFakePushService } from '../fakes/fakePushService';
import { createFakeStorageFactory } from '../fakes/fakeStorage';
import { SNAPSHOT_TIME } from './builders';

let appStateChanges;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(SNAPSHOT_TIME) + MINUTE_MS });
  appStateChanges = createEmitter();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => ({
    remove: appStateChanges.subscribe(listener),
  }));
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Runs the pending promises, and the timers that are due within `durationMs`. */
export const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** `appState` is 'active' or 'background'. */
export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(() => appStateChanges.emit(appState));
  await advanceTime();
}

/**
 * Returns the fake adapters of one phone. `permissions` holds statuses by name, and `showPrompt`
 * is the mock that answers permission prompts. Pass `createStorage` of another to restart that phone.
 */
export function createPhone({
  cloud = createFakeCloud(),
  createStorage = createFakeStorageFactory(),
  permissions = {},
} = {}) {
  const showPrompt = jest.fn(async () => 'granted');
  const pushService = createFakePushService();
  const phone = {
    ...createFakeAdapters({ createStorage, showPrompt, openSettings: jest.fn() }),
    apiUrl: 'http://kosong.test',
    favouriteStore: cloud.createFavouriteStore(),
    MapView: FakeMapView,
    haptics: { tap: jest.fn() },
    createPushService: () => pushService,
    pushService,
    showPrompt,
  };
  for (const [name, status] of Object.entries(permissions)) {
    phone.permissions.setStatus(name, status);
  }
  return phone;
}

/** The same phone after the app's process has ended: only its storage remains. */
export const restartPhone = ({ createStorage }) => createPhone({ createStorage });

/** Starts the app without a screen. */
export async function startRuntime(phone = createPhone()) {
  const runtime = createRuntime(phone);
  await advanceTime();
  return runtime;
}

export async function dispatchAndWait(runtime, action) {
  await act(async () => runtime.store.dispatch(action));
  await advanceTime();
}
