import {
  findCharger,
  getChargerRows,
  getRetryButton,
  hasBothCurrents,
  MINUTE_MS,
  openChargerDetail,
  openChargerList,
} from '../support/chargers.mjs';
import { defineScene, FULL_HEIGHT } from '../support/scene.mjs';

const isSmallSite = ({ hasDC, liveStatus }) => !hasDC && liveStatus.total === 3;
const isPricedMixedSite = charger => hasBothCurrents(charger) && charger.minDcPrice !== null;

async function openMatchingCharger({ device, server }, predicate) {
  await openChargerDetail(device, await findCharger(server, predicate));
}

// A full charger's alternatives would push the loading or error state out of view.
function pressFreeChargerRow(page) {
  return getChargerRows(page).filter({ hasNotText: 'Full' }).first().click();
}

function defineChargerScene(name, predicate) {
  defineScene(name, fixtures => openMatchingCharger(fixtures, predicate), FULL_HEIGHT);
}

defineChargerScene('detail-free', charger => isSmallSite(charger) && charger.liveStatus.free > 0);
defineChargerScene('detail-both-currents', isPricedMixedSite);
defineChargerScene('detail-large-site', charger => charger.connectorCount > 40);
defineChargerScene('detail-long-name', charger => charger.name.length > 60);
defineChargerScene('detail-not-reporting', charger => charger.liveStatus.total === 0);
defineChargerScene(
  'detail-no-rate',
  charger => (charger.minAcPrice ?? charger.minDcPrice) === null,
);

defineScene(
  'detail-full',
  async ({ device, server }) => {
    const charger = await findCharger(server, isPricedMixedSite);
    await server.setFreeCount(charger.id, 0, 'DC');
    await server.poll();
    await openChargerDetail(device, charger);
    await device.page.getByRole('radio', { name: 'DC', exact: true }).first().click();
    await device.page.getByText('Free DC nearby').waitFor();
  },
  FULL_HEIGHT,
);

defineScene('detail-scrolled', async fixtures => {
  await openMatchingCharger(fixtures, hasBothCurrents);
  await fixtures.device.page.getByText('Rates include GST').scrollIntoViewIfNeeded();
});

defineScene('detail-stale', async fixtures => {
  await fixtures.device.advanceClock(20 * MINUTE_MS);
  await openMatchingCharger(fixtures, isSmallSite);
});

// The API lists no removed charger, so the scene marks a listed one as removed.
defineScene('detail-removed', async ({ device, server }) => {
  const { id } = await findCharger(server, isSmallSite);
  const detail = await server.getJson(`/chargers/${id}`);
  await device.page.route(`**/api/*/chargers/${id}`, route =>
    route.fulfill({ json: { ...detail, removed: true } }),
  );
  await device.open(`/chargers/${id}`);
  await device.page.getByText('No longer listed').waitFor();
  await getChargerRows(device.page).first().waitFor();
});

defineScene('detail-not-found', async ({ device }) => {
  await device.open('/chargers/000000-unknown');
  await device.page.getByText('This charger is not in our list.').waitFor();
});

defineScene('detail-loading', async ({ device, server }) => {
  await openChargerList(device);
  await server.setApiFault('delay');
  await pressFreeChargerRow(device.page);
  await device.page.getByRole('progressbar').first().waitFor();
});

defineScene('detail-error', async ({ device, server }) => {
  await openChargerList(device);
  await server.setApiFault('error');
  await pressFreeChargerRow(device.page);
  await getRetryButton(device.page).first().waitFor();
});

defineScene('detail-offline', async ({ device }) => {
  await openChargerList(device);
  await device.setOnline(false);
  await pressFreeChargerRow(device.page);
  await device.page.getByText("Connectors and busy times couldn't be loaded.").waitFor();
});

defineScene('detail-offline-cached', async fixtures => {
  await openMatchingCharger(fixtures, isSmallSite);
  await fixtures.device.setOnline(false);
  await getRetryButton(fixtures.device.page).first().waitFor();
});
