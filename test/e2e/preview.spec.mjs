import { expect, test } from './support/fixtures.mjs';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };
const NOTIFICATION = { id: '1', title: 'A stall is free', body: 'At 14:35', url: 'kosong://' };

function fetchHealthStatus(device) {
  return device.page.evaluate(() =>
    fetch(`${window.simulator.adapters.apiUrl}/healthz`).then(
      response => response.status,
      () => 'unreachable',
    ),
  );
}

function displayNotification(device, notification) {
  return device.page.evaluate(
    value => window.simulator.adapters.notifications.display(value),
    notification,
  );
}

async function openPanel(page, backend) {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(backend.previewUrl);
  await page.getByRole('region', { name: 'Phone' }).waitFor();
}

test('airplane mode cuts the requests of that device only', async ({ device, createDevice }) => {
  const otherDevice = await createDevice();

  await device.setOnline(false);

  expect(await fetchHealthStatus(device)).toBe('unreachable');
  expect(await fetchHealthStatus(otherDevice)).toBe(204);
});

test('airplane mode closes an open WebSocket', async ({ device }) => {
  const socket = await device.page.evaluateHandle(
    () => new WebSocket(`${window.simulator.adapters.apiUrl.replace('http', 'ws')}/websocket`),
  );
  const getReadyState = () => socket.evaluate(({ readyState }) => readyState);
  await expect.poll(getReadyState).toBe(1);

  await device.setOnline(false);

  await expect.poll(getReadyState).toBe(3);
});

test('a stopped server is unreachable', async ({ device, server }) => {
  await server.stop();

  expect(await fetchHealthStatus(device)).toBe('unreachable');
});

test('a write to the cloud store reaches another device', async ({ device, createDevice }) => {
  const otherDevice = await createDevice();
  const receivedTexts = await otherDevice.page.evaluateHandle(() => {
    const { favouriteStore } = window.simulator.adapters;
    const texts = [];
    favouriteStore.onChange(async () => texts.push(await favouriteStore.read()));
    return texts;
  });

  await device.page.evaluate(() => window.simulator.adapters.favouriteStore.write('text'));

  await expect.poll(() => receivedTexts.jsonValue()).toEqual(['text']);
});

test('a local notification appears over the app', async ({ device }) => {
  await device.open();

  await displayNotification(device, NOTIFICATION);

  await expect(device.page.getByRole('button', { name: NOTIFICATION.title })).toBeVisible();
});

test('a pressed notification opens its link', async ({ device, server }) => {
  const [charger] = await server.listChargers();
  await device.open();
  await displayNotification(device, { ...NOTIFICATION, url: `kosong://chargers/${charger.id}` });

  await device.pressNotification(NOTIFICATION.title);

  await expect(device.page.getByRole('heading', { name: charger.name })).toBeVisible();
});

test('the panel says that the data is simulated', async ({ page, backend }) => {
  await openPanel(page, backend);

  await expect(page.getByText('Simulated data')).toBeVisible();
});

test('the panel moves the phone of a list that is sorted by distance', async ({
  page,
  backend,
  server,
}) => {
  const [charger] = await server.listChargers();
  const phone = page.frameLocator('iframe[title="Phone"]');
  await openPanel(page, backend);
  await phone.getByRole('radio', { name: 'Near me' }).click();
  await phone.getByRole('button', { name: 'Allow', exact: true }).click();
  await phone.getByRole('radio', { name: 'Near me', checked: true }).waitFor();

  await page.getByLabel('Charger to change').fill(charger.id);
  await page.getByRole('button', { name: 'Move the phone here' }).click();

  await expect(phone.getByRole('button', { name: ', 0 m, ' }).first()).toBeVisible();
});

test('the panel sets a free count', async ({ page, backend, server }) => {
  const charger = (await server.listChargers()).find(({ connectorCount }) => connectorCount > 2);
  await server.setFreeCount(charger.id, 0);
  await server.poll();
  await openPanel(page, backend);

  await page.getByLabel('Charger to change').fill(charger.id);
  await page.getByRole('spinbutton', { name: 'Free connectors' }).fill('2');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('region', { name: 'Feed' })).toContainText(/2 of \d+ free/);
});
