import { describe, expect, it } from 'vitest';

import { formatChordPro, parseChordPro } from '../chart';
import { transposeChartToKey } from './keyChange';

function transposeBody(body: string, sourceKey: string, targetKey: string) {
  const chart = transposeChartToKey(parseChordPro(body), sourceKey, targetKey);
  return chart && formatChordPro(chart);
}

describe('transposeChartToKey', () => {
  it('spells the chords in the target key', () => {
    expect(transposeBody('[G]Row [D/F#]on', 'G', 'Eb')).toBe('[Eb]Row [Bb/D]on');
  });

  it('spells the shapes under a capo in their own key', () => {
    expect(transposeBody('{capo: 1}\n[G]Row [Bm]on', 'Ab', 'Eb')).toBe('{capo: 1}\n[D]Row [F#m]on');
  });

  it.each(['Em', 'Gm'])('has nothing to transpose from G to %s', (targetKey) => {
    expect(transposeBody('[G]Row [C]on', 'G', targetKey)).toBeNull();
  });

  it('has nothing to transpose without chords', () => {
    expect(transposeBody('Row on', 'G', 'A')).toBeNull();
  });
});
