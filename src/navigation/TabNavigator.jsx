import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { RaisedTabBar } from '../components/layout/RaisedTabBar';
import { ChargersScreen } from '../screens/Chargers/ChargersScreen';
import { FavouritesScreen } from '../screens/Favourites/FavouritesScreen';
import { ChargerMapScreen } from '../screens/Map/ChargerMapScreen';
import { NetworkScreen } from '../screens/Network/NetworkScreen';
import { PricesScreen } from '../screens/Prices/PricesScreen';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Chargers', component: ChargersScreen, iconName: 'ev-station' },
  { name: 'Map', component: ChargerMapScreen, iconName: 'map-outline' },
  { name: 'Prices', component: PricesScreen, iconName: 'tag-outline' },
  { name: 'Network', component: NetworkScreen, iconName: 'chart-timeline-variant' },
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
