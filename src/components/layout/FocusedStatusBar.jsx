import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Applies `barStyle` only while its screen is focused, because other tabs stay mounted. */
export function FocusedStatusBar({ barStyle }) {
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
