import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { TILE_GAP } from '../../../components/phrase/TileFace';
import { MAX_TILE_COUNT } from '../../../constants/limits';
import { colors, spacing } from '../../../constants/theme';
import { hasRoomForTiles } from '../../../lib/phrase/phrase';
import { listTileWaits } from '../../../lib/phrase/timing';
import { tileMoved } from '../../../store/explorerSlice';
import { deleteTile } from '../../../store/explorerThunks';
import { DragPreview } from './DragPreview';
import { TimelineTile } from './TimelineTile';
import { useTileDrag } from './useTileDrag';
import { useTileFrames } from './useTileFrames';
import { useTileSwipe } from './useTileSwipe';
import { useTimelineScroll } from './useTimelineScroll';

/** The tiles of `phrase`, which has at least one, in wrapped rows that scroll. It fills its parent. */
export const Timeline = memo(function Timeline({ phrase, audibleTileKey, onTilePress }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const tiles = phrase.items;
  const tileWaits = listTileWaits(phrase);
  const { frames, containerProps, registerTileView } = useTileFrames(tiles, tileWaits);
  const scroll = useTimelineScroll({ frames, audibleTileKey });
  const {
    gesture: dragGesture,
    drag,
    draggedTileKey,
  } = useTileDrag({ frames, scroll, onMove: (key, index) => dispatch(tileMoved({ key, index })) });
  const {
    gesture: swipeGesture,
    swipeOffset,
    swipedTileKey,
  } = useTileSwipe({ frames, onDelete: (key) => dispatch(deleteTile(key)) });

  const draggedTile = tiles.find((tile) => tile.key === draggedTileKey);
  const isFull = !hasRoomForTiles(phrase, 1);

  return (
    <Animated.ScrollView
      ref={scroll.scrollRef}
      testID="timeline"
      nestedScrollEnabled
      alwaysBounceVertical={false}
      indicatorStyle="white"
      scrollEnabled={!draggedTile}
      onLayout={({ nativeEvent }) => scroll.viewportHeight.set(nativeEvent.layout.height)}
      onScrollBeginDrag={() => scroll.isTouched.set(true)}
      onScrollEndDrag={() => scroll.isTouched.set(false)}
      style={StyleSheet.absoluteFill}
    >
      <GestureDetector gesture={Gesture.Race(dragGesture, swipeGesture)} touchAction="pan-y">
        <View
          {...containerProps}
          collapsable={false}

          style={styles.tiles}
        >
          {tiles.map((tile, index) => (
            <TimelineTile
              key={tile.key}
              tile={tile}
              waitPulses={tileWaits[index]}
              audibleTileKey={audibleTileKey}
              swipeOffset={swipeOffset}
              isSwiped={tile.key === swipedTileKey}
              isDragged={tile === draggedTile}
              registerTileView={registerTileView}
              onPress={onTilePress}
            />
          ))}
          {draggedTile && <DragPreview tile={draggedTile} drag={drag} frames={frames} />}
        </View>
      </GestureDetector>
      <AppText
        variant="secondary"
        color={isFull ? colors.actionFill : colors.captionText}
        style={styles.caption}
      >
        {isFull
          ? t('explorer.timeline.full', { max: MAX_TILE_COUNT })
          : t('explorer.timeline.hint')}
      </AppText>
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP, paddingHorizontal: spacing.md },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
