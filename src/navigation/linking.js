import { Linking } from 'react-native';
import { APP_URL_PREFIX } from '../utils/links';

/** Routes kosong:// links, whether another app or a pressed notification supplies them. */
export function createLinking(notifications) {
  return {
    prefixes: [APP_URL_PREFIX],
    config: {
      // The tabs lie under a linked screen, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Network: 'network' } },
        // A link cannot preselect a current: its query string is outside text.
        ChargerDetail: { path: 'chargers/:chargerId', parse: { current: () => null } },
      },
    },
    getInitialURL: async () => (await notifications.getInitialUrl()) ?? Linking.getInitialURL(),
    subscribe(listener) {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
      const unsubscribeFromPresses = notifications.onPress(listener);
      return () => {
        linkSubscription.remove();
        unsubscribeFromPresses();
      };
    },
  };
}
