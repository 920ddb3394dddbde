import {
  findCharger,
  getChargerRows,
  listRowLabels,
  openChargerDetail,
  openChargerList,
  publishFreeCount,
} from './support/chargers.mjs';
import { openTab } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { getMarkers, openMapAt } from './support/map.mjs';

const TALL_VIEWPORT = { width: 390, height: 12_000 };

const isSimpleSite = ({ hasDC, connectorCount }) => !hasDC && connectorCount === 3;

/** The sum of pins and cluster sizes. */
async function countChargersOnMap(page) {
  const labels = await getMarkers(page).evaluateAll(markers =>
    markers.map(marker => marker.ariaLabel),
  );
  return labels
    .map(label => Number(/^(?:Cluster of )?(\d+) chargers/.exec(label)?.[1] ?? 1))
    .reduce((sum, count) => sum + count, 0);
}

async function findFullCharger(server) {
  const charger = await findCharger(server, isSimpleSite);
  await publishFreeCount(server, charger, 0);
  return charger;
}

test('acceptance 3: with DC only, the list and the map show the same DC chargers', async ({
  device,
  server,
}) => {
  const { page } = device;
  const dcChargerCount = (await server.listChargers()).filter(charger => charger.hasDC).length;
  await page.setViewportSize(TALL_VIEWPORT);
  await openChargerList(device);

  await page.getByRole('checkbox', { name: 'DC only' }).click();
  await expect(getChargerRows(page)).toHaveCount(dcChargerCount);
  const rowLabels = await listRowLabels(page);
  await openTab(page, 'Map');

  expect(rowLabels.filter(label => !/, DC [\d.]+ kW/.test(label))).toEqual([]);
  await expect.poll(() => countChargersOnMap(page)).toBe(dcChargerCount);
});

test('a drag that starts on a pin pans the map and selects nothing', async ({ device, server }) => {
  const { page } = device;
  const charger = await findCharger(server, isSimpleSite);
  await openMapAt(device, charger);
  await page.getByRole('searchbox').last().fill(charger.name);
  const pin = getMarkers(page).and(page.getByLabel(charger.name));
  await pin.hover();
  const { x, y, width, height } = await pin.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 80, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect.poll(async () => (await pin.boundingBox()).x).toBeCloseTo(x + 80, -1);
  await expect(page.getByRole('button', { name: 'Details' })).toBeHidden();
});

test('the open list shows a new free count without a reload', async ({ device, server }) => {
  const charger = await findFullCharger(server);
  await openChargerList(device);
  await device.page.getByRole('searchbox').fill(charger.name);

  await publishFreeCount(server, charger, 2);

  await expect(device.page.getByLabel(`${charger.name}, 2 of 3 free`)).toBeVisible();
});

test('the open map shows a new free count and keeps its card', async ({ device, server }) => {
  const charger = await findFullCharger(server);
  await openMapAt(device, charger);
  await device.page.getByRole('searchbox').last().fill(charger.name);
  await device.page.getByRole('button', { name: `${charger.name}, 0 free` }).click();

  await publishFreeCount(server, charger, 2);

  await expect(device.page.getByRole('button', { name: `${charger.name}, 2 free` })).toBeVisible();
  await expect(device.page.getByRole('button', { name: 'Details' })).toBeVisible();
});

test('the open detail shows a new free count without a reload', async ({ device, server }) => {
  const charger = await findFullCharger(server);
  await openChargerDetail(device, charger);

  await publishFreeCount(server, charger, 2);

  await expect(device.page.getByText('AC · 2 of 3 free')).toBeVisible();
});

test('updates resume after the server restarts', async ({ device, server }) => {
  const charger = await findFullCharger(server);
  await openChargerDetail(device, charger);

  await server.restart();
  await publishFreeCount(server, charger, 2);

  // The longest reconnection delay is 30 s.
  await expect(device.page.getByText('AC · 2 of 3 free')).toBeVisible({ timeout: 45_000 });
});

test('a refresh keeps the scroll position of the list', async ({ device, server }) => {
  const { page } = device;
  // Simulated sessions also start between the two polls, and could offset the change of one charger.
  const chargers = (await server.listChargers()).filter(isSimpleSite).slice(0, 5);
  const publishFreeCounts = async freeCount => {
    await Promise.all(chargers.map(({ id }) => server.setFreeCount(id, freeCount)));
    await server.poll();
  };
  await publishFreeCounts(0);
  await openChargerList(device);
  await page.getByRole('radio', { name: 'Free now' }).click();
  const scroller = page.locator('div').filter({ has: getChargerRows(page) });
  const getScrollOffset = () =>
    scroller.evaluateAll(elements => Math.max(...elements.map(element => element.scrollTop)));
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 600);
  await expect.poll(getScrollOffset).toBe(600);
  const subtitle = page.getByText(/have a free stall/);
  const previousSubtitle = await subtitle.textContent();

  await publishFreeCounts(2);

  await expect(subtitle).not.toHaveText(previousSubtitle);
  expect(await getScrollOffset()).toBe(600);
});
