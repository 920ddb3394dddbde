import { launchAdapters } from './support/launchAdapters';

test.each(['ios', 'android'])('requests no permission at launch on %s', async platform => {
  const { NotifeeApiModule, RNPermissions } = await launchAdapters({ platform });

  expect(RNPermissions.request).not.toHaveBeenCalled();
  expect(NotifeeApiModule.requestPermission).not.toHaveBeenCalled();
});

test('registers every Android headless task', async () => {
  const { phone } = await launchAdapters({ platform: 'android', appState: 'background' });

  expect(phone.listHeadlessTasks().sort()).toEqual([
    'BackgroundFetch',
    'BackgroundGeolocation',
    'app.notifee.foreground-service-headless-task',
    'app.notifee.notification-event',
  ]);
});

test('reports the platform and the app version', async () => {
  const { deviceInfo } = await launchAdapters({ platform: 'android' });

  expect(deviceInfo).toEqual({ platform: 'android', version: '1.2.3' });
});

test('plays a light impact for a haptic tap', async () => {
  const { haptics, RNHapticFeedback } = await launchAdapters();

  haptics.tap();

  expect(RNHapticFeedback.trigger).toHaveBeenCalledWith('impactLight', expect.anything());
});

test('fades the splash screen out', async () => {
  const { splashScreen, RNBootSplash } = await launchAdapters();

  await splashScreen.hide();

  expect(RNBootSplash.hide).toHaveBeenCalledWith(true);
});

test('creates storage with the key-value interface', async () => {
  const { createStorage } = await launchAdapters();
  const storage = createStorage('settings');

  storage.set('kept', 'text');
  storage.set('removed', 'text');
  storage.remove('removed');

  expect(storage.getAllKeys()).toEqual(['kept']);
  expect(storage.getString('kept')).toBe('text');
});
