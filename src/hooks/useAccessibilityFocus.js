import { useEffect, useRef } from 'react';
import { useServices } from '@/providers/ServicesContext';

// A screen reader ignores a focus request for a native view that is not mounted yet.
const FOCUS_DELAY_MS = 150;

/** Returns a ref whose element takes screen-reader focus for each defined value of `focusKey`. */
export function useAccessibilityFocus(focusKey) {
  const { accessibility } = useServices();
  const ref = useRef(null);

  useEffect(() => {
    if (focusKey === undefined) return undefined;
    const timer = setTimeout(
      () => ref.current && accessibility.moveFocus(ref.current),
      FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [accessibility, focusKey]);

  return ref;
}
