import { getActionFromState } from '@react-navigation/native';
import { Linking } from 'react-native';
import { APP_URL_PREFIX } from '../utils/links';

// Without `pop`, a link to a covered charger moves its screen to the top, which a native stack cannot do.
function createLinkAction(state, config) {
  const action = getActionFromState(state, config);
  return action?.type === 'NAVIGATE'
    ? { ...action, payload: { ...action.payload, pop: true } }
    : action;
}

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
    getActionFromState: createLinkAction,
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
