import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SwitchRow } from '../../../components/SwitchRow';
import { applyOpacity, colors, radii, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { useTrainerOption } from './useTrainerOption';

/** The switch of the Trainer option `name`. Its `children` show while it is on. */
export function TrainerOption({ name, icon, children }) {
  const t = useTranslator();
  const [{ isOn }, changeOption] = useTrainerOption(name);
  return (
    <View style={[styles.option, isOn && styles.enabledOption]}>
      <View style={styles.heading}>
        <Icon name={icon} color={isOn ? colors.actionFill : colors.bodyText} />
        <SwitchRow
          title={t(`trainer.${name}.title`)}
          detail={t(`trainer.${name}.detail`)}
          isOn={isOn}
          onChange={(value) => changeOption({ isOn: value })}
          style={styles.switchRow}
        />
      </View>
      {isOn && children && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outlineColor,
    backgroundColor: colors.screenBackground,
  },
  enabledOption: { borderColor: applyOpacity(colors.actionFill, 0.45) },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  switchRow: { flex: 1 },
  fields: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineColor,
  },
});
