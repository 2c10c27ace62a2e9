import { useWindowDimensions } from 'react-native';
import { OUTLINE_WIDTH, spacing } from '../constants/theme';
import { useLayoutWidth } from './useLayoutWidth';

/**
 * Returns `[width, onLayout]` for a view that spans a screen's card, less `padding` on each side.
 * The width starts from the window's, so that the view's content need not wait for a layout.
 */
export function useCardWidth(padding = 0) {
  const windowWidth = useWindowDimensions().width;
  return useLayoutWidth(windowWidth - 2 * (spacing.lg + OUTLINE_WIDTH + padding));
}
