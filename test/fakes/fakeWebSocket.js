const ABNORMAL_CLOSE_CODE = 1006;

/** The global WebSocket in tests. A test plays the server with `accept`, `receive` and `drop`. */
export class FakeWebSocket {
  static CONNECTING = 0;
  static OPEN = 1;
  static CLOSED = 3;

  /** Every socket of the current test, oldest first. */
  static instances = [];

  readyState = FakeWebSocket.CONNECTING;
  sentMessages = [];

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.readyState = FakeWebSocket.CLOSED;
  }

  accept() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen?.();
  }

  receive(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  drop(code = ABNORMAL_CLOSE_CODE) {
    this.close();
    this.onclose?.({ code });
  }
}
