import { useCallback, useState } from 'react';

/** Returns `[width, onLayout]`. The width is 0 before the first layout, and is kept while hidden. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return [width, onLayout];
}
