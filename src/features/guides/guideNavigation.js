import { router } from 'expo-router';

export function openPart(guideId, partId) {
  router.navigate(`/guides/${guideId}/${partId}`);
}

/** Moves from one part to another, so that Back still leads to the guide's summary. */
export function replacePart(guideId, partId) {
  router.replace(`/guides/${guideId}/${partId}`);
}

export function closePart(guideId) {
  router.dismissTo(`/guides/${guideId}`);
}
