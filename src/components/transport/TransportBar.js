import { StyleSheet, View } from 'react-native';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../constants/limits';
import { colors, radii, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { IconButton } from '../IconButton';
import { PlayButton } from './PlayButton';
import { PlaybackNotice } from './PlaybackNotice';
import { TapTempoButton, TempoReadout, TempoSlider } from './TempoControls';

/** The pinned tempo controls and Play button. Notices and `children` go above them, so Play never moves. */
export function TransportBar({ source, tempoBpm, onTempoChange, isPlayDisabled, children }) {
  const t = useTranslator();
  const accessibilityValue = { text: t('playback.tempoValue', { tempoBpm }) };
  return (
    <View style={styles.bar}>
      {children}
      <PlaybackNotice source={source} />
      <View style={styles.controls}>
        <View style={styles.tempoControls}>
          <View style={styles.tempoButtons}>
            <IconButton
              icon="remove"
              accessibilityValue={accessibilityValue}
              label={t('playback.slower')}
              isDisabled={tempoBpm <= MIN_TEMPO_BPM}
              onPress={() => onTempoChange(tempoBpm - 1)}
            />
            <TempoReadout tempoBpm={tempoBpm} />
            <IconButton
              icon="add"
              accessibilityValue={accessibilityValue}
              label={t('playback.faster')}
              isDisabled={tempoBpm >= MAX_TEMPO_BPM}
              onPress={() => onTempoChange(tempoBpm + 1)}
            />
            <TapTempoButton onChange={onTempoChange} />
          </View>
          <TempoSlider tempoBpm={tempoBpm} onChange={onTempoChange} style={styles.slider} />
        </View>
        <PlayButton source={source} isDisabled={isPlayDisabled} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
    // An outline, and a fade that separates the bar from the cards that scroll under it.
    boxShadow: `0 -1px 0 ${colors.outlineColor}, 0 -5px 6px ${colors.screenBackground}`,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tempoControls: { flex: 1 },
  tempoButtons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  // Keeps the thumb clear of the system's edge swipe.
  slider: { marginLeft: spacing.md, marginRight: spacing.xs },
});
