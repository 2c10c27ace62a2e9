import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IndexedStack } from '../../../components/IndexedStack';
import { colors, spacing, typography } from '../../../constants/theme';
import { listIntegers } from '../../../lib/numbers';

const TEXT_PROPS = {
  variant: 'control',
  color: colors.titleText,
  isTabular: true,
  maxFontSizeMultiplier: 1,
};

function ClockDigit({ totalSeconds, unitSeconds, base }) {
  const digit = useDerivedValue(() => Math.floor(totalSeconds.value / unitSeconds) % base);
  return (
    <IndexedStack
      testID={`timer-digit-${unitSeconds}`}
      index={digit}
      height={typography.control.lineHeight}
      style={styles.digit}
    >
      {listIntegers(0, base).map((value) => (
        <AppText key={value} {...TEXT_PROPS}>
          {value}
        </AppText>
      ))}
    </IndexedStack>
  );
}

/** The timer as mm:ss. It counts down with the playhead, and shows `minutes` without one. */
export function RemainingTime({ minutes, playhead }) {
  const totalSeconds = useDerivedValue(() =>
    Math.ceil(playhead.value?.remainingSeconds ?? minutes * 60),
  );
  return (
    <View aria-hidden style={styles.clock}>
      <Icon name="timer-outline" size="sm" color={colors.bodyText} style={styles.icon} />
      <ClockDigit totalSeconds={totalSeconds} unitSeconds={600} base={10} />
      <ClockDigit totalSeconds={totalSeconds} unitSeconds={60} base={10} />
      <AppText {...TEXT_PROPS}>:</AppText>
      <ClockDigit totalSeconds={totalSeconds} unitSeconds={10} base={6} />
      <ClockDigit totalSeconds={totalSeconds} unitSeconds={1} base={10} />
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  icon: { marginRight: spacing.xs },
  digit: { alignSelf: 'center' },
});
