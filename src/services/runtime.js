import { createHttpClient } from '../api/httpClient';
import { createPublicApi } from '../api/publicApi';
import { createQueries, createQueryClient } from '../api/queries';
import { createStore } from '../store/createStore';
import { startArrivalAlerts } from './arrivalAlerts';
import { startBackgroundDelivery } from './backgroundDelivery';
import { startDeviceMonitor } from './deviceMonitor';
import { startFavouritePrefetch } from './favouritePrefetch';
import { startFavouriteSync } from './favouriteSync';
import { startGeofenceRegistration } from './geofenceRegistration';
import { startLiveUpdates } from './liveUpdates';
import { startRequestExpiry } from './notifyRequests';
import { createResponseCache } from './responseCache';
import { startServerAlerts } from './serverAlerts';

/**
 * The app's composition root. It runs outside React, because the system also starts the app
 * without a screen, for geofence events and background fetch.
 */
export function createRuntime(adapters) {
  const httpClient = createHttpClient(adapters.apiUrl);
  const responseCache = createResponseCache(adapters.createStorage('cache'));
  const runtime = {
    adapters,
    httpClient,
    responseCache,
    store: createStore(adapters),
    queryClient: createQueryClient(),
    queries: createQueries(createPublicApi(httpClient), responseCache),
  };
  startDeviceMonitor(runtime);
  startLiveUpdates(runtime);
  startFavouriteSync(runtime);
  startFavouritePrefetch(runtime);
  startGeofenceRegistration(runtime);
  startArrivalAlerts(runtime);
  startBackgroundDelivery(runtime);
  startRequestExpiry(runtime);
  return { ...runtime, serverAlerts: startServerAlerts(runtime) };
}
