import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TABS_ROUTE_NAME } from '../constants/routes';
import { colors } from '../constants/theme';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator();

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screenBackground },
};

// The full-screen back swipe of iOS would take horizontal drags from sliders and paged cards.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator({ onReady }) {
  return (
    <NavigationContainer theme={navigationTheme} onReady={onReady}>
      <RootStack.Navigator screenOptions={screenOptions}>
        <RootStack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
