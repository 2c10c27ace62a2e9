import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { TILE_GAP, TileFace } from '../../../components/phrase/TileFace';
import { colors, FLOATING_SHADOW, MIN_TARGET_SIZE, radii } from '../../../constants/theme';

const CARET_WIDTH = 4;
const CARET_HEIGHT = MIN_TARGET_SIZE;
const LIFTED_SCALE = 1.06;

/** The lifted `tile` under the finger, and a caret where it would be dropped. */
export function DragPreview({ tile, drag, frames }) {
  const tileStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: drag.value.x },
      { translateY: drag.value.y },
      { scale: LIFTED_SCALE },
    ],
  }));
  const caretStyle = useAnimatedStyle(() => {
    const { sourceIndex, targetIndex } = drag.value;
    const frame = frames.value[targetIndex];
    if (!frame || targetIndex === sourceIndex) return { opacity: 0 };
    const gapX = targetIndex < sourceIndex ? frame.x - TILE_GAP : frame.x + frame.width;
    return {
      opacity: 1,
      transform: [
        { translateX: gapX + (TILE_GAP - CARET_WIDTH) / 2 },
        { translateY: frame.y + (frame.height - CARET_HEIGHT) / 2 },
      ],
    };
  });
  return (
    <>
      <Animated.View aria-hidden testID="dragged-tile" style={[styles.tile, tileStyle]}>
        <TileFace tile={tile} />
      </Animated.View>
      <Animated.View style={[styles.caret, caretStyle]} />
    </>
  );
}

const overlay = { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' };

const styles = StyleSheet.create({
  tile: {
    ...overlay,
    maxWidth: '90%',
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
    boxShadow: FLOATING_SHADOW,
  },
  caret: {
    ...overlay,
    width: CARET_WIDTH,
    height: CARET_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.actionFill,
  },
});
