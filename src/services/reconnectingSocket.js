import { MINUTE_MS, SECOND_MS } from '../config/constants';

const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = MINUTE_MS / 2;
// The server sends a heartbeat every 30 s. A dead connection reports no close.
const IDLE_TIMEOUT_MS = 75 * SECOND_MS;

/** Exponential backoff with jitter, so that phones do not all return at once after a restart. */
export function getReconnectDelayMs(failureCount) {
  const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps a connection to /websocket until `close()`. `onOpen({ send, reconnect })` runs for each
 * connection; both functions do nothing once it has ended. `onMessage` receives each parsed
 * ServerMessage. `onClose(closeCode)` runs before each reconnection, with the server's code if any.
 */
export function openReconnectingSocket({ apiUrl, onOpen, onMessage, onClose }) {
  let socket = null;
  let timeoutId;
  let failureCount = 0;

  function setTimer(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function close() {
    clearTimeout(timeoutId);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  function reconnectLater(closeCode) {
    close();
    onClose?.(closeCode);
    setTimer(connect, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function connect() {
    const connection = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/websocket`);
    const isOpen = () => connection === socket && connection.readyState === WebSocket.OPEN;
    connection.onopen = () =>
      onOpen({
        send: message => isOpen() && connection.send(JSON.stringify(message)),
        reconnect: () => isOpen() && reconnectLater(),
      });
    connection.onmessage = event => {
      // Reset here and not on open: a server that accepts and then closes must still see backoff.
      failureCount = 0;
      setTimer(reconnectLater, IDLE_TIMEOUT_MS);
      onMessage(JSON.parse(event.data));
    };
    connection.onclose = event => reconnectLater(event.code);
    socket = connection;
    setTimer(reconnectLater, IDLE_TIMEOUT_MS);
  }

  connect();
  return { close, isOpen: () => socket?.readyState === WebSocket.OPEN };
}
