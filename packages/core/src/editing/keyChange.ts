import { type Chart, getSourceCapo, listChords, transposeChart } from '../chart';
import { getKeyInterval, getKeySignature, getPitchClass, type Key, transposeKey } from '../chords';

/**
 * Transposes `chart`, which sounds in `sourceKey` with its own capo, to sound in `targetKey`.
 * Returns null if it has no chords, or if `targetKey` is a relative, parallel or enharmonic key.
 */
export function transposeChartToKey(chart: Chart, sourceKey: Key, targetKey: Key): Chart | null {
  if (listChords(chart.lines).length === 0) return null;
  const semitones = getPitchClass(getKeySignature(targetKey) - getKeySignature(sourceKey));
  if (semitones === 0 || getKeyInterval(sourceKey, targetKey) === 0) return null;
  return transposeChart(chart, semitones, transposeKey(sourceKey, -getSourceCapo(chart)));
}
