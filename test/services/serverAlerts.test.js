import { act } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/config/constants';
import {
  enableFavouriteAlert,
  selectRequests,
  selectStatusesByKey,
  setDigestEnabled,
} from '../../src/store/alertsSlice';
import { starCharger, unstarCharger, updateFavourite } from '../../src/store/favouritesSlice';
import { selectBanners } from '../../src/store/inboxSlice';
import { addAlertRoutes } from '../fakes/fakeAlertRoutes';
import { createFakeServer } from '../fakes/fakeServer';
import { buildCharger, buildLiveStatus, buildMixedCharger, moveNorth } from '../support/builders';
import {
  advanceTime,
  createPhone,
  dispatchAndWait,
  restartPhone,
  setAppState,
  startRuntime,
} from '../support/phone';

const FUNAN = buildMixedCharger({ name: 'Funan' });
const PERMISSIONS = { notifications: 'granted', backgroundLocation: 'granted' };

let server;
let alerts;
let phone;
let runtime;

beforeEach(async () => {
  server = createFakeServer([FUNAN]);
  alerts = addAlertRoutes(server);
  phone = createPhone({ permissions: PERMISSIONS });
  runtime = await startRuntime(phone);
});

const changeFavourite = changes => dispatchAndWait(runtime, updateFavourite(FUNAN.id, changes));
const selectState = selectValue => selectValue(runtime.store.getState());
const listRequests = (method, path) =>
  server.requests.filter(request => request.method === method && request.url === path);

async function turnOnPriceAlert() {
  await dispatchAndWait(runtime, starCharger(FUNAN, null));
  await dispatchAndWait(runtime, enableFavouriteAlert(FUNAN.id, 'price'));
}

async function requestDcStall() {
  await act(() => runtime.serverAlerts.createRequest(FUNAN.id, 'DC'));
  await advanceTime();
}

async function receivePush(notification) {
  await act(() => phone.pushService.receive(notification));
  await advanceTime();
}

async function resumeApp() {
  await setAppState('background');
  await setAppState('active');
}

async function setConnected(isConnected) {
  phone.connectivity.setConnected(isConnected);
  await advanceTime();
}

/** Runs `action` after the app has started the request, and before the server answers it. */
function runOnNextSubscriptionPut(action) {
  const { interceptors } = runtime.httpClient;
  const interceptorId = interceptors.request.use(request => {
    if (request.method === 'put' && request.url === '/subscriptions') {
      interceptors.request.eject(interceptorId);
      action();
    }
    return request;
  });
}

/** The old process is left offline, so that it sends nothing. */
async function restartInBackground() {
  await setConnected(false);
  await setAppState('background');
  phone = restartPhone(phone);
  runtime = await startRuntime(phone);
}

describe('registration', () => {
  test('does not happen before the user turns on a server alert', async () => {
    await dispatchAndWait(runtime, starCharger(FUNAN, null));
    await changeFavourite({ alertArrival: true, alertPrice: true });

    expect(alerts.install).toBeNull();
    expect(await phone.secureStorage.read()).toBeNull();
  });

  test('sends the stored identity, the push token, the platform and the version', async () => {
    await turnOnPriceAlert();

    expect(alerts.install).toMatchObject({
      ...JSON.parse(await phone.secureStorage.read()),
      pushToken: phone.pushService.token,
      platform: 'android',
      version: '1.0.0',
    });
    expect(listRequests('post', '/devices')).toHaveLength(1);
  });

  test('is renewed with the same identity when the token has expired', async () => {
    await turnOnPriceAlert();
    const { installId } = alerts.install;
    alerts.accessToken = null;

    await changeFavourite({ alertLastFree: true });

    expect(alerts.install.installId).toBe(installId);
    expect(alerts.listActive()).toHaveLength(2);
  });

  test.each([
    ['lost', () => (alerts.install = null)],
    ['refused', () => (alerts.install.secret = alerts.accessToken = null)],
  ])('of a %s install restores its alerts, request and digest', async (_, breakInstall) => {
    await turnOnPriceAlert();
    await requestDcStall();
    await dispatchAndWait(runtime, setDigestEnabled(true));
    await act(() => runtime.serverAlerts.saveEmail('driver@example.com'));
    breakInstall();

    await resumeApp();

    expect(alerts.listActive()).toMatchObject([
      { kind: 'price' },
      { kind: 'notifyFree', current: 'DC' },
    ]);
    expect(alerts.install.digest).toMatchObject({ enabled: true, email: 'driver@example.com' });
    expect(selectState(selectRequests)).toHaveLength(1);
  });

  test('does not happen again after the data is deleted', async () => {
    await turnOnPriceAlert();

    await act(() => runtime.serverAlerts.deleteData());
    await resumeApp();

    expect(alerts.install).toBeNull();
    expect(await phone.secureStorage.read()).toBeNull();
    expect(phone.pushService.isListening).toBe(false);
  });
});

describe('a favourite alert', () => {
  beforeEach(turnOnPriceAlert);

  test('follows a changed current', async () => {
    await changeFavourite({ current: 'DC' });

    expect(alerts.listActive()).toMatchObject([{ kind: 'price', current: 'DC' }]);
  });

  test('is cancelled by unstarring', async () => {
    await dispatchAndWait(runtime, unstarCharger(FUNAN.id));

    expect(alerts.listActive()).toEqual([]);
  });

  test('can be turned off and on again', async () => {
    await changeFavourite({ alertPrice: false });
    await changeFavourite({ alertPrice: true });

    expect(alerts.listActive()).toHaveLength(1);
  });

  test('changed offline reaches the server on reconnection', async () => {
    await setConnected(false);
    await changeFavourite({ alertPrice: false, alertLastFree: true });

    await setConnected(true);

    expect(alerts.listActive()).toMatchObject([{ kind: 'lastFree' }]);
  });

  test('turned off offline does not show what the server sent meanwhile', async () => {
    await setConnected(false);
    await changeFavourite({ alertPrice: false });
    alerts.addNotification({ kind: 'price', chargerId: FUNAN.id });

    await setConnected(true);

    expect(selectState(selectBanners)).toEqual([]);
    expect(alerts.install.notifications).toEqual([]);
  });

  test('is retried after a server error', async () => {
    server.fault = 'error';
    await changeFavourite({ alertLastFree: true });
    server.fault = null;

    await advanceTime(MINUTE_MS);

    expect(alerts.listActive()).toHaveLength(2);
  });

  test('is not created again after a refused push', async () => {
    alerts.endSubscription(alerts.listActive()[0], 'cancelled');

    await resumeApp();
    await resumeApp();

    expect(alerts.listActive()).toEqual([]);
    expect(selectState(selectStatusesByKey)).toEqual({ 'price:funan': 'refused' });
  });

  test('resumed during a sync is created again', async () => {
    alerts.endSubscription(alerts.listActive()[0], 'cancelled');
    await resumeApp();
    runOnNextSubscriptionPut(() => runtime.store.dispatch(enableFavouriteAlert(FUNAN.id, 'price')));

    await changeFavourite({ alertLastFree: true });

    expect(alerts.listActive()).toHaveLength(2);
  });

  test('over the limit is not retried by a timer', async () => {
    alerts.maxSubscriptionCount = 1;

    await changeFavourite({ alertLastFree: true });
    await advanceTime(10 * MINUTE_MS);

    expect(listRequests('put', '/subscriptions')).toHaveLength(2);
    expect(selectState(selectStatusesByKey)['lastFree:funan']).toBe('overLimit');
  });

  test('over the limit starts when another is turned off', async () => {
    alerts.maxSubscriptionCount = 1;
    await changeFavourite({ alertLastFree: true });

    await changeFavourite({ alertPrice: false });

    expect(alerts.listActive()).toMatchObject([{ kind: 'lastFree' }]);
  });

  test('of a charger that the server lacks does not block the digest', async () => {
    const unknownCharger = buildCharger({ name: 'Unknown' });
    await dispatchAndWait(runtime, starCharger(unknownCharger, null));
    await dispatchAndWait(runtime, updateFavourite(unknownCharger.id, { alertPrice: true }));

    await dispatchAndWait(runtime, setDigestEnabled(true));

    expect(alerts.install.digest.enabled).toBe(true);
  });

  test('schedules background fetch, and no foreground service or socket', async () => {
    await setAppState('background');

    expect(phone.backgroundDelivery.state).toEqual({
      isFetchScheduled: true,
      isForegroundServiceRunning: false,
    });
    expect(phone.pushService.isListening).toBe(false);
  });
});

describe('a Notify me request', () => {
  beforeEach(requestDcStall);

  const cancelRequest = () => runtime.serverAlerts.cancelRequest(alerts.listActive()[0].id);

  test('keeps the foreground service and the socket in the background', async () => {
    await setAppState('background');

    expect(phone.backgroundDelivery.state.isForegroundServiceRunning).toBe(true);
    expect(phone.pushService.isListening).toBe(true);
  });

  test.each([
    ['fired', () => receivePush(alerts.fireRequest())],
    ['cancelled', () => act(async () => cancelRequest())],
    ['expired', () => advanceTime(12 * HOUR_MS)],
  ])('that has %s stops the service, the fetch and the socket', async (state, endRequest) => {
    await setAppState('background');

    await endRequest();

    expect(selectState(selectRequests)).toMatchObject([{ state }]);
    expect(Object.values(phone.backgroundDelivery.state)).toEqual([false, false]);
    expect(phone.pushService.isListening).toBe(false);
  });

  test('cancelled offline is cancelled on the server on reconnection', async () => {
    await setConnected(false);
    cancelRequest();

    await setConnected(true);

    expect(alerts.listActive()).toEqual([]);
  });

  test('cancelled offline stays cancelled and silent if the server fired it meanwhile', async () => {
    await setConnected(false);
    cancelRequest();
    alerts.fireRequest();

    await setConnected(true);

    expect(selectState(selectBanners)).toEqual([]);
    expect(selectState(selectRequests)).toMatchObject([{ state: 'cancelled' }]);
  });

  test('that is restored keeps its expiry time', async () => {
    const [{ expiresAt }] = alerts.listActive();
    await advanceTime(HOUR_MS);
    alerts.install = null;

    await resumeApp();

    expect(alerts.listActive()).toMatchObject([{ expiresAt }]);
  });

  test('cancelled while it is being restored is cancelled on the server', async () => {
    const [{ id }] = alerts.listActive();
    alerts.install = null;
    runOnNextSubscriptionPut(() => runtime.serverAlerts.cancelRequest(id));

    await resumeApp();

    expect(alerts.listActive()).toEqual([]);
  });

  test('that cannot be restored stays listed as refused', async () => {
    alerts.install = null;
    server.chargers = [];

    await resumeApp();

    expect(selectState(selectRequests)).toMatchObject([{ state: 'refused' }]);
  });

  test('that the server no longer lists is removed a day after it ended', async () => {
    cancelRequest();
    await advanceTime(DAY_MS);
    alerts.install.subscriptions = [];

    await resumeApp();

    expect(selectState(selectRequests)).toEqual([]);
  });

  test('that the server cancelled is marked refused', async () => {
    alerts.endSubscription(alerts.listActive()[0], 'cancelled');

    await resumeApp();

    expect(selectState(selectRequests)).toMatchObject([{ state: 'refused' }]);
  });

  test('that was lost while a stall came free alerts at once', async () => {
    await setConnected(false);
    alerts.install = null;
    server.chargers = [{ ...FUNAN, liveStatus: buildLiveStatus(3, 4, 1, 2) }];

    await setConnected(true);

    expect(selectState(selectBanners)).toMatchObject([{ body: 'A stall was free at 14:36.' }]);
  });
});

describe('a notification', () => {
  beforeEach(requestDcStall);

  test('in the foreground is one banner, and is acknowledged', async () => {
    const notification = alerts.fireRequest();

    await receivePush(notification);
    await receivePush(notification);

    expect(selectState(selectBanners)).toEqual([notification]);
    expect(phone.notifications.displayedNotifications).toEqual([]);
    expect(alerts.install.notifications).toEqual([]);
  });

  test('in the background is a local notification that links to the charger', async () => {
    await setAppState('background');

    await receivePush(alerts.fireRequest());

    expect(phone.notifications.displayedNotifications).toMatchObject([
      { title: 'Funan', body: 'A stall came free at 14:35.', url: 'kosong://chargers/funan' },
    ]);
  });

  test('that could not be displayed is displayed by the next sync', async () => {
    await setAppState('background');
    jest.spyOn(phone.notifications, 'display').mockRejectedValueOnce(new Error('display failed'));

    await receivePush(alerts.fireRequest());

    expect(phone.notifications.displayedNotifications).toHaveLength(1);
  });

  test('waiting behind a banner becomes a local one when the app is left', async () => {
    await receivePush(alerts.addNotification({ body: 'First' }));
    await receivePush(alerts.addNotification({ body: 'Second' }));

    await setAppState('background');

    expect(phone.notifications.displayedNotifications).toMatchObject([{ body: 'Second' }]);
  });

  test('is collected by a background fetch after a restart', async () => {
    await dispatchAndWait(runtime, setDigestEnabled(true));
    await restartInBackground();
    alerts.addNotification({ kind: 'digest' });

    await phone.backgroundDelivery.runFetch();

    expect(phone.notifications.displayedNotifications).toMatchObject([{ url: 'kosong://network' }]);
  });

  test('of a digest that was turned off is not shown', async () => {
    await receivePush(alerts.addNotification({ kind: 'digest' }));

    expect(selectState(selectBanners)).toEqual([]);
  });

  test('whose acknowledgement failed is not shown again after a restart', async () => {
    server.fault = 'unreachable';
    await receivePush(alerts.fireRequest());
    await restartInBackground();
    server.fault = null;

    await phone.backgroundDelivery.runFetch();

    expect(phone.notifications.displayedNotifications).toEqual([]);
    expect(alerts.install.notifications).toEqual([]);
  });
});

describe('privacy', () => {
  test('a background start for a geofence makes no request and opens no socket', async () => {
    await turnOnPriceAlert();
    await changeFavourite({ alertArrival: true });
    await requestDcStall();
    const requestCount = server.requests.length;

    await restartInBackground();
    await phone.location.setPosition(moveNorth(FUNAN, 5000));
    await phone.location.setPosition(FUNAN);
    await advanceTime(HOUR_MS);

    expect(server.requests).toHaveLength(requestCount);
    expect(phone.pushService.isListening).toBe(false);
  });

  test('a failed sync is not retried in the background', async () => {
    await turnOnPriceAlert();
    server.fault = 'error';
    await changeFavourite({ alertLastFree: true });
    await setAppState('background');
    const requestCount = server.requests.length;

    await advanceTime(HOUR_MS);

    expect(server.requests).toHaveLength(requestCount);
  });
});
