import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, MIN_TARGET_SIZE, radii, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { formatTileNadai, formatTileText } from '../../lib/phrase/phraseLabels';
import { getTileColor } from '../../lib/phrase/tileColor';
import { getTileSteps } from '../../lib/phrase/tiles';
import { AppText } from '../AppText';

export const TILE_GAP = 6;
/** Caps the text of a phrase, so that the timeline and the palette stay on one screen. */
export const MAX_PHRASE_TEXT_SCALE = 1.4;

/** A tile's units and syllables, with its nadai change and the `waitPulses` before it. */
export function TileFace({ tile, waitPulses = 0, isCompact = false }) {
  const t = useTranslator();
  const color = getTileColor(tile);
  const isSilent = getTileSteps(tile).every((step) => step === null);
  const nadaiText = formatTileNadai(t, tile, waitPulses);
  const voicedStyle = {
    borderColor: applyOpacity(color, 0.45),
    backgroundColor: applyOpacity(color, 0.13),
  };
  return (
    <View
      style={[
        styles.face,
        isCompact && styles.compactFace,
        isSilent ? styles.silentFace : voicedStyle,
      ]}
    >
      <View style={styles.heading}>
        <AppText
          variant={isCompact ? 'value' : 'heading'}
          weight="heavy"
          color={color}
          maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}
        >
          {tile.units}
        </AppText>
        {nadaiText && (
          <View style={styles.nadai}>
            <AppText variant="diagram" weight="bold" color={colors.actionText}>
              {nadaiText}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant={isCompact ? 'diagram' : 'secondary'}
        color={isSilent ? colors.bodyText : colors.titleText}
        maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}
      >
        {formatTileText(t, tile)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE + spacing.xs,
    paddingHorizontal: 9,
    paddingTop: spacing.xs,
    paddingBottom: 6,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compactFace: {
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    paddingTop: 3,
    paddingBottom: spacing.xs,
  },
  silentFace: { borderStyle: 'dashed', borderColor: colors.inactiveFill },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  nadai: {
    flexShrink: 1,
    paddingHorizontal: 6,
    borderRadius: radii.mark,
    backgroundColor: colors.actionFill,
  },
});
