import { API_URL, GOOGLE_MAPS_API_KEY } from '@env';
import { Platform } from 'react-native';
import { resolveApiUrl } from './resolveApiUrl';

export const apiUrl = resolveApiUrl({
  configuredUrl: API_URL,
  isDevelopment: __DEV__,
  platform: Platform.OS,
});

/** Mounting a Google map without a key crashes the process. iOS uses Apple Maps, which needs none. */
export const isMapConfigured = Platform.OS === 'ios' || Boolean(GOOGLE_MAPS_API_KEY);
