import { createContext, use } from 'react';

/** Holds the result of `createDeviceServices`, or the stand-ins of a dev entry point or test. */
export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}
