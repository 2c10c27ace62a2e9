import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBeatIndex } from '../../hooks/useBeatIndex';
import { useTranslator } from '../../hooks/useTranslator';
import { getGestureColor } from '../../lib/gestureColor';
import { AppText } from '../AppText';
import { IndexedStack } from '../IndexedStack';
import { Hand } from './Hand';

const LABEL_HEIGHT = 18;

/** The animated hand above the name of its current gesture. */
export const LabelledHand = memo(function LabelledHand({ gestures, playhead, height }) {
  const t = useTranslator();
  const beatIndex = useBeatIndex(playhead);
  return (
    <View>
      <Hand gestures={gestures} playhead={playhead} height={height} />
      <IndexedStack
        testID="current-gesture"
        index={beatIndex}
        height={LABEL_HEIGHT}
        style={styles.label}
      >
        {gestures.map((gesture, index) => (
          <AppText
            key={index}
            variant="label"
            color={getGestureColor(gesture)}
            maxFontSizeMultiplier={1}
          >
            {t(`music.gestures.${gesture}`)}
          </AppText>
        ))}
      </IndexedStack>
    </View>
  );
});

const styles = StyleSheet.create({
  // Overlaps the transparent end of the wrist.
  label: { marginTop: -2 },
});
