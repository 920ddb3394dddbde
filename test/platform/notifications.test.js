import { launchAdapters } from './support/launchAdapters';

const EVENT_NAME = 'app.notifee.notification-event';
const EVENT_TYPES = { dismissed: 0, press: 1 };
const url = 'kosong://chargers/42';
const alert = { id: 'alert-1', title: 'Bishan Mall', body: 'A stall came free at 14:35', url };
const pressEvent = { type: EVENT_TYPES.press, detail: { notification: { data: { url } } } };

describe('display', () => {
  test('passes the text and the URL on iOS', async () => {
    const { notifications, NotifeeApiModule } = await launchAdapters();

    await notifications.display({ ...alert, title: 'A & B' });

    expect(NotifeeApiModule.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'alert-1', title: 'A & B', body: alert.body, data: { url } }),
    );
  });

  test('posts to a high-importance channel on Android', async () => {
    const { notifications, NotifeeApiModule } = await launchAdapters({ platform: 'android' });

    await notifications.display(alert);

    const [channel] = NotifeeApiModule.createChannel.mock.lastCall;
    const [notification] = NotifeeApiModule.displayNotification.mock.lastCall;
    expect(channel).toMatchObject({ id: notification.android.channelId, importance: 4 });
  });

  test('opens the app when pressed on Android', async () => {
    const { notifications, NotifeeApiModule } = await launchAdapters({ platform: 'android' });

    await notifications.display(alert);

    const [notification] = NotifeeApiModule.displayNotification.mock.lastCall;
    expect(notification.android.pressAction).toMatchObject({ launchActivity: 'default' });
  });

  test('escapes HTML on Android', async () => {
    const { notifications, NotifeeApiModule } = await launchAdapters({ platform: 'android' });

    await notifications.display({ ...alert, title: 'A & B', body: '<B1>\nLot 4' });

    expect(NotifeeApiModule.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'A &amp; B', body: '&lt;B1&gt;<br>Lot 4' }),
    );
  });
});

describe('onPress', () => {
  async function launchWithListener(phoneOptions) {
    const { notifications, phone } = await launchAdapters(phoneOptions);
    const listener = jest.fn();
    notifications.onPress(listener);
    return { listener, phone };
  }

  test('reports a press in the foreground', async () => {
    const { listener, phone } = await launchWithListener();

    await phone.emitEvent(EVENT_NAME, pressEvent);

    expect(listener.mock.calls).toEqual([[url]]);
  });

  test('reports a press from a headless task', async () => {
    const { listener, phone } = await launchWithListener({ platform: 'android' });

    await phone.runHeadlessTask(EVENT_NAME, pressEvent);

    expect(listener.mock.calls).toEqual([[url]]);
  });

  test('ignores a dismissal', async () => {
    const { listener, phone } = await launchWithListener();

    await phone.emitEvent(EVENT_NAME, { ...pressEvent, type: EVENT_TYPES.dismissed });

    expect(listener).not.toHaveBeenCalled();
  });
});

test.each([
  ['a notification with a URL', { notification: { data: { url } } }, url],
  ['a notification without a URL', { notification: {} }, null],
  ['the launcher', null, null],
])('resolves the initial URL after a launch from %s', async (name, initial, expectedUrl) => {
  const { notifications, NotifeeApiModule } = await launchAdapters();
  NotifeeApiModule.getInitialNotification.mockResolvedValue(initial);

  expect(await notifications.getInitialUrl()).toBe(expectedUrl);
});

describe('getInitialUrl after a background launch', () => {
  test('resolves to a press that preceded the first listener', async () => {
    const { notifications, phone } = await launchAdapters({ appState: 'background' });

    await phone.emitEvent(EVENT_NAME, pressEvent);

    expect(await notifications.getInitialUrl()).toBe(url);
  });

  test('resolves to a link that preceded the first listener', async () => {
    const { notifications, phone } = await launchAdapters({ appState: 'background' });

    await phone.emitEvent('url', { url });

    expect(await notifications.getInitialUrl()).toBe(url);
  });

  test('resolves to a press only once', async () => {
    const { notifications, phone } = await launchAdapters({ appState: 'background' });
    await phone.emitEvent(EVENT_NAME, pressEvent);

    await notifications.getInitialUrl();

    expect(await notifications.getInitialUrl()).toBeNull();
  });

  test('omits a press that a listener received', async () => {
    const { notifications, phone } = await launchAdapters({ appState: 'background' });
    notifications.onPress(jest.fn());

    await phone.emitEvent(EVENT_NAME, pressEvent);

    expect(await notifications.getInitialUrl()).toBeNull();
  });
});
