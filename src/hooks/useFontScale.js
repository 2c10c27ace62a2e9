import { createContext, useContext } from 'react';

export const FontScaleContext = createContext(1);

/** Returns the phone's text size setting as a factor. */
export function useFontScale() {
  return useContext(FontScaleContext);
}
