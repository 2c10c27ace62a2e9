import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { colors, FLOATING_SHADOW, radii, spacing } from '../constants/theme';
import { useOpenScreen } from '../hooks/useOpenScreen';
import { useTranslator } from '../hooks/useTranslator';
import { formatTalaName, joinLabels } from '../lib/labels';
import { playbackStopped, selectRampedTempo } from '../store/playbackSlice';
import { selectPlaybackConfig } from '../store/playbackSources';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PressableControl } from './PressableControl';

/** The floating pill shown while the screen `routeName` plays out of view. */
export function PlaybackIndicator({ routeName }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const talaId = useSelector((state) => selectPlaybackConfig(state).sequence.tala.id);
  const tempoBpm = useSelector(
    (state) => selectRampedTempo(state) ?? selectPlaybackConfig(state).transport.tempoBpm,
  );
  const summary = joinLabels(formatTalaName(t, talaId), tempoBpm);

  return (
    <View style={styles.pill}>
      <PressableControl
        label={t('playback.openPlayer', { summary })}
        onPress={() => openScreen(routeName)}
        style={styles.summary}
      >
        <Icon name="volume-medium" color={colors.actionText} />
        <AppText
          variant="control"
          color={colors.actionText}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          isTabular
          style={styles.text}
        >
          {summary}
        </AppText>
      </PressableControl>
      <IconButton
        isPlain
        icon="stop-circle"
        size="xl"
        color={colors.actionText}
        label={t('playback.stop')}
        onPress={() => dispatch(playbackStopped())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    maxWidth: '90%',
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.actionFill,
    boxShadow: FLOATING_SHADOW,
  },
  summary: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
  },
  text: { flexShrink: 1 },
});
