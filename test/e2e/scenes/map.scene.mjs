import { findCharger, getRetryButton, MINUTE_MS } from '../support/chargers.mjs';
import { getMarkers, openMap, openMapAt, openTab } from '../support/map.mjs';
import { defineScene } from '../support/scene.mjs';

const CITY_HALL = { lat: 1.2931, lng: 103.852 };

const pressButton = ({ page }, name) => page.getByRole('button', { name }).click();

defineScene('map-country', ({ device }) => openMap(device));

defineScene('map-card', async ({ device, server }) => {
  const charger = await findCharger(server, ({ hasDC, region }) => hasDC && region === 'Central');
  await openMapAt(device, { lat: charger.lat - 0.002, lng: charger.lng });
  await getMarkers(device.page)
    .and(device.page.getByLabel(/ free, DC$/))
    .first()
    .dispatchEvent('click');
});

defineScene('map-shared-site', async ({ device, server }) => {
  const chargers = await server.listChargers();
  const charger = chargers.find(({ id, lat, lng }) =>
    chargers.some(other => other.id !== id && other.lat === lat && other.lng === lng),
  );
  await openMapAt(device, charger);
  await device.page
    .getByLabel(/^\d chargers at /)
    .first()
    .dispatchEvent('click');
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
