import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { spacing } from '../../constants/theme';
import { useBeatIndex } from '../../hooks/useBeatIndex';
import { useCardWidth } from '../../hooks/useCardWidth';
import { useTranslator } from '../../hooks/useTranslator';
import { listGridPages } from '../../lib/gridPages';
import { IndexedStack } from '../IndexedStack';
import { GridCursor } from './GridCursor';
import { GridPage } from './GridPage';
import { PageIndicator } from './PageIndicator';
import { CELL_GAP, listCellPositions, ROW_HEIGHT } from './gridMetrics';

function calculateLayout(tala, width) {
  const pages = listGridPages(tala);
  const columnCount = Math.max(...pages.flat().map((row) => row.length));
  const cellWidth = (width - (columnCount - 1) * CELL_GAP) / columnCount;
  return {
    pages,
    cellWidth,
    cellPositions: listCellPositions(pages, columnCount, cellWidth),
    height: pages[0].length * ROW_HEIGHT,
  };
}

/** One cycle of `tala` with its engine `pulses`. Above 8 beats it shows the playhead's page. */
export const BeatGrid = memo(function BeatGrid({ tala, pulses, playhead }) {
  const t = useTranslator();
  const [width, onLayout] = useCardWidth(spacing.sm);
  const { pages, cellWidth, cellPositions, height } = useMemo(
    () => calculateLayout(tala, width),
    [tala, width],
  );
  const beatIndex = useBeatIndex(playhead);
  const pageIndex = useDerivedValue(() => cellPositions[beatIndex.value]?.pageIndex ?? 0);

  const label = t('playback.gridLabel', {
    beats: t('music.beatCount', { count: tala.beats }),
    pulseCount: pulses.length,
    gestures: tala.gestures.map((gesture) => t(`music.gestures.${gesture}`)).join(', '),
  });

  return (
    <View
      testID="beat-grid"
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={{ height }}
    >
      <IndexedStack index={pageIndex} height={height}>
        {pages.map((rows, index) => (
          <GridPage
            key={index}
            tala={tala}
            rows={rows}
            pulses={pulses}
            cellPositions={cellPositions}
            cellWidth={cellWidth}
          />
        ))}
      </IndexedStack>
      <GridCursor
        playhead={playhead}
        cellPositions={cellPositions}
        cellWidth={cellWidth}
        pulsesPerBeat={pulses[0].pulsesPerBeat}
      />
      {pages.length > 1 && <PageIndicator pageCount={pages.length} pageIndex={pageIndex} />}
    </View>
  );
});
