import type { LoopPlayer } from './audioTypes';

/** Reused, because Safari starts a new context only during a user gesture. */
let sharedContext: AudioContext | undefined;

/** Uses Web Audio, because a looping media element leaves a gap. */
export const loopPlayer: LoopPlayer = {
  async startLoop(wavBytes) {
    // In Safari, only the `playback` session type ignores the mute switch.
    const { audioSession } = navigator as { audioSession?: { type: string } };
    if (audioSession) audioSession.type = 'playback';
    const context = (sharedContext ??= new AudioContext());
    const [buffer] = await Promise.all([
      context.decodeAudioData(wavBytes.buffer),
      context.resume(),
    ]);
    const source = new AudioBufferSourceNode(context, { buffer, loop: true });
    const startTime = context.currentTime;
    source.connect(context.destination);
    source.start(startTime);
    return {
      getPositionMs: () => ((context.currentTime - startTime) % buffer.duration) * 1000,
      stopLoop: () => source.stop(),
    };
  },
};
