import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { getGestureColor } from '../../lib/gestureColor';
import { AppText } from '../AppText';

/** A beat's number and the name of its `gesture`, unless that is null, in a row. */
export const BeatHeading = memo(function BeatHeading({ beatIndex, gesture, style }) {
  const t = useTranslator();
  return (
    <View style={[styles.heading, style]}>
      <AppText
        variant="control"
        weight="heavy"
        maxFontSizeMultiplier={1}
        color={beatIndex === 0 ? colors.actionFill : colors.titleText}
      >
        {beatIndex + 1}
      </AppText>
      <AppText
        variant="diagram"
        weight="bold"
        numberOfLines={1}
        color={getGestureColor(gesture)}
        style={styles.gesture}
      >
        {gesture && t(`music.gestures.${gesture}`)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  gesture: { flexShrink: 1 },
});
