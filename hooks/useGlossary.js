import { createContext, useContext } from 'react';

export const GlossaryContext = createContext(null);

/** Returns `showTerms(termKeys)`, which opens the definitions of those glossary keys in a sheet. */
export function useGlossary() {
  return useContext(GlossaryContext);
}
