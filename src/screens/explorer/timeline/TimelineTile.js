import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { PressableControl } from '../../../components/PressableControl';
import { TileFace } from '../../../components/phrase/TileFace';
import { colors, radii, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { formatTileNadai, formatTileText } from '../../../lib/phrase/phraseLabels';
import { deleteTile, shiftTile } from '../../../store/explorerThunks';
import { DELETE_DISTANCE } from './useTileSwipe';

/** The screen reader's equivalents of drag and swipe. */
const ACTION_CREATORS = {
  moveEarlier: (key) => shiftTile(key, -1),
  moveLater: (key) => shiftTile(key, 1),
  delete: deleteTile,
};

function SwipedTile({ swipeOffset, children }) {
  const faceStyle = useAnimatedStyle(() => ({ transform: [{ translateX: swipeOffset.value }] }));
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, -swipeOffset.value / DELETE_DISTANCE),
  }));
  return (
    <View aria-hidden style={styles.swipeArea}>
      <Animated.View style={[styles.deleteBackground, backgroundStyle]}>
        <Icon name="trash" color={colors.actionText} />
      </Animated.View>
      <Animated.View style={[styles.swipedFace, faceStyle]}>{children}</Animated.View>
    </View>
  );
}

/** A tile of the timeline. It takes no index, so that a reorder does not render every tile again. */
export const TimelineTile = memo(function TimelineTile({
  tile,
  waitPulses,
  swipeOffset,
  isCompact,
  isSwiped,
  isDragged,
  registerTileView,
  onPress,
}) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const face = <TileFace tile={tile} waitPulses={waitPulses} isCompact={isCompact} />;
  const label = t('explorer.tile.label', {
    units: t('explorer.unitCount', { count: tile.units }),
    text: formatTileText(t, tile),
  });
  const accessibilityActions = Object.keys(ACTION_CREATORS).map((name) => ({
    name,
    label: t(`explorer.tile.${name}`),
  }));

  return (
    <View ref={(view) => registerTileView(tile.key, view)} collapsable={false} style={styles.slot}>
      <PressableControl
        testID="timeline-tile"
        label={label}
        accessibilityHint={formatTileNadai(t, tile, waitPulses) ?? undefined}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          dispatch(ACTION_CREATORS[actionName](tile.key))
        }
        isDisabled={isDragged || isSwiped}
        onPress={() => onPress(tile.key)}
        style={styles.control}
      >
        {face}
      </PressableControl>
      {isSwiped && <SwipedTile swipeOffset={swipeOffset}>{face}</SwipedTile>}
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { maxWidth: '100%' },
  control: { flexGrow: 1 },
  swipeArea: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.cardBackground,
  },
  deleteBackground: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.errorText,
  },
  swipedFace: { flex: 1, borderRadius: radii.control, backgroundColor: colors.cardBackground },
});
