import { useIsLargeText } from '@/hooks/useIsLargeText';
import { Icon } from './Icon';

/** Marks a row that opens a screen. It is omitted at large text, where rows become columns. */
export function Chevron() {
  const isLargeText = useIsLargeText();
  return isLargeText ? null : <Icon name="chevron-right" color="textSecondary" />;
}
