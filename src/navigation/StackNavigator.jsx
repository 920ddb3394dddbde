import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { AlertBanner } from '../components/alert/AlertBanner';
import { useRuntime } from '../hooks/useRuntime';
import { ChargerDetailScreen } from '../screens/ChargerDetail/ChargerDetailScreen';
import { NetworkSectionScreen } from '../screens/Network/NetworkSectionScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { selectHasBeenForeground } from '../store/deviceSlice';
import { createLinking } from './linking';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function StackNavigator() {
  const theme = useTheme();
  const { notifications, splashScreen } = useRuntime().adapters;
  const linking = useMemo(() => createLinking(notifications), [notifications]);
  // iOS mounts the app when it wakes it for a geofence. A screen's request would reveal the arrival.
  if (!useSelector(selectHasBeenForeground)) {
    return null;
  }
  return (
    <NavigationContainer
      theme={theme.navigation}
      linking={linking}
      onReady={() => splashScreen.hide()}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="ChargerDetail"
          component={ChargerDetailScreen}
          // A link to another charger opens a new screen, with its own switch and scroll position.
          getId={({ params }) => params.chargerId}
        />
        <Stack.Screen name="NetworkSection" component={NetworkSectionScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
      <AlertBanner />
    </NavigationContainer>
  );
}
