import {
  confirmEmail,
  getBanner,
  getInstallHeaders,
  navigateToSettings,
  openFullCharger,
  openSettings,
  requestNotification,
  starCharger,
  submitEmail,
  turnOnDigest,
  waitForPut,
} from './support/alerts.mjs';
import { findCharger, openChargerDetail, publishFreeCount } from './support/chargers.mjs';
import { getButton, getSwitch } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';

const FREE_STALL_BODY = /A stall came free at \d\d:\d\d\./;
const PUBLIC_PATH = /^\/(chargers|live-status|network|features)/;

// The Network tab's test changes the rate of an SP Mobility charger.
const hasSteadyRate = ({ operator, hasDC, minAcPrice }) =>
  operator === 'Charge+' && !hasDC && minAcPrice !== null;

/** Appends to the result each notification that the server sends over a socket. */
function recordSocketNotifications(page) {
  const notifications = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => {
      const message = JSON.parse(payload);
      if (message.type === 'notification') {
        notifications.push(message.notification);
      }
    }),
  );
  return notifications;
}

const listAcknowledgements = ({ traffic }) =>
  traffic.filter(({ method, path }) => method === 'DELETE' && path.startsWith('/notifications/'));

const waitForAuthenticatedSocket = ({ traffic }) =>
  expect.poll(() => traffic.some(({ method }) => method === 'FRAME')).toBe(true);

async function restartWithLostInstall(device, { apiUrl }) {
  await device.close();
  await fetch(`${apiUrl}/devices/me`, { method: 'DELETE', headers: getInstallHeaders(device) });
  await waitForPut(device.page, '/subscriptions', device.open);
}

test('acceptance 6: Notify me asks for permission, alerts exactly once and shows fired', async ({
  device,
  server,
}) => {
  const { page } = device;
  const socketNotifications = recordSocketNotifications(page);
  const charger = await openFullCharger({ device, server });
  await getButton(page, 'Notify me').click();
  await expect(device.permissionPrompt).toContainText('notifications');
  await device.answerPrompt('allow');
  await expect(page.getByText('Waiting for a stall')).toBeVisible();
  await waitForAuthenticatedSocket(device);

  await publishFreeCount(server, charger, 1);

  await expect(getBanner(page, FREE_STALL_BODY)).toContainText(charger.name);
  await expect(page.getByText(/^Alert fired at/)).toBeVisible();
  await getButton(page, 'Dismiss').click();
  await server.poll();
  await getButton(page, 'Back').click();
  await navigateToSettings(page);
  await expect(page.getByRole('group', { name: charger.name })).toContainText('Fired');
  await expect(getBanner(page, FREE_STALL_BODY)).toHaveCount(0);
  expect(new Set(socketNotifications.map(({ id }) => id)).size).toBe(1);
  expect(listAcknowledgements(device)).toHaveLength(1);
  expect(await device.listNotifications()).toEqual([]);
});

test('acceptance 8: a rate that changes from 0.60 to 0.65 alerts a favourite', async ({
  device,
  server,
}) => {
  const { page } = device;
  const charger = await findCharger(server, hasSteadyRate);
  await server.setRate(charger.id, 'AC', 0.6);
  await server.poll();
  await starCharger(device, charger);
  await getSwitch(page, 'Price changes').click();
  await waitForPut(page, '/subscriptions', () => device.answerPrompt('allow'));

  await server.setRate(charger.id, 'AC', 0.65);
  await server.poll();

  await getBanner(page, 'The AC rate went up: $0.600 → $0.650 per kWh.').click();
  await expect(page.getByRole('heading', { name: charger.name })).toBeVisible();
});

test('acceptance 10: Notify me is disabled after an offline restart', async ({
  device,
  server,
}) => {
  const charger = await openFullCharger({ device, server });
  await device.setOnline(false);

  await openChargerDetail(device, charger);

  await expect(getButton(device.page, 'Notify me')).toBeDisabled();
  await expect(device.page.getByText('Notify me needs a connection.')).toBeVisible();
});

test('acceptance 11: with notifications denied, the digest stays off and shows a hint', async ({
  device,
}) => {
  const { page } = device;
  await device.setPermission('notifications', 'blocked');
  await openSettings(device);

  await getSwitch(page, 'Send me the digest').click();

  await expect(page.getByText('Allow notifications for Kosong to get alerts.')).toBeVisible();
  await expect(getSwitch(page, 'Send me the digest')).not.toBeChecked();
  expect(device.traffic.filter(({ method }) => method !== 'GET')).toEqual([]);
});

test('an alert that fired while the app was closed arrives at the next launch', async ({
  device,
  server,
}) => {
  const charger = await requestNotification({ device, server });
  await device.close();
  await publishFreeCount(server, charger, 1);

  await device.open();

  await expect(getBanner(device.page, FREE_STALL_BODY)).toBeVisible();
});

test('public reads carry no token after registration', async ({ device, server }) => {
  const charger = await requestNotification({ device, server });

  await publishFreeCount(server, charger, 1);
  await expect(device.page.getByText('1 free', { exact: true })).toBeVisible();

  const publicReads = device.traffic.filter(({ path }) => PUBLIC_PATH.test(path));
  expect(publicReads.filter(({ headers }) => headers.authorization)).toEqual([]);
});

test('a request is restored when the server has lost the install', async ({
  device,
  server,
  backend,
}) => {
  const charger = await requestNotification({ device, server });
  await restartWithLostInstall(device, backend);

  await publishFreeCount(server, charger, 1);

  await expect(getBanner(device.page, FREE_STALL_BODY)).toBeVisible();
});

test('a restored request keeps its expiry time', async ({ device, server, backend }) => {
  await requestNotification({ device, server });
  const getExpiryTime = async () => {
    const { subscriptions } = await server.getJson('/subscriptions', getInstallHeaders(device));
    return Date.parse(subscriptions[0].expiresAt);
  };
  const expectedTime = await getExpiryTime();

  await restartWithLostInstall(device, backend);

  expect(await getExpiryTime()).toBe(expectedTime);
});

test('the digest opens the Network tab', async ({ device, server }) => {
  await turnOnDigest(device);
  await server.sendDigest();

  await getBanner(device.page, /^Your weekly digest/).click();

  await expect(device.page.getByRole('heading', { name: 'Network', exact: true })).toBeVisible();
});

test('an email address shows as confirmed after its link is used', async ({ device, server }) => {
  await turnOnDigest(device);
  await submitEmail(device.page, 'driver@example.com');
  await expect(device.page.getByText(/^Not confirmed yet/)).toBeVisible();

  await confirmEmail(server, 'driver@example.com');
  await openSettings(device);

  await expect(device.page.getByText(/^Confirmed\./)).toBeVisible();
});
