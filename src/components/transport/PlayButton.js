import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { usePlayback } from '../../hooks/usePlayback';
import { useTranslator } from '../../hooks/useTranslator';
import { IconButton } from '../IconButton';
import { PressableControl } from '../PressableControl';

const BUTTON_SIZE = 72;

/** Starts and stops `source`, a key of PLAYBACK_SOURCES. */
export function PlayButton({ source, isDisabled = false }) {
  const t = useTranslator();
  const { status, isActive, startPlayback, stopPlayback } = usePlayback(source);

  if (status === 'loading') {
    return (
      <PressableControl isDisabled aria-busy label={t('playback.loading')} style={styles.button}>
        <ActivityIndicator aria-hidden color={colors.actionText} />
      </PressableControl>
    );
  }
  return (
    <IconButton
      icon={isActive ? 'stop' : 'play'}
      size="xl"
      color={colors.actionText}
      label={t(isActive ? 'playback.stop' : 'playback.play')}
      isDisabled={isDisabled && !isActive}
      onPress={isActive ? stopPlayback : startPlayback}
      style={[styles.button, isActive ? styles.stopButton : styles.playButton]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.actionFill,
  },
  // Moves the triangle's centroid to the centre of the circle.
  playButton: { paddingLeft: 4 },
  stopButton: { borderRadius: radii.sheet },
});
