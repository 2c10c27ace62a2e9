import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import { BackHandler, Dimensions, Share } from 'react-native';
import { createApp } from './App';
import { audioEngine } from './modules/tala-engine';

const services = {
  audioEngine,
  storage: AsyncStorage,
  haptics: Haptics,
  keepAwake: KeepAwake,
  share: Share,
  backHandler: BackHandler,
  dimensions: Dimensions,
};

registerRootComponent(createApp(services));
