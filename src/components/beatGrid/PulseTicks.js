import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { PULSE_HEIGHT } from './gridMetrics';

const TICK_STYLES = [
  { isAccented: false, height: 9, color: colors.captionText },
  { isAccented: true, height: 17, color: colors.phraseHighlight },
];

/** A beat's `pulses` as ticks. Two paths keep the view count the same at any density. */
export function PulseTicks({ pulses, pulseWidth, tickWidth }) {
  const createTickPath = ({ pulseInBeat }, height) => {
    // The round caps add tickWidth to the line's length.
    const length = height - tickWidth;
    return `M${(pulseInBeat + 0.5) * pulseWidth} ${(PULSE_HEIGHT - length) / 2}v${length}`;
  };
  return (
    <Svg width={pulses.length * pulseWidth} height={PULSE_HEIGHT}>
      {TICK_STYLES.map(({ isAccented, height, color }) => (
        <Path
          key={color}
          d={pulses
            .filter((pulse) => pulse.isAccented === isAccented)
            .map((pulse) => createTickPath(pulse, height))
            .join('')}
          stroke={color}
          strokeWidth={tickWidth}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
