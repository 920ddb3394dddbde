import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
  PERMISSIONS.ANDROID;
const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

// Android 12 and later ignore a request for precise location that omits approximate location.
const FOREGROUND_PERMISSIONS = {
  android: [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION],
  ios: [LOCATION_WHEN_IN_USE],
};
const PRECISE_PERMISSION = { android: ACCESS_FINE_LOCATION, ios: LOCATION_WHEN_IN_USE };
const BACKGROUND_PERMISSION = { android: ACCESS_BACKGROUND_LOCATION, ios: LOCATION_ALWAYS };
const FIRST_API_LEVEL_WITH_BACKGROUND_PERMISSION = 29;

function toStatus(results) {
  if (results.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return results.includes(RESULTS.DENIED) ? 'denied' : 'blocked';
}

// An approximate position is enough to sort by distance.
async function resolveForegroundStatus(resolveMultiple) {
  const results = await resolveMultiple(FOREGROUND_PERMISSIONS[Platform.OS]);
  return toStatus(Object.values(results));
}

// Both systems offer background access only after foreground access, and geofences need precision.
async function resolveBackgroundStatus(resolveMultiple, resolveSingle) {
  const results = await resolveMultiple(FOREGROUND_PERMISSIONS[Platform.OS]);
  const preciseStatus = toStatus([results[PRECISE_PERMISSION[Platform.OS]]]);
  const needsBackgroundPermission =
    Platform.OS === 'ios' || Platform.Version >= FIRST_API_LEVEL_WITH_BACKGROUND_PERMISSION;
  if (preciseStatus !== 'granted' || !needsBackgroundPermission) {
    return preciseStatus;
  }
  // iOS reports the permission as granted with Precise Location off, but monitors no region.
  if (Platform.OS === 'ios' && (await checkLocationAccuracy()) === 'reduced') {
    return 'blocked';
  }
  return toStatus([await resolveSingle(BACKGROUND_PERMISSION[Platform.OS])]);
}

export const foregroundLocationPermission = {
  check: () => resolveForegroundStatus(checkMultiple),
  request: () => resolveForegroundStatus(requestMultiple),
};

export const backgroundLocationPermission = {
  check: () => resolveBackgroundStatus(checkMultiple, check),
  request: () => resolveBackgroundStatus(requestMultiple, request),
};
