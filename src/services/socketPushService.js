import { v4 as createUuid } from 'uuid';
import { createEmitter } from '../utils/emitter';
import { openReconnectingSocket } from './reconnectingSocket';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * The PushService without a vendor. Its socket is separate from that of the live updates, which
 * stays anonymous. The push token only routes to that socket, so each process creates its own.
 */
export function createSocketPushService({ apiUrl, getAccessToken, discardAccessToken }) {
  const tokens = createEmitter();
  const messages = createEmitter();
  let pushToken = null;
  let socket = null;
  let isAuthenticated = false;

  // A failed registration is retried with the socket's backoff.
  function authenticateConnection(connection) {
    getAccessToken().then(
      accessToken => connection.send({ type: 'authenticate', accessToken }),
      connection.reconnect,
    );
  }

  function handleMessage({ type, notification }) {
    if (type === 'notification') {
      messages.emit(notification);
    } else if (type === 'authenticated') {
      isAuthenticated = true;
    }
  }

  function handleClose(closeCode) {
    isAuthenticated = false;
    if (closeCode === UNAUTHORIZED_CLOSE_CODE) {
      discardAccessToken();
    }
  }

  function setListening(isListening) {
    socket?.close();
    isAuthenticated = false;
    socket = isListening
      ? openReconnectingSocket({
          apiUrl,
          onOpen: authenticateConnection,
          onMessage: handleMessage,
          onClose: handleClose,
        })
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
      if (isAuthenticated) {
        setListening(true);
      }
    },
    setListening,
    onToken: tokens.subscribe,
    onMessage: messages.subscribe,
  };
}
