import {
  findCharger,
  listRowLabels,
  openChargerDetail,
  openChargerList,
} from './support/chargers.mjs';
import { openTab } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';

const THREE_HOURS = String.raw`\d\d:00, \d\d:00 and \d\d:00`;

const hasSteadyRate = ({ operator, hasDC, minAcPrice }) =>
  operator === 'SP Mobility' && !hasDC && minAcPrice !== null;

/** It has 8 weeks of samples, and is the same charger whenever the test runs. */
const getBiggestSite = async server => (await server.getJson('/network')).biggestSites[0];

/** The chargers with a DC rate, of the district that has the most of them. */
function listDcChargersOfLargestDistrict(chargers) {
  const dcChargers = chargers.filter(charger => charger.minDcPrice !== null);
  return dcChargers
    .map(({ district }) => dcChargers.filter(charger => charger.district === district))
    .sort((first, second) => second.length - first.length)[0];
}

test('acceptance 5: a charger with 8 weeks of samples shows both charts with three quiet hours', async ({
  device,
  server,
}) => {
  const charger = await getBiggestSite(server);

  await openChargerDetail(device, charger);

  await expect(device.page.getByRole('img', { name: /^Typical use through/ })).toBeVisible();
  await expect(device.page.getByText(new RegExp(`Quietest today at ${THREE_HOURS}`))).toBeVisible();
  await expect(
    device.page.getByRole('img', { name: new RegExp(`^Heat map.*Quietest at ${THREE_HOURS}`) }),
  ).toBeVisible();
});

test('acceptance 7: the cheapest DC list of a district is ascending and inside it', async ({
  device,
  server,
}) => {
  const { page } = device;
  const dcChargers = listDcChargersOfLargestDistrict(await server.listChargers());
  const { district } = dcChargers[0];
  await openChargerList(device);
  await openTab(page, 'Prices');

  await page.getByRole('radio', { name: 'DC fast' }).click();
  await page.getByRole('button', { name: 'District: All' }).click();
  await page.getByRole('radio', { name: district, exact: true }).click();

  await expect(page.getByRole('radio', { name: `Cheapest ${dcChargers.length}` })).toBeChecked();
  const labels = await listRowLabels(page);
  const prices = labels.map(label => Number(/DC \$([\d.]+) per kWh$/.exec(label)[1]));
  expect(labels.filter(label => label.includes(`, ${district}, `))).toHaveLength(dcChargers.length);
  expect(new Set(prices).size).toBeGreaterThan(1);
  expect(prices).toEqual([...prices].sort((first, second) => first - second));
});

test('acceptance 8: a rate that changes from 0.60 to 0.65 shows in Network', async ({
  device,
  server,
}) => {
  const charger = await findCharger(server, hasSteadyRate);
  await server.setRate(charger.id, 'AC', 0.6);
  await server.poll();
  await openChargerList(device);
  await openTab(device.page, 'Network');

  await server.setRate(charger.id, 'AC', 0.65);
  await server.poll();

  const rows = device.page.getByLabel(`${charger.name}, AC · `);
  await expect(rows.and(device.page.getByLabel('up from $0.600 to $0.650'))).toBeVisible();
});

test.describe('on a phone set to Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the day curve is for the weekday and time in Singapore', async ({ device, server }) => {
    const charger = await getBiggestSite(server);
    const { weekdays } = await server.getJson(`/chargers/${charger.id}/patterns`);
    // Monday 15:00 in Los Angeles is Tuesday 07:00 in Singapore: weekday 2, bucket 14.
    await device.page.clock.setSystemTime(new Date('2099-01-05T23:00:00Z'));

    await openChargerDetail(device, charger);

    await expect(device.page.getByText('A typical Tuesday')).toBeVisible();
    await expect(
      device.page.getByText(`Now · usually ${Math.round(weekdays[2][14].occupancyPct)}% in use`),
    ).toBeVisible();
  });
});
