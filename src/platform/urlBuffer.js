import { Linking } from 'react-native';

/**
 * Holds the last URL that arrived before the navigator listened. After a background launch, iOS
 * delivers a link or a notification press as an event, and never as the initial URL.
 */
export function createUrlBuffer() {
  let isEnabled = true;
  let bufferedUrl = null;

  function storeUrl(url) {
    if (isEnabled) {
      bufferedUrl = url;
    }
  }

  Linking.addEventListener('url', ({ url }) => storeUrl(url));

  return {
    storeUrl,

    setEnabled(value) {
      isEnabled = value;
    },

    takeUrl() {
      const url = bufferedUrl;
      bufferedUrl = null;
      return url;
    },
  };
}
