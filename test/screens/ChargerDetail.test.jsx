import { act, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { MINUTE_MS } from '../../src/config/constants';
import { createFakeServer } from '../fakes/fakeServer';
import {
  buildCharger,
  buildConnector,
  buildDetail,
  buildLiveStatus,
  buildMixedCharger,
  moveNorth,
} from '../support/builders';
import { advanceTime, createPhone } from '../support/phone';
import {
  listChargerNames,
  openCharger,
  pressButton,
  pressByRole,
  pullToRefresh,
  renderApp,
  waitForRender,
} from '../support/renderApp';

const FUNAN = buildMixedCharger({ name: 'Funan' });

let server;

beforeEach(() => {
  server = createFakeServer([FUNAN]);
});

async function openFunan(detailOverrides) {
  server.responses['/chargers/funan'] = buildDetail(FUNAN, detailOverrides);
  await renderApp();
  await openCharger('Funan');
}

describe('live status', () => {
  test('shows the free count with its time', async () => {
    await openFunan();

    expect(screen.getByText('2 free')).toBeVisible();
    expect(screen.getByText(/^Updated 14:35/)).toBeVisible();
  });

  test('is marked stale after 15 minutes', async () => {
    await openFunan();

    await advanceTime(15 * MINUTE_MS);

    expect(screen.getByText('Stale · updated 14:35')).toBeVisible();
  });

  test('follows the current switch', async () => {
    await openFunan();

    await pressByRole('radio', 'DC');

    expect(screen.getByText('Full')).toBeVisible();
  });

  test('opens on DC when the DC filter is on', async () => {
    await renderApp();
    await pressByRole('checkbox', 'DC only');

    await openCharger('Funan');

    expect(screen.getByRole('radio', { name: 'DC' })).toBeChecked();
  });

  test('comes from the list when the detail cannot be loaded', async () => {
    await renderApp();
    server.fault = 'unreachable';

    await openCharger('Funan');

    expect(screen.getByText('2 free')).toBeVisible();
  });
});

test('a detail that cannot be loaded has one Retry button', async () => {
  await renderApp();
  server.fault = 'error';

  await openCharger('Funan');

  expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
});

test('pull to refresh requests the detail, the forecast and the patterns', async () => {
  await openFunan();
  const requestCount = server.requests.length;

  await pullToRefresh();

  expect(server.listRequestPaths().slice(requestCount).sort()).toEqual([
    '/chargers/funan',
    '/chargers/funan/forecast',
    '/chargers/funan/patterns',
  ]);
});

describe('connectors', () => {
  test('are grouped by plug and power, fastest first', async () => {
    await openFunan();

    const titles = screen.getAllByText(/ · \d+ kW$/).map(text => text.props.children);

    expect(titles).toEqual(['CCS2 · 50 kW', 'Type 2 · 22 kW']);
  });

  test.each([
    [{ status: 'occupied', statusSince: '2027-01-05T06:00:00Z' }, 'In use 35 min'],
    [{ status: 'occupied', statusSince: null }, 'In use'],
    [{ status: 'unknown' }, 'Not reporting'],
    [{ pricePerKwh: null }, 'rate n/a'],
    [{ position: 'L4 · Lot 7' }, 'L4 · Lot 7'],
  ])('with %j show "%s"', async (connectorFields, expectedText) => {
    await openFunan({ connectors: [buildConnector(connectorFields)] });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('of a long list appear on request', async () => {
    const connectors = Array.from({ length: 9 }, (_, index) => buildConnector({ id: `${index}` }));
    await openFunan({ connectors });

    await pressButton('Show all 9');

    expect(screen.getAllByText('Free')).toHaveLength(9);
  });

  test('are told apart from stalls when they outnumber them', async () => {
    await openFunan({ stallCount: 3 });

    expect(screen.getByText(/^4 connectors share 3 stalls/)).toBeVisible();
  });
});

test('a full charger lists the nearest free alternatives of the chosen current', async () => {
  const liveStatus = buildLiveStatus(1, 4, 1, 2);
  server.chargers.push(
    buildCharger({ name: 'AC only', ...moveNorth(FUNAN, 100) }),
    buildMixedCharger({ name: 'Far DC', liveStatus, ...moveNorth(FUNAN, 900) }),
    buildMixedCharger({ name: 'Near DC', liveStatus, ...moveNorth(FUNAN, 300) }),
  );
  await openFunan();

  await pressByRole('radio', 'DC');

  expect(listChargerNames()).toEqual(['Near DC', 'Far DC']);
});

test('opening a charger that is lower in the stack returns to it', async () => {
  const liveStatus = buildLiveStatus(2, 4, 2, 2);
  server.chargers.push(buildMixedCharger({ name: 'Raffles City', liveStatus }));
  await openFunan();
  await pressByRole('radio', 'DC');
  await openCharger('Raffles City');
  await pressByRole('radio', 'AC');
  await openCharger('Funan');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Chargers' })).toBeVisible();
});

test('a removed charger says that it is no longer listed', async () => {
  await openFunan({ removed: true });

  expect(screen.getByText('No longer listed. Last seen 5 Jan 2027.')).toBeVisible();
});

test('"Open in maps" opens the system map link', async () => {
  Linking.openURL.mockResolvedValue();
  await openFunan();

  await pressButton('Open in maps');

  expect(Linking.openURL).toHaveBeenCalledWith('https://maps.apple.com/?ll=1.2913,103.85&q=Funan');
});

test('Share sends the name, address and map link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openFunan();

  await pressButton('Share');

  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    'Funan',
    '107 North Bridge Road, Singapore 179105',
    'https://www.google.com/maps/search/?api=1&query=1.2913,103.85',
  ]);
});

describe('links', () => {
  test('a link that launches the app opens the charger', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('kosong://chargers/funan');

    await renderApp();

    expect(screen.getByRole('heading', { name: 'Funan' })).toBeVisible();
  });

  test('a notification that launches the app opens the charger', async () => {
    const phone = createPhone();
    phone.notifications.getInitialUrl = async () => 'kosong://chargers/funan';

    await renderApp(phone);

    expect(screen.getByRole('heading', { name: 'Funan' })).toBeVisible();
  });

  test('a link to an unknown charger says so', async () => {
    const phone = createPhone();
    await renderApp(phone);

    await act(() => phone.notifications.press({ url: 'kosong://chargers/unknown' }));
    await waitForRender();

    expect(screen.getByText('This charger is not in our list.')).toBeVisible();
  });
});
