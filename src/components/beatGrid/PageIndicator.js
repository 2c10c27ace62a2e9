import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii } from '../../constants/theme';
import { listIntegers } from '../../lib/numbers';

const DOT_SIZE = 4;
const DOT_GAP = 5;

/** One dot per page of the grid, with the dot at the shared value `pageIndex` highlighted. */
export function PageIndicator({ pageCount, pageIndex }) {
  const currentDotStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pageIndex.value * (DOT_SIZE + DOT_GAP) }, { scale: 1.4 }],
  }));
  return (
    <View style={styles.dots}>
      {listIntegers(0, pageCount).map((index) => (
        <View key={index} style={styles.dot} />
      ))}
      <Animated.View style={[styles.dot, styles.currentDot, currentDotStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Out of the layout flow, so that a paged grid is no taller than a single page.
  dots: {
    position: 'absolute',
    bottom: -DOT_SIZE / 2,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: DOT_GAP,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.inactiveFill,
  },
  currentDot: { position: 'absolute', backgroundColor: colors.actionFill },
});
