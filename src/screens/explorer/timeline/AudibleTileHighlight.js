import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { applyOpacity, colors, radii } from '../../../constants/theme';

/**
 * The outline over the frame, among `frames`, of the tile with the key `audibleTileKey`. Resizing this
 * one childless view costs less than an animated view in every tile.
 */
export function AudibleTileHighlight({ audibleTileKey, frames }) {
  const highlightStyle = useAnimatedStyle(() => {
    const frame = frames.value.find(({ tileKey }) => tileKey === audibleTileKey.value);
    if (!frame) return { opacity: 0 };
    const { x, y, width, height } = frame;
    return { opacity: 1, width, height, transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View testID="tile-highlight" style={[styles.highlight, highlightStyle]} />;
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    top: 0,
    left: 0,
    pointerEvents: 'none',
    borderRadius: radii.control,
    borderWidth: 2.5,
    borderColor: colors.actionFill,
    backgroundColor: applyOpacity(colors.actionFill, 0.18),
  },
});
