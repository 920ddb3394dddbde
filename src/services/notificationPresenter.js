import { FAVOURITE_FIELDS_BY_KIND, selectDigest, selectRequests } from '../store/alertsSlice';
import { selectIsForeground } from '../store/deviceSlice';
import { selectRecordsById } from '../store/favouritesSlice';
import {
  clearBanners,
  enqueueBanner,
  recordReceipt,
  selectBanners,
  selectIsReceived,
} from '../store/inboxSlice';
import { observeState } from '../store/observeState';
import { APP_URL_PREFIX, getChargerUrl } from '../utils/links';
import { createTaskQueue } from '../utils/taskQueue';

/** The server keeps sending until a sync tells it, which can be long after the user's change. */
function selectIsTurnedOff(state, { kind, chargerId }) {
  if (kind === 'digest') {
    return !selectDigest(state).enabled;
  }
  if (kind === 'notifyFree') {
    const latestRequest = selectRequests(state).find(request => request.chargerId === chargerId);
    return latestRequest?.state === 'cancelled';
  }
  return !selectRecordsById(state)[chargerId]?.[FAVOURITE_FIELDS_BY_KIND[kind]];
}

/**
 * Returns `presentNotification(notification)`, which shows each id once: as a banner in the
 * foreground, and otherwise as a local notification. It skips an alert that the user has turned off,
 * and rejects if the display fails.
 */
export function createNotificationPresenter({ adapters: { notifications, haptics }, store }) {
  // The socket and GET /notifications can supply the same id at the same time.
  const enqueue = createTaskQueue();

  function displayLocally({ id, title, body, chargerId }) {
    const url = chargerId ? getChargerUrl(chargerId) : `${APP_URL_PREFIX}network`;
    return notifications.display({ id, title, body, url });
  }

  async function presentOnce(notification) {
    const state = store.getState();
    if (selectIsReceived(state, notification.id) || selectIsTurnedOff(state, notification)) {
      return;
    }
    if (selectIsForeground(state)) {
      store.dispatch(enqueueBanner(notification));
      haptics.tap();
    } else {
      await displayLocally(notification);
    }
    store.dispatch(recordReceipt({ id: notification.id, receivedAt: Date.now() }));
  }

  observeState(store, selectIsForeground, isForeground => {
    if (!isForeground) {
      const unseenBanners = selectBanners(store.getState()).slice(1);
      store.dispatch(clearBanners());
      unseenBanners.forEach(displayLocally);
    }
  });

  return notification => enqueue(() => presentOnce(notification));
}
