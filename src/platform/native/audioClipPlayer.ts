import Sound from 'react-native-sound';
import type { AudioClipPlayer, LoadedAudioClip } from '../media';
import { resolveUri } from './storePaths';

function loadSound(uri: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound = new Sound(uri, '', error => {
      if (error) {
        reject(new Error(`Cannot load ${uri}: ${JSON.stringify(error)}`));
      } else {
        resolve(sound);
      }
    });
  });
}

function toLoadedClip(sound: Sound): LoadedAudioClip {
  return {
    durationSeconds: sound.getDuration(),
    // The patch for react-native-sound reports an interruption as a failed playback.
    play: onEnd => sound.play(() => onEnd()),
    pause: () => sound.pause(),
    seekTo: positionSeconds => sound.setCurrentTime(positionSeconds),
    async getPositionSeconds() {
      // A released sound never calls back.
      if (!sound.isLoaded()) {
        return 0;
      }
      return new Promise(resolve => sound.getCurrentTime(resolve));
    },
    release: () => sound.release(),
  };
}

export const audioClipPlayer: AudioClipPlayer = {
  async loadClip(path) {
    // This category plays under the iOS silent switch, and takes audio focus on Android.
    Sound.setCategory('Playback');
    return toLoadedClip(await loadSound(await resolveUri(path)));
  },
};
