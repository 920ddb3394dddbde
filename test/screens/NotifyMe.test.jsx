import { act, screen } from '@testing-library/react-native';
import { SECOND_MS } from '../../src/config/constants';
import { addAlertRoutes } from '../fakes/fakeAlertRoutes';
import { createFakeServer } from '../fakes/fakeServer';
import { buildCharger, buildLiveStatus, buildMixedCharger } from '../support/builders';
import { advanceTime, createPhone } from '../support/phone';
import {
  openCharger,
  pressButton,
  pressByRole,
  renderApp,
  waitForRender,
} from '../support/renderApp';

const FUNAN = buildCharger({ name: 'Funan', liveStatus: buildLiveStatus(0, 2) });
const JEWEL = buildMixedCharger({ name: 'Jewel' });
const SUNTEC = buildCharger({ name: 'Suntec', liveStatus: buildLiveStatus(0, 0) });
const BANNER_NAME = 'Funan. A stall came free at 14:35.';

let server;
let alerts;
let phone;

beforeEach(async () => {
  server = createFakeServer([FUNAN, JEWEL, SUNTEC]);
  alerts = addAlertRoutes(server);
  phone = createPhone();
  await renderApp(phone);
});

const queryButton = name => screen.queryByRole('button', { name });

async function requestFunan() {
  await openCharger('Funan');
  await pressButton('Notify me');
}

async function fireRequest() {
  await act(() => phone.pushService.receive(alerts.fireRequest()));
  await waitForRender();
}

describe('Notify me', () => {
  test.each(['Jewel', 'Suntec'])('is not offered at %s, which is not full', async name => {
    await openCharger(name);

    expect(queryButton('Notify me')).toBeNull();
  });

  test('follows the chosen current', async () => {
    await openCharger('Jewel');
    await pressByRole('radio', 'DC');

    await pressButton('Notify me');

    expect(screen.getByText('Waiting for a DC stall')).toBeVisible();
    expect(alerts.listActive()).toMatchObject([{ chargerId: 'jewel', current: 'DC' }]);
  });

  test('shows a hint and registers nothing when the permission is denied', async () => {
    phone.showPrompt.mockResolvedValue('blocked');

    await requestFunan();

    expect(queryButton('Open settings')).toBeVisible();
    expect(alerts.install).toBeNull();
  });

  test('says at once that a stall is already free', async () => {
    await openCharger('Funan');
    server.chargers = [{ ...FUNAN, liveStatus: buildLiveStatus(1, 2) }, JEWEL, SUNTEC];

    await pressButton('Notify me');

    expect(screen.getByText('A stall is free right now.')).toBeOnTheScreen();
    expect(queryButton('Notify me')).toBeNull();
  });

  test('reports a server error and can be pressed again', async () => {
    await openCharger('Funan');
    server.fault = 'error';

    await pressButton('Notify me');

    expect(screen.getByText("The alert wasn't set. The server had a problem.")).toBeOnTheScreen();
    expect(queryButton('Notify me')).toBeEnabled();
  });

  test('is disabled while the server is unreachable', async () => {
    server.fault = 'unreachable';

    await openCharger('Funan');

    expect(queryButton('Notify me')).toBeDisabled();
  });

  test('can be cancelled', async () => {
    await requestFunan();

    await pressButton('Cancel');

    expect(queryButton('Notify me')).toBeEnabled();
    expect(alerts.listActive()).toEqual([]);
  });

  test('shows when it fired', async () => {
    await requestFunan();

    await fireRequest();

    expect(screen.getByText('Alert fired at 14:36: a stall came free.')).toBeVisible();
  });

  test('warns of late delivery on a phone without a foreground service', async () => {
    phone.backgroundDelivery.hasForegroundService = false;

    await requestFunan();

    expect(screen.getByText(/can arrive late or not at all/)).toBeVisible();
  });
});

describe('the banner', () => {
  beforeEach(async () => {
    await requestFunan();
    await pressButton('Back');
    await fireRequest();
  });

  test('opens its charger', async () => {
    await pressButton(BANNER_NAME);

    expect(screen.getByRole('heading', { name: 'Funan' })).toBeVisible();
    expect(queryButton(BANNER_NAME)).toBeNull();
  });

  test('disappears by itself', async () => {
    await advanceTime(12 * SECOND_MS);

    expect(queryButton(BANNER_NAME)).toBeNull();
  });
});

// A native stack cannot reorder its screens, so the covering screen has to be popped.
describe('an alert for a charger that another charger covers', () => {
  async function pressNotification(chargerId) {
    await act(() => phone.notifications.press({ url: `kosong://chargers/${chargerId}` }));
    await waitForRender();
  }

  test.each([
    ['banner', () => pressButton(BANNER_NAME)],
    ['notification', () => pressNotification(FUNAN.id)],
  ])('pops the covering screen from a %s', async (_, pressAlert) => {
    await requestFunan();
    await pressNotification(JEWEL.id);
    await fireRequest();

    await pressAlert();
    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Favourites' })).toBeVisible();
  });
});
