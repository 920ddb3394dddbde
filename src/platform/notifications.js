import notifee, { AndroidImportance, AndroidStyle, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { ANDROID_NOTIFICATION_OPTIONS, escapeHtml } from './androidNotificationOptions';
import { createUrlBuffer } from './urlBuffer';
import { createEmitter } from '../utils/emitter';

const ALERT_CHANNEL = {
  id: 'alerts',
  name: 'Charger alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

async function createAndroidContent({ title, body }) {
  const channelId = await notifee.createChannel(ALERT_CHANNEL);
  const bodyHtml = escapeHtml(body);
  return {
    title: escapeHtml(title),
    body: bodyHtml,
    android: {
      ...ANDROID_NOTIFICATION_OPTIONS,
      channelId,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: bodyHtml },
    },
  };
}

export function createNotifications() {
  const pressEmitter = createEmitter();
  const urlBuffer = createUrlBuffer();

  async function handleEvent({ type, detail }) {
    const url = detail.notification?.data?.url;
    if (type === EventType.PRESS && url) {
      urlBuffer.storeUrl(url);
      await pressEmitter.emit(url);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async display({ id, title, body, url }) {
      const content =
        Platform.OS === 'android'
          ? await createAndroidContent({ title, body })
          : { title, body, ios: { sound: 'default' } };
      await notifee.displayNotification({ ...content, id: String(id), data: { url } });
    },

    onPress(listener) {
      const unsubscribe = pressEmitter.subscribe(listener);
      urlBuffer.setEnabled(false);
      return () => {
        unsubscribe();
        urlBuffer.setEnabled(true);
      };
    },

    async getInitialUrl() {
      const initial = await notifee.getInitialNotification();
      return urlBuffer.takeUrl() ?? initial?.notification.data?.url ?? null;
    },
  };
}
