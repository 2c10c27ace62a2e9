import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { colors } from '../../constants/theme';

const SIZE = 60;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

/** A ring filled clockwise from the top by `count` out of `total`, around that fraction. */
export function ProgressRing({ count, total }) {
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.circles}>
        <Circle {...CIRCLE_PROPS} stroke={colors.outlineColor} />
        {count > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={count === total ? colors.successText : colors.phraseHighlight}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * count) / total, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <AppText variant="control" maxFontSizeMultiplier={1}>{`${count}/${total}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
