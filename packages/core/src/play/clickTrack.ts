import { getBeatTimeMs, type Meter } from './metronome';

const SAMPLE_RATE = 44_100;
const BYTES_PER_SAMPLE = 2;
const MAX_AMPLITUDE = 32_767;
const HEADER_BYTES = 44;

const CLICK_SECONDS = 0.04;
const DECAY_SECONDS = 0.008;
const ACCENT_CLICK = { frequency: 1760, gain: 1 };
const REGULAR_CLICK = { frequency: 1175, gain: 0.65 };

/**
 * Returns a mono 16-bit WAV file of whole bars, to be looped. It lasts about a minute, so that the
 * audio hardware times the clicks and a gap at the loop point is rare.
 */
export function createClickTrack({ tempo, beatsPerBar }: Meter): Uint8Array<ArrayBuffer> {
  const beatCount = Math.ceil(tempo / beatsPerBar) * beatsPerBar;
  const getByteOffset = (beatIndex: number): number =>
    HEADER_BYTES +
    BYTES_PER_SAMPLE * Math.round((getBeatTimeMs(tempo, beatIndex) * SAMPLE_RATE) / 1000);

  const track = new Uint8Array(getByteOffset(beatCount));
  const accentClick = createClick(ACCENT_CLICK);
  const regularClick = createClick(REGULAR_CLICK);
  writeWavHeader(track);
  for (let beatIndex = 0; beatIndex < beatCount; beatIndex++) {
    track.set(beatIndex % beatsPerBar === 0 ? accentClick : regularClick, getByteOffset(beatIndex));
  }
  return track;
}

function createClick({ frequency, gain }: typeof ACCENT_CLICK): Uint8Array {
  const samples = Int16Array.from({ length: CLICK_SECONDS * SAMPLE_RATE }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const amplitude = MAX_AMPLITUDE * gain * Math.exp(-seconds / DECAY_SECONDS);
    return amplitude * Math.cos(2 * Math.PI * frequency * seconds);
  });
  return new Uint8Array(samples.buffer);
}

function writeWavHeader(track: Uint8Array): void {
  const view = new DataView(track.buffer);
  const writeTag = (offset: number, tag: string): void =>
    track.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset,
    );

  writeTag(0, 'RIFF');
  view.setUint32(4, track.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeTag(36, 'data');
  view.setUint32(40, track.length - HEADER_BYTES, true);
}
