import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import {
  refreshPermissions,
  refreshPosition,
  setConnected,
  setForeground,
} from '../store/deviceSlice';

/** Mirrors connectivity, foreground state and permissions into the store and React Query. */
export function startDeviceMonitor({ adapters, store }) {
  async function handleAppState(appState) {
    // iOS is 'inactive' under a system dialog or the app switcher, with the screen still visible.
    const isForeground = appState !== 'background';
    store.dispatch(setForeground(isForeground));
    focusManager.setFocused(isForeground);
    await store.dispatch(refreshPermissions());
    // Under the location prompt the permission is still unanswered, and would read as denied.
    if (appState === 'active') {
      await store.dispatch(refreshPosition());
    }
  }

  adapters.connectivity.onChange(isConnected => {
    store.dispatch(setConnected(isConnected));
    onlineManager.setOnline(isConnected);
  });
  AppState.addEventListener('change', handleAppState);
  handleAppState(AppState.currentState);
}
