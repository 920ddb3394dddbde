import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled` and the screen is focused, Android's back button calls `onBack` and does not navigate. */
export function useBackButton(isEnabled, onBack) {
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          onBack();
          return true;
        });
        return () => subscription.remove();
      }
    }, [isEnabled, onBack]),
  );
}
