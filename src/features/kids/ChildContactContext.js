import { createContext, use } from 'react';

export const ChildContactContext = createContext(null);

/** Returns the function that opens a helpline contact from inside the children's area. */
export function useChildContact() {
  return use(ChildContactContext);
}
