import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, typography } from '../../constants/theme';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { layOutStrip } from '../../lib/phrase/stripLayout';
import { AppText } from '../AppText';

const BAR_HEIGHT = 14;
const BAR_GAP = 1.5;
const MARKER_SIZE = 5;
const STRIP_HEIGHT = MARKER_SIZE + BAR_HEIGHT;

function createBarPath({ x, width }) {
  const barWidth = Math.max(width - BAR_GAP, width / 2);
  return `M${x} ${MARKER_SIZE}h${barWidth}v${BAR_HEIGHT}h${-barWidth}z`;
}

/** One path per colour keeps the view count independent of the phrase's length. */
function listColorPaths(bars) {
  const pathsByColor = new Map();
  for (const bar of bars) {
    pathsByColor.set(bar.color, (pathsByColor.get(bar.color) ?? '') + createBarPath(bar));
  }
  return [...pathsByColor];
}

/** A triangle on a line, which falls in the gap before the target's pulse. */
function createMarkerPath(targetX) {
  const x = targetX - BAR_GAP;
  const wing = MARKER_SIZE - BAR_GAP;
  return `M${x - wing} 0h${2 * wing + BAR_GAP}l${-wing} ${wing}V${STRIP_HEIGHT}H${x}V${wing}z`;
}

const BeatLabel = memo(function BeatLabel({ x, beatNumber }) {
  return (
    <AppText
      variant="diagram"
      weight={beatNumber === 1 ? 'bold' : 'regular'}
      color={beatNumber === 1 ? colors.titleText : colors.captionText}
      style={[styles.label, { left: x }]}
    >
      {beatNumber}
    </AppText>
  );
});

function StripCursor({ cursorBeats, layout: { beatWidth, totalBeats } }) {
  const cursorStyle = useAnimatedStyle(() => ({
    opacity: cursorBeats.value === null ? 0 : 1,
    transform: [{ translateX: ((cursorBeats.value ?? 0) % totalBeats) * beatWidth }],
  }));
  return <Animated.View style={[styles.cursor, cursorStyle]} />;
}

/**
 * The phrase over the beats of its cycles, with a marker on the landing target. `cursorBeats` is an
 * optional shared value: the beats since the first samam, or null.
 */
export const CycleStrip = memo(function CycleStrip({ phrase, cursorBeats, hasLabels = true }) {
  const [width, onLayout] = useLayoutWidth();
  const layout = useMemo(
    () => (width > 0 ? layOutStrip(phrase, width - MARKER_SIZE) : null),
    [phrase, width],
  );
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.strip, hasLabels && styles.labelledStrip]}>
      {layout && (
        <>
          <Svg width={width} height={STRIP_HEIGHT}>
            <Path d={layout.trackBars.map(createBarPath).join('')} fill={colors.outlineColor} />
            {listColorPaths(layout.tileBars).map(([color, path]) => (
              <Path key={color} d={path} fill={color} />
            ))}
            <Path
              d={createMarkerPath(layout.targetX)}
              fill={layout.isOnTarget ? colors.successText : colors.actionFill}
            />
          </Svg>
          {hasLabels &&
            layout.labels.map(({ x, beatNumber }, index) => (
              <BeatLabel key={index} x={x} beatNumber={beatNumber} />
            ))}
          {cursorBeats && <StripCursor cursorBeats={cursorBeats} layout={layout} />}
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT, overflow: 'hidden' },
  labelledStrip: { height: STRIP_HEIGHT + typography.diagram.lineHeight + 1 },
  label: { position: 'absolute', bottom: 0 },
  cursor: {
    position: 'absolute',
    top: 2,
    width: 2,
    height: STRIP_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.titleText,
  },
});
