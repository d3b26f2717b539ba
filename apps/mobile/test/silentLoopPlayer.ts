/** Plays nothing. `playingTracks` has each track that was started and not stopped. */
export function createSilentLoopPlayer() {
  const playingTracks = new Set<Uint8Array>();
  return {
    playingTracks,
    startLoop: jest.fn(async (wavBytes: Uint8Array) => {
      const startTime = performance.now();
      playingTracks.add(wavBytes);
      return {
        getPositionMs: () => performance.now() - startTime,
        stopLoop: () => void playingTracks.delete(wavBytes),
      };
    }),
  };
}
