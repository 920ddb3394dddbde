import { screen } from '@testing-library/react-native';
import * as chargerRowText from '../../src/components/charger/chargerRowText';
import { MINUTE_MS } from '../../src/config/constants';
import { createFakeServer } from '../fakes/fakeServer';
import { buildCharger, buildLiveStatus, buildMixedCharger } from '../support/builders';
import { advanceTime, createPhone, restartPhone } from '../support/phone';
import {
  listChargerNames,
  pressButton,
  pressByRole,
  pullToRefresh,
  renderApp,
  typeText,
} from '../support/renderApp';

const BEDOK_MALL = buildCharger({
  name: 'Bedok Mall',
  district: 'Bedok',
  region: 'East',
  operator: 'Volt',
  lat: 1.325,
  lng: 103.93,
});
const FUNAN = buildMixedCharger({ name: 'Funan' });

let server;

beforeEach(() => {
  server = createFakeServer([FUNAN, BEDOK_MALL]);
});

async function restartApp(phone) {
  screen.unmount();
  await advanceTime(2 * MINUTE_MS);
  await renderApp(restartPhone(phone));
}

describe('rows', () => {
  test('show the count, district, DC badge, operator and cheapest rate', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: /^Funan,/ })).toHaveAccessibleName(
      'Funan, 2 of 4 free, 107 North Bridge Road, Downtown Core, DC 50 kW · 0/2 free, Charge+, AC $0.700 per kWh',
    );
  });

  test('show the DC count and rate with DC only', async () => {
    await renderApp();

    await pressByRole('checkbox', 'DC only');

    expect(screen.getByRole('button', { name: /^Funan, 0 of 2 free.*DC \$0.800/ })).toBeVisible();
  });

  test('omit a street address that the name contains', async () => {
    server.chargers = [buildCharger({ name: 'Blk 107 North Bridge Road' })];

    await renderApp();

    expect(screen.queryByText('107 North Bridge Road')).toBeNull();
  });

  test('show "No data" for a charger that is not reporting', async () => {
    server.chargers = [buildCharger({ liveStatus: buildLiveStatus(0, 0) })];

    await renderApp();

    expect(screen.getByText('No data')).toBeVisible();
  });

  test('omit the power of a charger whose connectors all moved to another', async () => {
    server.chargers = [buildCharger({ connectors: [], liveStatus: buildLiveStatus(0, 0) })];

    await renderApp();

    expect(screen.getByText('AC')).toBeVisible();
  });

  test('turn stale after 15 minutes on an open screen', async () => {
    await renderApp();

    await advanceTime(15 * MINUTE_MS);

    expect(screen.getAllByText('stale')).toHaveLength(2);
  });

  test('render again only if a refresh changed them', async () => {
    await renderApp();
    const getRowText = jest.spyOn(chargerRowText, 'getChargerRowText');
    server.chargers = [FUNAN, { ...BEDOK_MALL, liveStatus: buildLiveStatus(0, 2) }];

    await pullToRefresh();

    expect(getRowText.mock.calls.map(([{ charger }]) => charger.name)).toEqual(['Bedok Mall']);
  });
});

describe('search and filters', () => {
  test('"Clear filters" restores the list after a search without a match', async () => {
    await renderApp();
    await typeText('Search chargers', 'nowhere');

    await pressButton('Clear filters');

    expect(listChargerNames()).toEqual(['Bedok Mall', 'Funan']);
  });

  test('the filter sheet counts the results', async () => {
    await renderApp();
    await pressButton('Filters');

    await pressByRole('checkbox', 'Volt');

    expect(screen.getByRole('button', { name: 'Show 1 charger' })).toBeOnTheScreen();
  });

  test('the filter sheet offers only the districts of the selected regions', async () => {
    await renderApp();
    await pressButton('Filters');

    await pressByRole('checkbox', 'East');

    expect(screen.queryByRole('checkbox', { name: 'Downtown Core' })).toBeNull();
  });

  test('filters survive a restart', async () => {
    const phone = createPhone();
    await renderApp(phone);
    await pressByRole('checkbox', 'DC only');

    await restartApp(phone);

    expect(listChargerNames()).toEqual(['Funan']);
  });

  test('the sort survives a restart', async () => {
    const phone = createPhone();
    await renderApp(phone);
    await pressByRole('radio', 'Near me');

    await restartApp(phone);

    expect(listChargerNames()).toEqual(['Funan', 'Bedok Mall']);
  });
});

describe('location', () => {
  test('is not requested at start-up', async () => {
    const phone = createPhone();

    await renderApp(phone);

    expect(phone.showPrompt).not.toHaveBeenCalled();
  });

  test('a refusal offers the system settings', async () => {
    const phone = createPhone({ permissions: { location: 'blocked' } });
    await renderApp(phone);
    await pressByRole('radio', 'Near me');

    await pressButton('Open settings');

    expect(phone.permissions.openSettings).toHaveBeenCalled();
  });

  test('a missing fix is explained', async () => {
    const phone = createPhone();
    await phone.location.setPosition(null);
    await renderApp(phone);

    await pressByRole('radio', 'Near me');

    expect(screen.getByText("Your location can't be found. Sorted by name.")).toBeVisible();
  });
});

describe('failures', () => {
  test('the first load shows a skeleton', async () => {
    server.fault = 'pending';

    await renderApp();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('a warm cache renders without waiting for the network', async () => {
    const phone = createPhone();
    await renderApp(phone);
    server.fault = 'pending';

    await restartApp(phone);

    expect(listChargerNames()).toEqual(['Bedok Mall', 'Funan']);
  });

  test('Retry loads the list after a failure without a cache', async () => {
    server.fault = 'error';
    await renderApp();
    server.fault = null;

    await pressButton('Retry');

    expect(listChargerNames()).toEqual(['Bedok Mall', 'Funan']);
  });

  test.each([
    ['error', 'The server had a problem. Updated 14:35.'],
    ['captivePortal', 'The server had a problem. Updated 14:35.'],
    ['timeout', 'The server took too long to answer. Updated 14:35.'],
    ['unreachable', 'Offline, updated 14:35'],
  ])('the fault "%s" shows "%s" above the cached list', async (fault, expectedMessage) => {
    await renderApp();
    server.fault = fault;

    await pullToRefresh();

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(listChargerNames()).toEqual(['Bedok Mall', 'Funan']);
  });

  test('after a 500, an offline restart still shows the list', async () => {
    const phone = createPhone();
    await renderApp(phone);
    server.fault = 'error';
    await pullToRefresh();
    server.fault = 'unreachable';

    await restartApp(phone);

    expect(listChargerNames()).toEqual(['Bedok Mall', 'Funan']);
  });
});
