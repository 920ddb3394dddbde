import { selectActiveRequests, selectDigest } from '../store/alertsSlice';
import { observeState } from '../store/observeState';
import { formatQuantity } from '../utils/format';
import { listFavouriteAlerts } from './favouriteSubscriptions';

const selectHasServerAlert = state =>
  selectActiveRequests(state).length > 0 ||
  selectDigest(state).enabled ||
  listFavouriteAlerts(state).length > 0;

/** The text of the foreground service's notification, or null if no request is active. */
function selectServiceBody(state) {
  const requests = selectActiveRequests(state);
  if (requests.length === 0) {
    return null;
  }
  return requests.length === 1
    ? requests[0].chargerName
    : formatQuantity(requests.length, 'charger');
}

/** Runs the foreground service during a Notify me request, and background fetch during any alert. */
export function startBackgroundDelivery({ adapters: { backgroundDelivery }, store }) {
  function bindToState(selectValue, start, stop) {
    observeState(store, selectValue, value => (value ? start(value) : stop()));
    const initialValue = selectValue(store.getState());
    if (initialValue) {
      start(initialValue);
    }
  }

  bindToState(selectHasServerAlert, backgroundDelivery.startFetch, backgroundDelivery.stopFetch);
  if (backgroundDelivery.hasForegroundService) {
    bindToState(
      selectServiceBody,
      body => backgroundDelivery.startForegroundService({ title: 'Waiting for a stall', body }),
      backgroundDelivery.stopForegroundService,
    );
  }
}
