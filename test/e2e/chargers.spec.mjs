import {
  findCharger,
  getChargerRows,
  getRetryButton,
  listRowLabels,
  openChargerList,
  restartWithApiFault,
} from './support/chargers.mjs';
import { expect, test } from './support/fixtures.mjs';

const POSITION = { lat: 1.3533, lng: 103.9452 };
const OFFLINE_BANNER = /^Offline, updated .*\d\d:\d\d$/;
// Tall enough for FlashList to render every row of a filtered list.
const TALL_VIEWPORT = { width: 390, height: 8000 };

const hasAcAndDcRates = ({ minAcPrice, minDcPrice }) => minAcPrice !== null && minDcPrice !== null;

const getSquaredDistance = ({ lat, lng }) => (lat - POSITION.lat) ** 2 + (lng - POSITION.lng) ** 2;

async function listRowNames(page, chargers) {
  const labels = await listRowLabels(page);
  return labels.map(label => chargers.find(({ name }) => label.startsWith(`${name}, `)).name);
}

test('acceptance 1: a fresh install lists every charger without sign-in', async ({
  device,
  server,
}) => {
  const chargers = await server.listChargers();

  await openChargerList(device);

  await expect(device.page.getByText(`of ${chargers.length} have a free stall`)).toBeVisible();
  expect(device.traffic.filter(request => request.method !== 'GET')).toEqual([]);
  expect(device.traffic.filter(request => request.headers.authorization)).toEqual([]);
});

test('acceptance 1: a fresh install has no favourites', async ({ device }) => {
  await openChargerList(device);

  await device.page.getByRole('tab', { name: 'Favourites' }).click();

  await expect(device.page.getByText('Star a charger to see it here.')).toBeVisible();
});

test('acceptance 2: a district name leaves only the chargers that match it', async ({
  device,
  server,
}) => {
  const chargers = await server.listChargers();
  const expectedNames = chargers
    .filter(({ district, name, address }) => /tampines/i.test(district + name + address))
    .map(charger => charger.name);
  await device.page.setViewportSize(TALL_VIEWPORT);
  await openChargerList(device);

  await device.page.getByRole('searchbox').fill('Tampines');

  expect(expectedNames).not.toEqual([]);
  await expect
    .poll(async () => (await listRowNames(device.page, chargers)).sort())
    .toEqual(expectedNames.sort());
});

test('acceptance 3: with DC only, every row has the DC badge', async ({ device, server }) => {
  const dcChargers = (await server.listChargers()).filter(charger => charger.hasDC);
  await device.page.setViewportSize(TALL_VIEWPORT);
  await openChargerList(device);

  await device.page.getByRole('checkbox', { name: 'DC only' }).click();

  const rows = getChargerRows(device.page);
  await expect(rows).toHaveCount(dcChargers.length);
  await expect(rows.filter({ hasText: /DC [\d.]+ kW/ })).toHaveCount(dcChargers.length);
});

test('acceptance 4: near me with permission puts the nearest charger first', async ({
  device,
  server,
}) => {
  const [nearestCharger] = (await server.listChargers()).sort(
    (first, second) => getSquaredDistance(first) - getSquaredDistance(second),
  );
  await device.setPosition(POSITION);
  await openChargerList(device);

  await device.page.getByRole('radio', { name: 'Near me' }).click();
  await device.answerPrompt('allow');

  await expect
    .poll(async () => (await listRowLabels(device.page))[0])
    .toContain(`${nearestCharger.name}, `);
});

test('acceptance 4: near me without permission sorts by name, with a banner', async ({
  device,
  server,
}) => {
  const chargers = await server.listChargers();
  const collator = new Intl.Collator('en', { numeric: true });
  const expectedNames = chargers.map(charger => charger.name).sort(collator.compare);
  await openChargerList(device);

  await device.page.getByRole('radio', { name: 'Near me' }).click();
  await device.answerPrompt('deny');

  await expect(device.page.getByText('Location is off. Sorted by name.')).toBeVisible();
  const names = await listRowNames(device.page, chargers);
  expect(names.slice(0, 5)).toEqual(expectedNames.slice(0, 5));
});

test('acceptance 10: an offline restart shows the cached list with a banner', async ({
  device,
}) => {
  await openChargerList(device);
  await device.setOnline(false);
  await device.page.getByText(OFFLINE_BANNER).waitFor();
  const [expectedLabel] = await listRowLabels(device.page);

  await openChargerList(device);

  await expect(device.page.getByText(OFFLINE_BANNER)).toBeVisible();
  expect((await listRowLabels(device.page))[0]).toBe(expectedLabel);
});

test('acceptance 10: the cache survives a server error before the offline restart', async ({
  device,
  server,
}) => {
  await openChargerList(device);
  await restartWithApiFault(device, server, 'error');
  await device.setOnline(false);

  await device.open();

  await expect(device.page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getChargerRows(device.page).first()).toBeVisible();
});

test('a timeout shows a retry row above the cached list', async ({ device, server }) => {
  await openChargerList(device);

  await restartWithApiFault(device, server, 'delay');

  await expect(device.page.getByText('The server took too long to answer.')).toBeVisible();
  await expect(getChargerRows(device.page).first()).toBeVisible();
});

test('Retry loads the list once the server recovers', async ({ device, server }) => {
  await restartWithApiFault(device, server, 'error');
  await server.setApiFault('none');

  await getRetryButton(device.page).click();

  await expect(getChargerRows(device.page).first()).toBeVisible();
});

test('a filter chosen in the sheet survives a restart', async ({ device, server }) => {
  const { page } = device;
  const eastChargers = (await server.listChargers()).filter(({ region }) => region === 'East');
  await openChargerList(device);
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'East', exact: true }).click();
  await page.getByRole('button', { name: `Show ${eastChargers.length} chargers` }).click();

  await device.open();

  await expect(page.getByText(`of ${eastChargers.length} have a free stall`)).toBeVisible();
});

test('with DC only, Charger detail opens on DC', async ({ device, server }) => {
  const { page } = device;
  const charger = await findCharger(server, hasAcAndDcRates);
  await openChargerList(device);
  await page.getByRole('checkbox', { name: 'DC only' }).click();
  await page.getByRole('searchbox').fill(charger.address);

  await page.getByRole('button', { name: `${charger.name}, ` }).click();

  await expect(page.getByRole('radio', { name: 'DC', exact: true })).toBeChecked();
});
