interface AudioLoop {
  /** The playback position within the track. It is 0 until sound starts. */
  getPositionMs: () => number;
  stopLoop: () => void;
}

export interface LoopPlayer {
  /** Repeats a WAV file until it is stopped, also while the device is muted. */
  startLoop: (wavBytes: Uint8Array<ArrayBuffer>) => Promise<AudioLoop>;
}
