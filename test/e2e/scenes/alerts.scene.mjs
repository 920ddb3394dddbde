import {
  expireRequest,
  openFullCharger,
  refuseRequest,
  requestNotification,
} from '../support/alerts.mjs';
import { publishFreeCount } from '../support/chargers.mjs';
import { getButton } from '../support/controls.mjs';
import { defineScene } from '../support/scene.mjs';

defineScene('notify-available', openFullCharger);

defineScene('notify-active', requestNotification);

defineScene('notify-fired-banner', async fixtures => {
  await publishFreeCount(fixtures.server, await requestNotification(fixtures), 1);
  await fixtures.device.page.getByText(/^Alert fired at/).waitFor();
});

// The socket is muted, so that the screen still shows the charger as full.
defineScene('notify-already-free', async fixtures => {
  const { device, server } = fixtures;
  await device.page.routeWebSocket(/websocket$/, () => {});
  await device.setPermission('notifications', 'granted');
  await publishFreeCount(server, await openFullCharger(fixtures), 1);
  await getButton(device.page, 'Notify me').click();
  await device.page.getByText('A stall is free right now.').waitFor();
});

defineScene('notify-expired', expireRequest);

defineScene('notify-undelivered', refuseRequest);

defineScene('notify-offline', async fixtures => {
  await openFullCharger(fixtures);
  await fixtures.device.setOnline(false);
  await fixtures.device.page.getByText('Notify me needs a connection.').waitFor();
});

defineScene('notify-permission-hint', async fixtures => {
  const { page } = fixtures.device;
  await fixtures.device.setPermission('notifications', 'blocked');
  await openFullCharger(fixtures);
  await getButton(page, 'Notify me').click();
  await getButton(page, 'Open settings').waitFor();
});
