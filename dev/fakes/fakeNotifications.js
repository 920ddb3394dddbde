import { createEmitter } from '../../src/utils/emitter';

export function createFakeNotifications() {
  const displays = createEmitter();
  const presses = createEmitter();
  const displayedNotifications = [];
  return {
    async display(notification) {
      displayedNotifications.push(notification);
      await displays.emit(notification);
    },
    onPress: presses.subscribe,
    getInitialUrl: async () => null,
    displayedNotifications,
    onDisplay: displays.subscribe,
    press: notification => presses.emit(notification.url),
  };
}
