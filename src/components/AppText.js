import { StyleSheet, Text } from 'react-native';
import { TYPEFACES } from '../constants/fonts';
import { colors, typography } from '../constants/theme';
import { useTextStyle } from '../hooks/useTextStyle';

const FRACTION = /([¼½¾⅓⅔])/;

/** Sets the fractions of `text` in Inter, because the Noto fonts have no glyphs for them. */
function renderFractions(text, weight) {
  return text.split(FRACTION).map((part, index) =>
    FRACTION.test(part) ? (
      <Text key={index} style={{ fontFamily: TYPEFACES.en.families[weight] }}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

/**
 * All text in the app. `variant` is a key of `typography`; `weight` is regular, bold or heavy.
 * `isTabular` gives digits equal widths, for numbers that change in place.
 */
export function AppText({
  variant = 'body',
  weight = typography[variant].weight,
  color = colors.titleText,
  align,
  isTabular = false,
  maxFontSizeMultiplier,
  style,
  children,
  ...textProps
}) {
  const text = typeof children === 'string' ? children : '';
  const fontStyle = useTextStyle(variant, { weight, maxScale: maxFontSizeMultiplier, text });
  return (
    <Text
      allowFontScaling={false}
      style={[fontStyle, { color, textAlign: align }, isTabular && styles.tabular, style]}
      {...textProps}
    >
      {FRACTION.test(text) ? renderFractions(text, weight) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
