import {
  findCharger,
  getRetryButton,
  MINUTE_MS,
  openChargerList,
  restartWithApiFault,
} from '../support/chargers.mjs';
import { defineScene } from '../support/scene.mjs';

async function sortByDistance(device, permissionStatus) {
  await device.setPermission('location', permissionStatus);
  await openChargerList(device);
  await device.page.getByRole('radio', { name: 'Near me' }).click();
}

defineScene('chargers-list', ({ device }) => openChargerList(device));

defineScene('chargers-near-me', async ({ device }) => {
  await sortByDistance(device, 'granted');
  await device.page.getByRole('radio', { name: 'Near me', checked: true }).waitFor();
});

defineScene('chargers-location-prompt', async ({ device }) => {
  await sortByDistance(device, 'denied');
  await device.permissionPrompt.waitFor();
});

defineScene('chargers-location-denied', async ({ device }) => {
  await sortByDistance(device, 'blocked');
  await device.page.getByText('Location is off').waitFor();
});

defineScene('chargers-location-failed', async ({ device }) => {
  await device.setPosition(null);
  await sortByDistance(device, 'granted');
  await device.page.getByRole('button', { name: 'Try again' }).waitFor();
});

defineScene('chargers-dc-only', async ({ device }) => {
  await openChargerList(device);
  await device.page.getByRole('radio', { name: 'Free now' }).click();
  await device.page.getByRole('checkbox', { name: 'DC only' }).click();
});

defineScene('chargers-filter-sheet', async ({ device }) => {
  await openChargerList(device);
  await device.page.getByRole('button', { name: 'Filters' }).click();
  await device.page.getByRole('checkbox', { name: 'East', exact: true }).click();
});

defineScene('chargers-long-name', async ({ device, server }) => {
  const charger = await findCharger(server, ({ name }) => name.length > 60);
  await openChargerList(device);
  await device.page.getByRole('searchbox').fill(charger.name.slice(0, 12));
});

defineScene('chargers-no-match', async ({ device }) => {
  await openChargerList(device);
  await device.page.getByRole('searchbox').fill('Kuala Lumpur');
  await device.page.getByText('No chargers match').waitFor();
});

defineScene('chargers-loading', async ({ device, server }) => {
  await server.setApiFault('delay');
  await device.open();
  await device.page.getByRole('progressbar').waitFor();
});

defineScene('chargers-error', async ({ device, server }) => {
  await server.setApiFault('error');
  await device.open();
  await getRetryButton(device.page).waitFor();
});

defineScene('chargers-error-cached', async ({ device, server }) => {
  await openChargerList(device);
  await restartWithApiFault(device, server, 'error');
});

defineScene('chargers-timeout-cached', async ({ device, server }) => {
  await openChargerList(device);
  await restartWithApiFault(device, server, 'delay');
});

defineScene('chargers-crash', async ({ device, server }) => {
  const list = await server.getJson('/chargers');
  const invalidChargers = list.chargers.map(charger => ({ ...charger, liveStatus: null }));
  await device.page.route('**/api/*/chargers', route =>
    route.fulfill({ json: { ...list, chargers: invalidChargers } }),
  );
  // React logs the error that the boundary catches, which would fail the scene.
  await device.page.addInitScript(() => (console.error = () => {}));
  await device.open();
  await device.page.getByText('Something went wrong').waitFor();
});

defineScene('chargers-offline', async ({ device }) => {
  await device.setOnline(false);
  await device.open();
  await getRetryButton(device.page).waitFor();
});

defineScene('chargers-offline-cached', async ({ device }) => {
  await openChargerList(device);
  await device.setOnline(false);
  await device.page.getByText('Offline, updated').waitFor();
});

defineScene('chargers-stale', async ({ device }) => {
  await device.advanceClock(20 * MINUTE_MS);
  await openChargerList(device);
  await device.page.getByText('Live status is stale').waitFor();
});
