import { HOUR_MS } from '../../src/config/constants';
import { createFakeServer } from '../fakes/fakeServer';
import { buildCharger, buildLiveStatus } from '../support/builders';
import { advanceTime, startRuntime } from '../support/phone';

async function startWithList() {
  const server = createFakeServer([buildCharger({ name: 'A' }), buildCharger({ name: 'B' })]);
  const { queryClient, queries } = await startRuntime();
  async function refreshList() {
    await queryClient.fetchQuery({ ...queries.chargerList(), staleTime: 0 });
    return queryClient.getQueryData(queries.chargerList().queryKey);
  }
  const firstList = await refreshList();
  return { server, firstList, refreshList };
}

test('a refresh requests only the live status', async () => {
  const { server, refreshList } = await startWithList();

  await refreshList();

  expect(server.listRequestPaths()).toEqual(['/chargers', '/live-status']);
});

test('a refresh applies new counts and rates', async () => {
  const { server, refreshList } = await startWithList();
  const changes = { liveStatus: buildLiveStatus(0, 2), minAcPrice: 0.65 };
  server.chargers[1] = buildCharger({ name: 'B', ...changes });

  const list = await refreshList();

  expect(list.chargers[1]).toMatchObject(changes);
});

test('a refresh keeps the identity of unchanged chargers', async () => {
  const { server, firstList, refreshList } = await startWithList();
  server.chargers[1] = buildCharger({ name: 'B', liveStatus: buildLiveStatus(0, 2) });

  const list = await refreshList();

  expect(list.chargers[0]).toBe(firstList.chargers[0]);
});

test('the whole list is requested when the set of ids differs', async () => {
  const { server, refreshList } = await startWithList();
  server.chargers[1] = buildCharger({ name: 'C' });

  const list = await refreshList();

  expect(list.chargers.map(charger => charger.name)).toEqual(['A', 'C']);
});

test('the whole list is requested when the copy is an hour old', async () => {
  const { server, refreshList } = await startWithList();
  await advanceTime(HOUR_MS);

  await refreshList();

  expect(server.listRequestPaths()).toEqual(['/chargers', '/chargers']);
});
