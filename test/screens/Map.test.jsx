import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';
import Supercluster from 'supercluster';
import { MINUTE_MS } from '../../src/config/constants';
import { getRegionAround, SINGAPORE_REGION } from '../../src/utils/mapRegion';
import { createFakeServer } from '../fakes/fakeServer';
import { FakeWebSocket } from '../fakes/fakeWebSocket';
import { buildCharger, buildLiveStatus, buildMixedCharger, moveNorth } from '../support/builders';
import { advanceTime, createPhone } from '../support/phone';
import {
  listChargerNames,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
  waitForRender,
} from '../support/renderApp';

const FUNAN = buildMixedCharger({ name: 'Funan' });
const JEWEL = buildCharger({ name: 'Jewel', lat: 1.36, lng: 103.99 });
const FUNAN_PIN = 'Funan, 2 free, DC';

let server;

beforeEach(() => {
  server = createFakeServer([FUNAN, JEWEL]);
});

const getRegion = () => screen.getByTestId('map').props.region;
const queryButton = name => screen.queryByRole('button', { name });

async function openMap(phone) {
  await renderApp(phone);
  await openTab('Map');
}

async function createPhoneAt(position, permissions) {
  const phone = createPhone({ permissions });
  await phone.location.setPosition(position);
  return phone;
}

describe('markers', () => {
  test('a pin opens a card that leads to the detail', async () => {
    await openMap();
    await pressButton(FUNAN_PIN);

    await pressButton('Details');

    expect(screen.getByRole('heading', { name: 'Funan' })).toBeVisible();
  });

  test('a pin that the card would cover moves above the centre', async () => {
    await openMap();

    await pressButton(FUNAN_PIN);

    expect(getRegion().lat).toBeLessThan(FUNAN.lat);
  });

  test('a pin that the card leaves visible does not move the map', async () => {
    server.chargers.push(buildCharger({ name: 'Woodlands', lat: 1.44, lng: 103.78 }));
    await openMap();

    await pressButton('Woodlands, 1 free');

    expect(getRegion()).toEqual(SINGAPORE_REGION);
  });

  test('the back button closes the card and stays on the map', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openMap();
    await pressButton(FUNAN_PIN);
    const [, pressBack] = addListener.mock.lastCall;

    await act(async () => pressBack());

    expect(queryButton('Details')).toBeNull();
    expect(queryButton(FUNAN_PIN)).toBeVisible();
  });

  test('chargers at one coordinate are each selectable', async () => {
    server.chargers.push(buildCharger({ name: 'Funan Tower' }));
    await openMap();

    await pressButton(/^2 chargers at Funan/);

    expect(listChargerNames()).toEqual(['Funan', 'Funan Tower']);
  });

  test('a cluster zooms in until its pins separate', async () => {
    server.chargers.push(buildCharger({ name: 'Neighbour', ...moveNorth(FUNAN, 400) }));
    await openMap();

    await pressButton('Cluster of 2 chargers, 2 with a free stall');

    expect(queryButton(FUNAN_PIN)).toBeVisible();
  });

  test('a cluster zooms in by at least one level', async () => {
    server.chargers.push(buildCharger({ name: 'Neighbour', ...moveNorth(FUNAN, 3000) }));
    await openMap();
    const region = getRegionAround(FUNAN, 11.7, Dimensions.get('window').width);
    fireEvent(screen.getByTestId('map'), 'regionChange', region);

    await pressButton(/^Cluster of 2 chargers/);

    expect(region.lngDelta / getRegion().lngDelta).toBeCloseTo(2);
  });

  test('show DC counts with DC only', async () => {
    await renderApp();
    await pressByRole('checkbox', 'DC only');

    await openTab('Map');

    expect(queryButton('Funan, 0 free, DC')).toBeVisible();
  });

  test('turn stale after 15 minutes', async () => {
    await openMap();

    await advanceTime(15 * MINUTE_MS);

    expect(queryButton(`${FUNAN_PIN}, stale since 14:35`)).toBeVisible();
  });

  test('a refresh updates the open card', async () => {
    await openMap();
    await pressButton(FUNAN_PIN);
    server.chargers = [{ ...FUNAN, liveStatus: buildLiveStatus(3, 4, 1, 2) }, JEWEL];

    await act(() => FakeWebSocket.instances[0].receive({ type: 'snapshot' }));
    await waitForRender();

    expect(queryButton(/^Funan, 3 of 4 free/)).toBeVisible();
  });

  test('are explained by the legend', async () => {
    await openMap();

    await pressButton('Legend');

    expect(screen.getByText('Has DC fast charging')).toBeVisible();
  });
});

describe('search', () => {
  test('says when nothing matches', async () => {
    await openMap();

    await typeText('Search chargers', 'nowhere');

    expect(screen.getByText('No chargers match')).toBeVisible();
  });

  test('typing in the Chargers tab builds no cluster index', async () => {
    await openMap();
    await openTab('Chargers');
    const loadIndex = jest.spyOn(Supercluster.prototype, 'load');

    await typeText('Search chargers', 'jewel');

    expect(loadIndex).not.toHaveBeenCalled();
  });

  test('a search in the Chargers tab applies on the return to the map', async () => {
    await openMap();
    await openTab('Chargers');
    await typeText('Search chargers', 'jewel');

    await openTab('Map');

    expect(queryButton(FUNAN_PIN)).toBeNull();
  });

  test('offers to show a match that is off screen', async () => {
    await openMap(createPhone({ permissions: { location: 'granted' } }));
    await typeText('Search chargers', 'jewel');

    await pressButton('Show nearest');

    expect(queryButton('Jewel, 1 free')).toBeVisible();
  });
});

describe('location', () => {
  test('without permission the map shows Singapore and asks for nothing', async () => {
    const phone = createPhone();

    await openMap(phone);

    expect(getRegion()).toEqual(SINGAPORE_REGION);
    expect(phone.showPrompt).not.toHaveBeenCalled();
  });

  test('with permission the map starts around the user', async () => {
    await openMap(await createPhoneAt({ lat: 1.4, lng: 103.9 }, { location: 'granted' }));

    expect(getRegion()).toMatchObject({ lat: 1.4, lng: 103.9 });
  });

  test('the locate button asks, then centres on the user', async () => {
    await openMap(await createPhoneAt({ lat: 1.4, lng: 103.9 }));

    await pressButton('Show my location');

    expect(getRegion()).toMatchObject({ lat: 1.4, lng: 103.9 });
  });

  test('a user outside Singapore still sees the chargers', async () => {
    await openMap(await createPhoneAt({ lat: 51.5, lng: 0 }, { location: 'granted' }));

    await pressButton('Show my location');

    expect(queryButton(FUNAN_PIN)).toBeVisible();
  });
});
