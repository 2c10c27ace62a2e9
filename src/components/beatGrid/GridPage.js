import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { listAngaBeats } from '../../lib/gridPages';
import { BeatCell } from './BeatCell';
import { ANGA_BAR_GAP, ANGA_BAR_HEIGHT, CELL_HEIGHT } from './gridMetrics';

const ANGA_BAR_INSET = 6;

/** Returns the beat indexes under each bar: one bar for each anga in each of `rows`. */
function listAngaBars(tala, rows) {
  return listAngaBeats(tala)
    .flatMap((angaBeats) =>
      rows.map((row) => row.filter((beatIndex) => angaBeats.includes(beatIndex))),
    )
    .filter((beatIndexes) => beatIndexes.length > 0);
}

function AngaBar({ firstPosition, lastPosition, cellWidth }) {
  const frame = {
    top: firstPosition.top + CELL_HEIGHT + ANGA_BAR_GAP,
    left: firstPosition.left + ANGA_BAR_INSET,
    width: lastPosition.left - firstPosition.left + cellWidth - 2 * ANGA_BAR_INSET,
  };
  return <View style={[styles.angaBar, frame]} />;
}

/** The beats of `rows`, underlined by anga. */
export function GridPage({ tala, rows, pulses, cellPositions, cellWidth }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      {rows.flat().map((beatIndex) => (
        <BeatCell
          key={beatIndex}
          beatIndex={beatIndex}
          gesture={tala.gestures[beatIndex]}
          pulses={pulses.filter((pulse) => pulse.beatIndex === beatIndex)}
          width={cellWidth}
          position={cellPositions[beatIndex]}
        />
      ))}
      {listAngaBars(tala, rows).map((beatIndexes) => (
        <AngaBar
          key={beatIndexes[0]}
          firstPosition={cellPositions[beatIndexes[0]]}
          lastPosition={cellPositions[beatIndexes.at(-1)]}
          cellWidth={cellWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  angaBar: {
    position: 'absolute',
    height: ANGA_BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.inactiveFill,
  },
});
