import { getRegion } from './settings.rules';
import { useSettingsStore } from './settings.store';

/** Returns the user's region: `{ regionCode, name, emergencyNumbers }`. */
export function useRegion() {
  return useSettingsStore((settings) => getRegion(settings.regionCode));
}
