import { useRoute } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectPlayingSource } from '../store/playbackSlice';
import { PLAYBACK_SOURCES } from '../store/playbackSources';

/** Returns the route name of the playing source when that is another screen, or null. */
export function useRemotePlaybackRoute() {
  const currentRouteName = useRoute().name;
  return useSelector((state) => {
    const routeName = PLAYBACK_SOURCES[selectPlayingSource(state)]?.routeName ?? null;
    return routeName === currentRouteName ? null : routeName;
  });
}
