import { LogLevel, PersistMode } from 'react-native-background-geolocation';

/** There is no `http` group: without a URL the library has nowhere to upload to. */
export const GEOFENCING_CONFIG = {
  geolocation: {
    locationAuthorizationRequest: 'Always',
    disableLocationAuthorizationAlert: true,
    // High accuracy runs a permanent foreground service with location updates on Android.
    geofenceModeHighAccuracy: false,
    geofenceInitialTriggerEntry: true,
    // The library monitors only geofences within this many metres. This spans Singapore.
    geofenceProximityRadius: 60_000,
  },
  activity: { disableMotionActivityUpdates: true },
  persistence: { persistMode: PersistMode.None, disableProviderChangeRecord: true },
  // The library's log is a database that would contain coordinates.
  logger: { debug: false, logLevel: LogLevel.Off },
  app: {
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
    // Android shows this for the seconds in which the library reads a position in the background.
    notification: {
      channelName: 'Arrival checks',
      title: 'Arrival alerts',
      text: 'Checking for favourite chargers nearby',
      smallIcon: 'drawable/ic_notification',
    },
  },
};
