import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { tileMoved } from '../../../store/explorerSlice';
import { deleteTile } from '../../../store/explorerThunks';
import { TimelineTiles } from './TimelineTiles';
import { useTileDrag } from './useTileDrag';
import { useTileSwipe } from './useTileSwipe';
import { useTimelineScroll } from './useTimelineScroll';

/**
 * Scrolls, drags and swipes the tiles of a draft that is not empty, and fills its parent. It does not
 * read the draft, so that an edit does not rebuild the gestures.
 */
export const Timeline = memo(function Timeline({ audibleTileKey, onTilePress }) {
  const dispatch = useDispatch();
  const frames = useSharedValue([]);
  const scroll = useTimelineScroll({ frames, audibleTileKey });
  const { gesture: dragGesture, ...dragProps } = useTileDrag({
    frames,
    scroll,
    onMove: (key, index) => dispatch(tileMoved({ key, index })),
  });
  const { gesture: swipeGesture, ...swipeProps } = useTileSwipe({
    frames,
    onDelete: (key) => dispatch(deleteTile(key)),
  });

  return (
    <Animated.ScrollView
      ref={scroll.scrollRef}
      testID="timeline"
      nestedScrollEnabled
      persistentScrollbar
      alwaysBounceVertical={false}
      indicatorStyle="white"
      scrollEnabled={dragProps.draggedTileKey === null}
      onLayout={({ nativeEvent }) => scroll.viewportHeight.set(nativeEvent.layout.height)}
      onScrollBeginDrag={() => scroll.isTouched.set(true)}
      onScrollEndDrag={() => scroll.isTouched.set(false)}
      style={StyleSheet.absoluteFill}
    >
      <GestureDetector gesture={Gesture.Race(dragGesture, swipeGesture)} touchAction="pan-y">
        <View collapsable={false}>
          <TimelineTiles
            {...dragProps}
            {...swipeProps}
            frames={frames}
            audibleTileKey={audibleTileKey}
            onPress={onTilePress}
          />
        </View>
      </GestureDetector>
    </Animated.ScrollView>
  );
});
