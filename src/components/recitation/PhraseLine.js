import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { colors, typography } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { formatSyllable, formatSyllables } from '../../lib/labels';
import { getRowBreakIndex } from '../../lib/lineBreaks';
import { AppText } from '../AppText';

const WORD_SPACE_EM = 0.3;

function SyllableHighlight({ index, stepIndex, children }) {
  const highlightStyle = useAnimatedStyle(() => ({ opacity: stepIndex.value === index ? 1 : 0 }));
  return <Animated.View style={[styles.highlight, highlightStyle]}>{children}</Animated.View>;
}

function getSyllableColor(index, audibleCount) {
  if (index >= audibleCount) return colors.captionText;
  return index === 0 ? colors.phraseHighlight : colors.titleText;
}

/**
 * A whole phrase on a card. Syllables from `audibleCount` on, which the beat cuts off, are dimmed.
 * With a `playhead`, the audible syllable is highlighted.
 */
export function PhraseLine({
  syllables,
  audibleCount = syllables.length,
  playhead,
  variant = 'value',
}) {
  const t = useTranslator();
  const stepIndex = useDerivedValue(() => playhead?.value?.stepIndex ?? -1);
  const textProps = { variant, maxFontSizeMultiplier: 1.3 };
  const rowStyle = [styles.row, { columnGap: WORD_SPACE_EM * typography[variant].fontSize }];
  const breakIndex = getRowBreakIndex(syllables.length);

  const syllableViews = syllables.map((syllable, index) => (
    <View key={index}>
      <AppText
        {...textProps}
        weight={index < audibleCount ? undefined : 'regular'}
        color={getSyllableColor(index, audibleCount)}
      >
        {formatSyllable(t, syllable)}
      </AppText>
      {playhead && index < audibleCount && (
        <SyllableHighlight index={index} stepIndex={stepIndex}>
          <AppText {...textProps} color={colors.actionFill}>
            {formatSyllable(t, syllable)}
          </AppText>
        </SyllableHighlight>
      )}
    </View>
  ));

  return (
    <View accessible role="img" aria-label={formatSyllables(t, syllables.slice(0, audibleCount))}>
      <View style={rowStyle}>{syllableViews.slice(0, breakIndex)}</View>
      <View style={rowStyle}>{syllableViews.slice(breakIndex)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  // Wider than the text that it covers, so that rounding never wraps the copy.
  highlight: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: -3,
    backgroundColor: colors.cardBackground,
  },
});
