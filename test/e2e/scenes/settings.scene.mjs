import { randomUUID } from 'node:crypto';

import {
  confirmEmail,
  expireRequest,
  navigateToSettings,
  openSettings,
  refuseRequest,
  requestNotification,
  submitEmail,
  turnOnDigest,
} from '../support/alerts.mjs';
import { openChargerList, publishFreeCount } from '../support/chargers.mjs';
import { getButton, getSwitch } from '../support/controls.mjs';
import { defineScene, FULL_HEIGHT } from '../support/scene.mjs';

// The server limits the confirmation mails to one address.
async function addEmail(device) {
  const address = `driver.${randomUUID().slice(0, 4)}@example.com`;
  await turnOnDigest(device);
  await submitEmail(device.page, address);
  await device.page.getByText(/^Not confirmed yet/).waitFor();
  return address;
}

defineScene('settings-default', ({ device }) => openSettings(device), FULL_HEIGHT);

defineScene('settings-digest', ({ device }) => turnOnDigest(device));

defineScene('settings-email-invalid', async ({ device }) => {
  await turnOnDigest(device);
  await submitEmail(device.page, 'driver@example');
  await device.page.getByText(/^Enter an address/).waitFor();
});

defineScene('settings-email-unconfirmed', ({ device }) => addEmail(device));

defineScene('settings-email-confirmed', async ({ device, server }) => {
  await confirmEmail(server, await addEmail(device));
  await openSettings(device);
  await device.page.getByText(/^Confirmed\./).waitFor();
});

defineScene('settings-permission-hint', async ({ device }) => {
  await device.setPermission('notifications', 'blocked');
  await openSettings(device);
  await getSwitch(device.page, 'Send me the digest').click();
  await getButton(device.page, 'Open settings').waitFor();
});

defineScene('settings-requests', async fixtures => {
  const { device, server } = fixtures;
  const firedCharger = await requestNotification(fixtures);
  await publishFreeCount(server, firedCharger, 1);
  await device.page.getByText(/^Alert fired at/).waitFor();
  await requestNotification(fixtures, ({ hasDC, id }) => hasDC && id !== firedCharger.id);
  await getButton(device.page, 'Cancel').click();
  await requestNotification(fixtures, ({ name }) => name.length > 60);
  await openSettings(device);
});

defineScene('settings-requests-ended', async fixtures => {
  const refusedCharger = await refuseRequest(fixtures);
  await expireRequest(fixtures, ({ id }) => id !== refusedCharger.id);
  await openSettings(fixtures.device);
});

defineScene(
  'settings-offline',
  async ({ device }) => {
    await turnOnDigest(device);
    await device.setOnline(false);
    await device.page.getByText('Waiting to sync').waitFor();
  },
  FULL_HEIGHT,
);

defineScene('settings-error', async ({ device, server }) => {
  await turnOnDigest(device);
  await server.setApiFault('error');
  await device.page.getByRole('checkbox', { name: 'New chargers' }).click();
  await device.page
    .getByText(/^Your alerts couldn't be updated/)
    .last()
    .waitFor();
});

defineScene('settings-delete-dialog', async ({ device }) => {
  await openSettings(device);
  await getButton(device.page, 'Delete my data from the server').click();
  await getButton(device.page, 'Delete').waitFor();
});

defineScene('settings-email-discard-dialog', async ({ device }) => {
  await turnOnDigest(device);
  await submitEmail(device.page, 'driver@');
  await getButton(device.page, 'Back').click();
  await getButton(device.page, 'Discard').waitFor();
});

// The preview's cloud store behaves as iCloud does.
defineScene('settings-sync-android', async ({ device }) => {
  await openChargerList(device);
  await device.page.evaluate(() => {
    window.simulator.adapters.favouriteStore.syncMode = 'backup';
  });
  await navigateToSettings(device.page);
  await device.page.getByText('Included in Android backup').waitFor();
});

// The row shows only during the first read of the cloud store, which here never ends.
defineScene('settings-sync-pending', async ({ device }) => {
  await device.page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      return key === 'cloud:favourites' ? new Promise(() => {}) : getItem.call(this, key);
    };
  });
  await openSettings(device);
  await device.page.getByText('Syncing…').scrollIntoViewIfNeeded();
});

defineScene('settings-sync-newer-format', async ({ device }) => {
  await device.page.evaluate(() => localStorage.setItem('cloud:favourites', '{"version":2}'));
  await openSettings(device);
  await device.page.getByText('Update Kosong to sync').scrollIntoViewIfNeeded();
});
