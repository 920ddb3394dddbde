import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

const FIRST_API_LEVEL_WITH_PROMPT = 33;

function isAuthorized(status) {
  return status === AuthorizationStatus.AUTHORIZED || status === AuthorizationStatus.PROVISIONAL;
}

// Android reports DENIED both before the first prompt and after a refusal.
function canPrompt(status) {
  return Platform.OS === 'android'
    ? Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT
    : status === AuthorizationStatus.NOT_DETERMINED;
}

export const notificationPermission = {
  async check() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (isAuthorized(authorizationStatus)) {
      return 'granted';
    }
    return canPrompt(authorizationStatus) ? 'denied' : 'blocked';
  },

  async request() {
    const { authorizationStatus } = await notifee.requestPermission({
      badge: false,
      carPlay: false,
    });
    return isAuthorized(authorizationStatus) ? 'granted' : 'blocked';
  },
};
