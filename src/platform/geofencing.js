import BackgroundGeolocation, { Event } from 'react-native-background-geolocation';
import { isAndroidBackground, onAppActive } from './appLifecycle';
import { createEmitter } from '../utils/emitter';
import { GEOFENCING_CONFIG } from './geofencingConfig';

function toNativeGeofence({ id, lat, lng, radiusMeters }) {
  return {
    identifier: id,
    latitude: lat,
    longitude: lng,
    radius: radiusMeters,
    notifyOnEntry: true,
    notifyOnExit: true,
  };
}

function fromNativeGeofence({ identifier, latitude, longitude, radius }) {
  return { id: identifier, lat: latitude, lng: longitude, radiusMeters: radius };
}

async function isMonitoring() {
  const state = await BackgroundGeolocation.getState();
  return state.enabled;
}

async function stopMonitoring() {
  if (await isMonitoring()) {
    await BackgroundGeolocation.stop();
  }
}

export function createGeofencing(permissions) {
  const transitionEmitter = createEmitter();
  const positionEmitter = createEmitter();

  async function handleLocation(location) {
    // A location error arrives on the same event, without coordinates.
    if (location?.coords) {
      const { latitude, longitude } = location.coords;
      await positionEmitter.emit({ lat: latitude, lng: longitude });
    }
  }

  async function handleGeofence({ identifier, action, location }) {
    await transitionEmitter.emit({ id: identifier, action: action.toLowerCase() });
    await handleLocation(location);
  }

  // ready() resumes the previous launch's monitoring, and would prompt for a revoked permission.
  async function initialize() {
    if ((await permissions.check('backgroundLocation')) !== 'granted') {
      await stopMonitoring();
    }
    await BackgroundGeolocation.ready(GEOFENCING_CONFIG);
  }

  BackgroundGeolocation.onGeofence(handleGeofence);
  BackgroundGeolocation.onLocation(handleLocation);
  BackgroundGeolocation.registerHeadlessTask(async ({ name, params }) => {
    if (name === Event.Geofence) {
      await handleGeofence(params);
    } else if (name === Event.Location) {
      await handleLocation(params);
    }
  });

  // A headless task runs on the stored configuration. Android needs ready() for each new activity.
  onAppActive(initialize);
  if (!isAndroidBackground()) {
    initialize();
  }

  return {
    async start() {
      const status = await permissions.check('backgroundLocation');
      if (status !== 'granted') {
        throw new Error(
          `Geofencing requires the backgroundLocation permission, which is ${status}`,
        );
      }
      if (!(await isMonitoring())) {
        await BackgroundGeolocation.ready(GEOFENCING_CONFIG);
        await BackgroundGeolocation.startGeofences();
      }
    },

    stop: stopMonitoring,

    async list() {
      const geofences = await BackgroundGeolocation.getGeofences();
      return geofences.map(fromNativeGeofence);
    },

    async add(geofences) {
      if (geofences.length > 0) {
        await BackgroundGeolocation.addGeofences(geofences.map(toNativeGeofence));
      }
    },

    async remove(ids) {
      // The library reads an empty list as "remove all".
      if (ids.length > 0) {
        await BackgroundGeolocation.removeGeofences(ids);
      }
    },

    onTransition: transitionEmitter.subscribe,
    onPosition: positionEmitter.subscribe,
  };
}
