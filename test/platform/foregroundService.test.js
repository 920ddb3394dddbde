import { launchAdapters } from './support/launchAdapters';

const TASK_NAME = 'app.notifee.foreground-service-headless-task';
const content = { title: 'Waiting for a stall', body: 'Bishan Mall' };

test('starts the service with an ongoing notification', async () => {
  const { backgroundDelivery, NotifeeApiModule } = await launchAdapters({ platform: 'android' });

  await backgroundDelivery.startForegroundService(content);

  const [notification] = NotifeeApiModule.displayNotification.mock.lastCall;
  expect(notification).toMatchObject({
    ...content,
    android: { asForegroundService: true, ongoing: true },
  });
});

test('has no service on iOS', async () => {
  const { backgroundDelivery, NotifeeApiModule } = await launchAdapters();

  await backgroundDelivery.startForegroundService(content);

  expect(backgroundDelivery.hasForegroundService).toBe(false);
  expect(NotifeeApiModule.displayNotification).not.toHaveBeenCalled();
});

test('stopping ends the service and its headless task', async () => {
  const { backgroundDelivery, NotifeeApiModule, phone } = await launchAdapters({
    platform: 'android',
  });
  const task = phone.runHeadlessTask(TASK_NAME, {});

  await backgroundDelivery.stopForegroundService();

  await expect(task).resolves.toBeUndefined();
  expect(NotifeeApiModule.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('a stop during a start leaves no service running', async () => {
  const { backgroundDelivery, NotifeeApiModule } = await launchAdapters({ platform: 'android' });
  let isRunning = false;
  let stopping;
  NotifeeApiModule.createChannel.mockImplementation(async () => {
    stopping = backgroundDelivery.stopForegroundService();
  });
  NotifeeApiModule.displayNotification.mockImplementation(async () => (isRunning = true));
  NotifeeApiModule.stopForegroundService.mockImplementation(async () => (isRunning = false));

  await backgroundDelivery.startForegroundService(content);
  await stopping;

  expect(isRunning).toBe(false);
});

describe('in the background', () => {
  const launchInBackground = () => launchAdapters({ platform: 'android', appState: 'background' });

  test('defers a start until the app is active', async () => {
    const { backgroundDelivery, NotifeeApiModule, phone } = await launchInBackground();
    await backgroundDelivery.startForegroundService(content);
    expect(NotifeeApiModule.displayNotification).not.toHaveBeenCalled();

    await phone.setAppState('active');

    expect(NotifeeApiModule.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('stopping cancels a deferred start', async () => {
    const { backgroundDelivery, NotifeeApiModule, phone } = await launchInBackground();
    await backgroundDelivery.startForegroundService(content);

    await backgroundDelivery.stopForegroundService();
    await phone.setAppState('active');

    expect(NotifeeApiModule.displayNotification).not.toHaveBeenCalled();
  });

  test('updates the notification of a running service', async () => {
    const { backgroundDelivery, NotifeeApiModule, phone } = await launchInBackground();
    phone.runHeadlessTask(TASK_NAME, {});

    await backgroundDelivery.startForegroundService(content);

    expect(NotifeeApiModule.displayNotification).toHaveBeenCalledTimes(1);
  });
});
