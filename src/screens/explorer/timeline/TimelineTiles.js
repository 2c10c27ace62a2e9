import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { MAX_PHRASE_TEXT_SCALE, TILE_GAP } from '../../../components/phrase/TileFace';
import { colors, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { listTileWaits } from '../../../lib/phrase/timing';
import { selectDraftRhythm } from '../../../store/explorerSelectors';
import { useIsCompact } from '../useIsCompact';
import { AudibleTileHighlight } from './AudibleTileHighlight';
import { DragPreview } from './DragPreview';
import { TimelineTile } from './TimelineTile';
import { useTileFrames } from './useTileFrames';

/** The draft's tiles in wrapped rows. It writes their positions to the shared value `frames`. */
export function TimelineTiles({
  frames,
  audibleTileKey,
  drag,
  draggedTileKey,
  swipedTileKey,
  ...tileProps
}) {
  const t = useTranslator();
  const phrase = useSelector(selectDraftRhythm);
  const isCompact = useIsCompact();
  const tiles = phrase.items;
  const tileWaits = listTileWaits(phrase);
  const { containerProps, registerTileView } = useTileFrames(frames, tiles, tileWaits);
  const draggedTile = tiles.find((tile) => tile.key === draggedTileKey);

  return (
    <View {...containerProps} collapsable={false} style={styles.tiles}>
      {tiles.map((tile, index) => (
        <TimelineTile
          key={tile.key}
          {...tileProps}
          tile={tile}
          waitPulses={tileWaits[index]}
          isCompact={isCompact}
          isSwiped={tile.key === swipedTileKey}
          isDragged={tile === draggedTile}
          registerTileView={registerTileView}
        />
      ))}
      <AppText
        variant="secondary"
        color={colors.captionText}
        maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}
        style={styles.caption}
      >
        {t('explorer.timeline.hint')}
      </AppText>
      <AudibleTileHighlight audibleTileKey={audibleTileKey} frames={frames} />
      {draggedTile && <DragPreview tile={draggedTile} drag={drag} frames={frames} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP, paddingHorizontal: spacing.md },
  caption: { width: '100%', paddingBottom: TILE_GAP },
});
