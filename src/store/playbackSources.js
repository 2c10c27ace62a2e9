import { selectAuditionPlaybackConfig } from './auditionSlice';
import { selectExplorerPlaybackConfig, selectTihaiPlaybackConfig } from './explorerPlayback';
import { selectLessonPlaybackConfig } from './lessonSlice';
import { selectPracticePlaybackConfig } from './practiceSlice';

/**
 * Everything that can play, one source at a time. `selectConfig(state)` returns the engine's
 * `{ sequence, transport, sound, droneOn }`; a field reaches the engine whenever its identity
 * changes, so `sequence` and `transport` must be memoized. `routeName` is the source's own screen.
 */
export const PLAYBACK_SOURCES = {
  audition: { routeName: 'Settings', selectConfig: selectAuditionPlaybackConfig },
  lesson: { routeName: 'LessonPlayer', selectConfig: selectLessonPlaybackConfig },
  explorer: { routeName: 'Explorer', selectConfig: selectExplorerPlaybackConfig },
  tihaiPreview: { routeName: 'Explorer', selectConfig: selectTihaiPlaybackConfig },
  practice: { routeName: 'Practice', selectConfig: selectPracticePlaybackConfig },
};

/** Returns the engine config of the source that was last requested. */
export function selectPlaybackConfig(state) {
  return PLAYBACK_SOURCES[state.playback.source].selectConfig(state);
}
