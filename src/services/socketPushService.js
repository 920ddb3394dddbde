import { v4 as createUuid } from 'uuid';
import { createEmitter } from '../utils/emitter';
import { openReconnectingSocket } from './reconnectingSocket';

/**
 * The PushService without a vendor. Its socket is separate from that of the live updates, which
 * stays anonymous. The push token only routes to that socket, so each process creates its own.
 */
export function createSocketPushService({ apiUrl, getAccessToken, discardAccessToken }) {
  const tokens = createEmitter();
  const messages = createEmitter();
  let pushToken = null;
  let socket = null;
  // `{ send, state }`, where state is 'anonymous', 'awaitingToken', 'tokenSent' or 'authenticated'.
  let connection = null;

  async function authenticateConnection() {
    const startedConnection = connection;
    connection.state = 'awaitingToken';
    const accessToken = await getAccessToken().catch(() => null);
    if (startedConnection !== connection || !socket.isOpen()) {
      return;
    }
    if (accessToken) {
      connection.send({ type: 'authenticate', accessToken });
    }
    connection.state = accessToken ? 'tokenSent' : 'anonymous';
  }

  function handleOpen(send) {
    // The server closes a connection whose token is invalid, without another answer.
    if (connection?.state === 'tokenSent') {
      discardAccessToken();
    }
    connection = { send, state: 'anonymous' };
    authenticateConnection();
  }

  function handleMessage({ type, notification }) {
    if (type === 'notification') {
      messages.emit(notification);
    } else if (type === 'authenticated') {
      connection.state = 'authenticated';
    } else if (connection.state === 'anonymous') {
      // Each heartbeat retries a registration that failed.
      authenticateConnection();
    }
  }

  function setListening(isListening) {
    socket?.close();
    connection = null;
    socket = isListening
      ? openReconnectingSocket({ apiUrl, onOpen: handleOpen, onMessage: handleMessage })
      : null;
  }

  return {
    async register() {
      pushToken ??= createUuid();
      await tokens.emit(pushToken);
    },
    async unregister() {
      pushToken = null;
      // The server binds a connection to the push token that it authenticated with.
      if (connection?.state === 'authenticated') {
        setListening(true);
      }
    },
    setListening,
    onToken: tokens.subscribe,
    onMessage: messages.subscribe,
  };
}
