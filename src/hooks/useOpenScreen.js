import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { TAB_ROUTE_NAMES, TABS_ROUTE_NAME } from '../constants/routes';

/** Returns `openScreen(routeName, params)`, which opens a tab or stack screen from any screen. */
export function useOpenScreen() {
  const navigation = useNavigation();
  return useCallback(
    (routeName, params) => {
      if (TAB_ROUTE_NAMES.includes(routeName)) {
        navigation.navigate(TABS_ROUTE_NAME, { screen: routeName, params }, { pop: true });
      } else {
        navigation.navigate(routeName, params, { pop: true });
      }
    },
    [navigation],
  );
}
