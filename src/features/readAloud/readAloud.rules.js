// Android silently rejects an utterance of about 4,000 characters or more.
const UTTERANCE_PATTERN = /\S.{0,2999}(?=\s|$)|\S{1,3000}/g;

// Google's "-network" voices send the text to a server.
const NETWORK_VOICE_PATTERN = /-network$/i;

// iOS lists sound effects ("Bubbles") and robotic voices under these identifiers.
const NOVELTY_VOICE_PATTERN = /speech\.synthesis\.voice|eloquence/i;

// iOS reports its Premium voices with the quality "Default".
const PREMIUM_VOICE_PATTERN = /premium/i;

/** Splits `text` into utterances: one a line, so that the voice pauses after a heading. */
export function splitIntoUtterances(text) {
  return text.match(UTTERANCE_PATTERN) ?? [];
}

export function getVoiceRegionCode(voice) {
  return voice.language.split(/[-_]/)[1]?.toUpperCase();
}

function scoreVoice(voice, regionCode) {
  if (NOVELTY_VOICE_PATTERN.test(voice.identifier)) return -1;
  const isLocalAccent = getVoiceRegionCode(voice) === regionCode;
  const isHighQuality =
    voice.quality === 'Enhanced' || PREMIUM_VOICE_PATTERN.test(voice.identifier);
  return (isLocalAccent ? 2 : 0) + (isHighQuality ? 1 : 0);
}

/** Returns the on-device English voices, best first: the region's accent, then quality. */
export function rankVoices(voices, regionCode) {
  return voices
    .filter((voice) => /^en/i.test(voice.language) && !NETWORK_VOICE_PATTERN.test(voice.identifier))
    .sort((first, second) => scoreVoice(second, regionCode) - scoreVoice(first, regionCode));
}

/** A saved voice may have been uninstalled, or restored from another phone. */
export function selectVoice(rankedVoices, savedVoiceId) {
  return rankedVoices.find((voice) => voice.identifier === savedVoiceId) ?? rankedVoices[0];
}
