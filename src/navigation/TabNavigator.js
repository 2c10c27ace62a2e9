import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ExplorerScreen } from '../screens/explorer/ExplorerScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Practice" component={PracticeScreen} />
      <Tabs.Screen name="Explorer" component={ExplorerScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
