import regions from '@/content/regions.json';
import { useAppMode } from '@/features/startup/useAppMode';
import { goBack } from '@/utils/navigation';
import { updateSettings } from './settings.store';
import { useRegion } from './useRegion';

const REGION_OPTIONS = regions.map(({ regionCode, name }) => ({ value: regionCode, label: name }));

export function useRegionPicker() {
  const { rootHref } = useAppMode();
  return {
    options: REGION_OPTIONS,
    regionCode: useRegion().regionCode,
    selectRegion: (regionCode) => updateSettings({ regionCode }),
    closePicker: () => goBack(rootHref),
  };
}
