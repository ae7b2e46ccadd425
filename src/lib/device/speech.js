import * as Speech from 'expo-speech';

export const deviceSpeech = {
  getVoices: () => Speech.getAvailableVoicesAsync(),

  /** Queues `text`. `onEnd` runs when it finishes, fails or is stopped. */
  speakText(text, { voiceId, rate, onEnd }) {
    Speech.speak(text, {
      voice: voiceId,
      rate,
      useApplicationAudioSession: false,
      onDone: onEnd,
      onStopped: onEnd,
      onError: onEnd,
    });
  },

  stopSpeech: () => Speech.stop(),
};
