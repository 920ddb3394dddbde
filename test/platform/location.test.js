import { launchAdapters } from './support/launchAdapters';

function grantLocation({ RNPermissions }) {
  RNPermissions.statuses['ios.permission.LOCATION_WHEN_IN_USE'] = 'granted';
}

test("resolves to the native module's position", async () => {
  const { location, RNCGeolocation } = await launchAdapters({ arrange: grantLocation });
  RNCGeolocation.getCurrentPosition.mockImplementation((options, onSuccess) =>
    onSuccess({ coords: { latitude: 1.3, longitude: 103.8 } }),
  );

  expect(await location.getCurrentPosition()).toEqual({ lat: 1.3, lng: 103.8 });
});

test("rejects with the native module's reason", async () => {
  const { location, RNCGeolocation } = await launchAdapters({ arrange: grantLocation });
  RNCGeolocation.getCurrentPosition.mockImplementation((options, onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out' }),
  );

  await expect(location.getCurrentPosition()).rejects.toThrow('Location request timed out');
});

test('rejects without the permission', async () => {
  const { location } = await launchAdapters();

  await expect(location.getCurrentPosition()).rejects.toThrow('permission, which is denied');
});

test("disables the native module's own prompt", async () => {
  const { RNCGeolocation } = await launchAdapters();

  expect(RNCGeolocation.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});
