import { createSelector, createSlice } from '@reduxjs/toolkit';
import { toggleValue } from '../utils/array';
import { mergeRequestRecords } from '../utils/requestRecords';
import { selectPermissions } from './deviceSlice';
import { updateFavourite } from './favouritesSlice';

/** The field of a favourite that turns on each kind of subscription. */
export const FAVOURITE_FIELDS_BY_KIND = { lastFree: 'alertLastFree', price: 'alertPrice' };

export const getAlertKey = ({ kind, chargerId }) => `${kind}:${chargerId}`;

const INITIAL_STATE = {
  // The user has turned on a server alert on this phone. Until then nothing is registered.
  isEnabled: false,
  // The Notify me requests, newest first: the API's subscriptions, with the extra state 'refused'.
  requests: [],
  // Per favourite alert that has reached the server: 'active', 'refused', 'overLimit' or 'rejected'.
  statusesByKey: {},
  digest: { enabled: false, topics: ['newChargers', 'priceChanges'] },
  // Null, or `{ address, isConfirmed }`. `isLost` marks one that the server no longer has.
  email: null,
  syncErrorMessage: null,
};

/** What this phone has asked of the server. It is persisted, so that a lost install can be restored. */
export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: INITIAL_STATE,
  reducers: {
    enableServerAlerts(state) {
      state.isEnabled = true;
    },
    resetServerAlerts: () => INITIAL_STATE,
    storeRequest(state, { payload: request }) {
      state.requests = [request, ...state.requests.filter(({ id }) => id !== request.id)];
    },
    /** `state` is 'cancelled', 'expired', 'fired' or 'refused'. */
    endRequest({ requests }, { payload: { id, state, endedAt } }) {
      const request = requests.find(other => other.id === id && other.state === 'active');
      if (request) {
        Object.assign(request, { state, endedAt });
      }
    },
    mergeRequests(state, { payload: { serverRequests, now } }) {
      state.requests = mergeRequestRecords(state.requests, serverRequests, now);
    },
    /** A restored request keeps its state, which the user may have changed meanwhile. */
    changeRequestId(state, { payload: { previousId, id } }) {
      state.requests = state.requests
        .filter(request => request.id !== id)
        .map(request => (request.id === previousId ? { ...request, id } : request));
    },
    setAlertStatus(state, { payload: { key, status } }) {
      state.statusesByKey[key] = status;
    },
    deleteAlertStatus(state, { payload: key }) {
      delete state.statusesByKey[key];
    },
    setDigestEnabled(state, { payload }) {
      state.digest.enabled = payload;
      state.isEnabled ||= payload;
    },
    toggleDigestTopic(state, { payload: topic }) {
      state.digest.topics = toggleValue(state.digest.topics, topic);
    },
    /** The payload is the API's DigestPreferences. */
    storeEmail(state, { payload: { email, isEmailConfirmed } }) {
      state.email = email ? { address: email, isConfirmed: isEmailConfirmed } : null;
    },
    markEmailLost(state) {
      state.email &&= { address: state.email.address, isConfirmed: false, isLost: true };
    },
    setSyncErrorMessage(state, { payload }) {
      state.syncErrorMessage = payload;
    },
  },
  selectors: {
    selectAreAlertsEnabled: state => state.isEnabled,
    selectRequests: state => state.requests,
    selectActiveRequests: createSelector(
      state => state.requests,
      requests => requests.filter(request => request.state === 'active'),
    ),
    selectStatusesByKey: state => state.statusesByKey,
    selectDigest: state => state.digest,
    selectEmail: state => state.email,
    selectSyncErrorMessage: state => state.syncErrorMessage,
  },
});

export const {
  enableServerAlerts,
  resetServerAlerts,
  storeRequest,
  endRequest,
  mergeRequests,
  changeRequestId,
  setAlertStatus,
  deleteAlertStatus,
  setDigestEnabled,
  toggleDigestTopic,
  storeEmail,
  markEmailLost,
  setSyncErrorMessage,
} = alertsSlice.actions;
export const {
  selectAreAlertsEnabled,
  selectRequests,
  selectActiveRequests,
  selectStatusesByKey,
  selectDigest,
  selectEmail,
  selectSyncErrorMessage,
} = alertsSlice.selectors;

/** While this is false, the favourites' server alerts are paused on this phone. */
export const selectCanDeliver = state =>
  selectAreAlertsEnabled(state) && selectPermissions(state).notifications === 'granted';

/** Also resumes an alert that is paused. */
export const enableFavouriteAlert = (chargerId, kind) => dispatch => {
  dispatch(enableServerAlerts());
  dispatch(deleteAlertStatus(getAlertKey({ kind, chargerId })));
  dispatch(updateFavourite(chargerId, { [FAVOURITE_FIELDS_BY_KIND[kind]]: true }));
};
