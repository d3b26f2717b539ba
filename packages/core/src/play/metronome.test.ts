import { expect, test } from 'vitest';

import { getBeatPhase, getBeatsPerBar, getBeatTimeMs } from './metronome';

test('beat 1,200 at 120 bpm is due at 600 s', () => {
  expect(getBeatTimeMs(120, 1200)).toBe(600_000);
});

test('a tempo with a fractional interval has no drift after three hours', () => {
  const phase = getBeatPhase({ tempo: 133, beatsPerBar: 4 }, 3 * 3_600_000);
  expect(phase).toEqual({ beatInBar: 0, sinceBeatMs: 0 });
});

test.each([
  [0, { beatInBar: 0, sinceBeatMs: 0 }],
  [499, { beatInBar: 0, sinceBeatMs: 499 }],
  [500, { beatInBar: 1, sinceBeatMs: 0 }],
  [1520, { beatInBar: 0, sinceBeatMs: 20 }],
])('the phase of a waltz at 120 bpm after %i ms is %j', (elapsedMs, expected) => {
  expect(getBeatPhase({ tempo: 120, beatsPerBar: 3 }, elapsedMs)).toEqual(expected);
});

test.each([
  ['3/4', 3],
  ['12/8', 12],
  ['C', 4],
  ['0/4', 4],
  ['4000/4', 4],
])('the time signature %s has %i beats', (timeSignature, expected) => {
  expect(getBeatsPerBar(timeSignature)).toBe(expected);
});
