import { useAccessibilityFocus } from '@/hooks/useAccessibilityFocus';
import { AppText } from './AppText';

/** A heading. With `focusKey`, it takes screen-reader focus each time that value changes. */
export function Heading({ variant = 'heading', focusKey, ...textProps }) {
  const ref = useAccessibilityFocus(focusKey);
  return <AppText ref={ref} role="heading" variant={variant} {...textProps} />;
}
