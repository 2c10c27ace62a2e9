import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { surfaceStyles } from '../../components/Card';
import { PressableControl } from '../../components/PressableControl';
import { SectionLabel } from '../../components/SectionLabel';
import { DRONE_PITCHES } from '../../constants/music';
import { colors, spacing } from '../../constants/theme';
import { LanguageContext } from '../../hooks/useLanguage';
import { useTranslator } from '../../hooks/useTranslator';
import { joinLabels } from '../../lib/labels';
import { KATTAI_NAMES } from '../../lib/settings';
import { useSetting } from './useSetting';

function formatPitchWithKattai(t, pitch) {
  return joinLabels(pitch, t('settings.kattai', { kattai: KATTAI_NAMES[pitch] }));
}

function PitchOption({ pitch, isSelected, onPress }) {
  const t = useTranslator();
  return (
    <PressableControl
      role="radio"
      label={formatPitchWithKattai(t, pitch)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[surfaceStyles.control, styles.option, isSelected && styles.selectedOption]}
    >
      {/* Latin in every language. One font keeps whole and half kattais on one baseline. */}
      <LanguageContext value="en">
        <AppText
          variant="value"
          color={isSelected ? colors.actionText : colors.titleText}
          maxFontSizeMultiplier={1.5}
        >
          {pitch}
        </AppText>
        <AppText
          variant="diagram"
          color={isSelected ? colors.actionText : colors.bodyText}
          maxFontSizeMultiplier={1.5}
        >
          {KATTAI_NAMES[pitch]}
        </AppText>
      </LanguageContext>
    </PressableControl>
  );
}

export function DronePitchSection() {
  const t = useTranslator();
  const [selectedPitch, changePitch] = useSetting('dronePitch', 'drone');
  return (
    <>
      <SectionLabel
        title={t('settings.dronePitch')}
        detail={formatPitchWithKattai(t, selectedPitch)}
      />
      <View role="radiogroup" aria-label={t('settings.dronePitch')} style={styles.options}>
        {DRONE_PITCHES.map((pitch) => (
          <PitchOption
            key={pitch}
            pitch={pitch}
            isSelected={pitch === selectedPitch}
            onPress={() => changePitch(pitch)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The widest gap at which six 44-point targets fit a 320-point screen.
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: { flexGrow: 1, flexBasis: '15%', alignItems: 'center', paddingVertical: 6 },
  selectedOption: { borderColor: colors.actionFill, backgroundColor: colors.actionFill },
});
