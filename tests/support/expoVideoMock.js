import { EventEmitter } from 'node:events';
import { useState } from 'react';

let latestPlayer;

function createPlayer(source) {
  const emitter = new EventEmitter();
  return {
    source,
    status: 'loading',
    playing: false,
    currentTime: 0,
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    replay() {
      this.currentTime = 0;
    },

    // The methods below stand in for the native player's events.
    emitStatus(status) {
      this.status = status;
      emitter.emit('statusChange', { status });
    },
    emitTime(currentTime) {
      this.currentTime = currentTime;
      emitter.emit('timeUpdate', { currentTime });
    },
    emitEnd() {
      emitter.emit('playToEnd');
    },
  };
}

export const VideoView = 'VideoView';

export function useVideoPlayer(source, configurePlayer) {
  const [player] = useState(() => registerPlayer(source, configurePlayer));
  return player;
}

function registerPlayer(source, configurePlayer) {
  latestPlayer = createPlayer(source);
  configurePlayer(latestPlayer);
  return latestPlayer;
}

export function getLatestPlayer() {
  return latestPlayer;
}
