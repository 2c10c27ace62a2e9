import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors } from '../../../constants/theme';

/** A picture that screen readers announce as `label`. */
export function Figure({ label, ...viewProps }) {
  return <View accessible role="img" aria-label={label} {...viewProps} />;
}

export function FigureCaption({ color = colors.bodyText, ...textProps }) {
  return <AppText variant="diagram" weight="bold" align="center" color={color} {...textProps} />;
}
