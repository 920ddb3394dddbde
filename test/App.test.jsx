import { screen } from '@testing-library/react-native';
import { starCharger } from '../src/store/favouritesSlice';
import { createFakeServer } from './fakes/fakeServer';
import { buildCharger, SNAPSHOT_TIME } from './support/builders';
import {
  createPhone,
  dispatchAndWait,
  restartPhone,
  setAppState,
  startRuntime,
} from './support/phone';
import { listChargerNames, openTab, pressButton, renderApp } from './support/renderApp';

const FUNAN = buildCharger();

test('the app makes no request while the system runs it in the background', async () => {
  const server = createFakeServer([FUNAN]);
  await setAppState('background');

  await renderApp();

  expect(server.listRequestPaths()).toEqual([]);
});

test('a restart after a crash discards the corrupt cache and keeps the favourites', async () => {
  console.error.mockImplementation(() => {});
  createFakeServer([FUNAN]);
  const phone = createPhone();
  const { responseCache, queries, ...runtime } = await startRuntime(phone);
  await dispatchAndWait(runtime, starCharger(FUNAN, null));
  responseCache.write(queries.chargerList().queryKey, { takenAt: SNAPSHOT_TIME, chargers: [null] });
  await renderApp(restartPhone(phone));

  await pressButton('Restart Kosong');
  await openTab('Favourites');

  expect(listChargerNames()).toEqual(['Funan']);
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
