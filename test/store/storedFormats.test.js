import { createStore } from '../../src/store/createStore';
import { selectFavourites, starCharger, unstarCharger } from '../../src/store/favouritesSlice';
import { createFakeCloud } from '../fakes/fakeCloud';
import { createFakeServer } from '../fakes/fakeServer';
import { createPhone, dispatchAndWait, startRuntime } from '../support/phone';

// Version 1.0.0 stores this text on users' phones. Never edit it: add a new format beside it.
const FAVOURITE_TEXT =
  '{"chargerId":"jewel","isStarred":true,"name":"Jewel","lat":1.36,"lng":103.99,"addedAt":1000,' +
  '"current":"DC","alertLastFree":false,"alertPrice":false,"alertArrival":false,"updatedAt":1000}';
const TOMBSTONE_TEXT = '{"chargerId":"funan","isStarred":false,"updatedAt":1000}';
const CLOUD_TEXT = `{"version":1,"records":[${FAVOURITE_TEXT},${TOMBSTONE_TEXT}]}`;
const FAVOURITES_TEXT = `{"version":1,"state":{"recordsById":{"jewel":${FAVOURITE_TEXT},"funan":${TOMBSTONE_TEXT}}}}`;
const SETTINGS_TEXT_BY_KEY = {
  filters:
    '{"version":1,"state":{"sortMode":"nearMe","isDcOnly":true,"regions":["East"],' +
    '"districts":["Changi"],"operators":["SP Mobility"]}}',
  settings: '{"version":1,"state":{"appearance":"dark"}}',
  arrivals: '{"version":1,"state":{"visitsById":{"jewel":{"isInside":true,"notifiedAt":1000}}}}',
  alerts:
    '{"version":1,"state":{"isEnabled":true,"requests":[{"id":"request-1","chargerId":"jewel",' +
    '"chargerName":"Jewel","kind":"notifyFree","current":"DC","state":"active",' +
    '"createdAt":"2027-01-05T06:00:00Z","expiresAt":"2027-01-05T18:00:00Z"}],' +
    '"statusesByKey":{"price:jewel":"active"},"digest":{"enabled":true,"topics":["priceChanges"]},' +
    '"email":{"address":"driver@example.com","isConfirmed":true}}}',
  inbox: '{"version":1,"state":{"receivedAtById":{"notification-1":1000}}}',
};

beforeEach(() => {
  createFakeServer([]);
});

describe('reading version 1', () => {
  test('restores the favourites from storage', () => {
    const phone = createPhone();
    phone.createStorage('favourites').set('favourites', FAVOURITES_TEXT);

    const store = createStore(phone);

    expect(selectFavourites(store.getState())).toMatchObject([JSON.parse(FAVOURITE_TEXT)]);
  });

  test('restores the favourites from the cloud', async () => {
    const { store } = await startRuntime(createPhone({ cloud: createFakeCloud(CLOUD_TEXT) }));

    expect(selectFavourites(store.getState())).toMatchObject([JSON.parse(FAVOURITE_TEXT)]);
  });

  test.each(Object.entries(SETTINGS_TEXT_BY_KEY))('restores the %s slice', (key, text) => {
    const phone = createPhone();
    phone.createStorage('settings').set(key, text);
    const storedState = JSON.parse(text).state;

    const store = createStore(phone);

    expect(store.getState()[key]).toMatchObject(storedState);
  });

  // Loading copies unknown fields too, so a renamed field would pass the test above.
  test.each(Object.entries(SETTINGS_TEXT_BY_KEY))(
    'the %s slice still has every stored field',
    (key, text) => {
      const initialState = createStore(createPhone()).getState()[key];

      expect(Object.keys(initialState)).toEqual(
        expect.arrayContaining(Object.keys(JSON.parse(text).state)),
      );
    },
  );
});

describe('writing version 1', () => {
  async function starAndUnstar(phone) {
    const runtime = await startRuntime(phone);
    jest.setSystemTime(1000);
    const jewel = { id: 'jewel', name: 'Jewel', lat: 1.36, lng: 103.99 };
    await dispatchAndWait(runtime, starCharger(jewel, 'DC'));
    await dispatchAndWait(runtime, unstarCharger('funan'));
  }

  test('stores the favourites', async () => {
    const phone = createPhone();

    await starAndUnstar(phone);

    expect(phone.createStorage('favourites').getString('favourites')).toBe(FAVOURITES_TEXT);
  });

  test('uploads the favourites', async () => {
    const cloud = createFakeCloud();

    await starAndUnstar(createPhone({ cloud }));

    expect(cloud.text).toBe(CLOUD_TEXT);
  });
});
