import { StyleSheet, View } from 'react-native';
import { colors, OUTLINE_WIDTH, radii } from '../constants/theme';

export function Card({ style, ...viewProps }) {
  return <View style={[surfaceStyles.card, style]} {...viewProps} />;
}

const outlinedSurface = {
  backgroundColor: colors.cardBackground,
  borderColor: colors.outlineColor,
  borderWidth: OUTLINE_WIDTH,
};

/** The outlined surfaces, for views and pressable controls alike. */
export const surfaceStyles = StyleSheet.create({
  card: { ...outlinedSurface, borderRadius: radii.card },
  control: { ...outlinedSurface, borderRadius: radii.control },
});
