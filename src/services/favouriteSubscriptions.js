import { getErrorCode } from '../api/errors';
import {
  deleteAlertStatus,
  getAlertKey,
  selectCanDeliver,
  selectStatusesByKey,
  setAlertStatus,
} from '../store/alertsSlice';
import { selectFavourites } from '../store/favouritesSlice';

/** The field of a favourite that turns on each kind of subscription. */
export const FAVOURITE_FIELDS_BY_KIND = { lastFree: 'alertLastFree', price: 'alertPrice' };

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

/** Makes the server's `subscriptions` match the favourites' toggles, and records each outcome. */
export async function reconcileFavouriteAlerts({ store, installApi }, subscriptions) {
  const alerts = listFavouriteAlerts(store.getState());
  const expectedKeys = new Set(alerts.map(getAlertKey));
  const previousStatuses = selectStatusesByKey(store.getState());
  const findSubscription = (key, state) =>
    subscriptions.find(other => getAlertKey(other) === key && other.state === state);
  let isOverLimit = false;

  function reconcileAlert(alert) {
    const key = getAlertKey(alert);
    const activeSubscription = findSubscription(key, 'active');
    if (activeSubscription) {
      const isCurrent = activeSubscription.current === alert.current;
      return isCurrent ? 'active' : subscribeAlert(installApi, alert);
    }
    const isNewlyRefused = previousStatuses[key] === 'active' && findSubscription(key, 'cancelled');
    if (isNewlyRefused || previousStatuses[key] === 'refused') {
      return 'refused';
    }
    return isOverLimit ? 'overLimit' : subscribeAlert(installApi, alert);
  }

  // The status goes first, so that the app's own cancellation is never read as a refusal.
  for (const key of Object.keys(previousStatuses).filter(other => !expectedKeys.has(other))) {
    store.dispatch(deleteAlertStatus(key));
  }
  for (const subscription of subscriptions) {
    if (subscription.state === 'active' && !expectedKeys.has(getAlertKey(subscription))) {
      await installApi.cancelSubscription(subscription.id);
    }
  }
  for (const alert of alerts) {
    const status = await reconcileAlert(alert);
    isOverLimit ||= status === 'overLimit';
    store.dispatch(setAlertStatus({ key: getAlertKey(alert), status }));
  }
}
