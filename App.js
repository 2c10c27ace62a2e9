import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { FontScaleProvider } from './src/components/FontScaleProvider';
import { ICON_FONT_FILES } from './src/components/Icon';
import { LanguageProvider } from './src/components/LanguageProvider';
import { OverlayHost } from './src/components/OverlayHost';
import { ToastHost } from './src/components/toasts/ToastHost';
import { FONT_FILES } from './src/constants/fonts';
import { useEngineStatusSync } from './src/hooks/useEngineStatusSync';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createAppStore } from './src/store/createAppStore';
import { selectIsLaunchReadDone } from './src/store/persistence/storageSlice';

SplashScreen.preventAutoHideAsync();

function AppContent() {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT_FILES });
  const isLaunchReadDone = useSelector(selectIsLaunchReadDone);
  useEngineStatusSync();

  // The splash screen stays until the navigator is ready.
  if (!isLaunchReadDone || (!areFontsLoaded && !fontError)) return null;
  return (
    <OverlayHost>
      <ToastHost>
        <RootNavigator onReady={SplashScreen.hide} />
      </ToastHost>
    </OverlayHost>
  );
}

/**
 * Returns the root component for `services`: `{ audioEngine, storage, haptics, keepAwake, share,
 * backHandler, dimensions }`. The store outlives the component, because Android can mount it again
 * in a new Activity while the sound plays on.
 */
export function createApp(services) {
  const store = createAppStore(services);
  return function App() {
    return (
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <LanguageProvider>
                <StatusBar style="light" />
                <FontScaleProvider>
                  <AppContent />
                </FontScaleProvider>
              </LanguageProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </StoreProvider>
      </ServicesContext>
    );
  };
}
