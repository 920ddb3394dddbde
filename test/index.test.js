import { name as appName } from '../app.json';
import { createFakePhone } from './platform/support/createFakePhone';
import { buildCharger, SNAPSHOT_TIME } from './support/builders';

const charger = buildCharger({ name: 'Funan' });
const arrivalFavourite = {
  chargerId: charger.id,
  name: charger.name,
  lat: charger.lat,
  lng: charger.lng,
  isStarred: true,
  alertArrival: true,
  current: null,
  addedAt: 1,
  updatedAt: 1,
};

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers({ now: Date.parse(SNAPSHOT_TIME) });
});

afterEach(() => jest.clearAllTimers());

// React Native's HTTP and WebSocket clients are native modules too.
function createFakeNetwork() {
  const MockAdapter = require('axios-mock-adapter');
  const httpMock = new MockAdapter(require('axios'));
  httpMock.onGet('/chargers').reply(200, { takenAt: SNAPSHOT_TIME, chargers: [charger] });
  globalThis.WebSocket = jest.fn(() => ({ addEventListener() {}, close() {}, send() {} }));
  return httpMock;
}

/** Evaluates index.js as the phone does, and returns the root components that it registered. */
async function evaluateEntryPoint() {
  const { AppRegistry } = require('react-native');
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  require('../index');
  await jest.advanceTimersByTimeAsync(0);
  return Object.fromEntries(registerSpy.mock.calls.map(([name, provider]) => [name, provider()]));
}

async function launchApp() {
  const rootComponents = await evaluateEntryPoint();
  const { createElement } = require('react');
  const { act, render } = require('@testing-library/react-native/pure');
  const screen = render(createElement(rootComponents[appName]));
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(100));
  return screen;
}

test('replaces the splash screen with the charger list', async () => {
  const { nativeModules } = createFakePhone();
  createFakeNetwork();

  const screen = await launchApp();

  expect(screen.getByText('Funan')).toBeTruthy();
  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled();
});

test('shows an arrival alert, without a request, when iOS wakes the app for a geofence', async () => {
  const phone = createFakePhone({ appState: 'background' });
  const { CloudStorageKVStore, NotifeeApiModule, RNPermissions } = phone.nativeModules;
  CloudStorageKVStore.kvGetItem.mockResolvedValue(
    JSON.stringify({ version: 1, records: [arrivalFavourite] }),
  );
  RNPermissions.check.mockResolvedValue('granted');
  NotifeeApiModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
  const httpMock = createFakeNetwork();
  await launchApp();

  await phone.emitEvent('geofence', { identifier: charger.id, action: 'ENTER' });

  expect(NotifeeApiModule.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: "You're near Funan" }),
  );
  expect(httpMock.history).toHaveLength(0);
});

test('registers the Android headless tasks without rendering', async () => {
  const phone = createFakePhone({ platform: 'android', appState: 'background' });
  createFakeNetwork();

  await evaluateEntryPoint();

  expect(phone.listHeadlessTasks()).toEqual(
    expect.arrayContaining(['BackgroundFetch', 'BackgroundGeolocation']),
  );
});
