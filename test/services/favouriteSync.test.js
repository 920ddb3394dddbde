import { HOUR_MS, MINUTE_MS } from '../../src/config/constants';
import {
  selectFavourites,
  selectSyncStatus,
  starCharger,
  unstarCharger,
} from '../../src/store/favouritesSlice';
import { createFakeCloud } from '../fakes/fakeCloud';
import { createFakeServer } from '../fakes/fakeServer';
import { buildCharger } from '../support/builders';
import { advanceTime, createPhone, dispatchAndWait, startRuntime } from '../support/phone';

const FUNAN = buildCharger({ name: 'Funan' });
const JEWEL = buildCharger({ name: 'Jewel' });

const listNames = runtime =>
  selectFavourites(runtime.store.getState())
    .map(favourite => favourite.name)
    .sort();
const addFavourite = (runtime, charger) => dispatchAndWait(runtime, starCharger(charger, null));
const setCloudAvailable = (runtime, isAvailable) => {
  runtime.adapters.favouriteStore.isAvailable = isAvailable;
};

async function startTwoDevices() {
  const cloud = createFakeCloud();
  return [await startRuntime(createPhone({ cloud })), await startRuntime(createPhone({ cloud }))];
}

beforeEach(() => {
  createFakeServer([FUNAN, JEWEL]);
});

test('a star on one device appears on the other', async () => {
  const [first, second] = await startTwoDevices();

  await addFavourite(first, FUNAN);

  expect(listNames(second)).toEqual(['Funan']);
});

test('a star made without the cloud syncs when it returns', async () => {
  const [first, second] = await startTwoDevices();
  setCloudAvailable(first, false);
  await addFavourite(first, FUNAN);

  setCloudAvailable(first, true);
  await advanceTime(MINUTE_MS);

  expect(listNames(second)).toEqual(['Funan']);
});

test('concurrent stars on two devices both survive', async () => {
  const [first, second] = await startTwoDevices();

  await Promise.all([
    first.store.dispatch(starCharger(FUNAN, null)),
    second.store.dispatch(starCharger(JEWEL, null)),
  ]);
  await advanceTime();

  expect([listNames(first), listNames(second)]).toEqual(Array(2).fill(['Funan', 'Jewel']));
});

test('a device that missed an unstar does not resurrect the favourite', async () => {
  const [first, second] = await startTwoDevices();
  await addFavourite(first, FUNAN);
  setCloudAvailable(second, false);
  await dispatchAndWait(first, unstarCharger(FUNAN.id));

  setCloudAvailable(second, true);
  await advanceTime(MINUTE_MS);

  expect([listNames(first), listNames(second)]).toEqual([[], []]);
});

test('an unstar wins over a star from a device whose clock is ahead', async () => {
  const [first, second] = await startTwoDevices();
  await addFavourite(first, FUNAN);
  jest.setSystemTime(Date.now() - HOUR_MS);

  await dispatchAndWait(second, unstarCharger(FUNAN.id));

  expect(listNames(first)).toEqual([]);
});

test.each([
  ['truncated JSON', '{"version":1,"rec'],
  ['another shape', '[1,2]'],
  ['invalid records', '{"version":1,"records":[null,{"chargerId":"funan","updatedAt":9e15}]}'],
])('cloud data with %s does not erase local favourites', async (description, text) => {
  const phone = createPhone();
  await addFavourite(await startRuntime(phone), FUNAN);

  const cloud = createFakeCloud(text);
  const runtime = await startRuntime(createPhone({ cloud, createStorage: phone.createStorage }));

  expect(listNames(runtime)).toEqual(['Funan']);
});

test('cloud data of a newer format is not overwritten', async () => {
  const cloud = createFakeCloud('{"version":2}');

  await addFavourite(await startRuntime(createPhone({ cloud })), FUNAN);

  expect(cloud.text).toBe('{"version":2}');
});

test('an unavailable cloud is reported in the sync status', async () => {
  const runtime = await startRuntime();
  setCloudAvailable(runtime, false);

  await addFavourite(runtime, FUNAN);

  expect(selectSyncStatus(runtime.store.getState())).toBe('unavailable');
});
