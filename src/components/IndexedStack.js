import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useDeferredMount } from '../hooks/useDeferredMount';

/**
 * Shows the child at the shared value `index`, or none for −1. It moves a clipped column, so text
 * can follow the playhead without a React commit. The children after the first mount in a deferred render.
 * Screen readers skip it.
 */
export function IndexedStack({ index, height, style, testID, children }) {
  const allRows = Children.toArray(children);
  const rows = useDeferredMount() ? allRows : allRows.slice(0, 1);
  const columnStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -index.value * height }],
  }));
  return (
    <View aria-hidden testID={testID} style={[styles.viewport, { height }, style]}>
      <Animated.View style={columnStyle}>
        {rows.map((child) => (
          <View key={child.key} style={[styles.row, { height }]}>
            {child}
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignSelf: 'stretch', overflow: 'hidden' },
  row: { alignItems: 'center', justifyContent: 'center' },
});
