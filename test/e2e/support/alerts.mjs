import { expect } from '@playwright/test';

import {
  findCharger,
  MINUTE_MS,
  openChargerDetail,
  openChargerList,
  publishFreeCount,
} from './chargers.mjs';
import { getButton, getSwitch, openTab } from './controls.mjs';

const REQUEST_LIFETIME_MS = 12 * 60 * MINUTE_MS;

export const getBanner = (page, body) => page.getByRole('button', { name: body });

/** The headers with which a test can call the API as the device's install. */
export function getInstallHeaders({ traffic }) {
  const { authorization } = traffic.findLast(({ method }) => method === 'PUT').headers;
  return { authorization };
}

/** Stars `charger`, and leaves the app on the Favourites tab. */
export async function starCharger(device, charger) {
  await openChargerDetail(device, charger);
  await getButton(device.page, 'Star').click();
  await getButton(device.page, 'Back').click();
  await openTab(device.page, 'Favourites');
}

/** Opens Settings from any tab. */
export async function navigateToSettings(page) {
  await openTab(page, 'Favourites');
  await getButton(page, 'Settings').click();
  await page.getByRole('heading', { name: 'Weekly digest' }).waitFor();
}

export async function openSettings(device) {
  await openChargerList(device);
  await navigateToSettings(device.page);
}

/** Makes a charger full, and opens it. */
export async function openFullCharger({ device, server }, predicate = () => true) {
  const charger = await findCharger(server, other => other.connectorCount > 1 && predicate(other));
  await publishFreeCount(server, charger, 0);
  await openChargerDetail(device, charger);
  await getButton(device.page, 'Notify me').waitFor();
  return charger;
}

/** Leaves an active Notify me request on the screen, with notifications already allowed. */
export async function requestNotification(fixtures, predicate) {
  const { device } = fixtures;
  await device.setPermission('notifications', 'granted');
  const charger = await openFullCharger(fixtures, predicate);
  await getButton(device.page, 'Notify me').click();
  await expect(device.page.getByText('Waiting for a stall')).toBeVisible();
  return charger;
}

/** Leaves a request on the screen whose push the sender refused. */
export async function refuseRequest(fixtures) {
  const { device, server } = fixtures;
  const charger = await requestNotification(fixtures);
  await device.close();
  await server.setPushRefusal(true);
  await publishFreeCount(server, charger, 1);
  await expect
    .poll(() => server.getJson('/subscriptions', getInstallHeaders(device)))
    .toMatchObject({ subscriptions: [{ state: 'cancelled' }] });
  await openChargerDetail(device, charger);
  await device.page.getByText("Your alert couldn't be delivered.").waitFor();
  return charger;
}

/** Leaves a request on the screen that has expired by the phone's clock. */
export async function expireRequest(fixtures, predicate) {
  const { device } = fixtures;
  const charger = await requestNotification(fixtures, predicate);
  await device.advanceClock(REQUEST_LIFETIME_MS);
  await openChargerDetail(device, charger);
  await device.page.getByText('Your request expired after 12 hours.').waitFor();
}

/** Runs `action`, and resolves when the server has answered the PUT to `path` that it causes. */
export async function waitForPut(page, path, action) {
  await Promise.all([
    page.waitForResponse(
      response => response.request().method() === 'PUT' && response.url().endsWith(path),
    ),
    action(),
  ]);
}

export async function turnOnDigest(device) {
  await device.setPermission('notifications', 'granted');
  await openSettings(device);
  await waitForPut(device.page, '/digest', () =>
    getSwitch(device.page, 'Send me the digest').click(),
  );
}

export async function submitEmail(page, address) {
  await page.getByRole('textbox', { name: 'Also send it by email' }).fill(address);
  await getButton(page, 'Send confirmation link').click();
}

/** Does what the button behind the link in the confirmation mail does. */
export async function confirmEmail(server, address) {
  const { text } = (await server.listMail()).find(({ to }) => String(to).includes(address));
  const [link] = text.match(/http\S+\/digest\/confirm\S+/);
  expect((await fetch(link, { method: 'POST' })).status).toBe(200);
}
