import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fakes/fakeServer';
import { buildCharger, SNAPSHOT_TIME } from '../support/builders';
import { openTab, pressButton, renderApp } from '../support/renderApp';

const CHARGERS = ['A', 'B', 'C', 'D'].map(letter => buildCharger({ name: `Site ${letter}` }));

const buildPriceChange = chargers => ({
  operator: 'SP Mobility',
  current: 'AC',
  oldPrice: 0.6,
  newPrice: 0.65,
  changedAt: '2027-01-04T15:00:00Z',
  chargerCount: chargers.length,
  chargers,
});

async function openNetwork(sections) {
  createFakeServer(CHARGERS).responses['/network'] = {
    takenAt: SNAPSHOT_TIME,
    totals: {
      chargerCount: 2842,
      connectorCount: 11_698,
      availableCount: 9000,
      occupiedCount: 1000,
    },
    newChargers: [],
    priceChanges: [],
    fluctuatingPrices: [],
    biggestSites: [],
    busiest: [],
    quietest: [],
    ...sections,
  };
  await renderApp();
  await openTab('Network');
}

test('the share in use leaves out connectors that are not reporting', async () => {
  await openNetwork();

  expect(screen.getByText('10%')).toBeVisible();
});

test('an empty section says so', async () => {
  await openNetwork();

  expect(screen.getByText('No new chargers in the last 30 days.')).toBeVisible();
});

test('a price change shows its current, day, and old and new rate', async () => {
  await openNetwork({ priceChanges: [buildPriceChange([CHARGERS[0]])] });

  expect(screen.getByLabelText('Site A, AC · yesterday, up from $0.600 to $0.650')).toBeVisible();
});

test("an operator's change expands to its chargers", async () => {
  await openNetwork({ priceChanges: [buildPriceChange(CHARGERS)] });

  await pressButton(/^SP Mobility, 4 chargers/);

  expect(screen.getAllByRole('button', { name: /^Site/ })).toHaveLength(4);
});

describe('a group of 80 chargers', () => {
  const members = Array.from({ length: 80 }, (_, index) => buildCharger({ name: `Site ${index}` }));

  beforeEach(async () => {
    await openNetwork({ priceChanges: [buildPriceChange(members)] });
    await pressButton(/^SP Mobility, 80 chargers/);
  });

  test('expands to its first 5', () => {
    expect(screen.getAllByText(/^Site \d+$/)).toHaveLength(5);
  });

  test('shows 50 more on request', async () => {
    await pressButton('Show 50 more');

    expect(screen.getAllByText(/^Site \d+$/)).toHaveLength(55);
  });
});

test('a group that the server truncated counts the chargers left out', async () => {
  await openNetwork({ priceChanges: [{ ...buildPriceChange(CHARGERS), chargerCount: 10 }] });

  await pressButton(/^SP Mobility, 10 chargers/);

  expect(screen.getByText('and 6 more')).toBeVisible();
});

test('"See all" lists the rows that the tab leaves out', async () => {
  await openNetwork({ biggestSites: CHARGERS });

  await pressButton('See all: Biggest sites');

  expect(screen.getByText('Site D')).toBeVisible();
});

test('a row opens the charger', async () => {
  await openNetwork({ busiest: [{ ...CHARGERS[0], occupancyPct: 84 }] });

  await pressButton('Site A');

  expect(screen.getByRole('heading', { name: 'Site A' })).toBeVisible();
});
