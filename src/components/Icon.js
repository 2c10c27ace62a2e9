import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, iconSizes } from '../constants/theme';

export const ICON_FONT_FILES = Ionicons.font;

/** A decorative Ionicons glyph; the enclosing control carries the label. `size` is a key of `iconSizes`. */
export function Icon({ name, size = 'md', color = colors.titleText, style }) {
  return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={color} style={style} />;
}
