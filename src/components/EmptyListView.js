import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../constants/theme';
import { useFontScale } from '../hooks/useFontScale';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const MAX_TEXT_WIDTH = 280;

/** Fills an empty list with what it is for, and an `action` of `{ title, onPress }` that fills it. */
export function EmptyListView({ icon, title, detail, action }) {
  const fontScale = useFontScale();
  return (
    <View style={styles.view}>
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <Icon name={icon} size="xl" color={colors.actionFill} />
        </View>
      </View>
      <View style={[styles.text, { width: MAX_TEXT_WIDTH * fontScale }]}>
        <AppText variant="subtitle" align="center">
          {title}
        </AppText>
        {detail && (
          <AppText variant="value" weight="regular" color={colors.bodyText} align="center">
            {detail}
          </AppText>
        )}
      </View>
      <Button variant="primary" {...action} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingBottom: 2 * spacing.xxl,
  },
  outerRing: {
    padding: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.actionTint,
  },
  innerRing: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: applyOpacity(colors.actionFill, 0.4),
    backgroundColor: applyOpacity(colors.actionFill, 0.08),
  },
  text: { maxWidth: '100%', gap: spacing.sm },
  button: { paddingHorizontal: spacing.xl },
});
