import { starCharger, waitForPut } from '../support/alerts.mjs';
import { findCharger, hasBothCurrents, MINUTE_MS, openChargerList } from '../support/chargers.mjs';
import { getButton, getSwitch, openTab } from '../support/controls.mjs';
import { defineScene } from '../support/scene.mjs';

const hasOnlyAc = ({ hasDC }) => !hasDC;

async function openFavourites(device) {
  await openChargerList(device);
  await openTab(device.page, 'Favourites');
}

async function starMatchingCharger({ device, server }, predicate = hasOnlyAc) {
  const charger = await findCharger(server, predicate);
  await starCharger(device, charger);
  return charger;
}

const turnOnAlert = (page, label) =>
  waitForPut(page, '/subscriptions', () => getSwitch(page, label).click());

// The API lists no removed charger, so the scene hides a listed one and marks it as removed.
async function openWithRemovedFavourite(fixtures) {
  const { device, server } = fixtures;
  await starMatchingCharger(fixtures, hasBothCurrents);
  const { id } = await starMatchingCharger(fixtures);
  const list = await server.getJson('/chargers');
  const detail = await server.getJson(`/chargers/${id}`);
  const chargers = list.chargers.filter(charger => charger.id !== id);
  await device.page.route(/\/api\/[^/]+\/(chargers|live-status)$/, route =>
    route.fulfill({ json: { ...list, chargers } }),
  );
  await device.page.route(`**/api/*/chargers/${id}`, route =>
    route.fulfill({ json: { ...detail, removed: true } }),
  );
  await device.advanceClock(2 * MINUTE_MS);
  await openFavourites(device);
  await device.page.getByText('No longer listed').waitFor();
}

defineScene('favourites-empty', ({ device }) => openFavourites(device));

defineScene('favourites-filled', async fixtures => {
  const { device } = fixtures;
  await device.setPermission('notifications', 'granted');
  await starMatchingCharger(fixtures, hasBothCurrents);
  await starMatchingCharger(fixtures);
  await turnOnAlert(device.page, 'Last free stall');
  await turnOnAlert(device.page, 'Price changes');
});

defineScene('favourites-removed', openWithRemovedFavourite);

defineScene('favourites-undo', async fixtures => {
  await openWithRemovedFavourite(fixtures);
  await getButton(fixtures.device.page, 'Unstar').click();
  await getButton(fixtures.device.page, 'Undo').waitFor();
});

defineScene('favourites-paused', async fixtures => {
  const { device } = fixtures;
  await device.setPermission('notifications', 'granted');
  await starMatchingCharger(fixtures);
  await turnOnAlert(device.page, 'Price changes');
  await device.setPermission('notifications', 'blocked');
  await device.resume();
  await device.page.getByText('Paused on this phone').waitFor();
});

// The response is replaced, because the real limit needs 100 favourites.
defineScene('favourites-over-limit', async fixtures => {
  const { device } = fixtures;
  await device.setPermission('notifications', 'granted');
  await starMatchingCharger(fixtures);
  await device.page.route('**/api/*/subscriptions', route =>
    route.request().method() === 'PUT'
      ? route.fulfill({ status: 409, json: { code: 'subscription_limit', message: 'limit' } })
      : route.fallback(),
  );
  await getSwitch(device.page, 'Price changes').click();
  await device.page.getByText('Paused: too many alerts are on').waitFor();
});

defineScene('favourites-permission-hint', async fixtures => {
  const { device } = fixtures;
  await device.setPermission('notifications', 'blocked');
  await starMatchingCharger(fixtures);
  await getSwitch(device.page, 'Last free stall').click();
  await getButton(device.page, 'Open settings').waitFor();
});

defineScene('favourites-arrival-dialog', async fixtures => {
  const { device } = fixtures;
  await device.setPermission('notifications', 'granted');
  await starMatchingCharger(fixtures);
  await getSwitch(device.page, 'When I arrive nearby').click();
  await getButton(device.page, 'Continue').waitFor();
});

defineScene('favourites-offline', async fixtures => {
  const { device } = fixtures;
  await device.setPermission('notifications', 'granted');
  await starMatchingCharger(fixtures);
  await device.setOnline(false);
  await getSwitch(device.page, 'Price changes').click();
  await device.page.getByText("Starts when you're back online").waitFor();
});
