import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useTranslator } from '../hooks/useTranslator';
import { clampNumber } from '../lib/numbers';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * A titled number with − and + buttons. `valueText` is the value as shown, with its unit; `label`
 * replaces the title for screen readers.
 */
export function StepperRow({
  title,
  label = title,
  value,
  valueText = String(value),
  min,
  max,
  step = 1,
  onChange,
}) {
  const t = useTranslator();
  const changeValue = (difference) => onChange(clampNumber(value + difference, min, max));
  return (
    <View style={styles.row}>
      <AppText variant="value" weight="regular" color={colors.bodyText} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          accessibilityValue={{ text: valueText }}
          label={t('common.decrease', { name: label })}
          isDisabled={value <= min}
          onPress={() => changeValue(-step)}
        />
        <AppText variant="value" align="center" isTabular style={styles.value}>
          {valueText}
        </AppText>
        <IconButton
          icon="add"
          accessibilityValue={{ text: valueText }}
          label={t('common.increase', { name: label })}
          isDisabled={value >= max}
          onPress={() => changeValue(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  stepper: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  value: { minWidth: 72, flexShrink: 1 },
});
