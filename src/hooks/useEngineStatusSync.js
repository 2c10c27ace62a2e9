import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { engineStatusRead } from '../store/playbackSlice';
import { useServices } from './useServices';

/** Reads the engine's status on return to the foreground: it can stop while JavaScript is suspended. */
export function useEngineStatusSync() {
  const { audioEngine } = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') dispatch(engineStatusRead(audioEngine.getPlaybackStatus()));
    });
    return () => subscription.remove();
  }, [audioEngine, dispatch]);
}
