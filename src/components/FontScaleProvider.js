import { useEffect, useState } from 'react';
import { FontScaleContext } from '../hooks/useFontScale';
import { useServices } from '../hooks/useServices';

/** Follows the phone's text size setting with one subscription for all text. */
export function FontScaleProvider({ children }) {
  const { dimensions } = useServices();
  const [fontScale, setFontScale] = useState(dimensions.get('window').fontScale);

  useEffect(() => {
    const subscription = dimensions.addEventListener('change', () =>
      setFontScale(dimensions.get('window').fontScale),
    );
    return () => subscription.remove();
  }, [dimensions]);

  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}
