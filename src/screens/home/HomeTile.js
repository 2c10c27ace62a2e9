import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { surfaceStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PressableControl } from '../../components/PressableControl';
import { SummaryText } from '../../components/SummaryText';
import { applyOpacity, colors, radii, spacing } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useOpenScreen';

export function TileIcon({ name, color }) {
  return (
    <View style={[styles.icon, { backgroundColor: applyOpacity(color, 0.14) }]}>
      <Icon name={name} color={color} />
    </View>
  );
}

/** A card that opens `routeName`. `children` is its picture: beside the text if `isWide`, else above. */
export function HomeTile({
  routeName,
  title,
  detail,
  label = `${title}, ${detail}`,
  isWide = false,
  children,
}) {
  const openScreen = useOpenScreen();
  return (
    <PressableControl
      label={label}
      onPress={() => openScreen(routeName)}
      style={[surfaceStyles.card, styles.tile, isWide ? styles.wideTile : styles.halfTile]}
    >
      {children}
      <View style={[styles.text, isWide && styles.wideText]}>
        <AppText variant="heading">{title}</AppText>
        <SummaryText variant="secondary" color={colors.bodyText}>
          {detail}
        </SummaryText>
      </View>
      {isWide && <Icon name="chevron-forward" color={colors.captionText} />}
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.md, padding: spacing.lg },
  wideTile: { flexDirection: 'row', alignItems: 'center' },
  halfTile: { flex: 1 },
  text: { gap: 2 },
  wideText: { flex: 1 },
  icon: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
