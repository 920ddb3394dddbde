import { launchAdapters } from './support/launchAdapters';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const ALWAYS = 'ios.permission.LOCATION_ALWAYS';

describe('location', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('reports the native status %s as %s', async (nativeStatus, expectedStatus) => {
    const { permissions, RNPermissions } = await launchAdapters();
    RNPermissions.statuses[WHEN_IN_USE] = nativeStatus;

    expect(await permissions.check('location')).toBe(expectedStatus);
  });

  test('is granted with only approximate access on Android', async () => {
    const { permissions, RNPermissions } = await launchAdapters({ platform: 'android' });
    RNPermissions.answers[COARSE] = 'granted';

    expect(await permissions.request('location')).toBe('granted');
  });
});

describe('backgroundLocation', () => {
  test.each([
    ['ios', [WHEN_IN_USE, ALWAYS]],
    ['android', [FINE, COARSE, BACKGROUND]],
  ])('requests foreground access first on %s', async (platform, expectedPermissions) => {
    const { permissions, RNPermissions } = await launchAdapters({ platform });
    RNPermissions.request.mockResolvedValue('granted');

    await permissions.request('backgroundLocation');

    expect(RNPermissions.request.mock.calls.flat()).toEqual(expectedPermissions);
  });

  test('does not request background access after foreground access is refused', async () => {
    const { permissions, RNPermissions } = await launchAdapters();
    RNPermissions.answers[WHEN_IN_USE] = 'blocked';

    expect(await permissions.request('backgroundLocation')).toBe('blocked');
    expect(RNPermissions.request).not.toHaveBeenCalledWith(ALWAYS);
  });

  test('is denied with only approximate access on Android', async () => {
    const { permissions, RNPermissions } = await launchAdapters({ platform: 'android' });
    Object.assign(RNPermissions.statuses, { [COARSE]: 'granted', [BACKGROUND]: 'granted' });

    expect(await permissions.check('backgroundLocation')).toBe('denied');
  });

  test('is blocked with only approximate access on iOS', async () => {
    const { permissions, RNPermissions } = await launchAdapters();
    RNPermissions.check.mockResolvedValue('granted');
    RNPermissions.checkLocationAccuracy.mockResolvedValue('reduced');

    expect(await permissions.check('backgroundLocation')).toBe('blocked');
  });

  test('follows foreground access before Android 10', async () => {
    const { permissions, RNPermissions } = await launchAdapters({
      platform: 'android',
      apiLevel: 28,
    });
    Object.assign(RNPermissions.statuses, { [FINE]: 'granted', [BACKGROUND]: 'unavailable' });

    expect(await permissions.check('backgroundLocation')).toBe('granted');
  });
});

describe('notifications', () => {
  test.each([
    { platform: 'ios', authorizationStatus: -1, expectedStatus: 'denied' },
    { platform: 'ios', authorizationStatus: 0, expectedStatus: 'blocked' },
    { platform: 'ios', authorizationStatus: 1, expectedStatus: 'granted' },
    { platform: 'android', apiLevel: 33, authorizationStatus: 0, expectedStatus: 'denied' },
    { platform: 'android', apiLevel: 32, authorizationStatus: 0, expectedStatus: 'blocked' },
  ])(
    'reports status $authorizationStatus on $platform as $expectedStatus',
    async ({ authorizationStatus, expectedStatus, ...phoneOptions }) => {
      const { permissions, NotifeeApiModule } = await launchAdapters(phoneOptions);
      NotifeeApiModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });

      expect(await permissions.check('notifications')).toBe(expectedStatus);
    },
  );

  test.each([
    [1, 'granted'],
    [0, 'blocked'],
  ])('reports the answer %i as %s', async (authorizationStatus, expectedStatus) => {
    const { permissions, NotifeeApiModule } = await launchAdapters();
    NotifeeApiModule.requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await permissions.request('notifications')).toBe(expectedStatus);
  });
});

test("opens the app's page in the system settings", async () => {
  const { permissions, RNPermissions } = await launchAdapters();

  await permissions.openSettings();

  expect(RNPermissions.openSettings).toHaveBeenCalledWith('application');
});
