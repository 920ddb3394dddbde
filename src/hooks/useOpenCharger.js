import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

/** Returns a stable `openCharger(chargerId, current)`. `current` preselects the detail's switch. */
export function useOpenCharger() {
  const navigation = useNavigation();
  return useCallback(
    (chargerId, current) => {
      Keyboard.dismiss();
      navigation.dispatch(StackActions.push('ChargerDetail', { chargerId, current }));
    },
    [navigation],
  );
}
