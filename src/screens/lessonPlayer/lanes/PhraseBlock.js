import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { applyOpacity, colors } from '../../../constants/theme';
import { useLanguage } from '../../../hooks/useLanguage';
import { useTranslator } from '../../../hooks/useTranslator';
import { formatSyllable } from '../../../lib/labels';
import { BLOCK_INSET, BLOCK_RADIUS, LANE_HEIGHT, ROLE_COLORS } from './laneStyles';

const TEXT_SIZES = [
  { minLetterWidth: 18, variant: 'value' },
  { minLetterWidth: 12, variant: 'control' },
  { minLetterWidth: 0, variant: 'diagram' },
];
// The width of one character at the smallest text size, by language.
const CHARACTER_WIDTHS = { en: 8, ta: 9.5, hi: 6 };

/** The frame is two pulses wide, so that its text never wraps. Text wider than its pulse is condensed. */
function getSyllableFrame(textWidth, centerX, pulseWidth) {
  const scaleX = Math.min(1, pulseWidth / textWidth);
  return { left: centerX - pulseWidth, width: 2 * pulseWidth, transform: [{ scaleX }] };
}

/**
 * One group of `syllables`, each `pulseWidth` wide, in the colour of `groupRole`. A syllable is
 * centred `textOffset` points after the start of its pulse.
 */
export function PhraseBlock({
  syllables,
  pulseWidth,
  textOffset = pulseWidth / 2,
  groupRole = 'statement',
  hasAccent = true,
  isAudible = false,
  style,
}) {
  const t = useTranslator();
  const characterWidth = CHARACTER_WIDTHS[useLanguage()];
  const color = ROLE_COLORS[groupRole];
  const texts = syllables.map((syllable) => formatSyllable(t, syllable));
  const letterWidth = pulseWidth / Math.max(...texts.map((text) => text.length));
  const { variant } = TEXT_SIZES.find(({ minLetterWidth }) => letterWidth >= minLetterWidth);
  return (
    <View
      testID="lane-phrase"
      style={[styles.block, { width: syllables.length * pulseWidth }, style]}
    >
      <View style={[styles.fill, { backgroundColor: applyOpacity(color, isAudible ? 1 : 0.15) }]} />
      {groupRole !== 'silence' &&
        texts.map((text, index) => (
          <AppText
            key={index}
            variant={variant}
            weight={hasAccent && index === 0 ? 'bold' : 'regular'}
            color={isAudible ? colors.actionText : color}
            align="center"
            maxFontSizeMultiplier={1}
            style={[
              styles.syllable,
              getSyllableFrame(
                text.length * characterWidth,
                index * pulseWidth + textOffset,
                pulseWidth,
              ),
            ]}
          >
            {text}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { height: LANE_HEIGHT, justifyContent: 'center' },
  fill: { flex: 1, marginHorizontal: BLOCK_INSET, borderRadius: BLOCK_RADIUS },
  syllable: { position: 'absolute' },
});
