import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { surfaceStyles } from '../../../components/Card';
import { PressableControl } from '../../../components/PressableControl';
import { MAX_PHRASE_TEXT_SCALE } from '../../../components/phrase/TileFace';
import { MAX_TILE_UNITS } from '../../../constants/limits';
import { colors, MIN_TARGET_SIZE, spacing } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { useTranslator } from '../../../hooks/useTranslator';
import { formatSyllable } from '../../../lib/labels';
import { useIsCompact } from '../useIsCompact';

// Fits the widest syllable, the Tamil "tom".
const MIN_CELL_WIDTH = 46;
const CELL_GAP = spacing.xs;
const ROW_HEIGHT = MIN_TARGET_SIZE + CELL_GAP;
// The half row shows that the grid scrolls.
const COMPACT_VISIBLE_ROW_COUNT = 3.5;
const VISIBLE_ROW_COUNT = 5.5;

/** Returns the `columnCount` and `cellWidth` that fill `width`. */
function useGridColumns(width) {
  const rowWidth = width + CELL_GAP;
  const textScale = Math.min(Math.max(useFontScale(), 1), MAX_PHRASE_TEXT_SCALE);
  const columnCount = Math.floor(rowWidth / (MIN_CELL_WIDTH * textScale + CELL_GAP));
  // Rounded down to a half point, so that a rounding error cannot wrap the last column.
  return { columnCount, cellWidth: Math.floor((2 * rowWidth) / columnCount) / 2 - CELL_GAP };
}

function PulseCell({ title, width, isSilent, isSelected, ...controlProps }) {
  const textColor = isSilent ? colors.bodyText : colors.titleText;
  return (
    <PressableControl
      role="radio"
      aria-checked={isSelected}
      style={[
        surfaceStyles.control,
        styles.cell,
        isSilent && styles.silentCell,
        isSelected && styles.selectedCell,
        { width },
      ]}
      {...controlProps}
    >
      <AppText
        variant="control"
        color={isSelected ? colors.actionText : textColor}
        maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}
      >
        {title}
      </AppText>
    </PressableControl>
  );
}

/** One cell for each of `steps` and one for a new pulse. It scrolls to keep `selectedIndex` in view. */
export function PulseGrid({ steps, selectedIndex, onSelect }) {
  const t = useTranslator();
  const scrollRef = useRef(null);
  const animated = !useReducedMotion();
  const visibleRowCount = useIsCompact() ? COMPACT_VISIBLE_ROW_COUNT : VISIBLE_ROW_COUNT;
  const [width, onLayout] = useLayoutWidth(useWindowDimensions().width - 2 * spacing.lg);
  const { columnCount, cellWidth } = useGridColumns(width);
  const selectedRowIndex = Math.floor(selectedIndex / columnCount);

  useEffect(() => {
    scrollRef.current.scrollTo({ y: Math.max(0, selectedRowIndex - 1.5) * ROW_HEIGHT, animated });
  }, [animated, selectedRowIndex]);

  const createCellProps = (index) => ({
    width: cellWidth,
    isSelected: index === selectedIndex,
    onPress: () => onSelect(index),
  });

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={t('explorer.tile.ownSyllables')}
      nestedScrollEnabled
      onLayout={onLayout}
      alwaysBounceVertical={false}
      style={{ maxHeight: visibleRowCount * ROW_HEIGHT }}
      contentContainerStyle={styles.grid}
    >
      {steps.map((step, index) => (
        <PulseCell
          key={index}
          title={formatSyllable(t, step)}
          label={t('explorer.steps.pulse', {
            pulseNumber: index + 1,
            text: step === null ? t('explorer.steps.gap') : formatSyllable(t, step),
          })}
          isSilent={step === null}
          {...createCellProps(index)}
        />
      ))}
      {steps.length < MAX_TILE_UNITS && (
        <PulseCell
          isSilent
          title="+"
          label={t('explorer.steps.newPulse')}
          {...createCellProps(steps.length)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.screenBackground,
  },
  silentCell: {
    borderStyle: 'dashed',
    borderColor: colors.inactiveFill,
    backgroundColor: colors.transparent,
  },
  selectedCell: { borderColor: colors.actionFill, backgroundColor: colors.actionFill },
});
