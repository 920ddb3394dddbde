import { getErrorCode } from '../api/errors';
import {
  deleteAlertStatus,
  FAVOURITE_FIELDS_BY_KIND,
  getAlertKey,
  selectCanDeliver,
  selectStatusesByKey,
  setAlertStatus,
} from '../store/alertsSlice';
import { selectFavourites } from '../store/favouritesSlice';

// These concern one alert, so they must not fail the whole sync, which would be retried forever.
const STATUSES_BY_ERROR_CODE = {
  subscription_limit: 'overLimit',
  not_found: 'rejected',
  invalid_request: 'rejected',
};

/** The `{ chargerId, kind, current }` that the server should hold for the favourites. */
export function listFavouriteAlerts(state) {
  const favourites = selectCanDeliver(state) ? selectFavourites(state) : [];
  return favourites.flatMap(({ chargerId, current, ...favourite }) =>
    Object.entries(FAVOURITE_FIELDS_BY_KIND)
      .filter(([, field]) => favourite[field])
      .map(([kind]) => ({ chargerId, kind, current: current ?? undefined })),
  );
}

async function subscribeAlert(installApi, alert) {
  try {
    await installApi.putSubscription(alert);
    return 'active';
  } catch (error) {
    const status = STATUSES_BY_ERROR_CODE[getErrorCode(error)];
    if (!status) {
      throw error;
    }
    return status;
  }
}

const findSubscription = (subscriptions, key, state) =>
  subscriptions.find(other => getAlertKey(other) === key && other.state === state);

async function cancelUnexpectedAlerts({ store, installApi }, alerts, subscriptions) {
  const expectedKeys = new Set(alerts.map(getAlertKey));
  // The status goes first, so that the app's own cancellation is never read as a refusal.
  for (const key of Object.keys(selectStatusesByKey(store.getState()))) {
    if (!expectedKeys.has(key)) {
      store.dispatch(deleteAlertStatus(key));
    }
  }
  for (const subscription of subscriptions) {
    if (subscription.state === 'active' && !expectedKeys.has(getAlertKey(subscription))) {
      await installApi.cancelSubscription(subscription.id);
    }
  }
}

/** The server cancels a subscription by itself only when its push is refused. */
const isRefused = (subscriptions, key, status) =>
  status === 'refused' ||
  (status === 'active' && Boolean(findSubscription(subscriptions, key, 'cancelled')));

/** Makes the server's `subscriptions` match the favourites' toggles, and records each outcome. */
export async function reconcileFavouriteAlerts(context, subscriptions) {
  const { store, installApi } = context;
  const alerts = listFavouriteAlerts(store.getState());
  await cancelUnexpectedAlerts(context, alerts, subscriptions);
  let isOverLimit = false;
  for (const alert of alerts) {
    const key = getAlertKey(alert);
    const activeSubscription = findSubscription(subscriptions, key, 'active');
    let status;
    if (activeSubscription) {
      const hasSameCurrent = activeSubscription.current === alert.current;
      status = hasSameCurrent ? 'active' : await subscribeAlert(installApi, alert);
    } else if (isRefused(subscriptions, key, selectStatusesByKey(store.getState())[key])) {
      status = 'refused';
    } else {
      status = isOverLimit ? 'overLimit' : await subscribeAlert(installApi, alert);
    }
    isOverLimit ||= status === 'overLimit';
    store.dispatch(setAlertStatus({ key, status }));
  }
}
