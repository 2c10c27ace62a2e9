import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { formatSyllable } from '../../lib/labels';
import { BeatHeading } from './BeatHeading';
import { PulseSyllable } from './PulseSyllable';
import { PulseTicks } from './PulseTicks';
import { CELL_HEIGHT, CELL_PADDING, getPulseMetrics, PULSE_HEIGHT } from './gridMetrics';

// A narrower cell needs its whole width for the longest gesture name.
const MIN_PADDED_WIDTH = 76;
// A narrower cell cannot hold a finger's name beside a two-digit beat number.
const MIN_FULL_HEADING_WIDTH = 72;

const SyllableMark = memo(function SyllableMark({ syllable, isAccented, width }) {
  const t = useTranslator();
  return (
    <View
      testID="pulse"
      style={[styles.syllable, isAccented && styles.accentedSyllable, { width }]}
    >
      <PulseSyllable
        text={formatSyllable(t, syllable)}
        isBold={isAccented}
        color={isAccented ? colors.phraseHighlight : colors.bodyText}
      />
    </View>
  );
});

/** One beat: its number, its gesture, and its `pulses` as syllables or ticks. */
export function BeatCell({ beatIndex, gesture, pulses, width, position }) {
  const { pulseWidth, markWidth, hasSyllables } = getPulseMetrics(width, pulses.length);
  const isGestureHidden =
    width < MIN_FULL_HEADING_WIDTH && beatIndex + 1 >= 10 && gesture.startsWith('finger');

  return (
    <View testID="beat" style={[styles.cell, { width, left: position.left, top: position.top }]}>
      <BeatHeading
        beatIndex={beatIndex}
        gesture={isGestureHidden ? null : gesture}
        style={width >= MIN_PADDED_WIDTH ? styles.paddedHeading : styles.heading}
      />
      <View style={styles.pulses}>
        {hasSyllables ? (
          pulses.map(({ pulseInBeat, syllable, isAccented }) => (
            <SyllableMark
              key={pulseInBeat}
              syllable={syllable}
              isAccented={isAccented}
              width={markWidth}
            />
          ))
        ) : (
          <PulseTicks pulses={pulses} pulseWidth={pulseWidth} tickWidth={markWidth} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    height: CELL_HEIGHT,
    justifyContent: 'space-between',
    padding: CELL_PADDING,
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
  heading: { justifyContent: 'space-between', paddingHorizontal: 1 },
  paddedHeading: { justifyContent: 'space-between', paddingHorizontal: spacing.xs },
  pulses: {
    height: PULSE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  syllable: {
    height: PULSE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.mark,
  },
  accentedSyllable: { backgroundColor: colors.phraseTint },
});
