import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Hand } from '../../components/hand/Hand';
import { colors, handHeights, spacing } from '../../constants/theme';
import { useHandHeight } from '../../hooks/useHandHeight';
import { usePlayhead } from '../../hooks/usePlayhead';
import { useTranslator } from '../../hooks/useTranslator';
import { HAND_SIZES } from '../../lib/settings';
import { AUDITION_TALA } from '../../store/auditionSlice';
import { useSetting } from './useSetting';

/** The hand size control, beside a hand of that size that follows the audition. */
export function HandSizeRow() {
  const t = useTranslator();
  const [handSize, changeHandSize] = useSetting('handSize');
  const handHeight = useHandHeight();
  const playhead = usePlayhead('audition');
  const options = HAND_SIZES.map((value) => ({
    value,
    title: t(`settings.shortHandSizes.${value}`),
    label: t(`settings.handSizes.${value}`),
  }));

  return (
    <View style={styles.row}>
      <View style={styles.setting}>
        <AppText variant="value">{t('settings.handSize')}</AppText>
        <AppText variant="secondary" color={colors.bodyText}>
          {t('settings.handSizeDetail')}
        </AppText>
        <SegmentedControl
          label={t('settings.handSize')}
          options={options}
          value={handSize}
          onChange={changeHandSize}
          style={styles.control}
        />
      </View>
      <View testID="hand-sample" style={styles.sample}>
        <Hand gestures={AUDITION_TALA.gestures} playhead={playhead} height={handHeight} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  setting: { flex: 1, paddingVertical: spacing.sm },
  control: { marginTop: spacing.md, backgroundColor: colors.screenBackground },
  // As high as the largest hand, so that the control does not move when the size changes.
  sample: {
    width: '45%',
    height: handHeights.l,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.md,
    marginRight: -spacing.md,
  },
});
