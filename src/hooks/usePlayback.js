import { useDispatch, useSelector } from 'react-redux';
import {
  isActiveStatus,
  playbackRequested,
  playbackStopped,
  selectPlaybackStatus,
} from '../store/playbackSlice';

/** Returns the status and controls of `source`, a key of PLAYBACK_SOURCES. */
export function usePlayback(source) {
  const dispatch = useDispatch();
  const status = useSelector((state) => selectPlaybackStatus(state, source));
  return {
    status,
    isActive: isActiveStatus(status),
    startPlayback: () => dispatch(playbackRequested(source)),
    stopPlayback: () => dispatch(playbackStopped()),
  };
}
