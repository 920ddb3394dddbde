import { getErrorCode } from '../api/errors';
import {
  changeRequestId,
  endRequest,
  mergeRequests,
  selectActiveRequests,
} from '../store/alertsSlice';
import { selectIsForeground } from '../store/deviceSlice';
import { observeState } from '../store/observeState';
import { formatClockTime } from '../utils/time';

const PERMANENT_ERROR_CODES = ['not_found', 'subscription_limit'];

function expireRequests(store) {
  for (const { id, expiresAt } of selectActiveRequests(store.getState())) {
    if (Date.parse(expiresAt) <= Date.now()) {
      store.dispatch(endRequest({ id, state: 'expired', endedAt: expiresAt }));
    }
  }
}

/** Ends each Notify me request on time, also without a connection. */
export function startRequestExpiry({ store }) {
  let timeoutId;

  function scheduleExpiry() {
    expireRequests(store);
    clearTimeout(timeoutId);
    const times = selectActiveRequests(store.getState()).map(({ expiresAt }) =>
      Date.parse(expiresAt),
    );
    if (times.length > 0) {
      timeoutId = setTimeout(scheduleExpiry, Math.min(...times) - Date.now());
    }
  }

  // Timers do not run while the app is suspended.
  for (const selectValue of [selectActiveRequests, selectIsForeground]) {
    observeState(store, selectValue, scheduleExpiry);
  }
  scheduleExpiry();
}

async function restoreRequest({ store, installApi, presentNotification }, request) {
  const { id, chargerId, chargerName, kind } = request;
  const now = new Date().toISOString();
  try {
    const restoredRequest = await installApi.putSubscription(request);
    store.dispatch(changeRequestId({ previousId: id, id: restoredRequest.id }));
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'already_free') {
      const body = `A stall was free at ${formatClockTime(now)}.`;
      await presentNotification({ id, kind, chargerId, title: chargerName, body });
      store.dispatch(endRequest({ id, state: 'fired', endedAt: now }));
    } else if (PERMANENT_ERROR_CODES.includes(errorCode)) {
      store.dispatch(endRequest({ id, state: 'refused', endedAt: now }));
    } else {
      throw error;
    }
  }
}

/** Takes the states of `serverRequests`, cancels those that ended here, and restores lost ones. */
export async function reconcileRequests(context, serverRequests) {
  const { store, installApi } = context;
  expireRequests(store);
  store.dispatch(mergeRequests({ serverRequests, now: Date.now() }));
  const activeRequests = selectActiveRequests(store.getState());
  const isListedIn = (requests, { id }) => requests.some(request => request.id === id);
  for (const request of serverRequests) {
    if (request.state === 'active' && !isListedIn(activeRequests, request)) {
      await installApi.cancelSubscription(request.id);
    }
  }
  for (const request of activeRequests) {
    if (!isListedIn(serverRequests, request)) {
      await restoreRequest(context, request);
    }
  }
}
