import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GestureDots } from '../../components/GestureDots';
import { SummaryText } from '../../components/SummaryText';
import { StillHand } from '../../components/hand/StillHand';
import { applyOpacity, colors, handHeights, spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useTranslator } from '../../hooks/useTranslator';
import { formatSyllable, formatSyllables } from '../../lib/labels';
import { getRowBreakIndex } from '../../lib/lineBreaks';
import { getTala } from '../../lib/talas';

const GRADIENT_PROPS = {
  colors: [applyOpacity(colors.actionFill, 0.2), applyOpacity(colors.actionFill, 0)],
  start: { x: 0, y: 0 },
  end: { x: 0.8, y: 0.8 },
};
const SYLLABLE_TEXT_PROPS = { variant: 'value', maxFontSizeMultiplier: 1.3 };
// Narrower screens, or larger text, get a smaller hand and title.
const MIN_WIDE_LAYOUT_WIDTH = 375;

/** The phrase in the rows of PhraseLine, aligned left and without its view per syllable. */
function SyllableLine({ syllables }) {
  const t = useTranslator();
  const breakIndex = getRowBreakIndex(syllables.length);
  const secondRow = formatSyllables(t, syllables.slice(breakIndex));
  return (
    <AppText {...SYLLABLE_TEXT_PROPS}>
      <AppText {...SYLLABLE_TEXT_PROPS} color={colors.phraseHighlight}>
        {formatSyllable(t, syllables[0])}
      </AppText>{' '}
      {formatSyllables(t, syllables.slice(1, breakIndex))}
      {secondRow && `\n${secondRow}`}
    </AppText>
  );
}

/** Home's large card: a lesson or Practice setup in the tala `talaId`, with one button. */
export function SetupCard({ caption, title, detail, talaId, syllables, buttonTitle, onPress }) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isWide = width / fontScale >= MIN_WIDE_LAYOUT_WIDTH;
  return (
    <Card testID="resume-card" style={styles.card}>
      <LinearGradient {...GRADIENT_PROPS} style={StyleSheet.absoluteFill} />
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="label" color={colors.actionFill} maxFontSizeMultiplier={1.5}>
            {caption}
          </AppText>
          <AppText variant={isWide ? 'title' : 'subtitle'} role="heading">
            {title}
          </AppText>
          <SummaryText variant="secondary" color={colors.bodyText}>
            {detail}
          </SummaryText>
          {syllables && <SyllableLine syllables={syllables} />}
          <View style={styles.gestures}>
            <GestureDots tala={getTala({ talaId })} />
          </View>
        </View>
        <StillHand gesture="clap" hasClapMark height={isWide ? handHeights.m : handHeights.s} />
      </View>
      <Button variant="primary" icon="play" title={buttonTitle} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
  // The hand's drawing has a transparent margin.
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  text: { flex: 1, gap: 6 },
  gestures: { paddingTop: spacing.xs },
});
