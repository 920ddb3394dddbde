import { screen } from '@testing-library/react-native';
import { starCharger, updateFavourite } from '../../src/store/favouritesSlice';
import { addAlertRoutes } from '../fakes/fakeAlertRoutes';
import { createFakeCloud } from '../fakes/fakeCloud';
import { createFakeServer } from '../fakes/fakeServer';
import { buildCharger, buildDetail, buildMixedCharger } from '../support/builders';
import { createPhone, dispatchAndWait, restartPhone, startRuntime } from '../support/phone';
import {
  listChargerNames,
  openCharger,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../support/renderApp';

const FUNAN = buildMixedCharger({ name: 'Funan' });
const CLOSED_SITE = buildCharger({ name: 'Closed Site' });
const ARRIVAL_LABEL = 'When I arrive nearby';

let server;

beforeEach(() => {
  server = createFakeServer([FUNAN]);
});

async function openFavouritesWith(charger, phone = createPhone()) {
  await dispatchAndWait(await renderApp(phone), starCharger(charger, null));
  await openTab('Favourites');
}

/** Opens Favourites on a phone that receives `changes` to a favourite from another phone. */
async function openWithSyncedChanges(changes) {
  const cloud = createFakeCloud();
  const otherRuntime = await startRuntime(createPhone({ cloud }));
  await dispatchAndWait(otherRuntime, starCharger(FUNAN, null));
  await dispatchAndWait(otherRuntime, updateFavourite(FUNAN.id, changes));
  const phone = createPhone({ cloud });
  await renderApp(phone);
  await openTab('Favourites');
  return phone;
}

test('the last-free-stall alert says that it cannot fire with one stall', async () => {
  const [connectorGroup] = CLOSED_SITE.connectors;
  const charger = buildCharger({ connectors: [{ ...connectorGroup, connectorCount: 1 }] });
  server.chargers = [charger];

  await openFavouritesWith(charger);

  expect(screen.getByText('Needs two or more stalls')).toBeVisible();
});

test('a followed current that the charger has lost can still be changed', async () => {
  server.chargers = [buildCharger({ name: 'Funan' })];

  await openWithSyncedChanges({ current: 'DC' });

  expect(screen.getByRole('radio', { name: 'All' })).toBeVisible();
});

describe('starring', () => {
  test('there are no favourites at first', async () => {
    await renderApp();

    await openTab('Favourites');

    expect(screen.getByText('Star a charger to see it here.')).toBeVisible();
  });

  test('gives a haptic tap', async () => {
    const phone = createPhone();
    await renderApp(phone);
    await openCharger('Funan');

    await pressButton('Star');

    expect(phone.haptics.tap).toHaveBeenCalledTimes(1);
  });

  test('marks the row in the list', async () => {
    await renderApp();
    await openCharger('Funan');

    await pressButton('Star');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Funan, starred/ })).toBeVisible();
  });

  test('keeps the current that was chosen', async () => {
    await renderApp();
    await openCharger('Funan');
    await pressByRole('radio', 'DC');

    await pressButton('Star');
    await pressButton('Back');
    await openTab('Favourites');

    expect(screen.getByRole('button', { name: /^Funan, 0 of 2 free/ })).toBeVisible();
  });

  test('Undo restores an unstarred favourite', async () => {
    await openFavouritesWith(FUNAN);
    await openCharger('Funan');
    await pressButton('Unstar');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Unstar' })).toBeVisible();
  });

  test('the search of the list does not hide a favourite', async () => {
    await dispatchAndWait(await renderApp(), starCharger(FUNAN, null));
    await typeText('Search chargers', 'nowhere');

    await openTab('Favourites');

    expect(listChargerNames()).toEqual(['Funan']);
  });

  test('the lots of a favourite that was never opened are readable offline', async () => {
    const phone = createPhone();
    await openFavouritesWith(FUNAN, phone);
    screen.unmount();
    server.fault = 'unreachable';
    await renderApp(restartPhone(phone));

    await openCharger('Funan');

    expect(screen.getByText('B3 · Lot 41')).toBeVisible();
  });
});

describe('a removed charger', () => {
  beforeEach(() => {
    server.responses['/chargers/closed-site'] = buildDetail(CLOSED_SITE, { removed: true });
  });

  test('shows as no longer listed, under its name', async () => {
    await openFavouritesWith(CLOSED_SITE);

    expect(screen.getByRole('button', { name: 'Closed Site' })).toHaveTextContent(
      /No longer listed/,
    );
  });

  test('can be unstarred', async () => {
    await openFavouritesWith(CLOSED_SITE);

    await pressButton('Unstar');

    expect(screen.getByText('Star a charger to see it here.')).toBeVisible();
  });

  test('is not inferred from a failed list response', async () => {
    server.fault = 'error';

    await openFavouritesWith(FUNAN);

    expect(screen.getByRole('button', { name: 'Funan' })).toHaveTextContent(/Status not loaded/);
  });
});

describe('the arrival toggle', () => {
  const listPrompts = phone => phone.showPrompt.mock.calls.flat();

  test('asks for background location only after its explanation', async () => {
    const phone = createPhone();
    await openFavouritesWith(FUNAN, phone);

    await pressByRole('switch', ARRIVAL_LABEL);

    expect(screen.getByText(/Your location never leaves this phone/)).toBeOnTheScreen();
    expect(listPrompts(phone)).toEqual(['notifications']);
  });

  test('turns on when both permissions are granted', async () => {
    await openFavouritesWith(FUNAN);
    await pressByRole('switch', ARRIVAL_LABEL);

    await pressButton('Continue');

    expect(
      screen.getByRole('switch', { name: ARRIVAL_LABEL, includeHiddenElements: true }),
    ).toBeChecked();
  });

  test('stays off with a hint when notifications are denied', async () => {
    await openFavouritesWith(FUNAN, createPhone({ permissions: { notifications: 'blocked' } }));

    await pressByRole('switch', ARRIVAL_LABEL);

    expect(screen.getByRole('switch', { name: ARRIVAL_LABEL })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  test('that arrives through sync is paused, without a prompt', async () => {
    const phone = await openWithSyncedChanges({ alertArrival: true });

    expect(screen.getByText('Paused on this phone')).toBeVisible();
    expect(listPrompts(phone)).toEqual([]);
  });
});

describe('the server alert toggles', () => {
  let alerts;

  beforeEach(() => {
    alerts = addAlertRoutes(server);
  });

  test.each([
    ['Last free stall', 'lastFree'],
    ['Price changes', 'price'],
  ])('%s subscribes to %s', async (label, kind) => {
    await openFavouritesWith(FUNAN);

    await pressByRole('switch', label);

    expect(screen.getByRole('switch', { name: label })).toBeChecked();
    expect(alerts.listActive()).toMatchObject([{ chargerId: 'funan', kind }]);
  });

  test('stay off with a hint when notifications are denied', async () => {
    await openFavouritesWith(FUNAN, createPhone({ permissions: { notifications: 'blocked' } }));

    await pressByRole('switch', 'Price changes');

    expect(screen.getByRole('switch', { name: 'Price changes' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  test('that arrive through sync are paused, without a prompt or a registration', async () => {
    const phone = await openWithSyncedChanges({ alertPrice: true });

    expect(screen.getByText('Paused on this phone')).toBeVisible();
    expect(phone.showPrompt).not.toHaveBeenCalled();
    expect(alerts.install).toBeNull();
  });

  test('that are paused are counted in the summary', async () => {
    await openWithSyncedChanges({ alertPrice: true, alertLastFree: true });

    expect(screen.getByText('2 alerts paused')).toBeVisible();
  });

  test('that are paused subscribe on Resume', async () => {
    await openWithSyncedChanges({ alertPrice: true });

    await pressButton('Resume');

    expect(screen.queryByText('Paused on this phone')).toBeNull();
    expect(alerts.listActive()).toMatchObject([{ kind: 'price' }]);
  });

  test('say when the limit is reached', async () => {
    alerts.maxSubscriptionCount = 0;
    await openFavouritesWith(FUNAN);

    await pressByRole('switch', 'Price changes');

    expect(screen.getByText('Paused: too many alerts are on')).toBeVisible();
  });
});
