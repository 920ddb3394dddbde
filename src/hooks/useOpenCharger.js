import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

/** Returns a stable `openCharger(chargerId, current)`. `current` preselects the detail's switch. */
export function useOpenCharger() {
  const navigation = useNavigation();
  return useCallback(
    (chargerId, current) => {
      Keyboard.dismiss();
      // Without `pop`, a charger that is already open moves to the top, which breaks a native stack.
      navigation.navigate('ChargerDetail', { chargerId, current }, { pop: true });
    },
    [navigation],
  );
}
