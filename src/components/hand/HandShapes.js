import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import hand from '../../../data/hand.json';
import { colors } from '../../constants/theme';

// Every shape fills its parent and is drawn in the coordinates of data/hand.json.

const WRIST_FADE = { startY: 204, endY: hand.height };
const KNUCKLE_FADE = { startY: -1, endY: 14 };
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

function Canvas({ children }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${hand.width} ${hand.height}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

function FadingPath({ path, color, fade }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={fade.startY}
          x2={0}
          y2={fade.endY}
        >
          <Stop offset={0} stopColor={color} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}

export function PalmShape({ color }) {
  return (
    <Canvas>
      <FadingPath path={hand.palmPath} color={color} fade={WRIST_FADE} />
    </Canvas>
  );
}

/** One digit from the back, pointing straight up from its knuckle. */
export function DigitShape({ digit, color, nailColor }) {
  return (
    <Canvas>
      <G transform={`translate(${digit.x} ${digit.y})`}>
        <FadingPath path={digit.path} color={color} fade={KNUCKLE_FADE} />
        <Path d={digit.nailPath} fill={nailColor} />
      </G>
    </Canvas>
  );
}

/** The whole hand from the palm side. */
export function OpenPalmShape() {
  const creaseProps = { ...LINE_PROPS, stroke: colors.handCrease, strokeWidth: 2, opacity: 0.65 };
  return (
    <Canvas>
      <FadingPath path={hand.palmPath} color={colors.phraseHighlight} fade={WRIST_FADE} />
      {hand.digits.map((digit) => (
        <G
          key={digit.gesture}
          transform={`translate(${digit.x} ${digit.y}) rotate(${digit.spreadAngle})`}
        >
          <Path d={digit.path} fill={colors.phraseHighlight} />
          <Path d={digit.creasePath} {...creaseProps} />
        </G>
      ))}
      <Path d={hand.palmCreasePath} {...creaseProps} />
    </Canvas>
  );
}

export function MotionMarkShape({ path, color }) {
  return (
    <Canvas>
      <Path d={path} {...LINE_PROPS} stroke={color} strokeWidth={3.4} opacity={0.75} />
    </Canvas>
  );
}

/** Two rings around the centre of the canvas. */
export function RippleShape() {
  const ringProps = {
    cx: hand.width / 2,
    cy: hand.height / 2,
    fill: 'none',
    stroke: colors.actionFill,
  };
  return (
    <Canvas>
      <Circle {...ringProps} r={17} strokeWidth={2.6} opacity={0.9} />
      <Circle {...ringProps} r={25} strokeWidth={1.8} opacity={0.45} />
    </Canvas>
  );
}
