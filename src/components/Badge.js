import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A small tinted pill that states a fact. */
export function Badge({ text, icon, color = colors.phraseHighlight }) {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.14) }]}>
      {icon && <Icon name={icon} size="sm" color={color} />}
      <AppText variant="control" color={color} maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  text: { flexShrink: 1 },
});
