import { useCallback, useState } from 'react';

// A phone rounds layouts to pixels, which must not cost a second render.
const MIN_WIDTH_CHANGE = 0.5;

/** Returns `[width, onLayout]`. The width is `initialWidth` until a layout, and is kept while hidden. */
export function useLayoutWidth(initialWidth = 0) {
  const [width, setWidth] = useState(initialWidth);
  const onLayout = useCallback(
    ({ nativeEvent: { layout } }) => {
      if (layout.width > 0 && Math.abs(layout.width - width) >= MIN_WIDTH_CHANGE)
        setWidth(layout.width);
    },
    [width],
  );
  return [width, onLayout];
}
