import Geolocation from '@react-native-community/geolocation';

const POSITION_OPTIONS = { enableHighAccuracy: false, maximumAge: 60_000, timeout: 15_000 };

function readCoordinates() {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      position => resolve(position.coords),
      error => reject(new Error(`getCurrentPosition failed (${error.code}): ${error.message}`)),
      POSITION_OPTIONS,
    );
  });
}

export function createLocation(permissions) {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });

  return {
    async getCurrentPosition() {
      // Without the permission, the Android module can return without calling either callback.
      const status = await permissions.check('location');
      if (status !== 'granted') {
        throw new Error(`getCurrentPosition requires the location permission, which is ${status}`);
      }
      const { latitude, longitude } = await readCoordinates();
      return { lat: latitude, lng: longitude };
    },
  };
}
