import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/config/constants';
import { createFakeServer } from '../fakes/fakeServer';
import { buildDetail, buildMixedCharger, SNAPSHOT_TIME } from '../support/builders';
import { advanceTime, createPhone, restartPhone } from '../support/phone';
import { openCharger, pressButton, pressByRole, renderApp } from '../support/renderApp';

const FUNAN = buildMixedCharger({ name: 'Funan' });
const PATTERNS_PATH = '/chargers/funan/patterns';
const FORECAST_PATH = '/chargers/funan/forecast';

const buildArray = (count, createItem) =>
  Array.from({ length: count }, (_, index) => createItem(index));

/** Occupancy rises through each day: a bucket's percentage is twice its index. */
function buildPatterns({
  getOccupancyPct = bucket => 2 * bucket,
  hours = [6, 7, 8],
  isUsuallyFree = false,
} = {}) {
  const buildCell = bucket => ({ occupancyPct: getOccupancyPct(bucket), sampleCount: 48 });
  return {
    weekdays: buildArray(7, () => buildArray(48, buildCell)),
    quietestHoursByWeekday: buildArray(7, () => ({ hours, isUsuallyFree })),
    heatMap: buildArray(5, () => buildArray(24, hour => buildCell(2 * hour))),
    heatMapQuietestHours: { hours, isUsuallyFree },
  };
}

const buildForecast = probabilities => ({
  takenAt: SNAPSHOT_TIME,
  horizons: [15, 30, 60, 120].map((minutes, index) => ({
    minutes,
    probability: probabilities[index],
  })),
});

let server;

beforeEach(() => {
  server = createFakeServer([FUNAN]);
  server.responses[PATTERNS_PATH] = buildPatterns();
  server.responses[FORECAST_PATH] = buildForecast([0.001, 0.33, 0.68, 0.999]);
});

async function openFunan(phone) {
  await renderApp(phone);
  await openCharger('Funan');
}

function touchChart(name, position) {
  const chart = screen.getByRole('img', { name });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 480 } } });
  fireEvent(chart, 'responderGrant', { nativeEvent: position });
}

const getTooltip = text => screen.getByText(text, { includeHiddenElements: true });

describe('day curve', () => {
  test('shows today, with now marked', async () => {
    await openFunan();

    expect(screen.getByText('A typical Tuesday')).toBeVisible();
    expect(getTooltip('Now · usually 58% in use')).toBeOnTheScreen();
  });

  test('names the three quietest hours', async () => {
    await openFunan();

    expect(screen.getByText('Quietest today at 06:00, 07:00 and 08:00')).toBeVisible();
  });

  test('compares now with usual', async () => {
    await openFunan();

    expect(screen.getByText('About as busy as usual: 50% in use now, usually 58%.')).toBeVisible();
  });

  test('shows another weekday on request', async () => {
    await openFunan();

    await pressButton('Previous day');

    expect(screen.getByText('A typical Monday')).toBeVisible();
  });

  test('answers a touch with its value', async () => {
    await openFunan();

    touchChart(/^Typical use/, { locationX: 135, locationY: 10 });

    expect(getTooltip('06:30 · usually 26% in use')).toBeOnTheScreen();
  });

  test('returns to now when the touch turns into a scroll', async () => {
    await openFunan();
    touchChart(/^Typical use/, { locationX: 135, locationY: 10 });

    fireEvent(screen.getByRole('img', { name: /^Typical use/ }), 'responderTerminate');

    expect(getTooltip('Now · usually 58% in use')).toBeOnTheScreen();
  });
});

describe('patterns', () => {
  test('the heat map answers a touch with its value', async () => {
    await openFunan();

    touchChart(/^Heat map/, { locationX: 250, locationY: 30 });

    expect(screen.getByText('Tuesday 12:00 · 48% in use')).toBeVisible();
  });

  test('say "usually free" where most hours are near 0%', async () => {
    server.responses[PATTERNS_PATH] = buildPatterns({ isUsuallyFree: true });

    await openFunan();

    expect(screen.getByText('Usually free. Quietest hours are outlined')).toBeVisible();
  });

  test('of a new charger are explained as still building', async () => {
    server.responses[PATTERNS_PATH] = buildPatterns({ getOccupancyPct: () => null, hours: [] });

    await openFunan();

    expect(screen.getByText(/pattern is still building/)).toBeVisible();
  });

  test('that lack a weekday are explained as still building, beside the charts', async () => {
    server.responses[PATTERNS_PATH].quietestHoursByWeekday[0].hours = [];

    await openFunan();

    expect(screen.getByText(/pattern is still building/)).toBeVisible();
    expect(screen.getByText('A typical Tuesday')).toBeVisible();
  });

  test('that cover the week are not called still building', async () => {
    await openFunan();

    expect(screen.queryByText(/pattern is still building/)).toBeNull();
  });

  test('follow the current switch', async () => {
    await openFunan();

    await pressByRole('radio', 'DC');

    expect(server.requests.findLast(({ url }) => url === PATTERNS_PATH).params).toEqual({
      current: 'DC',
    });
  });

  test('that were viewed are available offline', async () => {
    const phone = createPhone();
    await openFunan(phone);
    screen.unmount();
    server.fault = 'unreachable';

    await openFunan(restartPhone(phone));

    expect(screen.getByText('A typical Tuesday')).toBeVisible();
  });
});

describe('forecast', () => {
  test('is rounded to 5% and is never 0% or 100%', async () => {
    await openFunan();

    const percentages = screen.getAllByText(/^\d+%$/).map(text => text.props.children.join(''));

    expect(percentages).toEqual(['5%', '35%', '70%', '95%']);
  });

  test('is hidden when the server withholds it', async () => {
    server.responses[FORECAST_PATH] = { horizons: [], withheldReason: 'insufficientHistory' };

    await openFunan();

    expect(screen.queryByText('Chance of a free stall')).toBeNull();
  });

  test('that failed can be tried again', async () => {
    const forecast = server.responses[FORECAST_PATH];
    delete server.responses[FORECAST_PATH];
    await openFunan();
    server.responses[FORECAST_PATH] = forecast;

    await pressButton('Try again');

    expect(screen.getByText('Chance of a free stall')).toBeVisible();
  });

  test('is hidden once the status is stale', async () => {
    await openFunan();

    await advanceTime(15 * MINUTE_MS);

    expect(screen.queryByText('Chance of a free stall')).toBeNull();
  });
});

describe('price history', () => {
  test('shows a change from old to new', async () => {
    const changes = [{ oldPrice: 0.6, newPrice: 0.65, changedAt: SNAPSHOT_TIME }];
    server.responses['/chargers/funan'] = buildDetail(FUNAN, {
      priceHistory: [{ current: 'AC', changes }],
    });

    await openFunan();

    expect(screen.getByLabelText('AC rate up from $0.600 to $0.650, 5 Jan 2027')).toBeVisible();
  });

  test('shows the range of a fluctuating rate', async () => {
    const range = { minPrice: 0.6278, maxPrice: 0.6976 };
    server.responses['/chargers/funan'] = buildDetail(FUNAN, {
      priceHistory: [{ current: 'AC', changes: [], range }],
    });

    await openFunan();

    expect(screen.getByText('varies $0.628–$0.698')).toBeVisible();
  });
});
