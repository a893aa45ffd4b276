import { createContext, useContext } from 'react';

export const GlossaryContext = createContext(null);

/** Returns `showTerms(termKeys)`, which opens those glossary entries in a sheet. Null closes it. */
export function useGlossary() {
  return useContext(GlossaryContext);
}
