import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { RaisedTabBar } from '../components/layout/RaisedTabBar';
import { ChargersScreen } from '../screens/Chargers/ChargersScreen';
import { FavouritesScreen } from '../screens/Favourites/FavouritesScreen';
import { MapScreen } from '../screens/Map/MapScreen';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Chargers', component: ChargersScreen, iconName: 'ev-station' },
  { name: 'Map', component: MapScreen, iconName: 'map-outline' },
  { name: 'Favourites', component: FavouritesScreen, iconName: 'star-outline' },
];

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={props => <RaisedTabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TABS.map(({ name, component, iconName }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ iconName }} />
      ))}
    </Tab.Navigator>
  );
}
