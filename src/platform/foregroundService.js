import notifee, { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import { ANDROID_NOTIFICATION_OPTIONS, escapeHtml } from './androidNotificationOptions';
import { isAndroidBackground, onAppActive } from './appLifecycle';
import { createTaskQueue } from '../utils/taskQueue';

const SERVICE_CHANNEL = {
  id: 'foreground-service',
  name: 'Waiting for a stall',
  importance: AndroidImportance.LOW,
};

async function displayServiceNotification({ title, body }) {
  const channelId = await notifee.createChannel(SERVICE_CHANNEL);
  await notifee.displayNotification({
    id: 'foreground-service',
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      ...ANDROID_NOTIFICATION_OPTIONS,
      channelId,
      asForegroundService: true,
      autoCancel: false,
      ongoing: true,
    },
  });
}

export function createForegroundService() {
  const hasForegroundService = Platform.OS === 'android';
  // A stop must not overtake a start in progress, which would leave the service running.
  const enqueue = createTaskQueue();
  let requestedContent = null;
  let finishServiceTask = null;

  // Android runs JavaScript timers in the background only while a headless task is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
      }),
  );

  // Android 12 and later refuse to start the service from the background, but allow an update.
  async function applyRequest() {
    if (requestedContent && (finishServiceTask || !isAndroidBackground())) {
      await displayServiceNotification(requestedContent);
    }
  }

  async function stopService() {
    finishServiceTask?.();
    finishServiceTask = null;
    await notifee.stopForegroundService();
  }

  onAppActive(() => enqueue(applyRequest));

  return {
    hasForegroundService,

    async startForegroundService(content) {
      if (hasForegroundService) {
        requestedContent = content;
        await enqueue(applyRequest);
      }
    },

    async stopForegroundService() {
      requestedContent = null;
      await enqueue(stopService);
    },
  };
}
