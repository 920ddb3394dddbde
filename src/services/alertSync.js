import { describeError } from '../api/errors';
import { SECOND_MS } from '../config/constants';
import {
  selectActiveRequests,
  selectAreAlertsEnabled,
  selectDigest,
  setSyncErrorMessage,
} from '../store/alertsSlice';
import {
  refreshPermissions,
  selectHasBeenForeground,
  selectIsConnected,
  selectIsForeground,
  selectPermissions,
} from '../store/deviceSlice';
import { selectFavourites } from '../store/favouritesSlice';
import { observeState } from '../store/observeState';
import { createSerialTask } from '../utils/serialTask';
import { reconcileDigest } from './digestPreferences';
import { reconcileFavouriteAlerts } from './favouriteSubscriptions';
import { reconcileRequests } from './notifyRequests';

const RETRY_DELAY_MS = 30 * SECOND_MS;

const selectNotificationPermission = state => selectPermissions(state).notifications;

/** A background start may be a geofence event, and a connection then would reveal the arrival. */
export function selectMayConnect(state, hasForegroundService) {
  const isServiceRunning =
    hasForegroundService &&
    selectHasBeenForeground(state) &&
    selectActiveRequests(state).length > 0;
  return (
    selectAreAlertsEnabled(state) &&
    selectIsConnected(state) &&
    (selectIsForeground(state) || isServiceRunning)
  );
}

async function syncWithServer(context) {
  const { installApi, presentNotification } = context;
  const { subscriptions } = await installApi.listSubscriptions();
  // Before the states are stored, because a fired request stops the foreground service.
  const { notifications } = await installApi.listNotifications();
  for (const notification of notifications) {
    await presentNotification(notification);
    await installApi.acknowledgeNotification(notification.id);
  }
  const requests = subscriptions.filter(({ kind }) => kind === 'notifyFree');
  const favouriteAlerts = subscriptions.filter(({ kind }) => kind !== 'notifyFree');
  await reconcileRequests(context, requests);
  await reconcileFavouriteAlerts(context, favouriteAlerts);
  await reconcileDigest(context);
}

/**
 * Syncs after each relevant change, after a failure and in background fetch. Returns
 * `requestSync()`, which does nothing while the app may not connect.
 */
export function startAlertSync(context, backgroundDelivery) {
  const { store, enqueue } = context;
  const selectIsConnectable = state =>
    selectMayConnect(state, backgroundDelivery.hasForegroundService);
  let retryTimeoutId;

  async function runSync() {
    clearTimeout(retryTimeoutId);
    try {
      await syncWithServer(context);
      store.dispatch(setSyncErrorMessage(null));
    } catch (error) {
      store.dispatch(setSyncErrorMessage(describeError(error)));
      retryTimeoutId = setTimeout(requestSync, RETRY_DELAY_MS);
    }
  }

  async function syncIfConnectable() {
    const state = store.getState();
    // An unchecked permission would pause the favourites' alerts.
    if (selectIsConnectable(state) && selectNotificationPermission(state) !== null) {
      await runSync();
    }
  }

  // The system chooses the time of a fetch, so a connection during one reveals nothing.
  async function syncInBackgroundFetch() {
    await store.dispatch(refreshPermissions());
    if (selectAreAlertsEnabled(store.getState())) {
      await runSync();
    }
  }

  const requestSync = createSerialTask(() => enqueue(syncIfConnectable));

  backgroundDelivery.onFetch(() => enqueue(syncInBackgroundFetch));
  for (const selectValue of [
    selectIsConnectable,
    selectIsForeground,
    selectNotificationPermission,
    selectFavourites,
    selectDigest,
  ]) {
    observeState(store, selectValue, requestSync);
  }
  return requestSync;
}
