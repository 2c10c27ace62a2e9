import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../constants/theme';
import { useTextStyle } from '../hooks/useTextStyle';

/**
 * All text in the app. `variant` is a key of `typography`; `weight` is regular, bold or heavy.
 * `isTabular` gives digits equal widths, for numbers that change in place.
 */
export function AppText({
  variant = 'body',
  weight,
  color = colors.titleText,
  align,
  isTabular = false,
  style,
  ...textProps
}) {
  const fontStyle = useTextStyle(
    variant,
    weight,
    typeof textProps.children === 'string' ? textProps.children : '',
  );
  return (
    <Text
      maxFontSizeMultiplier={typography[variant].maxScale}
      style={[fontStyle, { color, textAlign: align }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
