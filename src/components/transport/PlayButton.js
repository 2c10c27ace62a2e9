import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { usePlayback } from '../../hooks/usePlayback';
import { useTranslator } from '../../hooks/useTranslator';
import { IconButton } from '../IconButton';
import { PressableControl } from '../PressableControl';

const BUTTON_SIZE = 72;
// On a narrower phone the button is smaller, so that the tempo buttons beside it do not touch.
const FULL_SIZE_WINDOW_WIDTH = 360;
const NARROW_BUTTON_SIZE = 60;

/** Starts and stops `source`, a key of PLAYBACK_SOURCES. */
export function PlayButton({ source, isDisabled = false }) {
  const t = useTranslator();
  const { status, isActive, startPlayback, stopPlayback } = usePlayback(source);
  const isNarrow = useWindowDimensions().width < FULL_SIZE_WINDOW_WIDTH;
  const buttonStyle = [styles.button, isNarrow && styles.narrowButton];

  if (status === 'loading') {
    // `isDisabled` would dim the spinner.
    return (
      <PressableControl
        disabled
        aria-busy
        label={t('playback.loading')}
        style={[buttonStyle, styles.loadingButton]}
      >
        <ActivityIndicator aria-hidden color={colors.actionFill} />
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
      style={[buttonStyle, isActive ? styles.stopButton : styles.playButton]}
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
  narrowButton: { width: NARROW_BUTTON_SIZE, height: NARROW_BUTTON_SIZE },
  loadingButton: { backgroundColor: colors.actionTint },
  // Moves the triangle's centroid to the centre of the circle.
  playButton: { paddingLeft: 4 },
  stopButton: { borderRadius: radii.card },
});
