import { useFontScale } from './useFontScale';

const LARGE_TEXT_FONT_SCALE = 1.5;

/** Whether the system text size calls for the one-column layout. */
export function useIsLargeText() {
  return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}
