import regions from '@/content/regions.json';

export const OTHER_REGION_CODE = 'ZZ';
export const SPEECH_RATE = { min: 0.5, normal: 1, max: 1.5, step: 0.25 };

function findRegion(regionCode) {
  return regions.find((region) => region.regionCode === regionCode);
}

/** An unsupported code gives "Somewhere else", never another country's numbers. */
export function getRegion(regionCode) {
  return findRegion(regionCode) ?? findRegion(OTHER_REGION_CODE);
}

export function isConfirmationMatch(typedText, expectedText) {
  return typedText.trim().toLowerCase() === expectedText.toLowerCase();
}
