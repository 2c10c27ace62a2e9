import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { listAngaBeats } from '../lib/gridPages';

// A longer tala has smaller dots, so that it fits one line.
const MAX_FULL_SIZE_BEAT_COUNT = 20;

/** A tala at a glance: a disc per clap, a ring per wave and a dot per count, divided by anga. */
export function GestureDots({ tala }) {
  const isCompact = tala.beats > MAX_FULL_SIZE_BEAT_COUNT;
  return (
    <View aria-hidden style={styles.angas}>
      {listAngaBeats(tala).map((beatIndexes, angaIndex) => (
        <View
          key={angaIndex}
          style={[
            styles.anga,
            isCompact && styles.compactAnga,
            angaIndex < tala.angas.length - 1 && styles.dividedAnga,
          ]}
        >
          {beatIndexes.map((beatIndex) => (
            <View
              key={beatIndex}
              style={[
                styles.dot,
                isCompact && styles.compactDot,
                gestureStyles[tala.gestures[beatIndex]],
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  angas: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  anga: { height: 14, flexDirection: 'row', alignItems: 'center', gap: 3 },
  compactAnga: { gap: 2 },
  dividedAnga: {
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.inactiveFill,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.handFill },
  compactDot: { width: 5, height: 5 },
});

const gestureStyles = StyleSheet.create({
  clap: { width: 12, height: 12, backgroundColor: colors.actionFill },
  wave: {
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: colors.phraseHighlight,
    backgroundColor: colors.transparent,
  },
  none: { backgroundColor: colors.inactiveFill },
});
