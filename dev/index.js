import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';
import { createApp } from '../App';
import { colors } from '../src/constants/theme';
import { createBrowserServices } from './createBrowserServices';
import { emulateDetachedTabs } from './emulateDetachedTabs';
import { emulateScrollLock } from './emulateScrollLock';
import { createBrowserAudioEngine } from './engine/createBrowserAudioEngine';

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.screenBackground },
  phone: { flex: 1, width: '100%', maxWidth: 430, maxHeight: 932 },
});

async function startPreview() {
  // With ?manualClock the engine is silent, and moves only on device.advanceClock.
  const isClockManual = new URLSearchParams(location.search).has('manualClock');
  const { audioEngine, device } = await createBrowserAudioEngine({ isClockManual });
  const browser = createBrowserServices();

  // The console and the end-to-end tests control and inspect the stand-ins through this global.
  window.preview = { audioEngine, device, log: browser.log, setFontScale: browser.setFontScale };

  emulateDetachedTabs();
  emulateScrollLock();
  const App = createApp({ audioEngine, storage: AsyncStorage, ...browser.services });
  registerRootComponent(() => (
    <View style={styles.page}>
      <View style={styles.phone}>
        <App />
      </View>
    </View>
  ));
}

startPreview();
