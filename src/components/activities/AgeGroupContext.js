import { createContext, use } from 'react';

/** Holds the age group that sets the size, tone and mascot of every activity component. */
export const AgeGroupContext = createContext(null);

export function useAgeGroup() {
  return use(AgeGroupContext);
}
