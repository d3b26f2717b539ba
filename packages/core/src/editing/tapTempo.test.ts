import { describe, expect, it } from 'vitest';

import { appendTapTime, calculateTapTempo } from './tapTempo';

const measureTempo = (times: number[]) =>
  calculateTapTempo(times.reduce<number[]>((tapTimes, time) => appendTapTime(tapTimes, time), []));

describe('tap tempo', () => {
  it('needs two taps', () => {
    expect(measureTempo([1000])).toBeNull();
  });

  it('averages uneven taps', () => {
    expect(measureTempo([0, 480, 1030, 1500])).toBe(120);
  });

  it('starts again after a pause', () => {
    expect(measureTempo([0, 500, 9000, 10_000])).toBe(60);
  });

  it('follows a change of tempo', () => {
    const fasterTimes = Array.from({ length: 9 }, (_, index) => 3000 + index * 400);
    expect(measureTempo([0, 1000, 2000, ...fasterTimes])).toBe(150);
  });

  it('clamps to the fastest valid tempo', () => {
    expect(measureTempo([0, 0])).toBe(300);
  });
});
