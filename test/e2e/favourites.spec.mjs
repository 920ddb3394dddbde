import { starCharger } from './support/alerts.mjs';
import { findCharger, getChargerRows, openChargerList } from './support/chargers.mjs';
import { openTab } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';

const METERS_PER_DEGREE = 111_195;
// Singapore lies at 1.2 to 1.5 degrees north and 103.6 to 104.1 degrees east.
const COORDINATE = /(?<![\d.])(1\.[2-4]\d{2,}|10[34]\.\d{2,})/;

const isInTheEast = ({ region }) => region === 'East';

test('acceptance 9: a star on one device appears on another', async ({
  device,
  createDevice,
  server,
}) => {
  const charger = await findCharger(server, isInTheEast);
  const otherDevice = await createDevice();
  await openChargerList(otherDevice);
  await openTab(otherDevice.page, 'Favourites');

  await starCharger(device, charger);

  await expect(otherDevice.page.getByRole('group', { name: charger.name })).toBeVisible();
});

test('acceptance 12: arriving 200 m from a favourite alerts locally and sends nothing', async ({
  device,
  server,
}) => {
  const { page } = device;
  const charger = await findCharger(server, isInTheEast);
  await starCharger(device, charger);
  await page.getByRole('switch', { name: 'When I arrive nearby' }).click();
  await device.answerPrompt('allow');
  await page.getByRole('button', { name: 'Continue' }).click();
  await device.answerPrompt('allow');
  await expect(page.getByRole('switch', { name: 'When I arrive nearby' })).toBeChecked();
  expect(device.traffic.map(({ path }) => path)).toEqual(
    expect.arrayContaining(['/chargers', '/websocket']),
  );
  const requestCount = device.traffic.length;

  await device.setPosition({ lat: charger.lat + 200 / METERS_PER_DEGREE, lng: charger.lng });

  await expect
    .poll(device.listNotifications)
    .toMatchObject([{ title: `You're near ${charger.name}` }]);
  await expect(getChargerRows(page).last()).toHaveAccessibleName(/, 200 m, /);
  // A scheduled snapshot may refresh the live status at any time, wherever the phone is.
  expect(device.traffic.slice(requestCount).filter(({ path }) => path !== '/live-status')).toEqual(
    [],
  );
  expect(JSON.stringify(device.traffic)).not.toMatch(COORDINATE);
});

// Acceptance 12 asserts an absence, so these show that it would detect each kind of leak.
const LEAKS_BY_CHANNEL = {
  'query string': url => fetch(`${url}/features?${encodeURIComponent('near=1.3521')}`),
  header: url => fetch(`${url}/features`, { headers: { 'X-Position': '1.3521' } }),
  'request body': url => fetch(`${url}/features`, { method: 'POST', body: '{"lng":103.98}' }),
  beacon: url => navigator.sendBeacon(`${url}/features`, '{"lng":103.98}'),
  'WebSocket frame': url => {
    const socket = new WebSocket(`${url.replace(/^http/, 'ws')}/websocket`);
    socket.onopen = () => socket.send('{"lat":1.3521}');
  },
};

for (const [channel, sendLeak] of Object.entries(LEAKS_BY_CHANNEL)) {
  test(`the recorded traffic reveals a coordinate in a ${channel}`, async ({ device }) => {
    await device.page.evaluate(sendLeak, new URL('/api/leaking-device', device.page.url()).href);

    await expect.poll(() => JSON.stringify(device.traffic)).toMatch(COORDINATE);
  });
}
