import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../constants/theme';

/** A picture that screen readers announce as `label`. */
export function Figure({ label, ...viewProps }) {
  return <View accessible role="img" aria-label={label} {...viewProps} />;
}

export function FigureCaption({ color = colors.bodyText, ...textProps }) {
  return <AppText variant="diagram" weight="bold" align="center" color={color} {...textProps} />;
}

/** A bracket under the full width of what precedes it, with a `caption`. */
export function FigureBracket({ caption, style }) {
  return (
    <View style={style}>
      <View style={styles.bracket} />
      <FigureCaption>{caption}</FigureCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  bracket: {
    height: 4,
    marginTop: 2,
    marginHorizontal: spacing.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.inactiveFill,
  },
});
