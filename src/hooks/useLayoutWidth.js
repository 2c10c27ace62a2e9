import { useCallback, useState } from 'react';

/** Returns `[width, onLayout]`. The width is `initialWidth` until a layout, and is kept while hidden. */
export function useLayoutWidth(initialWidth = 0) {
  const [width, setWidth] = useState(initialWidth);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return [width, onLayout];
}
