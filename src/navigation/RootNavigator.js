import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDispatch } from 'react-redux';
import { TABS_ROUTE_NAME } from '../constants/routes';
import { colors } from '../constants/theme';
import { AboutScreen } from '../screens/about/AboutScreen';
import { GlossaryScreen } from '../screens/glossary/GlossaryScreen';
import { LessonListScreen } from '../screens/lessonList/LessonListScreen';
import { LessonPlayerScreen } from '../screens/lessonPlayer/LessonPlayerScreen';
import { PhraseImportScreen } from '../screens/phraseImport/PhraseImportScreen';
import { PhraseLibraryScreen } from '../screens/phraseLibrary/PhraseLibraryScreen';
import { PresetsScreen } from '../screens/presets/PresetsScreen';
import { screenOpened } from '../store/settingsSlice';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator();

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screenBackground },
};

// The full-screen back swipe of iOS would take horizontal drags from sliders and paged cards.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator({ onReady }) {
  const dispatch = useDispatch();
  const navigationRef = useNavigationContainerRef();
  const reportScreen = () => dispatch(screenOpened(navigationRef.getCurrentRoute().name));
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={onReady}
      onStateChange={reportScreen}
    >
      <RootStack.Navigator screenOptions={screenOptions}>
        <RootStack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
        <RootStack.Screen name="LessonList" component={LessonListScreen} />
        <RootStack.Screen name="LessonPlayer" component={LessonPlayerScreen} />
        <RootStack.Screen name="Glossary" component={GlossaryScreen} />
        <RootStack.Screen name="Presets" component={PresetsScreen} />
        <RootStack.Screen name="About" component={AboutScreen} />
        <RootStack.Screen name="PhraseLibrary" component={PhraseLibraryScreen} />
        <RootStack.Screen name="PhraseImport" component={PhraseImportScreen} />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
