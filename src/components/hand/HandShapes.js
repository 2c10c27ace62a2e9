import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import hand from '../../../data/hand.json';
import { colors } from '../../constants/theme';

// Every shape is drawn in a HandCanvas, in the coordinates of data/hand.json.

const WRIST_FADE = { startY: 204, endY: hand.height };
const KNUCKLE_FADE = { startY: -1, endY: 14 };
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
const MOTION_MARKS = {
  clap: { d: hand.clapMarkPath, stroke: colors.actionFill },
  wave: { d: hand.waveArrowPath, stroke: colors.phraseHighlight },
};

/** Fills its parent, and draws `children` from the point `origin`. */
export function HandCanvas({ origin = { x: 0, y: 0 }, children }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-origin.x} ${-origin.y} ${hand.width} ${hand.height}`}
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

export function PalmShape({ isActive }) {
  const color = isActive ? colors.actionFill : colors.handFill;
  return <FadingPath path={hand.palmPath} color={color} fade={WRIST_FADE} />;
}

/** One digit from the back, pointing straight up from its knuckle at the origin. */
export function DigitShape({ digit, isActive }) {
  return (
    <>
      {isActive ? (
        <FadingPath path={digit.path} color={colors.actionFill} fade={KNUCKLE_FADE} />
      ) : (
        <Path d={digit.path} fill={colors.handFill} />
      )}
      <Path d={digit.nailPath} fill={isActive ? colors.handActiveNail : colors.handNail} />
    </>
  );
}

/** Moves `children` to the knuckle of `digit`, and turns them by `angle` degrees. */
export function DigitGroup({ digit, angle, children }) {
  return <G transform={`translate(${digit.x} ${digit.y}) rotate(${angle})`}>{children}</G>;
}

/** The whole hand from the palm side. */
export function OpenPalmShape() {
  const creaseProps = { ...LINE_PROPS, stroke: colors.handCrease, strokeWidth: 2, opacity: 0.65 };
  return (
    <>
      <FadingPath path={hand.palmPath} color={colors.phraseHighlight} fade={WRIST_FADE} />
      {hand.digits.map((digit) => (
        <DigitGroup key={digit.gesture} digit={digit} angle={digit.spreadAngle}>
          <Path d={digit.path} fill={colors.phraseHighlight} />
          <Path d={digit.creasePath} {...creaseProps} />
        </DigitGroup>
      ))}
      <Path d={hand.palmCreasePath} {...creaseProps} />
    </>
  );
}

/** The strokes around a clap, or the arrow of a wave. */
export function MotionMarkShape({ gesture }) {
  return <Path {...MOTION_MARKS[gesture]} {...LINE_PROPS} strokeWidth={3.4} opacity={0.75} />;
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
    <>
      <Circle {...ringProps} r={17} strokeWidth={2.6} opacity={0.9} />
      <Circle {...ringProps} r={25} strokeWidth={1.8} opacity={0.45} />
    </>
  );
}
