import { createSlice } from '@reduxjs/toolkit';

const PERMISSION_NAMES = ['location', 'backgroundLocation', 'notifications'];

/** What the phone reports. It is never persisted, so the user's position is only in memory. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isConnected: true,
    isForeground: false,
    hasBeenForeground: false,
    hasGeofencingFailed: false,
    // Each is null until it has been checked.
    permissions: { location: null, backgroundLocation: null, notifications: null },
    position: null,
    // 'idle', 'locating', 'denied' or 'failed'.
    locationStatus: 'idle',
  },
  reducers: {
    setConnected(state, { payload }) {
      state.isConnected = payload;
    },
    setForeground(state, { payload }) {
      state.isForeground = payload;
      state.hasBeenForeground ||= payload;
    },
    setGeofencingFailed(state, { payload }) {
      state.hasGeofencingFailed = payload;
    },
    setPermissions(state, { payload }) {
      // A new object even if nothing changed, so that each check retries a failed registration.
      state.permissions = { ...state.permissions, ...payload };
    },
    setLocationStatus(state, { payload }) {
      state.locationStatus = payload;
      if (payload === 'denied') {
        state.position = null;
      }
    },
    setPosition(state, { payload }) {
      state.position = payload;
      state.locationStatus = 'idle';
    },
  },
  selectors: {
    selectIsConnected: state => state.isConnected,
    selectIsForeground: state => state.isForeground,
    selectHasBeenForeground: state => state.hasBeenForeground,
    selectHasGeofencingFailed: state => state.hasGeofencingFailed,
    selectPermissions: state => state.permissions,
    selectPosition: state => state.position,
    selectLocationStatus: state => state.locationStatus,
  },
});

const { setPermissions, setLocationStatus } = deviceSlice.actions;
export const { setConnected, setForeground, setGeofencingFailed, setPosition } =
  deviceSlice.actions;
export const {
  selectIsConnected,
  selectIsForeground,
  selectHasBeenForeground,
  selectHasGeofencingFailed,
  selectPermissions,
  selectPosition,
  selectLocationStatus,
} = deviceSlice.selectors;

/** Reads every permission without prompting. */
export const refreshPermissions = () => async (dispatch, getState, adapters) => {
  const entries = await Promise.all(
    PERMISSION_NAMES.map(async name => [name, await adapters.permissions.check(name)]),
  );
  dispatch(setPermissions(Object.fromEntries(entries)));
};

/** Prompts if the system allows it, and resolves to whether the permission is granted. */
export const requestPermission = name => async (dispatch, getState, adapters) => {
  const status = await adapters.permissions.request(name);
  dispatch(setPermissions({ [name]: status }));
  return status === 'granted';
};

/** Reads the position without prompting, and resolves to it or to null. */
export const refreshPosition = () => async (dispatch, getState, adapters) => {
  if (selectPermissions(getState()).location !== 'granted') {
    dispatch(setLocationStatus('denied'));
    return null;
  }
  dispatch(setLocationStatus('locating'));
  const position = await adapters.location.getCurrentPosition().catch(() => null);
  dispatch(position ? setPosition(position) : setLocationStatus('failed'));
  return position;
};

/** Asks for the location permission if needed, and resolves to the position or to null. */
export const locateUser = () => async dispatch => {
  dispatch(setLocationStatus('locating'));
  await dispatch(requestPermission('location'));
  return dispatch(refreshPosition());
};
