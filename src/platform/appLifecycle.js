import { AppState, Platform } from 'react-native';

/** Android also evaluates index.js for headless tasks, where there is no activity on screen. */
export function isAndroidBackground() {
  return Platform.OS === 'android' && AppState.currentState !== 'active';
}

export function onAppActive(listener) {
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
}
