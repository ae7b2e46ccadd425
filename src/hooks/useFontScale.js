import { useSyncExternalStore } from 'react';
import { useServices } from '@/providers/ServicesContext';

export function useFontScale() {
  const { accessibility } = useServices();
  return useSyncExternalStore(accessibility.subscribeToFontScale, accessibility.getFontScale);
}
