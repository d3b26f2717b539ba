import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import type { LoopPlayer } from './audioTypes';

/** Names the files, because a loop can start while the previous one is still being written. */
let loopCount = 0;

export const loopPlayer: LoopPlayer = {
  async startLoop(wavBytes) {
    const file = new File(Paths.cache, `loop-${++loopCount}.wav`);
    await Promise.all([
      file.write(wavBytes),
      // Mixing keeps a backing track from another app playing.
      setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
    ]);
    // Otherwise `pause` deactivates the iOS audio session later, which can stop the next loop.
    const player = createAudioPlayer(file.uri, { keepAudioSessionActive: true });
    player.loop = true;
    player.play();
    return {
      getPositionMs: () => player.currentTime * 1000,
      stopLoop() {
        player.pause();
        player.remove();
        player.release();
        if (file.exists) file.delete();
      },
    };
  },
};
