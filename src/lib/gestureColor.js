import { colors } from '../constants/theme';

const GESTURE_COLORS = { clap: colors.actionFill, wave: colors.phraseHighlight };

/** Returns the colour in which `gesture` is named and marked. */
export function getGestureColor(gesture) {
  return GESTURE_COLORS[gesture] ?? colors.bodyText;
}
