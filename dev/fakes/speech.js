export const sampleVoices = [
  { identifier: 'en-gb-serena', name: 'Serena', language: 'en-GB', quality: 'Enhanced' },
  { identifier: 'en-gb-daniel', name: 'Daniel', language: 'en-GB', quality: 'Default' },
  { identifier: 'en-us-samantha', name: 'Samantha', language: 'en-US', quality: 'Default' },
];

/** A silent speech engine. Utterances stay in `queue` until `stopSpeech` ends them. */
export function createFakeSpeech(voices = sampleVoices) {
  const queue = [];
  return {
    queue,
    getVoices: async () => voices,
    getQueuedText: () => queue.map((utterance) => utterance.text).join('\n'),
    speakText(text, options) {
      queue.push({ text, ...options });
    },
    stopSpeech() {
      // A real engine reports the end of an utterance asynchronously.
      for (const utterance of queue.splice(0)) Promise.resolve().then(utterance.onEnd);
    },
  };
}
