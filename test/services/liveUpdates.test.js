import { QueryObserver } from '@tanstack/react-query';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/config/constants';
import { getReconnectDelayMs } from '../../src/services/reconnectingSocket';
import { createFakeServer } from '../fakes/fakeServer';
import { FakeWebSocket } from '../fakes/fakeWebSocket';
import { buildCharger } from '../support/builders';
import { advanceTime, setAppState, startRuntime } from '../support/phone';

const getSocket = () => FakeWebSocket.instances.at(-1);

/** Starts the app with the list and one detail on screen, and forgets the requests so far. */
async function startWithOpenSocket() {
  const server = createFakeServer([buildCharger()]);
  const { queryClient, queries } = await startRuntime();
  for (const options of [queries.chargerList(), queries.chargerDetail('funan')]) {
    new QueryObserver(queryClient, options).subscribe(() => {});
  }
  getSocket().accept();
  await advanceTime();
  server.requests.length = 0;
  return server;
}

test('a snapshot refetches the live status and the open detail', async () => {
  const server = await startWithOpenSocket();

  getSocket().receive({ type: 'snapshot' });
  await advanceTime();

  expect(server.listRequestPaths()).toEqual(['/live-status', '/chargers/funan']);
});

test('nothing is polled while the socket is open', async () => {
  const server = await startWithOpenSocket();

  await advanceTime(MINUTE_MS);

  expect(server.listRequestPaths()).toEqual([]);
});

test('a failed refresh is retried while the socket is open', async () => {
  const server = await startWithOpenSocket();
  server.fault = 'error';
  getSocket().receive({ type: 'snapshot' });
  await advanceTime();
  server.requests.length = 0;

  await advanceTime(MINUTE_MS);

  expect(server.listRequestPaths()).toContain('/live-status');
});

test('the live status is polled while the socket is down', async () => {
  const server = await startWithOpenSocket();
  getSocket().drop();

  await advanceTime(MINUTE_MS);

  expect(server.listRequestPaths()).toContain('/live-status');
});

test('a reconnection catches up on missed snapshots', async () => {
  const server = await startWithOpenSocket();
  getSocket().drop();
  await advanceTime(SECOND_MS);

  getSocket().accept();
  await advanceTime();

  expect(server.listRequestPaths()).toContain('/live-status');
});

test('a socket without heartbeats is replaced', async () => {
  await startWithOpenSocket();

  await advanceTime(80 * SECOND_MS);

  expect(FakeWebSocket.instances.map(socket => socket.readyState)).toEqual([
    FakeWebSocket.CLOSED,
    FakeWebSocket.CONNECTING,
  ]);
});

test('the background closes the socket and makes no request', async () => {
  const server = await startWithOpenSocket();

  await setAppState('background');
  await advanceTime(HOUR_MS);

  expect(getSocket().readyState).toBe(FakeWebSocket.CLOSED);
  expect(server.listRequestPaths()).toEqual([]);
});

test('the return to the foreground refreshes', async () => {
  const server = await startWithOpenSocket();
  await setAppState('background');

  await setAppState('active');
  getSocket().accept();
  await advanceTime();

  expect(server.listRequestPaths()).toContain('/live-status');
});

test.each([
  [0, 0, 500],
  [0, 1, 1000],
  [3, 1, 8000],
  [20, 1, 30_000],
])(
  'after %d failures and a random value of %d, the delay is %d ms',
  (count, random, expectedMs) => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(random);

    expect(getReconnectDelayMs(count)).toBe(expectedMs);
  },
);
