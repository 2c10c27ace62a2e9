import { colors, jatiColors } from '../../../constants/theme';

export const LANE_HEIGHT = 32;
export const LANE_GAP = 8;
export const STRIP_HEIGHT = 2 * LANE_HEIGHT + LANE_GAP;
/** Taken from both ends of a beat or block, to separate it from its neighbours. */
export const BLOCK_INSET = 1;
export const BLOCK_RADIUS = 9;

/** The colour of each role from listGroupRoles. */
export const ROLE_COLORS = {
  opening: jatiColors[6],
  statement: colors.phraseHighlight,
  gap: colors.bodyText,
  landing: colors.actionFill,
  silence: colors.inactiveFill,
};
