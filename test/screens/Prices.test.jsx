import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fakes/fakeServer';
import { buildCharger, buildMixedCharger } from '../support/builders';
import { createPhone } from '../support/phone';
import {
  listChargerNames,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../support/renderApp';

async function openPrices(phone) {
  createFakeServer([
    buildMixedCharger({ name: 'Funan' }),
    buildCharger({ name: 'Jewel', district: 'Changi', lat: 1.36, lng: 103.99, minAcPrice: 0.5 }),
  ]);
  await renderApp(phone);
  await openTab('Prices');
}

test('the cheapest of all districts are listed first', async () => {
  await openPrices();

  expect(listChargerNames()).toEqual(['Jewel', 'Funan']);
});

test('the priciest are listed on request', async () => {
  await openPrices();

  await pressByRole('radio', 'Priciest 2');

  expect(listChargerNames()).toEqual(['Funan', 'Jewel']);
});

test('rows show the count of the selected current', async () => {
  await openPrices();

  await pressByRole('radio', 'DC fast');

  expect(screen.getByRole('button', { name: /^Funan, 0 of 2 free/ })).toBeVisible();
});

test('"Near me" lists only chargers within 3 km', async () => {
  await openPrices();

  await pressByRole('checkbox', 'Near me');

  expect(listChargerNames()).toEqual(['Funan']);
});

test('"Near me" without permission says what is shown', async () => {
  await openPrices(createPhone({ permissions: { location: 'blocked' } }));

  await pressByRole('checkbox', 'Near me');

  expect(screen.getByText('Location is off. Showing all of Singapore.')).toBeVisible();
});

test('the district picker is searchable', async () => {
  await openPrices();
  await pressButton('District: All');

  await typeText('Search districts', ' CHAN ');

  expect(screen.getByRole('radio', { name: 'Changi' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Downtown Core' })).toBeNull();
});
