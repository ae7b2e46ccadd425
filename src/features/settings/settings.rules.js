import regions from '@/content/regions.json';

export const OTHER_REGION_CODE = 'ZZ';
export const SPEECH_RATES = [0.5, 0.75, 1, 1.25, 1.5];

export function getSpeechRateIndex(ttsRate) {
  return SPEECH_RATES.findIndex((rate) => rate >= ttsRate);
}

export function findRegion(regionCode) {
  return regions.find((region) => region.regionCode === regionCode);
}

/** An unsupported code gives "Somewhere else", never another country's numbers. */
export function getRegion(regionCode) {
  return findRegion(regionCode?.trim().toUpperCase()) ?? findRegion(OTHER_REGION_CODE);
}

export function isConfirmationMatch(typedText, expectedText) {
  return typedText.trim().toLowerCase() === expectedText.toLowerCase();
}
