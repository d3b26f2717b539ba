import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createClickTrack } from './clickTrack';

const SAMPLE_RATE = 44_100;

function readSamples(track: Uint8Array) {
  return new Int16Array(track.buffer, 44);
}

/** Returns the index of each sample that ends a silence. */
function findOnsets(samples: Int16Array) {
  const onsets = [];
  let lastSoundIndex = -Infinity;
  for (const [index, sample] of samples.entries()) {
    if (sample === 0) continue;
    if (index - lastSoundIndex > 100) onsets.push(index);
    lastSoundIndex = index;
  }
  return onsets;
}

test('the header describes mono 16-bit PCM of the length of the file', () => {
  const track = createClickTrack({ tempo: 120, beatsPerBar: 4 });
  const view = new DataView(track.buffer);

  expect(String.fromCharCode(...track.subarray(0, 40))).toMatch(/^RIFF.{4}WAVEfmt .{20}data$/s);
  expect([20, 22, 34].map((offset) => view.getUint16(offset, true))).toEqual([1, 1, 16]);
  expect(view.getUint32(24, true)).toBe(SAMPLE_RATE);
  expect(view.getUint32(40, true)).toBe(track.length - 44);
});

test('each click starts at the sample nearest to its beat', () => {
  const samples = readSamples(createClickTrack({ tempo: 133, beatsPerBar: 4 }));
  const expected = range(136).map((beat) => Math.round((beat * 60 * SAMPLE_RATE) / 133));
  expect(findOnsets(samples)).toEqual(expected);
});

test('the track ends on a bar line', () => {
  const samples = readSamples(createClickTrack({ tempo: 100, beatsPerBar: 3 }));
  expect(samples.length / SAMPLE_RATE).toBeCloseTo(34 * 3 * 0.6, 4);
});

test('the first beat of each bar is louder', () => {
  const samples = readSamples(createClickTrack({ tempo: 90, beatsPerBar: 3 }));
  const accents = findOnsets(samples).map((index) => samples[index]! > 30_000);
  expect(accents.slice(0, 7)).toEqual([true, false, false, true, false, false, true]);
});
