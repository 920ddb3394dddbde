import { HOUR_MS, MINUTE_MS } from '../../src/config/constants';
import { starCharger, updateFavourite } from '../../src/store/favouritesSlice';
import { createFakeServer } from '../fakes/fakeServer';
import { buildCharger, buildDetail, moveNorth } from '../support/builders';
import {
  advanceTime,
  createPhone,
  dispatchAndWait,
  restartPhone,
  setAppState,
  startRuntime,
} from '../support/phone';

const JEWEL = buildCharger({ name: 'Jewel', lat: 1.36, lng: 103.99 });
const ALL_PERMISSIONS = {
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
};

async function turnOnArrivalAlert(runtime, charger) {
  await dispatchAndWait(runtime, starCharger(charger, null));
  await dispatchAndWait(runtime, updateFavourite(charger.id, { alertArrival: true }));
}

async function startWithArrivalAlerts(chargers = [JEWEL], permissions = ALL_PERMISSIONS) {
  const server = createFakeServer(chargers);
  const phone = createPhone({ permissions });
  const runtime = await startRuntime(phone);
  for (const charger of chargers) {
    await turnOnArrivalAlert(runtime, charger);
  }
  return { server, phone, runtime };
}

async function moveTo(phone, position) {
  await phone.location.setPosition(position);
  await advanceTime();
}

const enterGeofence = phone => moveTo(phone, moveNorth(JEWEL, 200));
const listGeofenceIds = async phone => (await phone.geofencing.list()).map(({ id }) => id).sort();

describe('notification', () => {
  test('gives the lots and the free count, and links to the charger', async () => {
    const { phone } = await startWithArrivalAlerts();

    await enterGeofence(phone);

    expect(phone.notifications.displayedNotifications).toEqual([
      {
        id: 'arrival-jewel',
        title: "You're near Jewel",
        body: 'B3 · Lot 41; B3 · Lot 42. 1 of 2 free at 14:35.',
        url: 'kosong://chargers/jewel',
      },
    ]);
  });

  test('omits a stale free count', async () => {
    const { phone } = await startWithArrivalAlerts();
    await setAppState('background');
    await advanceTime(15 * MINUTE_MS);

    await enterGeofence(phone);

    expect(phone.notifications.displayedNotifications[0].body).toBe('B3 · Lot 41; B3 · Lot 42.');
  });

  test('is not shown 400 m away', async () => {
    const { phone } = await startWithArrivalAlerts();

    await moveTo(phone, moveNorth(JEWEL, 400));

    expect(phone.notifications.displayedNotifications).toEqual([]);
  });

  test('does not repeat when the position drifts across the edge', async () => {
    const { phone } = await startWithArrivalAlerts();
    await enterGeofence(phone);

    await moveTo(phone, moveNorth(JEWEL, 320));
    await enterGeofence(phone);

    expect(phone.notifications.displayedNotifications).toHaveLength(1);
  });

  test('is shown again on a later visit', async () => {
    const { phone } = await startWithArrivalAlerts();
    await enterGeofence(phone);
    await moveTo(phone, moveNorth(JEWEL, 5000));
    await advanceTime(HOUR_MS);

    await enterGeofence(phone);

    expect(phone.notifications.displayedNotifications).toHaveLength(2);
  });

  test('does not repeat when a restart registers the geofence again', async () => {
    const { phone } = await startWithArrivalAlerts();
    await enterGeofence(phone);
    await advanceTime(HOUR_MS);
    const restartedPhone = restartPhone(phone);
    await enterGeofence(restartedPhone);

    await startRuntime(restartedPhone);

    expect(restartedPhone.notifications.displayedNotifications).toEqual([]);
  });

  test('causes no request in the foreground', async () => {
    const { phone, server } = await startWithArrivalAlerts();
    const requestCount = server.requests.length;

    await enterGeofence(phone);
    await advanceTime(MINUTE_MS / 2);

    expect(server.requests).toHaveLength(requestCount);
  });

  test('is shown without a request when the system starts the closed app', async () => {
    const { phone, server } = await startWithArrivalAlerts();
    await setAppState('background');
    await advanceTime(12 * HOUR_MS);
    const requestCount = server.requests.length;
    const restartedPhone = restartPhone(phone);
    await startRuntime(restartedPhone);

    await enterGeofence(restartedPhone);

    expect(restartedPhone.notifications.displayedNotifications).toHaveLength(1);
    expect(server.requests).toHaveLength(requestCount);
  });
});

describe('geofences', () => {
  const chargers = Array.from({ length: 25 }, (_, index) =>
    buildCharger({ name: `Site ${index + 10}`, ...moveNorth(JEWEL, 1000 * (index + 1)) }),
  );
  const getIds = someChargers => someChargers.map(({ id }) => id);

  test('of 25 favourites, the nearest 20 are registered', async () => {
    const { phone } = await startWithArrivalAlerts([...chargers].reverse());

    expect(await listGeofenceIds(phone)).toEqual(getIds(chargers.slice(0, 20)));
  });

  test('follow the position', async () => {
    const { phone } = await startWithArrivalAlerts(chargers);

    await moveTo(phone, moveNorth(JEWEL, 30_000));

    expect(await listGeofenceIds(phone)).toEqual(getIds(chargers.slice(5)));
  });

  test('that are already registered are not added again', async () => {
    const { phone, runtime } = await startWithArrivalAlerts();
    const addGeofences = jest.spyOn(phone.geofencing, 'add');

    await turnOnArrivalAlert(runtime, chargers[0]);

    expect(getIds(addGeofences.mock.calls.flat(2))).toEqual([chargers[0].id]);
  });

  test('stop when the last alert is turned off', async () => {
    const { phone, runtime } = await startWithArrivalAlerts();

    await dispatchAndWait(runtime, updateFavourite(JEWEL.id, { alertArrival: false }));

    expect(phone.geofencing.isStarted()).toBe(false);
  });

  test('exclude a removed charger', async () => {
    const server = createFakeServer([]);
    server.responses['/chargers/jewel'] = buildDetail(JEWEL, { removed: true });
    const phone = createPhone({ permissions: ALL_PERMISSIONS });

    await turnOnArrivalAlert(await startRuntime(phone), JEWEL);

    expect(await listGeofenceIds(phone)).toEqual([]);
  });

  test('are not registered without permission', async () => {
    const { phone } = await startWithArrivalAlerts([JEWEL], {});

    expect(await listGeofenceIds(phone)).toEqual([]);
  });
});
