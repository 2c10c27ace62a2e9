import { createContext, useContext } from 'react';

export const LanguageContext = createContext('en');

/** Returns the code of the interface language. */
export function useLanguage() {
  return useContext(LanguageContext);
}
