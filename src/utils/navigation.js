import { router } from 'expo-router';

/** Returns to the previous screen, or to `fallbackHref` when a link opened this one directly. */
export function goBack(fallbackHref) {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

export function openHelp() {
  router.navigate('/help');
}

export function openAlert(alertId) {
  router.navigate({ pathname: '/alerts/[alertId]', params: { alertId } });
}

export function openGuide(guideId) {
  router.navigate({ pathname: '/guides/[guideId]', params: { guideId } });
}

export function openRegionPicker() {
  router.navigate('/region');
}
