import {
  getRetryButton,
  MINUTE_MS,
  openChargerDetail,
  openChargerList,
} from '../support/chargers.mjs';
import { openTab } from '../support/controls.mjs';
import { defineScene, FULL_HEIGHT } from '../support/scene.mjs';

const READY_TEXTS = { Prices: 'Median', Network: 'Biggest sites' };

async function openLoadedTab(device, tabName) {
  await openChargerList(device);
  await openTab(device.page, tabName);
  await device.page.getByText(READY_TEXTS[tabName]).waitFor();
}

for (const tabName of Object.keys(READY_TEXTS)) {
  const name = tabName.toLowerCase();

  defineScene(name, ({ device }) => openLoadedTab(device, tabName), FULL_HEIGHT);

  defineScene(`${name}-loading`, async ({ device, server }) => {
    await server.setApiFault('delay');
    await device.open();
    await openTab(device.page, tabName);
  });

  defineScene(`${name}-error`, async ({ device, server }) => {
    await server.setApiFault('error');
    await device.open();
    await openTab(device.page, tabName);
    await getRetryButton(device.page).first().waitFor();
  });

  defineScene(`${name}-offline-stale`, async ({ device }) => {
    await device.advanceClock(20 * MINUTE_MS);
    await openLoadedTab(device, tabName);
    await device.setOnline(false);
  });
}

defineScene('prices-dc-near-me', async ({ device }) => {
  await device.setPermission('location', 'granted');
  await openLoadedTab(device, 'Prices');
  await device.page.getByRole('radio', { name: 'DC fast' }).click();
  await device.page.getByRole('checkbox', { name: 'Near me' }).click();
  await device.page.getByRole('img', { name: /^Distribution/ }).click();
});

defineScene('prices-none-nearby', async ({ device }) => {
  await device.setPermission('location', 'granted');
  await device.setPosition({ lat: 3.139, lng: 101.687 });
  await openLoadedTab(device, 'Prices');
  await device.page.getByRole('checkbox', { name: 'Near me' }).click();
});

defineScene('prices-district-picker', async ({ device }) => {
  await openLoadedTab(device, 'Prices');
  await device.page.getByRole('button', { name: 'District: All' }).click();
  await device.page.getByRole('radio', { name: 'Bedok' }).click({ trial: true });
});

defineScene('network-price-changes', async ({ device }) => {
  await openLoadedTab(device, 'Network');
  await device.page.getByRole('button', { name: 'See all: Price changes' }).click();
  await device.page.getByRole('button', { expanded: false }).first().click();
});

defineScene('network-empty', async ({ device, server }) => {
  const network = await server.getJson('/network');
  const emptySections = {
    newChargers: [],
    priceChanges: [],
    fluctuatingPrices: [],
    busiest: [],
    quietest: [],
  };
  await device.page.route('**/api/*/network', route =>
    route.fulfill({ json: { ...network, ...emptySections } }),
  );
  await openLoadedTab(device, 'Network');
});

for (const [name, selectCharger] of Object.entries({
  'detail-new-charger': network => network.newChargers[0],
  'detail-price-change': network => network.priceChanges.at(-1).chargers[0],
  'detail-price-range': network => network.fluctuatingPrices[0].chargers[0],
})) {
  defineScene(
    name,
    async ({ device, server }) => {
      await openChargerDetail(device, selectCharger(await server.getJson('/network')));
      await device.page.getByRole('heading', { name: /Monday to Friday|Busy times/ }).waitFor();
    },
    FULL_HEIGHT,
  );
}
