import { SECOND_MS } from '../../src/config/constants';
import { createSocketPushService } from '../../src/services/socketPushService';
import { FakeWebSocket } from '../fakes/fakeWebSocket';
import { advanceTime } from '../support/phone';

const AUTHENTICATE_MESSAGE = { type: 'authenticate', accessToken: 'token' };

let getAccessToken;
let discardAccessToken;
let pushService;

beforeEach(() => {
  getAccessToken = jest.fn(async () => 'token');
  discardAccessToken = jest.fn();
  pushService = createSocketPushService({
    apiUrl: 'http://kosong.test',
    getAccessToken,
    discardAccessToken,
  });
});

async function acceptSocket() {
  const socket = FakeWebSocket.instances.at(-1);
  socket.accept();
  await advanceTime();
  return socket;
}

function startListening() {
  pushService.setListening(true);
  return acceptSocket();
}

test('keeps its push token until it is unregistered', async () => {
  const tokens = [];
  pushService.onToken(token => tokens.push(token));

  await pushService.register();
  await pushService.register();
  await pushService.unregister();
  await pushService.register();

  expect(tokens[1]).toBe(tokens[0]);
  expect(tokens[2]).not.toBe(tokens[0]);
});

test('authenticates once per connection', async () => {
  const socket = await startListening();

  socket.receive({ type: 'heartbeat' });
  await advanceTime();

  expect(socket.sentMessages).toEqual([AUTHENTICATE_MESSAGE]);
});

test('reports notifications and no other message', async () => {
  const listener = jest.fn();
  pushService.onMessage(listener);
  const socket = await startListening();

  socket.receive({ type: 'authenticated' });
  socket.receive({ type: 'snapshot' });
  socket.receive({ type: 'notification', notification: { id: 'first' } });

  expect(listener.mock.calls).toEqual([[{ id: 'first' }]]);
});

test('discards an access token that the server did not accept', async () => {
  const socket = await startListening();

  socket.drop(4401);

  expect(discardAccessToken).toHaveBeenCalledTimes(1);
});

test('keeps the access token when the connection drops', async () => {
  const socket = await startListening();

  socket.drop();

  expect(discardAccessToken).not.toHaveBeenCalled();
});

test('retries a failed registration on a new connection', async () => {
  getAccessToken.mockRejectedValueOnce(new Error('registration failed'));
  await startListening();

  await advanceTime(SECOND_MS);
  await acceptSocket();

  expect(FakeWebSocket.instances.map(({ sentMessages }) => sentMessages)).toEqual([
    [],
    [AUTHENTICATE_MESSAGE],
  ]);
});

test('sends nothing if it stops listening during the registration', async () => {
  pushService.setListening(true);
  const [socket] = FakeWebSocket.instances;
  socket.accept();

  pushService.setListening(false);
  await advanceTime();

  expect(socket.sentMessages).toEqual([]);
});

test('replaces an authenticated connection when the push token changes', async () => {
  const socket = await startListening();
  socket.receive({ type: 'authenticated' });

  await pushService.unregister();

  expect(FakeWebSocket.instances.map(({ readyState }) => readyState)).toEqual([
    FakeWebSocket.CLOSED,
    FakeWebSocket.CONNECTING,
  ]);
});
