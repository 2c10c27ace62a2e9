import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { surfaceStyles } from './Card';
import { Icon } from './Icon';
import { PressableControl } from './PressableControl';

// Segments share one row, in which larger text would break inside words.
const MAX_TEXT_SCALE = 1.4;

function Segment({ title, label = title, caption, icon, isSelected, role, onPress }) {
  const color = isSelected ? colors.actionFill : colors.bodyText;
  return (
    <PressableControl
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.segment}
    >
      <View style={[styles.content, isSelected && styles.selectedContent]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <View style={styles.text}>
          <AppText
            variant="control"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            color={color}
            align="center"
          >
            {title}
          </AppText>
          {caption && (
            <AppText
              variant="diagram"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              color={color}
              align="center"
              style={styles.caption}
            >
              {caption}
            </AppText>
          )}
        </View>
      </View>
    </PressableControl>
  );
}

/** One choice among `options`, each `{ value, title, label?, caption?, icon? }`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[surfaceStyles.control, styles.track, style]}>
      {options.map((option) => (
        <Segment
          key={String(option.value)}
          {...option}
          role="radio"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** An on/off control that looks like a single segment. */
export function ToggleSegment({ title, isOn, onChange, style }) {
  return (
    <View style={[surfaceStyles.control, styles.track, style]}>
      <Segment
        role="switch"
        title={title}
        icon={isOn ? 'checkmark-circle' : 'ellipse-outline'}
        isSelected={isOn}
        onPress={() => onChange(!isOn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row' },
  // The negative margin extends the target over the track's border, keeping the track 44 points high.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    marginVertical: -1,
    paddingVertical: spacing.xs,
    paddingHorizontal: 3,
  },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 2,
    borderRadius: radii.control - 3,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selectedContent: {
    backgroundColor: colors.actionTint,
    borderColor: applyOpacity(colors.actionFill, 0.35),
  },
  text: { flexShrink: 1 },
  caption: { marginTop: -2 },
});
