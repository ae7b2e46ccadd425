import { createContext, use } from 'react';

export const CurrentGuideContext = createContext(null);

/** Returns the guide that the route names. Its layout shows no screen for an unknown guide. */
export function useCurrentGuide() {
  return use(CurrentGuideContext);
}
