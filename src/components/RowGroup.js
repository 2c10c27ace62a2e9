import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { Card } from './Card';

/** A card whose children are rows, with a line between each two. */
export function RowGroup({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.outlineColor },
});
