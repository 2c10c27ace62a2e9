import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectPlayingSource } from '../store/playbackSlice';
import { useServices } from './useServices';

/**
 * Returns a shared value with the engine's playhead, read once per frame on the UI thread. It is
 * null, and no frame callback runs, unless `source` is playing and the screen is focused.
 */
export function usePlayhead(source) {
  const { getPlayhead } = useServices().audioEngine;
  const isPlaying = useSelector((state) => selectPlayingSource(state) === source);
  const playhead = useSharedValue(null);

  const readPlayhead = useCallback(() => {
    'worklet';
    playhead.value = getPlayhead();
  }, [getPlayhead, playhead]);
  const frameCallback = useFrameCallback(readPlayhead, false);

  useFocusEffect(
    useCallback(() => {
      if (!isPlaying) return undefined;
      frameCallback.setActive(true);
      return () => {
        frameCallback.setActive(false);
        playhead.value = null;
      };
    }, [frameCallback, isPlaying, playhead]),
  );

  return playhead;
}
