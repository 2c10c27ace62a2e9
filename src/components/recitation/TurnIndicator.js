import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IndexedStack } from '../IndexedStack';

const PILL_HEIGHT = 26;
const TURNS = [
  { name: 'countIn', icon: 'hourglass', color: colors.handFill },
  { name: 'listen', icon: 'ear', color: colors.phraseHighlight },
  { name: 'repeat', icon: 'chatbubble-ellipses', color: colors.actionFill },
];
const [COUNT_IN_INDEX, LISTEN_INDEX, REPEAT_INDEX] = TURNS.keys();

/** "Listen" or "Your turn", for a `sequence` from addRepeatTurns. */
export function TurnIndicator({ sequence, playhead }) {
  const t = useTranslator();
  const sectionTurnIndexes = sequence.sections.map((section) =>
    section.isSyllableMuted ? REPEAT_INDEX : LISTEN_INDEX,
  );
  const turnIndex = useDerivedValue(
    () => sectionTurnIndexes[playhead.value?.sectionIndex ?? 0] ?? COUNT_IN_INDEX,
  );
  return (
    <IndexedStack testID="current-turn" index={turnIndex} height={PILL_HEIGHT + spacing.xs}>
      {TURNS.map(({ name, icon, color }) => (
        <View key={name} style={[styles.pill, { backgroundColor: color }]}>
          <Icon name={icon} size="sm" color={colors.actionText} />
          <AppText
            variant="value"
            weight="heavy"
            color={colors.actionText}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {t(`trainer.turns.${name}`)}
          </AppText>
        </View>
      ))}
    </IndexedStack>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: PILL_HEIGHT,
    minWidth: 128,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
