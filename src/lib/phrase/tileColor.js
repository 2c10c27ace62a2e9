import { colors, jatiColors } from '../../constants/theme';

/** Returns the colour of a tile: its jati's for 3 to 9 units, and a neutral one otherwise. */
export function getTileColor({ kind, units }) {
  if (kind === 'rest') return colors.bodyText;
  return jatiColors[units] ?? colors.handFill;
}
