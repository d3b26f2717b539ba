import { describe, expect, it } from 'vitest';

import { measureText } from './measureText';

describe('measureText', () => {
  it('equals the kerned width that the font file gives', () => {
    expect(measureText('Traveling through this world below', 'medium')).toBeCloseTo(16.102, 3);
  });

  it('gives each monospace character the same width', () => {
    expect(measureText('F#m7', 'monoBold')).toBeCloseTo(4 * 0.6);
  });

  it('gives a combining mark no width', () => {
    expect(measureText('ש\u05b8', 'medium')).toBe(measureText('ש', 'medium'));
  });

  it('estimates one em for a Chinese character, also beyond the basic plane', () => {
    expect(measureText('山𠮷', 'medium')).toBe(2);
  });
});
