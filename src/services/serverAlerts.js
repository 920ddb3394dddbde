import { describeError } from '../api/errors';
import { createInstallApi } from '../api/installApi';
import { SECOND_MS } from '../config/constants';
import {
  enableServerAlerts,
  endRequest,
  markEmailLost,
  resetServerAlerts,
  selectActiveRequests,
  selectAreAlertsEnabled,
  selectDigest,
  setSyncErrorMessage,
  storeRequest,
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
import { createTaskQueue } from '../utils/taskQueue';
import { reconcileDigest, saveDigestEmail } from './digestPreferences';
import { reconcileFavouriteAlerts } from './favouriteSubscriptions';
import { createInstallSession } from './installSession';
import { createNotificationPresenter } from './notificationPresenter';
import { reconcileRequests } from './notifyRequests';

const RETRY_DELAY_MS = 30 * SECOND_MS;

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

/** Keeps the server's subscriptions equal to the phone's, and returns the user's commands. */
export function startServerAlerts(runtime) {
  const { adapters, httpClient, store } = runtime;
  const { backgroundDelivery } = adapters;
  const session = createInstallSession(runtime);
  const { pushService } = session;
  const installApi = createInstallApi(httpClient, session);
  const presentNotification = createNotificationPresenter(runtime);
  const context = { store, installApi, presentNotification };
  // Commands and syncs never overlap, so that a sync cannot undo a command with an older list.
  const enqueue = createTaskQueue();
  let retryTimeoutId;

  // A background start may be a geofence event, and a connection then would reveal the arrival.
  function selectMayConnect(state) {
    const isServiceRunning =
      backgroundDelivery.hasForegroundService &&
      selectHasBeenForeground(state) &&
      selectActiveRequests(state).length > 0;
    return (
      selectAreAlertsEnabled(state) &&
      selectIsConnected(state) &&
      (selectIsForeground(state) || isServiceRunning)
    );
  }

  async function syncIf(selectIsAllowed) {
    const state = store.getState();
    // An unchecked permission would pause the favourites' alerts.
    if (!selectIsAllowed(state) || selectPermissions(state).notifications === null) {
      return;
    }
    clearTimeout(retryTimeoutId);
    try {
      await syncWithServer(context);
      store.dispatch(setSyncErrorMessage(null));
    } catch (error) {
      store.dispatch(setSyncErrorMessage(describeError(error)));
      retryTimeoutId = setTimeout(requestSync, RETRY_DELAY_MS);
    }
  }

  const requestSync = createSerialTask(() => enqueue(() => syncIf(selectMayConnect)));

  // The sync acknowledges the notification, and presents it again if this attempt failed.
  pushService.onMessage(notification =>
    presentNotification(notification).then(requestSync, requestSync),
  );
  session.onNewInstall(() => {
    store.dispatch(markEmailLost());
    requestSync();
  });
  backgroundDelivery.onFetch(async () => {
    await store.dispatch(refreshPermissions());
    await enqueue(() => syncIf(selectAreAlertsEnabled));
  });
  for (const selectValue of [
    selectMayConnect,
    selectIsForeground,
    state => selectPermissions(state).notifications,
    selectFavourites,
    selectDigest,
  ]) {
    observeState(store, selectValue, requestSync);
  }
  observeState(store, selectMayConnect, pushService.setListening);
  pushService.setListening(selectMayConnect(store.getState()));

  return {
    requestSync,
    /** Rejects with `already_free` if a connector of `current` is free. */
    createRequest: (chargerId, current) =>
      enqueue(async () => {
        store.dispatch(enableServerAlerts());
        const subscription = { chargerId, kind: 'notifyFree', current };
        store.dispatch(storeRequest(await installApi.putSubscription(subscription)));
      }),
    /** Takes effect on the phone at once, and on the server with the next sync. */
    cancelRequest(id) {
      store.dispatch(endRequest({ id, state: 'cancelled', endedAt: new Date().toISOString() }));
      requestSync();
    },
    saveEmail: email => enqueue(() => saveDigestEmail(context, email)),
    /** Also pauses this phone's server alerts, so that nothing registers again. */
    deleteData: () =>
      enqueue(async () => {
        if (await session.hasIdentity()) {
          await installApi.deleteDevice();
        }
        store.dispatch(resetServerAlerts());
        await session.deleteIdentity();
      }),
  };
}
