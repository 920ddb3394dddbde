import { getRetryButton, MINUTE_MS } from '../support/chargers.mjs';
import { openTab } from '../support/controls.mjs';
import { openMap, openMapAt, zoomMap } from '../support/map.mjs';
import { defineScene } from '../support/scene.mjs';

const CITY_HALL = { lat: 1.2931, lng: 103.852 };

const pressButton = ({ page }, name) => page.getByRole('button', { name }).click();

const countChargersNear = (chargers, { lat, lng }, radiusDegrees) =>
  chargers.filter(other => Math.hypot(other.lat - lat, other.lng - lng) <= radiusDegrees).length;

defineScene('map-country', ({ device }) => openMap(device));

defineScene('map-district', async ({ device }) => {
  await openMapAt(device, CITY_HALL);
  await zoomMap(device.page, -2);
});

defineScene('map-card', async ({ device, server }) => {
  const chargers = await server.listChargers();
  const isUnclustered = charger => countChargersNear(chargers, charger, 0.0015) === 1;
  const [charger] = chargers
    .filter(candidate => candidate.hasDC && isUnclustered(candidate))
    .sort(
      (first, second) =>
        countChargersNear(chargers, second, 0.005) - countChargersNear(chargers, first, 0.005),
    );
  await openMapAt(device, { lat: charger.lat - 0.0015, lng: charger.lng });
  await pressButton(device, `${charger.name},`);
});

defineScene('map-shared-site', async ({ device, server }) => {
  const chargers = await server.listChargers();
  const charger = chargers.find(candidate => countChargersNear(chargers, candidate, 0) > 1);
  await openMapAt(device, { lat: charger.lat + 0.0005, lng: charger.lng });
  await zoomMap(device.page, 2);
  await device.page
    .getByLabel(/^\d+ chargers at /)
    .first()
    .click();
});

defineScene('map-legend', async ({ device }) => {
  await openMap(device);
  await pressButton(device, 'Legend');
});

defineScene('map-no-match', async ({ device }) => {
  await openMap(device);
  await device.page.getByRole('searchbox').last().fill('nowhere');
});

defineScene('map-location-denied', async ({ device }) => {
  await device.setPermission('location', 'blocked');
  await openMap(device);
  await pressButton(device, 'Show my location');
});

defineScene('map-stale', async ({ device }) => {
  await device.advanceClock(20 * MINUTE_MS);
  await openMapAt(device, CITY_HALL);
});

defineScene('map-offline', async ({ device }) => {
  await openMap(device);
  await device.setOnline(false);
});

defineScene('map-loading', async ({ device, server }) => {
  await server.setApiFault('delay');
  await device.open();
  await openTab(device.page, 'Map');
});

defineScene('map-error', async ({ device, server }) => {
  await server.setApiFault('error');
  await device.open();
  await openTab(device.page, 'Map');
  await getRetryButton(device.page).first().waitFor();
});
