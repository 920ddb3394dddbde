import { Linking } from 'react-native';
import { getSystemMapUrl } from '../utils/links';
import { useSnackbar } from './useSnackbar';

/** Returns `openInMaps(charger)`. */
export function useOpenInMaps() {
  const showSnackbar = useSnackbar();
  return charger =>
    Linking.openURL(getSystemMapUrl(charger)).catch(() =>
      showSnackbar({ message: 'No maps app is installed on this phone.' }),
    );
}
