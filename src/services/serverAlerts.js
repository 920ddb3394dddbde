import { createInstallApi } from '../api/installApi';
import {
  enableServerAlerts,
  endRequest,
  markEmailLost,
  resetServerAlerts,
  storeRequest,
} from '../store/alertsSlice';
import { observeState } from '../store/observeState';
import { createTaskQueue } from '../utils/taskQueue';
import { selectMayConnect, startAlertSync } from './alertSync';
import { saveDigestEmail } from './digestPreferences';
import { createInstallSession } from './installSession';
import { createNotificationPresenter } from './notificationPresenter';

/** Connects the install session, the PushService and the sync, and returns the user's commands. */
export function startServerAlerts(runtime) {
  const { adapters, httpClient, store } = runtime;
  const { backgroundDelivery } = adapters;
  const session = createInstallSession(runtime);
  const { pushService } = session;
  const installApi = createInstallApi(httpClient, session);
  const presentNotification = createNotificationPresenter(runtime);
  // Commands and syncs never overlap, so that a sync cannot undo a command with an older list.
  const enqueue = createTaskQueue();
  const context = { store, installApi, presentNotification, enqueue };
  const requestSync = startAlertSync(context, backgroundDelivery);

  session.onNewInstall(() => {
    store.dispatch(markEmailLost());
    requestSync();
  });
  // The sync acknowledges the notification, and presents it again if this attempt failed.
  pushService.onMessage(notification =>
    presentNotification(notification).then(requestSync, requestSync),
  );
  const selectShouldListen = state =>
    selectMayConnect(state, backgroundDelivery.hasForegroundService);
  observeState(store, selectShouldListen, pushService.setListening);
  pushService.setListening(selectShouldListen(store.getState()));

  /** Rejects with `already_free` if a connector of `current` is free. */
  async function createRequest(chargerId, current) {
    store.dispatch(enableServerAlerts());
    const request = await installApi.putSubscription({ chargerId, kind: 'notifyFree', current });
    store.dispatch(storeRequest(request));
  }

  /** Takes effect on the phone at once, and on the server with the next sync. */
  function cancelRequest(id) {
    store.dispatch(endRequest({ id, state: 'cancelled', endedAt: new Date().toISOString() }));
    requestSync();
  }

  /** Also pauses this phone's server alerts, so that nothing registers again. */
  async function deleteData() {
    if (await session.hasIdentity()) {
      await installApi.deleteDevice();
    }
    store.dispatch(resetServerAlerts());
    await session.deleteIdentity();
  }

  return {
    requestSync,
    cancelRequest,
    createRequest: (chargerId, current) => enqueue(() => createRequest(chargerId, current)),
    saveEmail: email => enqueue(() => saveDigestEmail(context, email)),
    deleteData: () => enqueue(deleteData),
  };
}
