export const CELL_GAP = 5;
export const CELL_HEIGHT = 54;
export const CELL_PADDING = 4;
export const PULSE_HEIGHT = 24;
export const ANGA_BAR_HEIGHT = 3;
export const ANGA_BAR_GAP = 4;
export const ROW_HEIGHT = CELL_HEIGHT + ANGA_BAR_GAP + ANGA_BAR_HEIGHT + CELL_GAP;

const MIN_SYLLABLE_WIDTH = 13;
const MAX_TICK_WIDTH = 5;

/** Returns the width of one pulse in a cell, and of the mark drawn in it: a syllable or a tick. */
export function getPulseMetrics(cellWidth, pulsesPerBeat) {
  const pulseWidth = (cellWidth - 2 * CELL_PADDING) / pulsesPerBeat;
  const hasSyllables = pulseWidth >= MIN_SYLLABLE_WIDTH;
  const markWidth = hasSyllables
    ? pulseWidth
    : Math.min(MAX_TICK_WIDTH, Math.round(pulseWidth * 0.55));
  return { pulseWidth, markWidth, hasSyllables };
}

/** Returns the `{ pageIndex, left, top }` of each beat of `pages`, in beat order. Short rows are centred. */
export function listCellPositions(pages, columnCount, cellWidth) {
  return pages.flatMap((rows, pageIndex) =>
    rows.flatMap((beatIndexes, rowIndex) =>
      beatIndexes.map((_, columnIndex) => ({
        pageIndex,
        left: (columnIndex + (columnCount - beatIndexes.length) / 2) * (cellWidth + CELL_GAP),
        top: rowIndex * ROW_HEIGHT,
      })),
    ),
  );
}
