import { View } from 'react-native';
import { Slider } from '../../../components/Slider';
import { StepperRow } from '../../../components/StepperRow';

/** A number with a wide range: a slider for large changes and a stepper for exact ones. */
export function RangeField({ title, ...rangeProps }) {
  return (
    <View>
      <StepperRow title={title} {...rangeProps} />
      <Slider label={title} {...rangeProps} />
    </View>
  );
}
