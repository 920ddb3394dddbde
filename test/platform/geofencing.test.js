import { flushPromises } from './support/createFakePhone';
import { launchAdapters } from './support/launchAdapters';

const HEADLESS_LAUNCH = { platform: 'android', appState: 'background' };
const geofence = { id: '42', lat: 1.3, lng: 103.8, radiusMeters: 300 };
const nativeGeofence = { identifier: '42', latitude: 1.3, longitude: 103.8, radius: 300 };
const nativeLocation = { coords: { latitude: 1.301, longitude: 103.8 } };
const enterEvent = { identifier: '42', action: 'ENTER', location: nativeLocation };

function grantPermissions({ RNPermissions }) {
  RNPermissions.check.mockResolvedValue('granted');
}

function enableMonitoring({ RNBackgroundGeolocation }) {
  RNBackgroundGeolocation.getState.mockResolvedValue({ enabled: true });
}

describe('launch', () => {
  test('configures the library to store, log and upload nothing', async () => {
    const { RNBackgroundGeolocation } = await launchAdapters();

    const [config] = RNBackgroundGeolocation.ready.mock.lastCall;
    expect(config).toMatchObject({ persistence: { persistMode: 0 }, logger: { logLevel: 0 } });
    expect(config).not.toHaveProperty('http');
  });

  test("disables the library's own prompts", async () => {
    const { RNBackgroundGeolocation } = await launchAdapters();

    const [config] = RNBackgroundGeolocation.ready.mock.lastCall;
    expect(config).toMatchObject({
      geolocation: { disableLocationAuthorizationAlert: true },
      activity: { disableMotionActivityUpdates: true },
    });
  });

  test('stops monitoring before ready() when the permission was revoked', async () => {
    const { RNBackgroundGeolocation } = await launchAdapters({ arrange: enableMonitoring });

    const [stopOrder] = RNBackgroundGeolocation.stop.mock.invocationCallOrder;
    const [readyOrder] = RNBackgroundGeolocation.ready.mock.invocationCallOrder;
    expect(stopOrder).toBeLessThan(readyOrder);
  });

  test('keeps monitoring while the permission is granted', async () => {
    const { RNBackgroundGeolocation } = await launchAdapters({
      arrange(nativeModules) {
        grantPermissions(nativeModules);
        enableMonitoring(nativeModules);
      },
    });

    expect(RNBackgroundGeolocation.stop).not.toHaveBeenCalled();
  });

  test('defers ready() until an Android activity is active', async () => {
    const { RNBackgroundGeolocation, phone } = await launchAdapters(HEADLESS_LAUNCH);
    expect(RNBackgroundGeolocation.ready).not.toHaveBeenCalled();

    await phone.setAppState('active');

    expect(RNBackgroundGeolocation.ready).toHaveBeenCalledTimes(1);
  });
});

describe('start and stop', () => {
  test('starts in geofence-only mode', async () => {
    const { geofencing, RNBackgroundGeolocation } = await launchAdapters({
      arrange: grantPermissions,
    });

    await geofencing.start();

    expect(RNBackgroundGeolocation.startGeofences).toHaveBeenCalledTimes(1);
  });

  test('does not start again while monitoring', async () => {
    const { geofencing, phone } = await launchAdapters({ arrange: grantPermissions });
    enableMonitoring(phone.nativeModules);

    await geofencing.start();

    expect(phone.nativeModules.RNBackgroundGeolocation.startGeofences).not.toHaveBeenCalled();
  });

  test('refuses to start without the permission', async () => {
    const { geofencing, RNBackgroundGeolocation } = await launchAdapters();

    await expect(geofencing.start()).rejects.toThrow('backgroundLocation permission');
    expect(RNBackgroundGeolocation.startGeofences).not.toHaveBeenCalled();
  });

  test('stops monitoring', async () => {
    const { geofencing, phone } = await launchAdapters();
    enableMonitoring(phone.nativeModules);

    await geofencing.stop();

    expect(phone.nativeModules.RNBackgroundGeolocation.stop).toHaveBeenCalledTimes(1);
  });
});

describe('geofences', () => {
  test('adds geofences that report entry and exit', async () => {
    const { geofencing, RNBackgroundGeolocation } = await launchAdapters();

    await geofencing.add([geofence]);

    expect(RNBackgroundGeolocation.addGeofences).toHaveBeenCalledWith([
      { ...nativeGeofence, notifyOnEntry: true, notifyOnExit: true },
    ]);
  });

  test('lists the registered geofences', async () => {
    const { geofencing, RNBackgroundGeolocation } = await launchAdapters();
    RNBackgroundGeolocation.getGeofences.mockResolvedValue([nativeGeofence]);

    expect(await geofencing.list()).toEqual([geofence]);
  });

  test.each([
    [['42'], [[['42']]]],
    [[], []],
  ])('removes exactly the ids %j', async (ids, expectedCalls) => {
    const { geofencing, RNBackgroundGeolocation } = await launchAdapters();

    await geofencing.remove(ids);

    expect(RNBackgroundGeolocation.removeGeofences.mock.calls).toEqual(expectedCalls);
  });
});

describe('events', () => {
  test.each([
    ['ENTER', 'enter'],
    ['EXIT', 'exit'],
  ])('reports an %s event', async (action, expectedAction) => {
    const { geofencing, phone } = await launchAdapters();
    const listener = jest.fn();
    geofencing.onTransition(listener);

    await phone.emitEvent('geofence', { ...enterEvent, action });

    expect(listener.mock.calls).toEqual([[{ id: '42', action: expectedAction }]]);
  });

  test.each([
    ['geofence', enterEvent, [[{ lat: 1.301, lng: 103.8 }]]],
    ['location', nativeLocation, [[{ lat: 1.301, lng: 103.8 }]]],
    ['location', { error: 408 }, []],
  ])('reports only a real position from the %s event %j', async (name, payload, expectedCalls) => {
    const { geofencing, phone } = await launchAdapters();
    const listener = jest.fn();
    geofencing.onPosition(listener);

    await phone.emitEvent(name, payload);

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  test('keeps the headless task open until the listener has finished', async () => {
    const { geofencing, phone, RNBackgroundGeolocation } = await launchAdapters(HEADLESS_LAUNCH);
    let finishListener;
    geofencing.onTransition(() => new Promise(resolve => (finishListener = resolve)));
    const task = phone.runHeadlessTask('BackgroundGeolocation', {
      name: 'geofence',
      params: enterEvent,
    });
    await flushPromises();
    expect(RNBackgroundGeolocation.finishHeadlessTask).not.toHaveBeenCalled();

    finishListener();
    await task;

    expect(RNBackgroundGeolocation.finishHeadlessTask).toHaveBeenCalledTimes(1);
  });
});
