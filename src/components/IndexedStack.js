import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/**
 * Shows the child at the shared value `index`, or none for −1. It moves a clipped column, so text
 * can follow the playhead without a React commit. Screen readers skip it.
 */
export function IndexedStack({ index, height, style, testID, children }) {
  const columnStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -index.value * height }],
  }));
  return (
    <View aria-hidden testID={testID} style={[styles.viewport, { height }, style]}>
      <Animated.View style={columnStyle}>
        {Children.map(children, (child) => (
          <View style={[styles.row, { height }]}>{child}</View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignSelf: 'stretch', overflow: 'hidden' },
  row: { alignItems: 'center', justifyContent: 'center' },
});
