import { colors, jatiColors } from '../../constants/theme';

const JATI_COLORS = Object.values(jatiColors);

/** Returns the colour of a tile. Lengths outside the palette's 3 to 9 reuse its colours. */
export function getTileColor({ kind, units }) {
  if (kind === 'rest') return colors.bodyText;
  return jatiColors[units] ?? JATI_COLORS[units % JATI_COLORS.length];
}
