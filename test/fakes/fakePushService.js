import { createEmitter } from '../../src/utils/emitter';

let tokenCount = 0;

/** A test plays the server with `receive(notification)`. */
export function createFakePushService() {
  const tokens = createEmitter();
  const messages = createEmitter();
  const pushService = {
    token: null,
    isListening: false,
    async register() {
      pushService.token ??= `fake-push-token-${++tokenCount}`;
      await tokens.emit(pushService.token);
    },
    async unregister() {
      pushService.token = null;
    },
    setListening(isListening) {
      pushService.isListening = isListening;
    },
    onToken: tokens.subscribe,
    onMessage: messages.subscribe,
    receive: messages.emit,
  };
  return pushService;
}
