import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SummaryText } from '../../components/SummaryText';
import { CycleStrip } from '../../components/phrase/CycleStrip';
import { LandingNotice } from '../../components/phrase/LandingNotice';
import { PhraseSummary } from '../../components/phrase/PhraseSummary';
import { MAX_PHRASE_TEXT_SCALE, TILE_GAP, TileFace } from '../../components/phrase/TileFace';
import { spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { formatPhraseSetup, formatTextError } from '../../lib/phrase/phraseLabels';
import { listTileWaits } from '../../lib/phrase/timing';

/** Shows a result of parsePhraseText: the `phrase` and `name` to import, or the `error`. */
export const ImportPreview = memo(function ImportPreview({ phrase, name, error }) {
  const t = useTranslator();
  if (error) return <Notice variant="error" title={formatTextError(t, error)} />;

  const tileWaits = listTileWaits(phrase);
  return (
    <Card testID="import-preview" style={styles.card}>
      {name && <AppText variant="heading">{name}</AppText>}
      <SummaryText variant="control" maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}>
        {formatPhraseSetup(t, phrase)}
      </SummaryText>
      <CycleStrip phrase={phrase} />
      <PhraseSummary phrase={phrase} />
      <LandingNotice phrase={phrase} />
      <View style={styles.tiles}>
        {phrase.items.map((tile, index) => (
          <View key={index} style={styles.tile}>
            <TileFace tile={tile} waitPulses={tileWaits[index]} />
          </View>
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: { maxWidth: '100%' },
});
