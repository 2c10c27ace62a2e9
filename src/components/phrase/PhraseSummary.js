import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { joinLabels } from '../../lib/labels';
import { formatSpan, formatTotalUnits } from '../../lib/phrase/phraseLabels';
import { AppText } from '../AppText';
import { SummaryText } from '../SummaryText';
import { MAX_PHRASE_TEXT_SCALE } from './TileFace';

/** "16 units · half a cycle · 4 beats". Touches pass through it. */
export function PhraseSummary({ phrase }) {
  const t = useTranslator();
  return (
    <AppText
      testID="phrase-summary"
      variant="heading"
      maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}
      style={styles.summary}
    >
      {formatTotalUnits(t, phrase)}
      <SummaryText
        variant="secondary"
        color={colors.bodyText}
        maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}
      >
        {joinLabels('', formatSpan(t, phrase))}
      </SummaryText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  summary: { pointerEvents: 'none' },
});
